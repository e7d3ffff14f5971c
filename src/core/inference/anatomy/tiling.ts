import type { Vec3 } from "@/core/geometry/vector";
import { convertVoxelToPatient, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { convertBoundsToVoxelBox, encloseBox, mapAxes } from "@/core/inference/model-grid";
import type { Mask } from "@/core/mask/mask";
import { createRunReader } from "@/core/mask/mask-runs";
import type { VoxelBox } from "@/core/rendering/view-spec";
import { createTimeSlicer } from "@/core/tasks/time-slicer";

/** Voxels of context on each side of a tile, whose predictions are discarded. */
export const TILE_MARGIN = 8;
/** Bounds the memory of a run, whatever the size of the study. */
const MAX_CELL_SIZE = 88;
/** The networks halve their input three times. */
const SIZE_MULTIPLE = 8;

/** Everything within `marginMm` of the voxels of `mask`. */
export interface Region {
  readonly mask: Mask;
  readonly marginMm: number;
}

function roundUpSize(size: number): number {
  return Math.ceil(size / SIZE_MULTIPLE) * SIZE_MULTIPLE;
}

/** Returns boxes of equal size that cover `grid` once. */
function listCells({ dims }: VoxelGrid): VoxelBox[] {
  const cellDims = dims.map((size) => roundUpSize(size / Math.ceil(size / MAX_CELL_SIZE)));
  const [startsX, startsY, startsZ] = cellDims.map((cellSize, axis) =>
    Array.from({ length: Math.ceil(dims[axis] / cellSize) }, (_, index) => index * cellSize),
  );
  return startsZ
    .flatMap((z) => startsY.flatMap((y) => startsX.map((x): Vec3 => [x, y, z])))
    .map((start) => ({ start, end: mapAxes((axis) => start[axis] + cellDims[axis]) }));
}

/** Returns the bounds of the voxels of `mask` that are inside `box`, or null when there is none. */
function findOccupiedBox(mask: Mask, box: VoxelBox): VoxelBox | null {
  const [startX, startY, startZ] = box.start.map((index) => Math.max(index, 0));
  const [endX, endY, endZ] = box.end.map((index, axis) => Math.min(index, mask.grid.dims[axis]));
  const readRuns = createRunReader(mask);
  const [xs, ys, zs]: number[][] = [[], [], []];
  for (let z = startZ; z < endZ; z++) {
    for (let y = startY; y < endY; y++) {
      const runBounds = readRuns(y, z);
      for (let index = 0; index < runBounds.length; index += 2) {
        if (runBounds[index] >= endX || runBounds[index + 1] <= startX) continue;
        xs.push(Math.max(runBounds[index], startX), Math.min(runBounds[index + 1], endX) - 1);
        ys.push(y);
        zs.push(z);
      }
    }
  }
  if (xs.length === 0) return null;
  return {
    start: [Math.min(...xs), Math.min(...ys), Math.min(...zs)],
    end: [Math.max(...xs) + 1, Math.max(...ys) + 1, Math.max(...zs) + 1],
  };
}

/** Returns the bounds of what `cell` holds of `region`, or null when it holds nothing. */
function shrinkCell(grid: VoxelGrid, cell: VoxelBox, { mask, marginMm }: Region): VoxelBox | null {
  const searchBox = convertBoundsToVoxelBox(mask.grid, encloseBox(grid, cell, marginMm));
  const occupiedBox = findOccupiedBox(mask, searchBox);
  if (!occupiedBox) return null;
  const box = convertBoundsToVoxelBox(grid, encloseBox(mask.grid, occupiedBox, marginMm));
  const start = mapAxes((axis) => Math.max(box.start[axis], cell.start[axis]));
  const end = mapAxes((axis) => Math.min(box.end[axis], cell.end[axis], grid.dims[axis]));
  return start.every((index, axis) => index < end[axis]) ? { start, end } : null;
}

function createTile(grid: VoxelGrid, { start, end }: VoxelBox): VoxelGrid {
  return {
    ...grid,
    dims: mapAxes((axis) => roundUpSize(end[axis] - start[axis]) + 2 * TILE_MARGIN),
    originMm: convertVoxelToPatient(
      grid,
      mapAxes((axis) => start[axis] - TILE_MARGIN),
    ),
  };
}

/** Returns tiles whose cores, the tiles less their margins, cover `region`, or else all of `grid`. */
export async function createTiles(
  grid: VoxelGrid,
  region?: Region,
  signal?: AbortSignal,
): Promise<VoxelGrid[]> {
  const yieldIfDue = createTimeSlicer(signal);
  const tiles: VoxelGrid[] = [];
  for (const cell of listCells(grid)) {
    await yieldIfDue();
    const core = region ? shrinkCell(grid, cell, region) : cell;
    if (core) tiles.push(createTile(grid, core));
  }
  return tiles;
}
