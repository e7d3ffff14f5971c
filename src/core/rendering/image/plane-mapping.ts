import { d, tgpu, type TgpuRoot } from "typegpu";
import {
  convertPatientToPlane,
  getPlaneNormal,
  projectOnPlane,
  type SlicePlane,
} from "@/core/geometry/slice-plane";
import { computeDot, computeLength, type Vec2, type Vec3 } from "@/core/geometry/vector";
import {
  computeGridExtentMm,
  convertPatientToVoxel,
  convertVectorToVoxel,
  getGridAxes,
  getGridCenterMm,
  type VoxelGrid,
} from "@/core/geometry/voxel-grid";
import { ImageRay, type ImageMapping } from "./image-mapping";

/** Maps flat views. They share one uniform buffer, so submit each before mapping the next. */
interface PlaneMapper {
  /** `originMm` is the plane's origin in the mapping's image coordinates. */
  mapPlane(plane: SlicePlane): { mapping: ImageMapping; originMm: Vec2 };
  destroy(): void;
}

/** Over 1,000 voxels, an axis within this cosine of a grid axis drifts by under 0.05 voxel. */
const MIN_ALIGNED_COSINE = 1 - 1e-9;

/** A voxel index, and the change in it over 1 mm in each direction. */
export const VoxelPlane = d.struct({
  origin: d.vec3f,
  right: d.vec3f,
  down: d.vec3f,
  normal: d.vec3f,
});

const layout = tgpu.bindGroupLayout({ plane: { uniform: VoxelPlane } });

export const computePlaneRay = tgpu.fn(
  [d.vec2f],
  ImageRay,
)((pointMm) => {
  "use gpu";
  const plane = layout.$.plane;
  return ImageRay({
    voxelIndex: plane.origin.add(plane.right.mul(pointMm.x)).add(plane.down.mul(pointMm.y)),
    voxelsPerMm: plane.normal,
  });
});

export function encodeVoxelPlane(
  grid: VoxelGrid,
  plane: SlicePlane,
): d.InferInput<typeof VoxelPlane> {
  return {
    origin: convertPatientToVoxel(grid, plane.originMm),
    right: convertVectorToVoxel(grid, plane.rightAxis),
    down: convertVectorToVoxel(grid, plane.downAxis),
    normal: convertVectorToVoxel(grid, getPlaneNormal(plane)),
  };
}

export function createPlaneMapper(root: TgpuRoot, grid: VoxelGrid): PlaneMapper {
  const uniform = root.createUniform(VoxelPlane);
  const bindGroup = root.createBindGroup(layout, { plane: uniform });
  const gridAxes = getGridAxes(grid);
  const gridCenterMm = getGridCenterMm(grid);
  const getPitchMm = (axis: Vec3): number => 1 / computeLength(convertVectorToVoxel(grid, axis));
  const isGridAxis = (axis: Vec3): boolean =>
    gridAxes.some((gridAxis) => Math.abs(computeDot(gridAxis, axis)) >= MIN_ALIGNED_COSINE);

  return {
    mapPlane(plane) {
      const { rightAxis, downAxis } = plane;
      // With the first voxel at the image's origin, the samples of an aligned plane are voxels.
      const anchorMm = projectOnPlane(plane, grid.originMm);
      const imagePlane = { originMm: anchorMm, rightAxis, downAxis };
      uniform.write(encodeVoxelPlane(grid, imagePlane));
      const [centerX, centerY] = convertPatientToPlane(imagePlane, gridCenterMm);
      const halfWidthMm = computeGridExtentMm(grid, rightAxis) / 2;
      const halfHeightMm = computeGridExtentMm(grid, downAxis) / 2;
      return {
        originMm: convertPatientToPlane(imagePlane, plane.originMm),
        mapping: {
          computeRay: computePlaneRay,
          bindGroup,
          minMm: [centerX - halfWidthMm, centerY - halfHeightMm],
          maxMm: [centerX + halfWidthMm, centerY + halfHeightMm],
          pitchMm: [getPitchMm(rightAxis), getPitchMm(downAxis), getPitchMm(getPlaneNormal(plane))],
          isVoxelAligned: isGridAxis(rightAxis) && isGridAxis(downAxis),
          cellCounts: [1, 1],
        },
      };
    },
    destroy: () => uniform.buffer.destroy(),
  };
}
