import type { ByteRange, SequentialReader } from "@/core/archive/inflating-reader";
import { createDataView } from "@/core/files/byte-arrays";
import { DicomError } from "../dicom-error";
import { ITEM_TAG } from "../dictionary";
import { parseElementHeader } from "../parsing/element-header";
import {
  getFrameByteLength,
  type ImageInstance,
  type PixelFormat,
} from "../scanning/image-instance";
import { IMPLICIT_LITTLE_ENDIAN } from "../transfer-syntax";

const ITEM_HEADER_BYTE_LENGTH = 8;
const RLE_HEADER_BYTE_LENGTH = 64;
/** PackBits at most doubles its input; the rest allows for padding. */
const MAX_EXPANSION_RATIO = 3;
const NO_OPERATION = 128;

/** Returns the range of each frame's fragment. It walks the items, as offset tables can be wrong. */
export async function locateRleFragments(
  reader: SequentialReader,
  { pixelData, frameCount, format }: ImageInstance,
): Promise<ByteRange[]> {
  const items: ByteRange[] = [];
  let byteOffset = pixelData.valueOffset;
  // The first item is the basic offset table.
  while (items.length <= frameCount) {
    const view = new DataView(await reader.read(byteOffset, ITEM_HEADER_BYTE_LENGTH));
    const header = parseElementHeader(view, 0, IMPLICIT_LITTLE_ENDIAN);
    if (header?.tag !== ITEM_TAG) {
      throw new DicomError("truncated-file", `PixelData has no item at byteOffset ${byteOffset}`);
    }
    byteOffset += ITEM_HEADER_BYTE_LENGTH;
    items.push({ byteOffset, byteLength: header.valueByteLength });
    byteOffset += header.valueByteLength;
  }
  const fragments = items.slice(1);
  const maxByteLength = (RLE_HEADER_BYTE_LENGTH + getFrameByteLength(format)) * MAX_EXPANSION_RATIO;
  if (fragments.some((fragment) => fragment.byteLength > maxByteLength)) {
    throw new DicomError("malformed-file", `An RLE fragment exceeds ${maxByteLength} bytes`);
  }
  return fragments;
}

/** Returns the PackBits segments of a fragment, most significant byte plane first. */
function splitSegments(fragment: Uint8Array, segmentCount: number): Uint8Array[] {
  const header = createDataView(fragment);
  if (fragment.length < RLE_HEADER_BYTE_LENGTH || header.getUint32(0, true) !== segmentCount) {
    throw new DicomError("malformed-file", `RLE header does not declare ${segmentCount} segments`);
  }
  const offsets = Array.from({ length: segmentCount }, (_, index) =>
    header.getUint32(4 + index * 4, true),
  );
  return offsets.map((offset, index) => fragment.subarray(offset, offsets[index + 1]));
}

export function decodeRleFrame(fragment: Uint8Array, format: PixelFormat): Uint8Array {
  const stride = format.bitsAllocated / 8;
  const pixels = new Uint8Array(getFrameByteLength(format));
  splitSegments(fragment, stride).forEach((segment, segmentIndex) => {
    let input = 0;
    let output = stride - 1 - segmentIndex;
    while (output < pixels.length && input < segment.length) {
      const control = segment[input++];
      if (control < NO_OPERATION) {
        for (let count = control + 1; count > 0; count--, output += stride)
          pixels[output] = segment[input++];
      } else if (control > NO_OPERATION) {
        const value = segment[input++];
        for (let count = 257 - control; count > 0; count--, output += stride)
          pixels[output] = value;
      }
    }
    if (output < pixels.length || input > segment.length) {
      throw new DicomError("malformed-file", "An RLE segment ends before its last pixel");
    }
  });
  return pixels;
}
