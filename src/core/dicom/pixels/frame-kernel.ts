/** What the kernels that turn one frame's bytes into other bytes have in common. */
import { d, std, tgpu, type TgpuBindGroup, type TgpuComputePipeline, type TgpuRoot } from "typegpu";
import { readBuffer } from "@/core/gpu/read-back";

export interface FrameDispatch {
  readonly input: Uint8Array;
  /** The content of the buffer that `bindParameters` receives. */
  readonly parameters: ArrayBuffer;
  readonly bindParameters: (root: TgpuRoot, parameters: GPUBuffer) => TgpuBindGroup;
  readonly invocationCount: number;
  readonly outputByteLength: number;
}

const WORKGROUP_SIZE = 64;
const WORD_BYTE_LENGTH = 4;

const frameLayout = tgpu.bindGroupLayout({
  /** The input, then a zero word. */
  inputWords: { storage: d.arrayOf(d.u32) },
  /** The output, then a word that shows that the kernel ran. */
  outputWords: { storage: d.arrayOf(d.u32), access: "mutable" },
});

export const defineFrameKernel = tgpu.computeFn({
  workgroupSize: [WORKGROUP_SIZE],
  in: { id: d.builtin.globalInvocationId },
});

/** Reads the input as unsigned integers of `bitCount` bits. Past its end, they are 0. */
export const loadInput = tgpu.fn(
  [d.u32, d.u32],
  d.u32,
)((index, bitCount) => {
  "use gpu";
  const bitOffset = index * bitCount;
  const wordIndex = std.min(bitOffset >>> 5, d.u32(frameLayout.$.inputWords.length) - 1);
  return std.extractBits(frameLayout.$.inputWords[wordIndex], bitOffset & 31, bitCount);
});

/** Ignores a `wordIndex` past the end of the output. */
export const storeOutput = tgpu.fn([d.u32, d.u32])((wordIndex, word) => {
  "use gpu";
  const markerIndex = d.u32(frameLayout.$.outputWords.length) - 1;
  if (wordIndex < markerIndex) {
    frameLayout.$.outputWords[wordIndex] = word;
  }
  if (wordIndex + 1 === markerIndex) {
    frameLayout.$.outputWords[markerIndex] = 1;
  }
});

function getBufferByteLength(contentByteLength: number): number {
  return (Math.ceil(contentByteLength / WORD_BYTE_LENGTH) + 1) * WORD_BYTE_LENGTH;
}

/** WebGPU writes only whole words. */
function padToWords(bytes: Uint8Array): Uint8Array {
  if (bytes.length % WORD_BYTE_LENGTH === 0) return bytes;
  const paddedBytes = new Uint8Array(getBufferByteLength(bytes.length));
  paddedBytes.set(bytes);
  return paddedBytes;
}

/** Runs a kernel from `defineFrameKernel` and returns its output. */
export async function dispatchFrameKernel(
  root: TgpuRoot,
  pipeline: TgpuComputePipeline,
  { input, parameters, bindParameters, invocationCount, outputByteLength }: FrameDispatch,
): Promise<Uint8Array> {
  const { device } = root;
  const byteLength = getBufferByteLength(outputByteLength);
  const usage = GPUBufferUsage.STORAGE | GPUBufferUsage.COPY_SRC | GPUBufferUsage.COPY_DST;
  const buffers = [getBufferByteLength(input.length), parameters.byteLength, byteLength].map(
    (size) => device.createBuffer({ size, usage }),
  );
  const [inputWords, parameterBuffer, outputWords] = buffers;
  try {
    device.queue.writeBuffer(inputWords, 0, padToWords(input));
    device.queue.writeBuffer(parameterBuffer, 0, parameters);
    pipeline
      .with(root.createBindGroup(frameLayout, { inputWords, outputWords }))
      .with(bindParameters(root, parameterBuffer))
      .dispatchWorkgroups(Math.ceil(invocationCount / WORKGROUP_SIZE));
    const output = new Uint8Array(await readBuffer(root, outputWords, byteLength));
    // iOS drops the GPU work of a background app, which would otherwise import as a blank slice.
    if (output[byteLength - WORD_BYTE_LENGTH] !== 1) throw new Error("A frame kernel did not run");
    return output.subarray(0, outputByteLength);
  } finally {
    for (const buffer of buffers) buffer.destroy();
  }
}
