/** The grids on which the networks run. Their axes are the patient's, whatever the study's are. */
import type { Vec3 } from "@/core/geometry/vector";
import {
  convertPatientToVoxel,
  convertVoxelToPatient,
  type VoxelGrid,
} from "@/core/geometry/voxel-grid";
import type { Mask } from "@/core/mask/mask";
import { computeMaskBounds } from "@/core/mask/mask-statistics";
import type { VoxelBox } from "@/core/rendering/view-spec";
import { PATIENT_GRID } from "@/core/volume/voxel-transform";

/** An axis-aligned box, in patient coordinates unless named otherwise. */
export interface Bounds {
  readonly min: Vec3;
  readonly max: Vec3;
}

export function mapAxes(getComponent: (axis: number) => number): Vec3 {
  return [getComponent(0), getComponent(1), getComponent(2)];
}

function listCorners({ min, max }: Bounds): Vec3[] {
  const limits = [min, max];
  return limits.flatMap(([x]) =>
    limits.flatMap(([, y]) => limits.map(([, , z]): Vec3 => [x, y, z])),
  );
}

function enclosePoints(points: readonly Vec3[], margin = 0): Bounds {
  return {
    min: mapAxes((axis) => Math.min(...points.map((point) => point[axis])) - margin),
    max: mapAxes((axis) => Math.max(...points.map((point) => point[axis])) + margin),
  };
}

function listOuterCornersMm(grid: VoxelGrid, { start, end }: VoxelBox): Vec3[] {
  return listCorners({ min: start, max: end }).map(([x, y, z]) =>
    convertVoxelToPatient(grid, [x - 0.5, y - 0.5, z - 0.5]),
  );
}

export function encloseBox(grid: VoxelGrid, box: VoxelBox, marginMm = 0): Bounds {
  return enclosePoints(listOuterCornersMm(grid, box), marginMm);
}

export function encloseGrid(grid: VoxelGrid): Bounds {
  return encloseBox(grid, { start: [0, 0, 0], end: grid.dims });
}

/** Returns null when every mask is empty. */
export function encloseMasks(masks: readonly Mask[], marginMm: number): Bounds | null {
  const cornersMm = masks.flatMap((mask) => {
    const box = computeMaskBounds(mask);
    return box ? listOuterCornersMm(mask.grid, box) : [];
  });
  return cornersMm.length > 0 ? enclosePoints(cornersMm, marginMm) : null;
}

/** The boxes must overlap. */
export function intersectBounds(...boxes: readonly Bounds[]): Bounds {
  return {
    min: enclosePoints(boxes.map(({ min }) => min)).max,
    max: enclosePoints(boxes.map(({ max }) => max)).min,
  };
}

/** Returns the voxels of `grid` that cover `bounds`. The result is not clamped to `grid`. */
export function convertBoundsToVoxelBox(grid: VoxelGrid, bounds: Bounds): VoxelBox {
  const corners = listCorners(bounds).map((cornerMm) => convertPatientToVoxel(grid, cornerMm));
  const { min, max } = enclosePoints(corners);
  return {
    start: mapAxes((axis) => Math.ceil(min[axis])),
    end: mapAxes((axis) => Math.floor(max[axis]) + 1),
  };
}

export function createModelGrid({ min, max }: Bounds, spacingMm: number): VoxelGrid {
  return {
    dims: mapAxes((axis) => Math.ceil((max[axis] - min[axis]) / spacingMm)),
    spacingMm: [spacingMm, spacingMm, spacingMm],
    originMm: mapAxes((axis) => min[axis] + spacingMm / 2),
    orientation: PATIENT_GRID.orientation,
  };
}
