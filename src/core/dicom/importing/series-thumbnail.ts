import { renderSliceThumbnail } from "@/core/rendering/slice-thumbnail";
import { createFrameReader } from "../pixels/frame-reader";
import { hasInvertedPolarity } from "../scanning/image-instance";
import type { ImportServices } from "../scanning/input-file";
import type { AcceptedSeries } from "../scanning/series";

/** Returns a small RGBA image of a series' middle slice. */
export async function renderSeriesThumbnail(
  services: ImportServices,
  { frames, grid }: AcceptedSeries,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const frame = frames[Math.floor(frames.length / 2)];
  const reader = createFrameReader(services, { signal });
  const pixels = await reader.readPixels(frame).finally(() => reader.close());
  return renderSliceThumbnail(pixels, {
    ...grid,
    ...frame.instance.format,
    hasInvertedPolarity: hasInvertedPolarity(frame.instance, frame.rescale.slope),
  });
}
