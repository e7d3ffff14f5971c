import {
  decodeStoredValue,
  viewPixelWords,
  type ValueFormat,
} from "@/core/dicom/pixels/stored-values";
import { getAcquisitionPlaneKind } from "@/core/geometry/acquisition-plane";
import { createOrthogonalPlane } from "@/core/geometry/slice-plane";
import { scaleVector, type Vec3 } from "@/core/geometry/vector";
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

/** Returns the voxel steps to the right and down with which the image just fits in a slice. */
function computePixelSteps(volume: VoxelGrid): Vec3[] {
  const plane = createOrthogonalPlane(getAcquisitionPlaneKind(volume), volume.originMm);
  const [right, down] = [plane.rightAxis, plane.downAxis].map((axis) =>
    convertVectorToVoxel(volume, axis),
  );
  const sideMm = Math.min(
    ...[0, 1].map((axis) => volume.dims[axis] / (Math.abs(right[axis]) + Math.abs(down[axis]))),
  );
  return [right, down].map((step) => scaleVector(step, sideMm / SIZE_PX));
}

/** Samples the central square of a slice, oriented as its pane would show it. */
function sampleIntensities(pixels: Uint8Array, volume: VolumeDescription): Int32Array {
  const polarity = volume.hasInvertedPolarity ? -1 : 1;
  const words = viewPixelWords(pixels, volume.bitsAllocated);
  const [columnCount, rowCount] = volume.dims;
  const [[columnsPerX, rowsPerX], [columnsPerY, rowsPerY]] = computePixelSteps(volume);
  const centerPx = (SIZE_PX - 1) / 2;
  const intensities = new Int32Array(SIZE_PX ** 2);
  for (let y = 0; y < SIZE_PX; y++) {
    let column = columnCount / 2 + (y - centerPx) * columnsPerY - centerPx * columnsPerX;
    let row = rowCount / 2 + (y - centerPx) * rowsPerY - centerPx * rowsPerX;
    for (let x = 0; x < SIZE_PX; x++) {
      const word = words[(row | 0) * columnCount + (column | 0)];
      intensities[y * SIZE_PX + x] = decodeStoredValue(word, volume) * polarity;
      column += columnsPerX;
      row += rowsPerX;
    }
  }
  return intensities;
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
  const grays = new Uint8ClampedArray(intensities.length);
  const rgbaWords = new Uint32Array(intensities.length);
  for (let index = 0; index < SIZE_PX * SIZE_PX; index++) {
    grays[index] = (intensities[index] - black) * grayPerIntensity;
    rgbaWords[index] = OPAQUE_BLACK | (grays[index] * UNIT_GRAY);
  }
  return new Uint8Array(rgbaWords.buffer);
}

/** Encodes the result of `renderSliceThumbnail` as a data URI, which needs no file. */
export function encodeThumbnailUri(skia: SkiaApi, rgbaPixels: Uint8Array): string {
  const image = createSkiaImage(skia, rgbaPixels, { widthPx: SIZE_PX, heightPx: SIZE_PX });
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  return uri;
}
