import { d, std, tgpu, type TgpuBindGroup, type TgpuRoot } from "typegpu";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { allocateChecked } from "@/core/gpu/allocation";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { createVoxelTransform, transformPoint } from "@/core/volume/voxel-transform";

/** Up to four probabilities a voxel, in the channels of an `rgba8unorm` 3D texture. */
export interface ProbabilityMap {
  readonly root: TgpuRoot;
  readonly grid: VoxelGrid;
  readonly texture: GPUTexture;
  /** Created once, because a driver may block `createView` while the GPU is busy. */
  readonly view: GPUTextureView;
}

/** The caller destroys the map's texture. */
export async function createProbabilityMap(
  root: TgpuRoot,
  grid: VoxelGrid,
): Promise<ProbabilityMap> {
  const { COPY_DST, STORAGE_BINDING, TEXTURE_BINDING } = GPUTextureUsage;
  const texture = await allocateChecked(root, () =>
    root.device.createTexture({
      size: [...grid.dims],
      dimension: "3d",
      format: "rgba8unorm",
      usage: COPY_DST | STORAGE_BINDING | TEXTURE_BINDING,
    }),
  );
  return { root, grid, texture, view: texture.createView() };
}

const layout = tgpu.bindGroupLayout({
  probabilities: { texture: d.texture3d(d.f32) },
  linearSampler: { sampler: "filtering" },
  voxelToMap: { uniform: d.mat4x4f },
});

const getLinearSampler = cachePerRoot((root) =>
  root.createSampler({ magFilter: "linear", minFilter: "linear" }),
);

/** Interpolates the bound map at a voxel of `samplingGrid`. Outside the map it returns 0. */
export const sampleProbabilities = tgpu.fn(
  [d.vec3f],
  d.vec4f,
)((voxelIndex) => {
  "use gpu";
  const mapIndex = transformPoint(layout.$.voxelToMap, voxelIndex);
  const position = mapIndex.add(0.5).div(d.vec3f(std.textureDimensions(layout.$.probabilities)));
  const sample = std.textureSampleLevel(
    layout.$.probabilities,
    layout.$.linearSampler,
    position,
    0,
  );
  return std.select(d.vec4f(), sample, std.allEq(position, std.saturate(position)));
});

export async function runWithMapBinding<Result>(
  { root, grid, view }: ProbabilityMap,
  samplingGrid: VoxelGrid,
  operation: (bindGroup: TgpuBindGroup) => Promise<Result>,
): Promise<Result> {
  const voxelToMap = root.createUniform(d.mat4x4f, createVoxelTransform(samplingGrid, grid));
  const bindGroup = root.createBindGroup(layout, {
    probabilities: view,
    linearSampler: getLinearSampler(root),
    voxelToMap,
  });
  try {
    return await operation(bindGroup);
  } finally {
    voxelToMap.buffer.destroy();
  }
}
