import {
  decodeStoredValue,
  viewPixelWords,
  type ValueFormat,
} from "@/core/dicom/pixels/stored-values";
import { getAcquisitionPlaneKind } from "@/core/geometry/acquisition-plane";
import { clampValue } from "@/core/geometry/scalar";
import { createOrthogonalPlane } from "@/core/geometry/slice-plane";
import { scaleVector } from "@/core/geometry/vector";
import { convertVectorToVoxel, type VoxelGrid } from "@/core/geometry/voxel-grid";
import type { SkiaApi } from "@/core/services";
import { createSkiaImage } from "./skia-image";

interface VolumeDescription extends VoxelGrid, ValueFormat {
  readonly hasInvertedPolarity: boolean;
}

const SIZE_PX = 128;

const BLACK_PERCENTILE = 0.3;
const WHITE_PERCENTILE = 0.995;
const OPAQUE_BLACK = 0xff000000;
const UNIT_GRAY = 0x010101;

/** Samples the central square of a slice, oriented as its pane would show it. */
function sampleIntensities(pixels: Uint8Array, volume: VolumeDescription): Int32Array {
  const polarity = volume.hasInvertedPolarity ? -1 : 1;
  const words = viewPixelWords(pixels, volume.bitsAllocated);
  const [columnCount, rowCount] = volume.dims;
  const sideMm = Math.min(columnCount * volume.spacingMm[0], rowCount * volume.spacingMm[1]);
  const plane = createOrthogonalPlane(getAcquisitionPlaneKind(volume), volume.originMm);
  const [right, down] = [plane.rightAxis, plane.downAxis].map((axis) =>
    convertVectorToVoxel(volume, scaleVector(axis, sideMm / SIZE_PX)),
  );
  const centerPx = (SIZE_PX - 1) / 2;
  return new Int32Array(SIZE_PX ** 2).map((_, index) => {
    const x = (index % SIZE_PX) - centerPx;
    const y = Math.floor(index / SIZE_PX) - centerPx;
    const column = clampValue(columnCount / 2 + x * right[0] + y * down[0], 0, columnCount - 1);
    const row = clampValue(rowCount / 2 + x * right[1] + y * down[1], 0, rowCount - 1);
    const word = words[Math.floor(row) * columnCount + Math.floor(column)];
    return decodeStoredValue(word, volume) * polarity;
  });
}

/**
 * Returns a small RGBA image of one slice of a volume that is not on the GPU, where `renderView`
 * cannot draw it.
 */
export function renderSliceThumbnail(pixels: Uint8Array, volume: VolumeDescription): Uint8Array {
  const intensities = sampleIntensities(pixels, volume);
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

/** Encodes the result of `renderSliceThumbnail` as a data URI, which needs no file. */
export function encodeThumbnailUri(skia: SkiaApi, rgbaPixels: Uint8Array): string {
  const image = createSkiaImage(skia, rgbaPixels, { widthPx: SIZE_PX, heightPx: SIZE_PX });
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  return uri;
}
