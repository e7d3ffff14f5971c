import type { ByteRange, SequentialReader } from "@/core/archive/inflating-reader";
import { createDataView } from "@/core/files/byte-arrays";
import { DicomError } from "../dicom-error";
import { ITEM_TAG } from "../dictionary";
import { parseElementHeader } from "../parsing/element-header";
import { getFrameByteLength, type ImageInstance } from "../scanning/image-instance";
import { IMPLICIT_LITTLE_ENDIAN } from "../transfer-syntax";

const ITEM_HEADER_BYTE_LENGTH = 8;
const RLE_HEADER_BYTE_LENGTH = 64;
/** PackBits at most doubles its input; the rest allows for padding. */
const MAX_EXPANSION_RATIO = 3;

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

/** Returns the range of each PackBits segment in a fragment, least significant byte plane first. */
export function locateRleSegments(fragment: Uint8Array, segmentCount: number): ByteRange[] {
  const header = createDataView(fragment);
  if (fragment.length < RLE_HEADER_BYTE_LENGTH || header.getUint32(0, true) !== segmentCount) {
    throw new DicomError("malformed-file", `RLE header does not declare ${segmentCount} segments`);
  }
  const offsets = Array.from({ length: segmentCount }, (_, index) =>
    Math.min(header.getUint32(4 + index * 4, true), fragment.length),
  );
  return offsets
    .map((byteOffset, index) => ({
      byteOffset,
      byteLength: (offsets.at(index + 1) ?? fragment.length) - byteOffset,
    }))
    .reverse();
}
