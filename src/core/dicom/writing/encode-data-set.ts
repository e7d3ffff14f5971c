import { concatenateBytes, createDataView } from "@/core/files/byte-arrays";
import {
  DICTIONARY,
  isSequenceKeyword,
  ITEM_TAG,
  KEYWORDS,
  LONG_LENGTH_VRS,
  type Keyword,
  type SequenceKeyword,
} from "../dictionary";
import type { ValueKeyword } from "../parsing/data-set";
import type { ElementEncoding } from "../transfer-syntax";
import { encodeValues, type ScalarValue } from "./encode-value";

/** Attributes to write. "" writes an empty element, undefined none, and bytes are written as is. */
export type Attributes = {
  readonly [Key in ValueKeyword]?: ScalarValue | readonly ScalarValue[] | Uint8Array;
} & { readonly [Key in SequenceKeyword]?: readonly Attributes[] };

const NULL_PADDED_VRS = ["UI", "OB", "OW"];
const SPACE = 0x20;

/** `vr` is null for an item or a delimiter. */
export function encodeElementHeader(
  tag: number,
  vr: string | null,
  valueByteLength: number,
  { isExplicitVr, isLittleEndian }: ElementEncoding,
): Uint8Array {
  const writtenVr = isExplicitVr ? vr : null;
  const hasLongHeader = writtenVr !== null && LONG_LENGTH_VRS.has(writtenVr);
  const bytes = new Uint8Array(hasLongHeader ? 12 : 8);
  const view = createDataView(bytes);
  view.setUint16(0, tag >>> 16, isLittleEndian);
  view.setUint16(2, tag & 0xffff, isLittleEndian);
  if (writtenVr) bytes.set([writtenVr.charCodeAt(0), writtenVr.charCodeAt(1)], 4);
  if (writtenVr && !hasLongHeader) view.setUint16(6, valueByteLength, isLittleEndian);
  else view.setUint32(bytes.length - 4, valueByteLength, isLittleEndian);
  return bytes;
}

function resolveVr(keyword: Keyword, attributes: Attributes): string {
  if (keyword === "PixelData" && attributes.BitsAllocated === 8) return "OB";
  if (keyword === "PixelPaddingValue" && attributes.PixelRepresentation === 1) return "SS";
  return DICTIONARY[keyword].vr;
}

function encodeItem(item: Attributes, encoding: ElementEncoding): Uint8Array[] {
  const content = concatenateBytes(encodeElements(item, encoding));
  return [encodeElementHeader(ITEM_TAG, null, content.length, encoding), content];
}

function encodeContent(
  keyword: Keyword,
  attributes: Attributes,
  encoding: ElementEncoding,
): Uint8Array {
  if (isSequenceKeyword(keyword)) {
    const items = attributes[keyword] ?? [];
    return concatenateBytes(items.flatMap((item) => encodeItem(item, encoding)));
  }
  const value = attributes[keyword] ?? [];
  if (ArrayBuffer.isView(value)) return value;
  const values = typeof value === "object" ? value : [value];
  return encodeValues(resolveVr(keyword, attributes), values, encoding.isLittleEndian);
}

/** Returns the encoded elements in tag order, as parts, so that pixels are copied only once. */
export function encodeElements(attributes: Attributes, encoding: ElementEncoding): Uint8Array[] {
  return KEYWORDS.filter((keyword) => attributes[keyword] !== undefined).flatMap((keyword) => {
    const vr = resolveVr(keyword, attributes);
    const content = encodeContent(keyword, attributes, encoding);
    const padding = new Uint8Array(content.length % 2).fill(
      NULL_PADDED_VRS.includes(vr) ? 0 : SPACE,
    );
    const byteLength = content.length + padding.length;
    return [
      encodeElementHeader(DICTIONARY[keyword].tag, vr, byteLength, encoding),
      content,
      padding,
    ];
  });
}
