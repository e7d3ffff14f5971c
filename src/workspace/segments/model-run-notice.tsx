import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Banner } from "@/components/banner";
import { IconButton } from "@/components/icon-button";
import type { Job } from "@/components/use-job";
import { GpuMemoryError } from "@/core/gpu/allocation";
import { ServiceError } from "@/core/services";

export function describeModelFailure(error: unknown): string {
  const isOutOfMemory =
    error instanceof GpuMemoryError ||
    (error instanceof ServiceError && error.code === "out-of-memory");
  return isOutOfMemory
    ? "The device ran out of memory. Nothing was changed. Close other apps and try again."
    : "The proposal could not be finished. Nothing was changed. Try again.";
}

interface ModelRunNoticeProps {
  readonly job: Job;
  readonly describeFailure: (error: unknown) => string;
  readonly isFullBleed?: boolean;
}

/** Says that the last run of a model failed or was canceled. */
export function ModelRunNotice({
  job: { state, reset },
  describeFailure,
  isFullBleed,
}: ModelRunNoticeProps): ReactElement | null {
  const layout = {
    isFullBleed,
    trailing: <IconButton icon={X} label="Dismiss" iconSize={18} onPress={reset} />,
  };
  if (state.status === "canceled")
    return <Banner message="Canceled. Nothing was changed." {...layout} />;
  if (state.status !== "failed") return null;
  return <Banner tone="danger" message={describeFailure(state.error)} {...layout} />;
}
