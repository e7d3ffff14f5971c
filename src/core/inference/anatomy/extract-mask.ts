import { d, std, tgpu } from "typegpu";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { convertBoundsToVoxelBox, type Bounds } from "@/core/inference/model-grid";
import {
  runWithMapBinding,
  sampleProbabilities,
  type ProbabilityMap,
} from "@/core/inference/probability-map";
import { computeMask, createMaskPipeline } from "@/core/mask/compute-mask";
import type { Mask } from "@/core/mask/mask";
import type { JobOptions } from "@/core/tasks/job-options";
import { findCandidateBlocks } from "./candidate-blocks";

const MIN_FOREGROUND_PROBABILITY = 0.5;
/** The most probable of the four channels has at least a quarter of their sum. */
const MIN_BEST_PROBABILITY = MIN_FOREGROUND_PROBABILITY / 4;

interface MaskSelection {
  readonly channelIndex: number;
  readonly grid: VoxelGrid;
  readonly bounds: Bounds;
}

const layout = tgpu.bindGroupLayout({ channel: { uniform: d.u32 } });

const isMostProbable = tgpu.fn(
  [d.vec3i],
  d.bool,
)((voxelIndex) => {
  "use gpu";
  const probabilities = sampleProbabilities(d.vec3f(voxelIndex));
  let bestIndex = d.u32(0);
  let bestProbability = probabilities.x;
  for (const channelIndex of tgpu.unroll([1, 2, 3])) {
    if (probabilities[channelIndex] > bestProbability) {
      bestIndex = channelIndex;
      bestProbability = probabilities[channelIndex];
    }
  }
  const foregroundProbability = std.dot(probabilities, d.vec4f(1));
  return foregroundProbability > MIN_FOREGROUND_PROBABILITY && bestIndex === layout.$.channel;
});

const getPipeline = cachePerRoot((root) => createMaskPipeline(root, isMostProbable));

/**
 * Returns the voxels of `grid` in which one channel is the most probable. It interpolates the
 * probabilities before it decides, so the mask is smooth on a grid that is finer than the map's.
 */
export async function extractMask(
  map: ProbabilityMap,
  { channelIndex, grid, bounds }: MaskSelection,
  options?: JobOptions,
): Promise<Mask> {
  const { root } = map;
  await compilePipelines([getPipeline(root)]);
  const search = { grid, channelIndex, minProbability: MIN_BEST_PROBABILITY };
  const isCandidateBlock = await findCandidateBlocks(map, search);
  const channel = root.createUniform(d.u32, channelIndex);
  const pipeline = getPipeline(root).with(root.createBindGroup(layout, { channel }));
  const box = convertBoundsToVoxelBox(grid, bounds);
  try {
    return await runWithMapBinding(map, grid, (bindGroup) =>
      computeMask(
        root,
        { pipeline: pipeline.with(bindGroup), grid, box, isCandidateBlock },
        options,
      ),
    );
  } finally {
    channel.buffer.destroy();
  }
}
