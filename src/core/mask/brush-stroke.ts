import { computeDot, computeLength, type Vec3 } from "@/core/geometry/vector";
import { convertPatientToVoxel, getGridAxes, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { createEmptyMask, type Mask } from "./mask";
import { createMaskEditor, type EditOptions, type MaskEditor } from "./mask-editor";

/** The path of a brush between two pointer events. */
interface Capsule {
  readonly startMm: Vec3;
  readonly endMm: Vec3;
  readonly radiusMm: number;
  /** Makes the brush a disc: only voxels cut by the plane through `startMm` with this normal change. */
  readonly discNormal?: Vec3;
}

export type BrushStroke = Capsule & EditOptions;

/** Stands in for a zero divisor, and breaks the tie when a plane lies exactly between two layers. */
const EPSILON = 1e-6;

/** The voxels whose index satisfies `minimum <= dot(index, gradient) <= maximum`. */
interface VoxelSlab {
  readonly gradient: readonly number[];
  readonly minimum: number;
  readonly maximum: number;
}

const UNBOUNDED_SLAB: VoxelSlab = { gradient: [1, 0, 0], minimum: -Infinity, maximum: Infinity };

/** Returns the voxels that a plane cuts, with a positive x gradient. */
function createPlaneSlab(grid: VoxelGrid, pointIndex: Vec3, normal: Vec3): VoxelSlab {
  const [x, y, z] = getGridAxes(grid).map(
    (axis, axisIndex) => computeDot(axis, normal) * grid.spacingMm[axisIndex],
  );
  const sign = x < 0 ? -1 : 1;
  const gradient: Vec3 = [Math.max(x * sign, EPSILON ** 2), y * sign, z * sign];
  const center = computeDot(pointIndex, gradient) + EPSILON * sign * (x + y + z);
  const halfWidth = (Math.abs(x) + Math.abs(y) + Math.abs(z)) / 2;
  return { gradient, minimum: center - halfWidth, maximum: center + halfWidth };
}

/**
 * A capsule is convex, so it covers one span of each row. Each end of the span lies on one of the
 * spheres along the capsule's axis, and that sphere's position has a closed form.
 */
function rasterizeCapsule(editor: MaskEditor, grid: VoxelGrid, capsule: Capsule): void {
  const { ceil, floor, max, min, sqrt } = Math;
  const start = convertPatientToVoxel(grid, capsule.startMm);
  const end = convertPatientToVoxel(grid, capsule.endMm);
  // Half a voxel's diagonal reaches the center of every voxel on the path, which leaves no gap.
  const radiusMm = max(capsule.radiusMm, computeLength(grid.spacingMm) / 2);
  const slab = capsule.discNormal
    ? createPlaneSlab(grid, start, capsule.discNormal)
    : UNBOUNDED_SLAB;
  const [[firstX, lastX], [firstY, lastY], [firstZ, lastZ]] = grid.spacingMm.map(
    (spacing, axis) => [
      max(ceil(min(start[axis], end[axis]) - radiusMm / spacing), 0),
      min(floor(max(start[axis], end[axis]) + radiusMm / spacing), grid.dims[axis] - 1),
    ],
  );
  const [startX, startY, startZ] = start;
  const [spacingX, spacingY, spacingZ] = grid.spacingMm;
  const [gradientX, gradientY, gradientZ] = slab.gradient;
  const [pathX, pathY, pathZ] = grid.spacingMm.map(
    (spacing, axis) => (end[axis] - start[axis]) * spacing,
  );
  const projectedLengthSquared = max(pathY * pathY + pathZ * pathZ, EPSILON ** 2);
  const fractionPerMm =
    pathX / sqrt(projectedLengthSquared * (projectedLengthSquared + pathX * pathX));

  for (let z = firstZ; z <= lastZ; z++) {
    const offsetZ = (z - startZ) * spacingZ;
    for (let y = firstY; y <= lastY; y++) {
      const rowValue = y * gradientY + z * gradientZ;
      const slabMinX = (slab.minimum - rowValue) / gradientX;
      const slabMaxX = (slab.maximum - rowValue) / gradientX;
      if (slabMinX > lastX || slabMaxX < firstX) continue;

      // The sphere at `fraction` of the path cuts a chord from the row, whose squared half length is
      // `startChord + fraction * (2 * projection - fraction * projectedLengthSquared)`.
      const offsetY = (y - startY) * spacingY;
      const startChord = radiusMm * radiusMm - offsetY * offsetY - offsetZ * offsetZ;
      const projection = offsetY * pathY + offsetZ * pathZ;
      const nearestFraction = projection / projectedLengthSquared;
      const longestChord = startChord + nearestFraction * projection;
      if (longestChord < 0) continue;

      const fractionOffset = sqrt(longestChord) * fractionPerMm;
      const lowFraction = min(max(nearestFraction - fractionOffset, 0), 1);
      const highFraction = min(max(nearestFraction + fractionOffset, 0), 1);
      const lowChord =
        startChord + lowFraction * (2 * projection - lowFraction * projectedLengthSquared);
      const highChord =
        startChord + highFraction * (2 * projection - highFraction * projectedLengthSquared);
      if (lowChord < 0 || highChord < 0) continue;

      const minX = startX + (lowFraction * pathX - sqrt(lowChord)) / spacingX;
      const maxX = startX + (highFraction * pathX + sqrt(highChord)) / spacingX;
      editor.editSpan(
        y,
        z,
        ceil(max(minX, slabMinX, firstX)),
        floor(min(maxX, slabMaxX, lastX)) + 1,
      );
    }
  }
}

/** Returns `mask` itself when the stroke changes no voxel. */
export function applyBrushStroke(mask: Mask, stroke: BrushStroke): Mask {
  const editor = createMaskEditor(mask, stroke);
  rasterizeCapsule(editor, mask.grid, stroke);
  return editor.getMask();
}

/** Returns the voxels within `radiusMm` of the polyline through `pointsMm`. */
export async function createTubeMask(
  grid: VoxelGrid,
  pointsMm: readonly Vec3[],
  radiusMm: number,
): Promise<Mask> {
  const editor = createMaskEditor(createEmptyMask(grid), { operation: "paint" });
  const yieldIfDue = createTimeSlicer();
  for (const [index, endMm] of pointsMm.entries()) {
    rasterizeCapsule(editor, grid, { startMm: pointsMm[Math.max(index - 1, 0)], endMm, radiusMm });
    await yieldIfDue();
  }
  return editor.getMask();
}
