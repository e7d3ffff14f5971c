import { d, std, tgpu, type TgpuRoot } from "typegpu";
import {
  convertPatientToPlane,
  getPlaneNormal,
  projectOnPlane,
  type SlicePlane,
} from "@/core/geometry/slice-plane";
import { computeDot, computeLength, type Vec2, type Vec3 } from "@/core/geometry/vector";
import {
  computeGridExtentMm,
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

const Plane = d.struct({ originMm: d.vec3f, rightAxis: d.vec3f, downAxis: d.vec3f });

const layout = tgpu.bindGroupLayout({ plane: { uniform: Plane } });

export const computePlaneRay = tgpu.fn(
  [d.vec2f],
  ImageRay,
)((pointMm) => {
  "use gpu";
  const plane = layout.$.plane;
  return ImageRay({
    originMm: plane.originMm.add(plane.rightAxis.mul(pointMm.x)).add(plane.downAxis.mul(pointMm.y)),
    direction: std.cross(plane.rightAxis, plane.downAxis),
  });
});

export function createPlaneMapper(root: TgpuRoot, grid: VoxelGrid): PlaneMapper {
  const uniform = root.createUniform(Plane);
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
      uniform.write(imagePlane);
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
          sharpening: 0,
        },
      };
    },
    destroy: () => uniform.buffer.destroy(),
  };
}
