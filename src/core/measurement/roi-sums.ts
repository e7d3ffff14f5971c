import { d, std, tgpu } from "typegpu";
import { readBuffer } from "@/core/gpu/read-back";
import { cachePerRoot } from "@/core/gpu/root-cache";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { isInsideVolume, loadIntensity, volumeLayout } from "@/core/volume/volume-sampling";
import type { RoiSpans } from "./roi-spans";

/** Added to each stored value, so that signed values can be summed as unsigned integers. */
export const VALUE_BIAS = 32768;
const WORKGROUP_SIZE = 64;
const BYTE_RANGE = 256;
const SPAN_WORD_COUNT = 4;

/** Sums of biased stored values. */
interface RoiSums {
  readonly voxelCount: bigint;
  readonly sum: bigint;
  readonly sumOfSquares: bigint;
}

/**
 * A sum of squares overflows 32 bits and loses digits as a float. With a value split into
 * `256 * high + low`, the sums of the three products fit for the longest span of 2048 voxels.
 */
const SpanSums = d.struct({
  voxelCount: d.u32,
  sum: d.u32,
  highTimesHigh: d.u32,
  highTimesLow: d.u32,
  lowTimesLow: d.u32,
});
const SUM_COUNT = d.sizeOf(SpanSums) / Uint32Array.BYTES_PER_ELEMENT;

const layout = tgpu.bindGroupLayout({
  voxelStep: { uniform: d.vec3f },
  /** The start in xyz and the voxel count in w. */
  spans: { storage: d.arrayOf(d.vec4f) },
  spanSums: { storage: d.arrayOf(SpanSums), access: "mutable" },
});

const sumSpan = tgpu.computeFn({
  workgroupSize: [WORKGROUP_SIZE],
  in: { id: d.builtin.globalInvocationId },
})(({ id }) => {
  "use gpu";
  if (id.x >= layout.$.spans.length) {
    return;
  }
  const span = layout.$.spans[id.x];
  const sums = SpanSums();
  for (let offset = d.f32(0); offset < span.w; offset += 1) {
    const voxelIndex = std.floor(span.xyz.add(layout.$.voxelStep.mul(offset)).add(0.5));
    if (isInsideVolume(voxelIndex)) {
      const storedValue = loadIntensity(d.vec3i(voxelIndex)) * volumeLayout.$.format.polarity;
      const value = d.u32(storedValue + VALUE_BIAS);
      const high = value >>> 8;
      const low = value & 0xff;
      sums.voxelCount += 1;
      sums.sum += value;
      sums.highTimesHigh += high * high;
      sums.highTimesLow += high * low;
      sums.lowTimesLow += low * low;
    }
  }
  layout.$.spanSums[id.x] = SpanSums(sums);
});

const getPipeline = cachePerRoot((root) => root.createComputePipeline({ compute: sumSpan }));

function combineSpanSums(words: Uint32Array): RoiSums {
  const totals = new Array<number>(SUM_COUNT).fill(0);
  for (let index = 0; index < words.length; index++) totals[index % SUM_COUNT] += words[index];
  const [voxelCount, sum, highTimesHigh, highTimesLow, lowTimesLow] = totals.map(BigInt);
  const byteRange = BigInt(BYTE_RANGE);
  const sumOfSquares = (highTimesHigh * byteRange + 2n * highTimesLow) * byteRange + lowTimesLow;
  return { voxelCount, sum, sumOfSquares };
}

/** `spans` is not empty. */
export async function sumRoiVoxels(volume: GpuVolume, { spans, step }: RoiSpans): Promise<RoiSums> {
  const { root } = volume;
  await getPipeline(root).initAsync();
  const spanWords = new Float32Array(spans.length * SPAN_WORD_COUNT);
  spans.forEach(({ start, voxelCount }, index) =>
    spanWords.set([...start, voxelCount], index * SPAN_WORD_COUNT),
  );
  const buffers = {
    voxelStep: root.createBuffer(d.vec3f, d.vec3f(...step)).$usage("uniform"),
    spans: root.createBuffer(d.arrayOf(d.vec4f, spans.length)).$usage("storage"),
    spanSums: root.createBuffer(d.arrayOf(SpanSums, spans.length)).$usage("storage"),
  };
  try {
    buffers.spans.write(spanWords.buffer);
    getPipeline(root)
      .with(volume.bindGroup)
      .with(root.createBindGroup(layout, buffers))
      .dispatchWorkgroups(Math.ceil(spans.length / WORKGROUP_SIZE));
    const byteLength = spans.length * d.sizeOf(SpanSums);
    const bytes = await readBuffer(root, root.unwrap(buffers.spanSums), byteLength);
    return combineSpanSums(new Uint32Array(bytes));
  } finally {
    Object.values(buffers).forEach((buffer) => buffer.destroy());
  }
}
