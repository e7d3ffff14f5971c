import { createOrthogonalPlane, type SlicePlane } from "@/core/geometry/slice-plane";
import { addVectors, type Vec2, type Vec3 } from "@/core/geometry/vector";
import { computeGridExtentMm, getGridCenterMm, type VoxelGrid } from "@/core/geometry/voxel-grid";
import type { CellRow } from "./density-sampler";
import { createFittedPlane, getTiltPrior, listSlopePairs, type PlaneFit } from "./plane-voting";
import { blurProfile, findPeakIndex, listMultiples } from "./profiles";
import type { SearchContext } from "./search-context";

/** A cell this large is dense only where it is solid, unlike one that holds a thin cortical plate. */
const CELL_SIZE_MM = 3;
const MIN_SOLID_DENSITY = 0.7;
const MAX_CELL_COUNT = 1200;
const SLICES_PER_BATCH = 16;
/** Larger than any head. */
const MAX_FIELD_MM = 300;
const SLOPE_PAIRS = listSlopePairs(listMultiples(0.13, 0.4), listMultiples(0.13, 0.65));
const BIN_SIZE_MM = 3;
const BIN_COUNT = 220;
const CANDIDATE_COUNT = 3;
const CLAIMED_HALF_THICKNESS_MM = 14;

interface DenseCell {
  /** From the study's center. */
  readonly offsetMm: Vec3;
  readonly weight: number;
}

/** Returns evenly spaced offsets from the study's center that cover it along `direction`. */
export function listFieldOffsetsMm(study: VoxelGrid, direction: Vec3, stepMm: number): number[] {
  return listMultiples(stepMm, Math.min(computeGridExtentMm(study, direction), MAX_FIELD_MM) / 2);
}

async function listDenseCells({ study, sampleDensity }: SearchContext): Promise<DenseCell[]> {
  const xsMm = listFieldOffsetsMm(study, [1, 0, 0], CELL_SIZE_MM);
  const ysMm = listFieldOffsetsMm(study, [0, 1, 0], CELL_SIZE_MM);
  const zsMm = listFieldOffsetsMm(study, [0, 0, 1], CELL_SIZE_MM);
  const studyCenterMm = getGridCenterMm(study);
  const edges: Omit<CellRow, "centerMm"> = {
    columnStepMm: [CELL_SIZE_MM, 0, 0],
    widthMm: [0, CELL_SIZE_MM, 0],
    depthMm: [0, 0, CELL_SIZE_MM],
  };
  let cells: DenseCell[] = [];
  for (let slice = 0; slice < zsMm.length; slice += SLICES_PER_BATCH) {
    const rowOffsetsMm = zsMm
      .slice(slice, slice + SLICES_PER_BATCH)
      .flatMap((z) => ysMm.map((y): Vec3 => [0, y, z]));
    const rows = rowOffsetsMm.map((offsetMm) => ({
      centerMm: addVectors(studyCenterMm, offsetMm),
      ...edges,
    }));
    const { means } = await sampleDensity({ rows, columnCount: xsMm.length, layerCount: 2 });
    means.forEach((densities, row) => {
      for (let column = 0; column < densities.length; column++) {
        const excess = densities[column] - MIN_SOLID_DENSITY;
        if (excess > 0)
          cells.push({
            offsetMm: addVectors(rowOffsetsMm[row], [xsMm[column], 0, 0]),
            weight: excess ** 2,
          });
      }
    });
    cells = cells.sort((a, b) => b.weight - a.weight).slice(0, MAX_CELL_COUNT);
  }
  return cells;
}

function getHeightMm({ offsetMm }: DenseCell, slopes: Vec2): number {
  return offsetMm[2] - slopes[0] * offsetMm[0] - slopes[1] * offsetMm[1];
}

function voteForHeight(cells: readonly DenseCell[], slopes: Vec2): PlaneFit & { score: number } {
  const bins = new Float32Array(BIN_COUNT);
  for (const cell of cells)
    bins[Math.round(getHeightMm(cell, slopes) / BIN_SIZE_MM) + BIN_COUNT / 2] += cell.weight;
  const scores = blurProfile(blurProfile(bins, 2), 1);
  const bin = findPeakIndex(scores);
  return {
    centerMm: [0, 0],
    heightMm: (bin - BIN_COUNT / 2) * BIN_SIZE_MM,
    slopes,
    score: scores[bin],
  };
}

/**
 * Returns the planes that hold the most solid, dense material. The first is nearly always that of
 * the crowns, but the skull base or the mandible's border can outweigh a few teeth.
 */
export async function findDensePlanes(context: SearchContext): Promise<SlicePlane[]> {
  const base = createOrthogonalPlane("axial", getGridCenterMm(context.study));
  const planes: SlicePlane[] = [];
  let cells = await listDenseCells(context);
  while (planes.length < CANDIDATE_COUNT && cells.length > 0) {
    const fits = [];
    for (const slopes of SLOPE_PAIRS) {
      fits.push(voteForHeight(cells, slopes));
      await context.yieldIfDue();
    }
    const best =
      fits[findPeakIndex(fits.map(({ score, slopes }) => score * getTiltPrior(base, slopes)))];
    planes.push(createFittedPlane(base, best));
    cells = cells.filter(
      (cell) =>
        Math.abs(getHeightMm(cell, best.slopes) - best.heightMm) > CLAIMED_HALF_THICKNESS_MM,
    );
  }
  return planes;
}
