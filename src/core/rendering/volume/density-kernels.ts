import { d, std, tgpu } from "typegpu";
import { GRID_WORKGROUP_SIZE } from "@/core/gpu/passes";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { averageOutputVoxel, BoxFilter } from "@/core/volume/box-filter";

/** The edge length, in field voxels, of the blocks that a ray skips when they are empty. */
export const SKIP_BLOCK_SIZE = 8;
export const DENSITIES_PER_WORD = 4;

export const Reduction = d.struct({
  boxFilter: BoxFilter,
  startSlice: d.u32,
  wordsPerRow: d.u32,
  rowCount: d.u32,
  minIntensity: d.f32,
  intensityRange: d.f32,
});

export const reductionLayout = tgpu.bindGroupLayout({
  reduction: { uniform: Reduction },
  words: { storage: d.arrayOf(d.u32), access: "mutable" },
});

/** `r8unorm` is not a storage format, so densities are packed into a buffer and copied. */
const reduceVolume = tgpu.computeFn({
  workgroupSize: GRID_WORKGROUP_SIZE,
  in: { id: d.builtin.globalInvocationId },
})(({ id }) => {
  "use gpu";
  const reduction = reductionLayout.$.reduction;
  if (id.y >= reduction.rowCount) {
    return;
  }
  const intensities = d.vec4f();
  for (let lane = d.u32(0); lane < DENSITIES_PER_WORD; lane++) {
    const index = d.vec3u(id.x * DENSITIES_PER_WORD + lane, id.y, id.z + reduction.startSlice);
    intensities[lane] = averageOutputVoxel(reduction.boxFilter, index);
  }
  const densities = intensities.sub(reduction.minIntensity).div(reduction.intensityRange);
  const wordIndex = id.x + reduction.wordsPerRow * (id.y + reduction.rowCount * id.z);
  reductionLayout.$.words[wordIndex] = std.pack4x8unorm(densities);
});

export const getReductionPipeline = cachePerRoot((root) =>
  root.createComputePipeline({ compute: reduceVolume }),
);

export const blockMaximaLayout = tgpu.bindGroupLayout({
  densities: { texture: d.texture3d(d.f32) },
  blockMaxima: { storageTexture: d.textureStorage3d("r32float", "write-only") },
});

/** Includes the next block's first voxels, which interpolation inside this block reads. */
const findBlockMaxima = tgpu.computeFn({
  workgroupSize: GRID_WORKGROUP_SIZE,
  in: { id: d.builtin.globalInvocationId },
})(({ id }) => {
  "use gpu";
  const start = id.mul(SKIP_BLOCK_SIZE);
  const dims = std.textureDimensions(blockMaximaLayout.$.densities);
  if (std.any(std.ge(start, dims))) {
    return;
  }
  const end = std.min(start.add(SKIP_BLOCK_SIZE + 1), dims);
  let maximum = d.f32(0);
  for (let z = start.z; z < end.z; z++) {
    for (let y = start.y; y < end.y; y++) {
      for (let x = start.x; x < end.x; x++) {
        const density = std.textureLoad(blockMaximaLayout.$.densities, d.vec3u(x, y, z), 0).x;
        maximum = std.max(maximum, density);
      }
    }
  }
  std.textureStore(blockMaximaLayout.$.blockMaxima, id, d.vec4f(maximum));
});

export const getBlockMaximaPipeline = cachePerRoot((root) =>
  root.createComputePipeline({ compute: findBlockMaxima }),
);
