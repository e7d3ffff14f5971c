import { clampValue } from "@/core/geometry/scalar";
import { computeDot, computeLength, type Vec2, type Vec3 } from "@/core/geometry/vector";
import { convertPatientToVoxel, getGridAxes, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { createCapsuleRasterizer, type SpanVisitor } from "./capsule-spans";
import { createEmptyMask, type Mask } from "./mask";
import { createMaskEditor, type EditOptions, type MaskEditor } from "./mask-editor";

/** The path of a brush between two pointer events. */
interface BrushPath {
  readonly startMm: Vec3;
  readonly endMm: Vec3;
  readonly radiusMm: number;
  /** Makes the brush a disc: only voxels cut by the plane through `startMm` with this normal change. */
  readonly discNormal?: Vec3;
  /** True when the last edit of the mask was this brush, ending at `startMm`. That saves work. */
  readonly isContinuation?: boolean;
}

export type BrushStroke = BrushPath & EditOptions;

/** Stands in for a zero divisor, and breaks the tie when a plane lies exactly between two layers. */
const EPSILON = 1e-6;

/** The voxels whose index satisfies `minimum <= dot(index, gradient) <= maximum`. */
interface VoxelSlab {
  readonly gradient: Vec3;
  readonly minimum: number;
  readonly maximum: number;
}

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

function clipToSlab(
  { gradient, minimum, maximum }: VoxelSlab,
  visitSpan: SpanVisitor,
): SpanVisitor {
  const [gradientX, gradientY, gradientZ] = gradient;
  return (y, z, startX, endX) => {
    const rowValue = y * gradientY + z * gradientZ;
    const slabStartX = Math.ceil((minimum - rowValue) / gradientX);
    const slabEndX = Math.floor((maximum - rowValue) / gradientX) + 1;
    visitSpan(y, z, Math.max(startX, slabStartX), Math.min(endX, slabEndX));
  };
}

function clipToColumns(columnCount: number, visitSpan: SpanVisitor): SpanVisitor {
  return (y, z, startX, endX) => visitSpan(y, z, Math.max(startX, 0), Math.min(endX, columnCount));
}

/** Returns the first and last row of slice `z` that `slab` can reach within a range of columns. */
function findSlabRows(slab: VoxelSlab, z: number, [firstX, lastX]: Vec2): Vec2 {
  const [gradientX, gradientY, gradientZ] = slab.gradient;
  const bounds = [slab.minimum - lastX * gradientX, slab.maximum - firstX * gradientX].map(
    (value) => (value - z * gradientZ) / (gradientY || EPSILON ** 2),
  );
  return [Math.floor(Math.min(...bounds)), Math.ceil(Math.max(...bounds))];
}

function rasterizePath({ editSpan }: MaskEditor, grid: VoxelGrid, path: BrushPath): void {
  const start = convertPatientToVoxel(grid, path.startMm);
  const end = convertPatientToVoxel(grid, path.endMm);
  // Half a voxel's diagonal reaches the center of every voxel on the path, which leaves no gap.
  const radiusMm = Math.max(path.radiusMm, computeLength(grid.spacingMm) / 2);
  const findRange = (axis: number, reachMm: number): Vec2 => {
    const reach = reachMm / grid.spacingMm[axis];
    return [
      Math.max(Math.floor(Math.min(start[axis], end[axis]) - reach), 0),
      Math.min(Math.ceil(Math.max(start[axis], end[axis]) + reach), grid.dims[axis] - 1),
    ];
  };
  const rangeX = findRange(0, radiusMm);
  const [firstZ, lastZ] = findRange(2, radiusMm);
  const isAtEdge = rangeX[0] === 0 || rangeX[1] === grid.dims[0] - 1;
  const editInGrid = isAtEdge ? clipToColumns(grid.dims[0], editSpan) : editSpan;
  const slab = path.discNormal && createPlaneSlab(grid, start, path.discNormal);
  const visitSpan = slab ? clipToSlab(slab, editInGrid) : editInGrid;
  const skipsStartSphere = path.isContinuation ?? false;
  const rasterizeSlice = createCapsuleRasterizer(grid, { start, end, radiusMm, skipsStartSphere });

  for (let z = firstZ; z <= lastZ; z++) {
    const nearestZ = clampValue(z, Math.min(start[2], end[2]), Math.max(start[2], end[2]));
    const reachSquared = radiusMm ** 2 - ((z - nearestZ) * grid.spacingMm[2]) ** 2;
    const rows = findRange(1, Math.sqrt(Math.max(reachSquared, 0)));
    const slabRows = slab ? findSlabRows(slab, z, rangeX) : rows;
    rasterizeSlice(z, Math.max(rows[0], slabRows[0]), Math.min(rows[1], slabRows[1]), visitSpan);
  }
}

/** Returns `mask` itself when the stroke changes no voxel. */
export function applyBrushStroke(mask: Mask, stroke: BrushStroke): Mask {
  const editor = createMaskEditor(mask, stroke);
  rasterizePath(editor, mask.grid, stroke);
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
    rasterizePath(editor, grid, { startMm: pointsMm[Math.max(index - 1, 0)], endMm, radiusMm });
    await yieldIfDue();
  }
  return editor.getMask();
}
