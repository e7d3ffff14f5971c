/** Runs a kernel that computes an array of bytes from an image. */
import { d, tgpu, type TgpuComputePipeline, type TgpuRoot } from "typegpu";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { readBuffer } from "@/core/gpu/read-back";
import { submitInBatches } from "@/core/gpu/submissions";
import type { RgbaImage } from "../drawing/canvas-pixels";

const WORKGROUP_SIZE = 128;
const BYTES_PER_WORD = 4;

export const byteLayout = tgpu.bindGroupLayout({
  widthPx: { uniform: d.u32 },
  pixels: { storage: d.arrayOf(d.u32) },
  outputWords: { storage: d.arrayOf(d.u32), access: "mutable" },
});

const computeByteSlot = tgpu.slot<(byteIndex: number) => number>();

const writeWords = tgpu.computeFn({
  workgroupSize: [WORKGROUP_SIZE],
  in: { id: d.builtin.globalInvocationId },
})(({ id }) => {
  "use gpu";
  if (id.x >= byteLayout.$.outputWords.length) {
    return;
  }
  let word = d.u32(0);
  for (let offset = d.u32(0); offset < BYTES_PER_WORD; offset++) {
    word |= computeByteSlot.$(id.x * BYTES_PER_WORD + offset) << (offset * 8);
  }
  byteLayout.$.outputWords[id.x] = word;
});

/** `computeByte` is a shader function that returns one byte of the output. */
export function createBytePipeline(
  root: TgpuRoot,
  computeByte: (byteIndex: number) => number,
): TgpuComputePipeline {
  return root.with(computeByteSlot, computeByte).createComputePipeline({ compute: writeWords });
}

export async function runByteKernel(
  root: TgpuRoot,
  pipeline: TgpuComputePipeline,
  { pixels, widthPx }: RgbaImage,
  outputByteLength: number,
): Promise<Uint8Array<ArrayBuffer>> {
  await compilePipelines([pipeline]);
  const usage = GPUBufferUsage.STORAGE | GPUBufferUsage.COPY_SRC | GPUBufferUsage.COPY_DST;
  const outputWordCount = Math.ceil(outputByteLength / BYTES_PER_WORD);
  const buffers = {
    widthPx: root.createBuffer(d.u32, widthPx).$usage("uniform"),
    pixels: root.device.createBuffer({ size: pixels.length, usage }),
    outputWords: root.device.createBuffer({ size: outputWordCount * BYTES_PER_WORD, usage }),
  };
  try {
    // As a batch, the kernel waits while the app is in the background.
    await submitInBatches(root, { itemCount: 1, batchSize: 1 }, () => {
      root.device.queue.writeBuffer(
        buffers.pixels,
        0,
        pixels.buffer,
        pixels.byteOffset,
        pixels.length,
      );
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
