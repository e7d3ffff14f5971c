import { scaleVector } from "@/core/geometry/vector";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { PixelFormat } from "../scanning/image-instance";
import { viewPixelWords } from "./stored-values";

/**
 * Returns the grid of every `factor`th voxel. Voxels are selected, not averaged, so each keeps its
 * position and stored value, and padding stays detectable.
 */
export function downsampleGrid(grid: VoxelGrid, factor: number): VoxelGrid {
  const [columnCount, rowCount, sliceCount] = grid.dims.map((count) => Math.ceil(count / factor));
  return {
    ...grid,
    dims: [columnCount, rowCount, sliceCount],
    spacingMm: scaleVector(grid.spacingMm, factor),
  };
}

/** Selects every `factor`th column of every `factor`th row. */
export function downsampleFrame(
  pixels: Uint8Array,
  format: PixelFormat,
  factor: number,
): Uint8Array {
  if (factor === 1) return pixels;
  const { columnCount, rowCount, bitsAllocated } = format;
  const pixelCount = Math.ceil(columnCount / factor) * Math.ceil(rowCount / factor);
  const result = new Uint8Array((pixelCount * bitsAllocated) / 8);
  const input = viewPixelWords(pixels, bitsAllocated);
  const output = viewPixelWords(result, bitsAllocated);
  let outputIndex = 0;
  for (let row = 0; row < rowCount; row += factor) {
    const rowEnd = (row + 1) * columnCount;
    for (let index = row * columnCount; index < rowEnd; index += factor) {
      output[outputIndex++] = input[index];
    }
  }
  return result;
}
