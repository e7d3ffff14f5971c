import { d, tgpu } from "typegpu";
import { cachePerRoot } from "@/core/gpu/root-cache";
import type { VoxelBox } from "@/core/rendering/view-spec";
import type { JobOptions } from "@/core/tasks/job-options";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { isPadding, loadIntensity } from "@/core/volume/volume-sampling";
import { computeMask, createMaskPipeline } from "./compute-mask";
import type { Mask } from "./mask";

/** Above every 16-bit intensity. */
const UNBOUNDED_INTENSITY = 2 ** 16;

/** Both limits are inclusive. */
interface IntensitySelection {
  readonly minIntensity: number;
  readonly maxIntensity?: number;
  readonly cropBox?: VoxelBox;
}

const layout = tgpu.bindGroupLayout({ intensityRange: { uniform: d.vec2f } });

const isInRange = tgpu.fn(
  [d.vec3i],
  d.bool,
)((voxelIndex) => {
  "use gpu";
  const intensity = loadIntensity(voxelIndex);
  const range = layout.$.intensityRange;
  return intensity >= range.x && intensity <= range.y && !isPadding(intensity);
});

const getPipeline = cachePerRoot((root) => createMaskPipeline(root, isInRange));

/** Returns the voxels whose intensity is in the range. Padding is never selected. */
export async function computeThresholdMask(
  { root, study, bindGroup }: GpuVolume,
  { minIntensity, maxIntensity = UNBOUNDED_INTENSITY, cropBox }: IntensitySelection,
  options?: JobOptions,
): Promise<Mask> {
  const intensityRange = root.createBuffer(d.vec2f, [minIntensity, maxIntensity]).$usage("uniform");
  const pipeline = getPipeline(root)
    .with(bindGroup)
    .with(root.createBindGroup(layout, { intensityRange }));
  try {
    const box = cropBox ?? { start: [0, 0, 0], end: study.dims };
    return await computeMask(root, { pipeline, grid: study, box }, options);
  } finally {
    intensityRange.destroy();
  }
}
