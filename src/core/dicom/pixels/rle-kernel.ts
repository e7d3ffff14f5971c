import { d, std, tgpu } from "typegpu";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { getFrameByteLength, type PixelFormat } from "../scanning/image-instance";
import { defineFrameKernel, loadInput, storeOutput, type FrameDispatch } from "./frame-kernel";
import { BLOCK_BYTE_LENGTH, findBlockCursors, MAX_PLANE_COUNT, NO_OPERATION } from "./rle-cursors";

const WORDS_PER_BLOCK = BLOCK_BYTE_LENGTH / 4;

const layout = tgpu.bindGroupLayout({ cursors: { storage: d.arrayOf(d.vec4u) } });

const advanceCursor = tgpu.fn(
  [d.vec3u],
  d.vec3u,
)((cursor) => {
  "use gpu";
  if (cursor.y > 1) {
    return d.vec3u(cursor.x + cursor.z, cursor.y - 1, cursor.z);
  }
  let valueOffset = cursor.x + 2;
  let control = loadInput(cursor.x + 1, 8);
  // The last block reads past the final run, where the input is zero.
  while (control === NO_OPERATION) {
    control = loadInput(valueOffset, 8);
    valueOffset++;
  }
  if (control < NO_OPERATION) {
    return d.vec3u(valueOffset, control + 1, 1);
  }
  return d.vec3u(valueOffset, 257 - control, 0);
});

const decodeBlock = defineFrameKernel(({ id }) => {
  "use gpu";
  const cursorIndex = id.x * MAX_PLANE_COUNT;
  if (cursorIndex >= layout.$.cursors.length) {
    return;
  }
  const hasTwoPlanes = layout.$.cursors[cursorIndex].w === MAX_PLANE_COUNT;
  let cursor = layout.$.cursors[cursorIndex].xyz;
  let otherCursor = layout.$.cursors[cursorIndex + 1].xyz;
  for (let wordIndex = d.u32(0); wordIndex < WORDS_PER_BLOCK; wordIndex++) {
    let word = d.u32(0);
    for (let shift = d.u32(0); shift < 32; shift += 8) {
      word |= loadInput(cursor.x, 8) << shift;
      const advancedCursor = advanceCursor(cursor);
      cursor = std.select(advancedCursor, otherCursor, hasTwoPlanes);
      otherCursor = d.vec3u(advancedCursor);
    }
    storeOutput(id.x * WORDS_PER_BLOCK + wordIndex, word);
  }
});

export const getRlePipeline = cachePerRoot((root) =>
  root.createComputePipeline({ compute: decodeBlock }),
);

/** The output is the fragment's little-endian pixels. */
export function createRleDispatch(fragment: Uint8Array, format: PixelFormat): FrameDispatch {
  const outputByteLength = getFrameByteLength(format);
  return {
    input: fragment,
    parameters: findBlockCursors(fragment, format).buffer,
    bindParameters: (root, cursors) => root.createBindGroup(layout, { cursors }),
    invocationCount: Math.ceil(outputByteLength / BLOCK_BYTE_LENGTH),
    outputByteLength,
  };
}
