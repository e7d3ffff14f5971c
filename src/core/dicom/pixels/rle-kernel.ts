import { d, std, tgpu, type TgpuRoot } from "typegpu";
import { readBuffer } from "@/core/gpu/read-back";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { getFrameByteLength, type PixelFormat } from "../scanning/image-instance";
import { BLOCK_BYTE_LENGTH, findBlockCursors, MAX_PLANE_COUNT, NO_OPERATION } from "./rle-cursors";

const WORKGROUP_SIZE = 64;
const WORDS_PER_BLOCK = BLOCK_BYTE_LENGTH / 4;

const layout = tgpu.bindGroupLayout({
  encodedWords: { storage: d.arrayOf(d.u32) },
  cursors: { storage: d.arrayOf(d.vec4u) },
  /** The blocks, then one word that the last invocation sets to 1. */
  decodedWords: { storage: d.arrayOf(d.u32), access: "mutable" },
});

const loadByte = tgpu.fn(
  [d.u32],
  d.u32,
)((byteOffset) => {
  "use gpu";
  return std.extractBits(layout.$.encodedWords[byteOffset >>> 2], (byteOffset & 3) * 8, 8);
});

const advanceCursor = tgpu.fn(
  [d.vec3u],
  d.vec3u,
)((cursor) => {
  "use gpu";
  if (cursor.y > 1) {
    return d.vec3u(cursor.x + cursor.z, cursor.y - 1, cursor.z);
  }
  let valueOffset = cursor.x + 2;
  let control = loadByte(cursor.x + 1);
  while (control === NO_OPERATION) {
    control = loadByte(valueOffset);
    valueOffset++;
  }
  if (control < NO_OPERATION) {
    return d.vec3u(valueOffset, control + 1, 1);
  }
  return d.vec3u(valueOffset, 257 - control, 0);
});

const decodeBlock = tgpu.computeFn({
  workgroupSize: [WORKGROUP_SIZE],
  in: { id: d.builtin.globalInvocationId },
})(({ id }) => {
  "use gpu";
  const cursorIndex = id.x * MAX_PLANE_COUNT;
  if (cursorIndex >= layout.$.cursors.length) {
    layout.$.decodedWords[layout.$.decodedWords.length - 1] = 1;
    return;
  }
  const hasTwoPlanes = layout.$.cursors[cursorIndex].w === MAX_PLANE_COUNT;
  let cursor = layout.$.cursors[cursorIndex].xyz;
  let otherCursor = layout.$.cursors[cursorIndex + 1].xyz;
  for (let wordIndex = d.u32(0); wordIndex < WORDS_PER_BLOCK; wordIndex++) {
    let word = d.u32(0);
    for (let shift = d.u32(0); shift < 32; shift += 8) {
      word |= loadByte(cursor.x) << shift;
      const advancedCursor = advanceCursor(cursor);
      cursor = std.select(advancedCursor, otherCursor, hasTwoPlanes);
      otherCursor = d.vec3u(advancedCursor);
    }
    layout.$.decodedWords[id.x * WORDS_PER_BLOCK + wordIndex] = word;
  }
});

export const getRlePipeline = cachePerRoot((root) =>
  root.createComputePipeline({ compute: decodeBlock }),
);

/** Decodes an RLE fragment to little-endian pixels. */
export async function decodeRleFrame(
  root: TgpuRoot,
  fragment: Uint8Array,
  format: PixelFormat,
): Promise<Uint8Array> {
  const cursorWords = findBlockCursors(fragment, format);
  const blockCount = Math.ceil(getFrameByteLength(format) / BLOCK_BYTE_LENGTH);
  const markerOffset = blockCount * BLOCK_BYTE_LENGTH;
  // The last block reads past the final run; a zero word ends any search for a control byte there.
  const paddedFragment = new Uint8Array((Math.ceil(fragment.length / 4) + 1) * 4);
  paddedFragment.set(fragment);

  const usage = GPUBufferUsage.STORAGE | GPUBufferUsage.COPY_SRC | GPUBufferUsage.COPY_DST;
  const buffers = [paddedFragment.byteLength, cursorWords.byteLength, markerOffset + 4].map(
    (size) => root.device.createBuffer({ size, usage }),
  );
  const [encodedWords, cursors, decodedWords] = buffers;
  try {
    root.device.queue.writeBuffer(encodedWords, 0, paddedFragment);
    root.device.queue.writeBuffer(cursors, 0, cursorWords.buffer);
    getRlePipeline(root)
      .with(root.createBindGroup(layout, { encodedWords, cursors, decodedWords }))
      .dispatchWorkgroups(Math.ceil((blockCount + 1) / WORKGROUP_SIZE));
    const bytes = new Uint8Array(await readBuffer(root, decodedWords, markerOffset + 4));
    // iOS drops the GPU work of a background app, which would otherwise import as a blank slice.
    if (bytes[markerOffset] !== 1) throw new Error("The RLE kernel did not run to completion");
    return bytes.subarray(0, getFrameByteLength(format));
  } finally {
    for (const buffer of buffers) buffer.destroy();
  }
}
