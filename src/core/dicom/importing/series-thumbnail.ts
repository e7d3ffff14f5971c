import { getAcquisitionPlaneKind } from "@/core/geometry/acquisition-plane";
import { clampValue } from "@/core/geometry/scalar";
import { createOrthogonalPlane } from "@/core/geometry/slice-plane";
import { scaleVector } from "@/core/geometry/vector";
import { convertVectorToVoxel } from "@/core/geometry/voxel-grid";
import { decodeStoredValue, viewPixelWords } from "../pixels/stored-values";
import { streamFrames } from "../pixels/stream-frames";
import { hasInvertedPolarity } from "../scanning/image-instance";
import type { ImportServices } from "../scanning/input-file";
import type { AcceptedSeries } from "../scanning/series";

export const THUMBNAIL_SIZE_PX = 128;

const BLACK_PERCENTILE = 0.3;
const WHITE_PERCENTILE = 0.995;
const OPAQUE_BLACK = 0xff000000;
const UNIT_GRAY = 0x010101;

/** Samples the central square of a slice, oriented as its pane would show it. */
function sampleIntensities(pixels: Uint8Array, { grid, frames }: AcceptedSeries): Int32Array {
  const { instance, rescale } = frames[0];
  const polarity = hasInvertedPolarity(instance, rescale.slope) ? -1 : 1;
  const words = viewPixelWords(pixels, instance.format.bitsAllocated);
  const [columnCount, rowCount] = grid.dims;
  const sideMm = Math.min(columnCount * grid.spacingMm[0], rowCount * grid.spacingMm[1]);
  const plane = createOrthogonalPlane(getAcquisitionPlaneKind(grid), grid.originMm);
  const [right, down] = [plane.rightAxis, plane.downAxis].map((axis) =>
    convertVectorToVoxel(grid, scaleVector(axis, sideMm / THUMBNAIL_SIZE_PX)),
  );
  const centerPx = (THUMBNAIL_SIZE_PX - 1) / 2;
  return new Int32Array(THUMBNAIL_SIZE_PX ** 2).map((_, index) => {
    const x = (index % THUMBNAIL_SIZE_PX) - centerPx;
    const y = Math.floor(index / THUMBNAIL_SIZE_PX) - centerPx;
    const column = clampValue(columnCount / 2 + x * right[0] + y * down[0], 0, columnCount - 1);
    const row = clampValue(rowCount / 2 + x * right[1] + y * down[1], 0, rowCount - 1);
    const word = words[Math.floor(row) * columnCount + Math.floor(column)];
    return decodeStoredValue(word, instance.format) * polarity;
  });
}

/**
 * Returns the RGBA pixels of a series' middle slice. The series has no volume on the GPU yet, and
 * the image is small enough to sample in JavaScript.
 */
export async function renderSeriesThumbnail(
  services: ImportServices,
  series: AcceptedSeries,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const middleFrame = series.frames[Math.floor(series.frames.length / 2)];
  const intensities = new Int32Array(THUMBNAIL_SIZE_PX ** 2);
  const sampleFrame = (pixels: Uint8Array): void =>
    intensities.set(sampleIntensities(pixels, series));
  await streamFrames(services, [middleFrame], sampleFrame, { signal });
  const sortedIntensities = intensities.slice().sort();
  const [black, white] = [BLACK_PERCENTILE, WHITE_PERCENTILE].map(
    (percentile) => sortedIntensities[Math.floor(intensities.length * percentile)],
  );
  const grayPerIntensity = 255 / Math.max(white - black, 1);
  const rgbaWords = intensities.map((intensity) => {
    const gray = Math.round(clampValue((intensity - black) * grayPerIntensity, 0, 255));
    return OPAQUE_BLACK | (gray * UNIT_GRAY);
  });
  return new Uint8Array(rgbaWords.buffer);
}
