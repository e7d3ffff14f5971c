import { useCallback } from "react";
import { useServices } from "@/components/services-context";
import { useAsyncValue } from "@/components/use-async-value";
import { renderSeriesThumbnail } from "@/core/dicom/importing/series-thumbnail";
import { needsUnpacking } from "@/core/dicom/pixels/instance-reader";
import { getFrameByteLength } from "@/core/dicom/scanning/image-instance";
import type { AcceptedSeries } from "@/core/dicom/scanning/series";
import { encodeThumbnailUri } from "@/core/rendering/slice-thumbnail";
import type { Services } from "@/core/services";

/** A larger compressed multi-frame file is not worth unpacking for one picture. */
const MAX_UNPACKED_BYTE_LENGTH = 64_000_000;

async function createThumbnailUri(
  services: Services,
  series: AcceptedSeries,
  signal: AbortSignal,
): Promise<string | null> {
  const { instance } = series.frames[0];
  const byteLength = getFrameByteLength(instance.format) * instance.frameCount;
  if (needsUnpacking(instance) && byteLength > MAX_UNPACKED_BYTE_LENGTH) return null;
  const pixels = await renderSeriesThumbnail(services, series, signal);
  return encodeThumbnailUri(await services.loadSkia(), pixels);
}

/** Returns a data URI, so that a series that is not imported leaves no file. */
export function useSeriesThumbnail(series: AcceptedSeries): string | null {
  const services = useServices();
  return useAsyncValue(
    useCallback((signal) => createThumbnailUri(services, series, signal), [services, series]),
  );
}
