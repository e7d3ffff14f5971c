import { LONG_LENGTH_VRS } from "../dictionary";
import type { ElementEncoding } from "../transfer-syntax";

export interface ElementHeader {
  readonly tag: number;
  /** Null for an implicit VR element, an item or a delimiter. */
  readonly vr: string | null;
  readonly headerByteLength: number;
  readonly valueByteLength: number;
}

export const MAX_ELEMENT_HEADER_BYTE_LENGTH = 12;
const SHORT_HEADER_BYTE_LENGTH = 8;
const DELIMITER_GROUP = 0xfffe;
const SHORT_LENGTH_VRS = "AE AS AT CS DA DS DT FD FL IS LO LT PN SH SL SS ST TM UI UL US".split(
  " ",
);

const VRS_BY_CODE = new Map(
  [...SHORT_LENGTH_VRS, ...LONG_LENGTH_VRS].map((vr) => [
    vr.charCodeAt(0) * 256 + vr.charCodeAt(1),
    vr,
  ]),
);

/**
 * Returns null when `view` ends inside the header. An element with no valid VR is read as implicit,
 * because some exporters mix the two encodings.
 */
export function parseElementHeader(
  view: DataView,
  byteOffset: number,
  { isExplicitVr, isLittleEndian }: ElementEncoding,
): ElementHeader | null {
  const availableByteLength = view.byteLength - byteOffset;
  if (availableByteLength < SHORT_HEADER_BYTE_LENGTH) return null;
  const group = view.getUint16(byteOffset, isLittleEndian);
  const tag = group * 0x10000 + view.getUint16(byteOffset + 2, isLittleEndian);
  const hasVr = isExplicitVr && group !== DELIMITER_GROUP;
  const vr = hasVr ? (VRS_BY_CODE.get(view.getUint16(byteOffset + 4)) ?? null) : null;
  if (vr === null || !LONG_LENGTH_VRS.has(vr)) {
    const valueByteLength = vr
      ? view.getUint16(byteOffset + 6, isLittleEndian)
      : view.getUint32(byteOffset + 4, isLittleEndian);
    return { tag, vr, headerByteLength: SHORT_HEADER_BYTE_LENGTH, valueByteLength };
  }
  if (availableByteLength < MAX_ELEMENT_HEADER_BYTE_LENGTH) return null;
  const valueByteLength = view.getUint32(byteOffset + 8, isLittleEndian);
  return { tag, vr, headerByteLength: MAX_ELEMENT_HEADER_BYTE_LENGTH, valueByteLength };
}
