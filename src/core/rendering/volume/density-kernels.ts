import { d, std, tgpu } from "typegpu";
import { defineGridKernel } from "@/core/gpu/passes";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { averageOutputVoxel, BoxFilter } from "@/core/volume/box-filter";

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
const reduceVolume = defineGridKernel(({ id }) => {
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
