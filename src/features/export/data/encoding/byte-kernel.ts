/** Runs a kernel that turns one array of bytes into another. */
import { d, tgpu, type TgpuComputePipeline, type TgpuRoot } from "typegpu";
import { readBuffer } from "@/core/gpu/read-back";
import { submitInBatches } from "@/core/gpu/submissions";

const WORKGROUP_SIZE = 128;
export const BYTES_PER_WORD = 4;

export const byteLayout = tgpu.bindGroupLayout({
  /** Its meaning is the kernel's own. */
  parameter: { uniform: d.u32 },
  inputWords: { storage: d.arrayOf(d.u32) },
  outputWords: { storage: d.arrayOf(d.u32), access: "mutable" },
});

const outputWordSlot = tgpu.slot<(wordIndex: number) => number>();

const writeWords = tgpu.computeFn({
  workgroupSize: [WORKGROUP_SIZE],
  in: { id: d.builtin.globalInvocationId },
})(({ id }) => {
  "use gpu";
  if (id.x < byteLayout.$.outputWords.length) {
    byteLayout.$.outputWords[id.x] = outputWordSlot.$(id.x);
  }
});

/** `computeWord` is a shader function that returns one word of the output. */
export function createBytePipeline(
  root: TgpuRoot,
  computeWord: (wordIndex: number) => number,
): TgpuComputePipeline {
  return root.with(outputWordSlot, computeWord).createComputePipeline({ compute: writeWords });
}

interface ByteKernelRun {
  readonly pipeline: TgpuComputePipeline;
  readonly input: Uint8Array<ArrayBuffer>;
  readonly parameter: number;
  readonly outputByteLength: number;
}

/** WebGPU copies whole words, so a last, partial word is padded with zeros. */
function uploadBytes(
  { device }: TgpuRoot,
  buffer: GPUBuffer,
  bytes: Uint8Array<ArrayBuffer>,
): void {
  const alignedByteLength = bytes.length - (bytes.length % BYTES_PER_WORD);
  device.queue.writeBuffer(buffer, 0, bytes.buffer, bytes.byteOffset, alignedByteLength);
  if (alignedByteLength === bytes.length) return;
  const lastWord = new Uint8Array(BYTES_PER_WORD);
  lastWord.set(bytes.subarray(alignedByteLength));
  device.queue.writeBuffer(buffer, alignedByteLength, lastWord);
}

export async function runByteKernel(
  root: TgpuRoot,
  { pipeline, input, parameter, outputByteLength }: ByteKernelRun,
): Promise<Uint8Array<ArrayBuffer>> {
  await pipeline.initAsync();
  const usage = GPUBufferUsage.STORAGE | GPUBufferUsage.COPY_SRC | GPUBufferUsage.COPY_DST;
  const outputWordCount = Math.ceil(outputByteLength / BYTES_PER_WORD);
  const buffers = {
    parameter: root.createBuffer(d.u32, parameter).$usage("uniform"),
    inputWords: root.device.createBuffer({
      size: Math.ceil(input.length / BYTES_PER_WORD) * BYTES_PER_WORD,
      usage,
    }),
    outputWords: root.device.createBuffer({ size: outputWordCount * BYTES_PER_WORD, usage }),
  };
  try {
    // As a batch, the kernel waits while the app is in the background.
    await submitInBatches(root, { itemCount: 1, batchSize: 1 }, () => {
      uploadBytes(root, buffers.inputWords, input);
      pipeline
        .with(root.createBindGroup(byteLayout, buffers))
        .dispatchWorkgroups(Math.ceil(outputWordCount / WORKGROUP_SIZE));
    });
    const output = await readBuffer(root, buffers.outputWords, outputWordCount * BYTES_PER_WORD);
    return new Uint8Array(output, 0, outputByteLength);
  } finally {
    for (const buffer of Object.values(buffers)) buffer.destroy();
  }
}
