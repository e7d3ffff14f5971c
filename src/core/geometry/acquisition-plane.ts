import type { OrthogonalPlaneKind } from "./slice-plane";
import { getGridAxes, type VoxelGrid } from "./voxel-grid";

/** The planes whose normals are the patient's x, y and z axes. */
const PLANE_KINDS_BY_AXIS = ["sagittal", "coronal", "axial"] as const;

/** Returns the orthogonal plane that is nearest to the plane of the grid's slices. */
export function getAcquisitionPlaneKind(grid: VoxelGrid): OrthogonalPlaneKind {
  const magnitudes = getGridAxes(grid)[2].map(Math.abs);
  return PLANE_KINDS_BY_AXIS[magnitudes.indexOf(Math.max(...magnitudes))];
}
