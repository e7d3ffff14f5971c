import { d, std, tgpu, type TgpuBindGroup } from "typegpu";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { createTexture3d } from "@/core/gpu/allocation";
import { getLinearSampler } from "@/core/gpu/samplers";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { convertContrastToIntensity } from "@/core/volume/tissue-levels";
import { createVoxelTransform, transformPoint } from "@/core/volume/voxel-transform";

/**
 * What to add to the volume, as contrasts in a 3D texture that starts as zeros. The source voxels
 * stay untouched, and detail finer than the texture's grid comes from them alone.
 */
interface MetalCorrection {
  readonly grid: VoxelGrid;
  readonly texture: GPUTexture;
  /** Lets a shader call `applyMetalCorrection`. */
  readonly bindGroup: TgpuBindGroup;
  destroy(): void;
}

/** Just under soft tissue. */
const DARKENING_LIMIT_CONTRAST = -0.06;

const Placement = d.struct({
  voxelToGrid: d.mat4x4f,
  intensityPerContrast: d.f32,
  darkeningLimit: d.f32,
});

const layout = tgpu.bindGroupLayout({
  placement: { uniform: Placement },
  contrasts: { texture: d.texture3d(d.f32) },
  linearSampler: { sampler: "filtering" },
});

/** Never darkens anything below soft tissue, because a dark rim reads as decay or bone loss. */
export const applyMetalCorrection = tgpu.fn(
  [d.f32, d.vec3f, d.f32],
  d.f32,
)((intensity, voxelIndex, strength) => {
  "use gpu";
  const placement = layout.$.placement;
  const gridIndex = transformPoint(placement.voxelToGrid, voxelIndex);
  const uvw = gridIndex.add(0.5).div(d.vec3f(std.textureDimensions(layout.$.contrasts)));
  const contrast = std.textureSampleLevel(layout.$.contrasts, layout.$.linearSampler, uvw, 0).x;
  const minChange = std.min(placement.darkeningLimit - intensity, 0);
  return intensity + strength * std.max(contrast * placement.intensityPerContrast, minChange);
});

export function createMetalCorrection(
  { root, study, levels }: GpuVolume,
  grid: VoxelGrid,
): MetalCorrection {
  const texture = createTexture3d(root, grid.dims, "r16float");
  const placement = root.createUniform(Placement, {
    voxelToGrid: createVoxelTransform(study, grid),
    intensityPerContrast: levels.bone - levels.softTissue,
    darkeningLimit: convertContrastToIntensity(levels, DARKENING_LIMIT_CONTRAST),
  });
  return {
    grid,
    texture,
    bindGroup: root.createBindGroup(layout, {
      placement,
      contrasts: texture.createView(),
      linearSampler: getLinearSampler(root),
    }),
    destroy() {
      texture.destroy();
      placement.buffer.destroy();
    },
  };
}
