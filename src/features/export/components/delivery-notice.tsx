import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { Banner } from "@/components/banner";
import { DicomError } from "@/core/dicom/dicom-error";
import { formatByteCount } from "@/core/format/quantities";
import { GpuMemoryError } from "@/core/gpu/allocation";
import { ServiceError } from "@/core/services";
import { SourceUnavailableError } from "../data/study-source";
import type { Delivery } from "../hooks/use-delivery";

/** Of the window's height. The notice is pinned, and in large text it would cover the choices. */
const MAX_HEIGHT_FRACTION = 0.25;

type DeliveryNoticeProps = Pick<Delivery, "job" | "readyFile">;

function describeFailure(error: unknown): string {
  const code = error instanceof ServiceError ? error.code : null;
  if (error instanceof SourceUnavailableError) {
    return "Patient details are only in the original files, which Lamina can’t reach. Reselect them, or turn off Include patient details.";
  }
  if (error instanceof DicomError) {
    return "Those files aren’t this study’s scan. Nothing was changed. Choose the files that it was opened from.";
  }
  if (code === "disk-full") {
    return "There isn’t enough free storage for this file. Your work is intact. Free some space and try again.";
  }
  if (code === "out-of-memory" || error instanceof GpuMemoryError) {
    return "This device ran out of memory. Your work is intact. Close other apps, or choose fewer views.";
  }
  return "The export didn’t finish. Your work is intact. Try again.";
}

function renderBanner({ job: { state }, readyFile }: DeliveryNoticeProps): ReactElement | null {
  if (state.status === "failed")
    return <Banner tone="danger" message={describeFailure(state.error)} />;
  if (state.status === "canceled")
    return <Banner tone="neutral" message="Canceled. No file was made." />;
  if (!readyFile) return null;
  const fileName = readyFile.path.split("/").at(-1);
  return (
    <Banner
      tone="success"
      message={`Ready: ${fileName} · ${formatByteCount(readyFile.byteLength)}`}
    />
  );
}

/** How the last Share or Save ended. */
export function DeliveryNotice(props: DeliveryNoticeProps): ReactElement | null {
  const { height: windowHeightPt } = useWindowDimensions();
  const banner = renderBanner(props);
  if (!banner) return null;
  return (
    <ScrollView tabIndex={0} style={{ maxHeight: windowHeightPt * MAX_HEIGHT_FRACTION }}>
      {banner}
    </ScrollView>
  );
}
