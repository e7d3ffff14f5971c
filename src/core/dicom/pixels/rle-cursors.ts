import type { ByteRange } from "@/core/archive/inflating-reader";
import { DicomError } from "../dicom-error";
import { getFrameByteLength, type PixelFormat } from "../scanning/image-instance";
import { locateRleSegments } from "./rle-layout";

/** One GPU invocation decodes this many output bytes. */
export const BLOCK_BYTE_LENGTH = 512;
/** A PackBits control byte below this starts a literal run, and one above it a repeated run. */
export const NO_OPERATION = 128;
export const MAX_PLANE_COUNT = 2;

/** The offset of the current value, the values left in its run, their stride, and the plane count. */
const CURSOR_WORD_COUNT = 4;
const BLOCK_WORD_COUNT = MAX_PLANE_COUNT * CURSOR_WORD_COUNT;

function writePlaneCursors(
  cursors: Uint32Array,
  fragment: Uint8Array,
  segment: ByteRange,
  { columnCount, rowCount, bitsAllocated }: PixelFormat,
): void {
  const planeCount = bitsAllocated / 8;
  const pixelCount = columnCount * rowCount;
  const endOffset = segment.byteOffset + segment.byteLength;
  const bytes = fragment.subarray(0, endOffset);
  const noOperation = NO_OPERATION;
  let offset = segment.byteOffset;
  let control = NO_OPERATION;
  let decodedCount = 0;
  let wordIndex = 0;
  for (let blockStart = 0; ; blockStart += BLOCK_BYTE_LENGTH / planeCount) {
    const pixelIndex = Math.min(blockStart, pixelCount - 1);
    // This loop is half of an RLE import, so it has no other condition and reads only locals.
    while (decodedCount <= pixelIndex) {
      control = bytes[offset];
      if (control > noOperation) {
        decodedCount += 257 - control;
        offset += 2;
      } else if (control < noOperation) {
        decodedCount += control + 1;
        offset += control + 2;
      } else if (++offset > endOffset) {
        break;
      }
    }
    if (offset > endOffset) {
      throw new DicomError("malformed-file", `An RLE segment ends before pixel ${pixelIndex}`);
    }
    if (blockStart >= pixelCount) return;
    const remainingCount = decodedCount - blockStart;
    const isLiteral = control < NO_OPERATION;
    cursors[wordIndex] = offset - (isLiteral ? remainingCount : 1);
    cursors[wordIndex + 1] = remainingCount;
    cursors[wordIndex + 2] = isLiteral ? 1 : 0;
    cursors[wordIndex + 3] = planeCount;
    wordIndex += BLOCK_WORD_COUNT;
  }
}

/**
 * Returns a cursor for the first pixel of each block in each byte plane. Only this walk over the
 * control bytes is serial; with the cursors, blocks decode in parallel.
 */
export function findBlockCursors(
  fragment: Uint8Array,
  format: PixelFormat,
): Uint32Array<ArrayBuffer> {
  const blockCount = Math.ceil(getFrameByteLength(format) / BLOCK_BYTE_LENGTH);
  const cursors = new Uint32Array(blockCount * BLOCK_WORD_COUNT);
  locateRleSegments(fragment, format.bitsAllocated / 8).forEach((segment, planeIndex) =>
    writePlaneCursors(cursors.subarray(planeIndex * CURSOR_WORD_COUNT), fragment, segment, format),
  );
  return cursors;
}
