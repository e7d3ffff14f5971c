/** The tooth network's four values are the tooth's probability, the pulp's and two zeros. */
import { d, std, tgpu, type TgpuRoot } from "typegpu";
import { countVoxels, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { allocateChecked } from "@/core/gpu/allocation";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { submitInBatches } from "@/core/gpu/submissions";
import { convertBoundsToVoxelBox, type Bounds } from "@/core/inference/model-grid";
import type { Prediction } from "@/core/inference/model-session";
import {
  createProbabilityMap,
  runWithMapBinding,
  sampleProbabilities,
  type ProbabilityMap,
} from "@/core/inference/probability-map";
import { computeMask, createMaskPipeline } from "@/core/mask/compute-mask";
import type { Mask } from "@/core/mask/mask";

const MIN_PROBABILITY = 0.5;
const WORKGROUP_SIZE = 8;

interface MaskRequest {
  readonly labels: readonly ("tooth" | "pulp")[];
  readonly grid: VoxelGrid;
  readonly bounds: Bounds;
}

const layout = tgpu.bindGroupLayout({
  values: { storage: d.arrayOf(d.vec4f) },
  map: { storageTexture: d.textureStorage3d("rgba8unorm") },
});

const copyToMap = tgpu.computeFn({
  workgroupSize: [WORKGROUP_SIZE, WORKGROUP_SIZE],
  in: { id: d.builtin.globalInvocationId },
})(({ id }) => {
  "use gpu";
  const dims = std.textureDimensions(layout.$.map);
  std.textureStore(layout.$.map, id, layout.$.values[id.x + dims.x * (id.y + dims.y * id.z)]);
});

const isTooth = tgpu.fn(
  [d.vec3i],
  d.bool,
)((voxelIndex) => {
  "use gpu";
  return sampleProbabilities(d.vec3f(voxelIndex)).x > MIN_PROBABILITY;
});

const isPulp = tgpu.fn(
  [d.vec3i],
  d.bool,
)((voxelIndex) => {
  "use gpu";
  return sampleProbabilities(d.vec3f(voxelIndex)).y > MIN_PROBABILITY;
});

const getPipelines = cachePerRoot((root) => ({
  copy: root.createComputePipeline({ compute: copyToMap }),
  tooth: createMaskPipeline(root, isTooth),
  pulp: createMaskPipeline(root, isPulp),
}));

async function fillMap(
  { root, grid, view }: ProbabilityMap,
  probabilities: Float32Array,
): Promise<void> {
  const [width, height, depth] = grid.dims;
  const { copy } = getPipelines(root);
  const values = await allocateChecked(root, () =>
    root.device.createBuffer({
      size: countVoxels(grid) * d.sizeOf(d.vec4f),
      usage: GPUBufferUsage.STORAGE | GPUBufferUsage.COPY_DST,
    }),
  );
  try {
    await submitInBatches(root, { itemCount: 1, batchSize: 1 }, () => {
      root.device.queue.writeBuffer(values, 0, probabilities);
      copy
        .with(root.createBindGroup(layout, { values, map: view }))
        .dispatchWorkgroups(width / WORKGROUP_SIZE, height / WORKGROUP_SIZE, depth);
    });
  } finally {
    values.destroy();
  }
}

/** Returns one mask a label. Probabilities are interpolated first, so a finer `grid` stays smooth. */
export async function thresholdPrediction(
  root: TgpuRoot,
  prediction: Prediction,
  { labels, grid, bounds }: MaskRequest,
  signal: AbortSignal,
): Promise<Mask[]> {
  await compilePipelines(Object.values(getPipelines(root)));
  const box = convertBoundsToVoxelBox(grid, bounds);
  const map = await createProbabilityMap(root, prediction.grid);
  try {
    await fillMap(map, prediction.probabilities);
    return await runWithMapBinding(map, grid, async (bindGroup) => {
      const masks: Mask[] = [];
      for (const label of labels) {
        const pipeline = getPipelines(root)[label].with(bindGroup);
        masks.push(await computeMask(root, { pipeline, grid, box }, { signal }));
      }
      return masks;
    });
  } finally {
    map.texture.destroy();
  }
}
