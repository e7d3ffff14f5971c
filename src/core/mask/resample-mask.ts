import { convertPatientToVoxel, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { createEmptyMask, type Mask } from "./mask";
import { createMaskEditor } from "./mask-editor";
import { createRunReader } from "./mask-runs";
import { cacheMaskStatistics, computeMaskBounds } from "./mask-statistics";

const GRID_TOLERANCE = 1e-4;

function areClose(first: readonly number[], second: readonly number[]): boolean {
  return first.every((value, index) => Math.abs(value - second[index]) <= GRID_TOLERANCE);
}

/**
 * Resamples `mask` to `grid` by nearest neighbor, or returns it when it is already on `grid`. Throws
 * `RangeError` unless both grids have the same orientation, as a study and its preview do.
 */
export async function resampleMask(
  mask: Mask,
  grid: VoxelGrid,
  signal?: AbortSignal,
): Promise<Mask> {
  if (!areClose(mask.grid.orientation, grid.orientation)) {
    throw new RangeError(
      `mask.grid.orientation is ${mask.grid.orientation.join()}; expected ${grid.orientation.join()}`,
    );
  }
  const properties = ["dims", "spacingMm", "originMm"] as const;
  if (properties.every((name) => areClose(mask.grid[name], grid[name]))) return mask;
  const bounds = computeMaskBounds(mask);
  if (!bounds) return createEmptyMask(grid);

  const sourceOrigin = convertPatientToVoxel(grid, mask.grid.originMm);
  /** Returns the first voxel of `grid` whose center is in or past source voxel `sourceIndex`. */
  function convertBoundary(axis: number, sourceIndex: number): number {
    const scale = mask.grid.spacingMm[axis] / grid.spacingMm[axis];
    const index = Math.ceil(sourceOrigin[axis] + (sourceIndex - 0.5) * scale - GRID_TOLERANCE);
    return Math.min(Math.max(index, 0), grid.dims[axis]);
  }

  const readRuns = createRunReader(mask);
  const editor = createMaskEditor(createEmptyMask(grid), { operation: "paint" });
  function copyRow(sourceY: number, sourceZ: number, z: number): void {
    const runBounds = readRuns(sourceY, sourceZ).map((x) => convertBoundary(0, x));
    const endY = convertBoundary(1, sourceY + 1);
    for (let y = convertBoundary(1, sourceY); y < endY; y++) {
      for (let index = 0; index < runBounds.length; index += 2) {
        editor.editSpan(y, z, runBounds[index], runBounds[index + 1]);
      }
    }
  }

  const yieldIfDue = createTimeSlicer(signal);
  for (let sourceZ = bounds.start[2]; sourceZ < bounds.end[2]; sourceZ++) {
    for (let z = convertBoundary(2, sourceZ); z < convertBoundary(2, sourceZ + 1); z++) {
      for (let sourceY = bounds.start[1]; sourceY < bounds.end[1]; sourceY++) {
        copyRow(sourceY, sourceZ, z);
      }
      await yieldIfDue();
    }
  }
  return cacheMaskStatistics(editor.getMask(), signal);
}
