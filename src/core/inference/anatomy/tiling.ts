import type { Vec3 } from "@/core/geometry/vector";
import { convertVoxelToPatient, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { mapAxes } from "@/core/inference/model-grid";

/** Voxels of context on each side of a tile, whose predictions are discarded. */
export const TILE_MARGIN = 8;
/** Bounds the memory of a run, whatever the size of the study. */
const MAX_CORE_SIZE = 88;
/** The networks halve their input three times. */
const SIZE_MULTIPLE = 8;

function computeCoreSize(gridSize: number): number {
  const tileCount = Math.ceil(gridSize / MAX_CORE_SIZE);
  return Math.ceil(gridSize / tileCount / SIZE_MULTIPLE) * SIZE_MULTIPLE;
}

/** Returns tiles of equal size whose cores, the tiles less their margins, cover `grid` once. */
export function createTiles(grid: VoxelGrid): VoxelGrid[] {
  const coreDims = mapAxes((axis) => computeCoreSize(grid.dims[axis]));
  const dims = mapAxes((axis) => coreDims[axis] + 2 * TILE_MARGIN);
  const [startsX, startsY, startsZ] = coreDims.map((coreSize, axis) =>
    Array.from(
      { length: Math.ceil(grid.dims[axis] / coreSize) },
      (_, tileIndex) => tileIndex * coreSize - TILE_MARGIN,
    ),
  );
  return startsZ
    .flatMap((z) => startsY.flatMap((y) => startsX.map((x): Vec3 => [x, y, z])))
    .map((start) => ({ ...grid, dims, originMm: convertVoxelToPatient(grid, start) }));
}
