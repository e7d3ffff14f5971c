import type { Vec3 } from "@/core/geometry/vector";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { createEmptyMask, hasVoxel, type Mask } from "@/core/mask/mask";
import { createMaskEditor } from "@/core/mask/mask-editor";

/** By default, voxel indices equal patient coordinates, and the grid spans two blocks a side. */
export function createMaskGrid(overrides: Partial<VoxelGrid> = {}): VoxelGrid {
  return {
    dims: [40, 40, 40],
    spacingMm: [1, 1, 1],
    originMm: [0, 0, 0],
    orientation: [1, 0, 0, 0, 1, 0],
    ...overrides,
  };
}

function listGridVoxels({ dims }: VoxelGrid, isInside: (voxelIndex: Vec3) => boolean): Vec3[] {
  const voxelIndices: Vec3[] = [];
  for (let z = 0; z < dims[2]; z++) {
    for (let y = 0; y < dims[1]; y++) {
      for (let x = 0; x < dims[0]; x++) if (isInside([x, y, z])) voxelIndices.push([x, y, z]);
    }
  }
  return voxelIndices;
}

export function createVoxelMask(voxelIndices: readonly Vec3[], grid = createMaskGrid()): Mask {
  const editor = createMaskEditor(createEmptyMask(grid), { operation: "paint" });
  for (const [x, y, z] of voxelIndices) editor.editSpan(y, z, x, x + 1);
  return editor.getMask();
}

export function createMask(isInside: (voxelIndex: Vec3) => boolean, grid = createMaskGrid()): Mask {
  return createVoxelMask(listGridVoxels(grid, isInside), grid);
}

/** `start` is inclusive and `end` exclusive. */
export function createBoxMask(start: Vec3, end: Vec3, grid = createMaskGrid()): Mask {
  const editor = createMaskEditor(createEmptyMask(grid), { operation: "paint" });
  for (let z = start[2]; z < end[2]; z++) {
    for (let y = start[1]; y < end[1]; y++) editor.editSpan(y, z, start[0], end[0]);
  }
  return editor.getMask();
}

export function listMaskVoxels(mask: Mask): Vec3[] {
  return listGridVoxels(mask.grid, (voxelIndex) => hasVoxel(mask, voxelIndex));
}
