import { clampValue } from "@/core/geometry/scalar";
import { computeDot, type Vec3 } from "@/core/geometry/vector";
import { getGridAxes, type VoxelGrid } from "@/core/geometry/voxel-grid";
import type { VoxelBox } from "@/core/rendering/view-spec";
import { getCropBox } from "@/core/scene/surface-content";
import type { SurfaceView } from "@/core/study/records/surface-view";

type CropRanges = SurfaceView["cropRanges"];

/** One of the crop box's six faces. */
export interface CropFace {
  readonly axis: number;
  readonly bound: keyof VoxelBox;
}

export const CROP_FACES: readonly CropFace[] = [0, 1, 2].flatMap((axis) => [
  { axis, bound: "start" },
  { axis, bound: "end" },
]);

export const CROP_SIDES: readonly { readonly label: string; readonly direction: Vec3 }[] = [
  { label: "Top", direction: [0, 0, 1] },
  { label: "Bottom", direction: [0, 0, -1] },
  { label: "Right", direction: [-1, 0, 0] },
  { label: "Left", direction: [1, 0, 0] },
  { label: "Front", direction: [0, -1, 0] },
  { label: "Back", direction: [0, 1, 0] },
];

/** Returns the face that looks most nearly in the patient direction `direction`. */
export function findCropFace(grid: VoxelGrid, direction: Vec3): CropFace {
  const cosines = getGridAxes(grid).map((gridAxis) => computeDot(gridAxis, direction));
  const magnitudes = cosines.map(Math.abs);
  const axis = magnitudes.indexOf(Math.max(...magnitudes));
  return { axis, bound: cosines[axis] > 0 ? "end" : "start" };
}

export function isCropped(cropRanges: CropRanges): boolean {
  return cropRanges.some(({ start, end }) => start > 0 || end < 1);
}

/** Moves `face` to voxel boundary `index`, but keeps it in the grid and off the opposite face. */
export function moveCropFace(
  grid: VoxelGrid,
  cropRanges: CropRanges,
  { axis, bound }: CropFace,
  index: number,
): CropRanges {
  const { start, end } = getCropBox(grid, cropRanges);
  const [minIndex, maxIndex] =
    bound === "start" ? [0, end[axis] - 1] : [start[axis] + 1, grid.dims[axis]];
  const fraction = clampValue(Math.round(index), minIndex, maxIndex) / grid.dims[axis];
  return cropRanges.map((range, rangeAxis) =>
    rangeAxis === axis ? { ...range, [bound]: fraction } : range,
  );
}

/** Returns how far `voxelIndex` lies on the inner side of `face`, in voxels. */
export function computeInsideDistance(
  box: VoxelBox,
  { axis, bound }: CropFace,
  voxelIndex: Vec3,
): number {
  const offset = voxelIndex[axis] + 0.5 - box[bound][axis];
  return bound === "start" ? offset : -offset;
}
