import { computePrincipalAxis } from "@/core/geometry/principal-axis";
import {
  computeCentroid,
  computeCross,
  computeDistance,
  computeDot,
  scaleVector,
  subtractVectors,
  translatePoint,
  type Vec3,
} from "@/core/geometry/vector";
import { getGridCenterMm } from "@/core/geometry/voxel-grid";
import type { Crop } from "@/core/inference/model-session";
import type { EndoTooth } from "@/core/study/records/endo";
import type { CropSize } from "./tooth-crop";

/** One axial slice that reaches the far side of the arch from any tooth. */
export const ARCH_SLICE_SIZE: CropSize = { dims: [88, 72, 1], spacingMm: 1.6 };

const MIN_HARD_TISSUE_VALUE = 0.45;
const NEIGHBOR_RADIUS_MM = 14;
const MIN_MIDLINE_DISTANCE_MM = 8;
/** Of the buccal direction along the patient's x axis. */
const MIN_LATERAL_COMPONENT = 0.3;

interface ArchDirection extends Pick<EndoTooth, "side"> {
  /** Horizontal, toward the end of the arch on the patient's left. */
  readonly tangent: Vec3;
}

function listHardTissuePointsMm({ grid, values }: Crop): Vec3[] {
  const [width] = grid.dims;
  const pointsMm: Vec3[] = [];
  values.forEach((value, index) => {
    if (value < MIN_HARD_TISSUE_VALUE) return;
    const voxelIndex: Vec3 = [index % width, Math.floor(index / width), 0];
    pointsMm.push(translatePoint(grid.originMm, voxelIndex, grid.spacingMm[0]));
  });
  return pointsMm;
}

/**
 * Reads the arch at the tooth in the center of `slice`. It names a side only when the tooth both
 * lies on that side of the jaw and faces it, which a small field of view or an incisor may not show.
 */
export function estimateArchDirection(slice: Crop): ArchDirection {
  const toothMm = getGridCenterMm(slice.grid);
  const pointsMm = [toothMm, ...listHardTissuePointsMm(slice)];
  const neighborsMm = pointsMm.filter(
    (pointMm) => computeDistance(pointMm, toothMm) < NEIGHBOR_RADIUS_MM,
  );
  const outwardMm = subtractVectors(toothMm, computeCentroid(pointsMm));
  const axis = computePrincipalAxis(neighborsMm, [
    Math.SQRT1_2,
    outwardMm[0] < 0 ? -Math.SQRT1_2 : Math.SQRT1_2,
    0,
  ]);
  const isReversed = computeDot(computeCross(axis, [0, 0, 1]), outwardMm) < 0;
  const tangent = scaleVector(axis, isReversed ? -1 : 1);

  const [buccalX] = computeCross(tangent, [0, 0, 1]);
  const isSideClear =
    Math.abs(outwardMm[0]) > MIN_MIDLINE_DISTANCE_MM &&
    buccalX * Math.sign(outwardMm[0]) > MIN_LATERAL_COMPONENT;
  if (!isSideClear) return { tangent };
  return { tangent, side: buccalX > 0 ? "left" : "right" };
}
