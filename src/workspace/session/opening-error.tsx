import FileX from "lucide-react-native/icons/file-x";
import MonitorOff from "lucide-react-native/icons/monitor-off";
import type { ReactElement } from "react";
import { ErrorState } from "@/components/error-state";
import { useServices } from "@/components/services-context";
import { useAppNavigation } from "@/components/use-app-navigation";
import { useOpenSource } from "@/components/use-open-source";
import { GpuMemoryError } from "@/core/gpu/allocation";
import { GpuUnavailableError } from "@/core/gpu/gpu-root";
import { ServiceError } from "@/core/services";
import { readStudy } from "@/core/study/library/study-repository";

interface OpeningErrorProps {
  readonly studyId: string;
  readonly error: unknown;
  readonly onRetry: () => void;
}

function isDamagedCopyError(error: unknown): boolean {
  return error instanceof ServiceError && ["not-found", "invalid-data"].includes(error.code);
}

export function OpeningError({ studyId, error, onRetry }: OpeningErrorProps): ReactElement {
  const { files } = useServices();
  const navigation = useAppNavigation();
  const { openSourceSheet, openSampleStudy, sourceSheet } = useOpenSource((sources) =>
    navigation.replace("Import", { sources, reselectedStudyId: studyId }),
  );
  const backAction = { label: "Back to Library", onPress: () => navigation.goBack() };

  /** The sample's source is inside the app, where no picker reaches. */
  async function reselectSource(): Promise<void> {
    const study = await readStudy(files, studyId).catch(() => null);
    if (study?.isSynthetic) openSampleStudy();
    else openSourceSheet();
  }

  if (error instanceof GpuUnavailableError) {
    return (
      <ErrorState
        icon={MonitorOff}
        tone="warning"
        title="This device can’t display scans"
        message="Lamina draws scans with a graphics feature (WebGPU) that this device doesn’t offer. Your study is safe in the Library. Update the system, or use a newer phone or tablet."
        actions={[backAction]}
      />
    );
  }
  if (isDamagedCopyError(error)) {
    return (
      <>
        <ErrorState
          icon={FileX}
          title="Lamina’s copy of this scan is damaged"
          message="Your original files and saved states are untouched. Select the original files again to repair the copy."
          actions={[{ label: "Reselect source", onPress: () => void reselectSource() }, backAction]}
        />
        {sourceSheet}
      </>
    );
  }
  const advice =
    error instanceof GpuMemoryError
      ? "There isn’t enough free memory. Close other apps and try again."
      : "Try again, and restart Lamina if it keeps happening.";
  return (
    <ErrorState
      title="This study didn’t open"
      message={`${advice} Nothing was changed or lost.`}
      actions={[{ label: "Try again", onPress: onRetry }, backAction]}
    />
  );
}
