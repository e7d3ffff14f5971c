import { createInflatingReader } from "@/core/archive/inflating-reader";
import { createDataView } from "@/core/files/byte-arrays";
import type { CodecService } from "@/core/services";
import { DICTIONARY, FILE_PREFIX, PREAMBLE_BYTE_LENGTH } from "../dictionary";
import {
  EXPLICIT_BIG_ENDIAN,
  EXPLICIT_LITTLE_ENDIAN,
  IMPLICIT_LITTLE_ENDIAN,
  TRANSFER_SYNTAX_UIDS,
  type ElementEncoding,
} from "../transfer-syntax";
import type { DataSet } from "./data-set";
import { MAX_VALUE_BYTE_LENGTH } from "./data-set-builder";
import {
  MAX_ELEMENT_HEADER_BYTE_LENGTH,
  parseElementHeader,
  type ElementHeader,
} from "./element-header";
import { readDataSet } from "./read-data-set";
import { createReadWindow, type ReadWindow } from "./read-window";
import { convertBytesToString } from "./text-decoding";

export interface PixelDataElement extends ElementHeader {
  /** From the start of the file, or of the inflated data set in a deflated file. */
  readonly valueOffset: number;
  readonly isLittleEndian: boolean;
}

/** Everything in a file before its pixels. */
export interface DicomHeader {
  readonly fileMeta: DataSet;
  readonly dataSet: DataSet;
  /** Where the deflate stream starts; null unless the transfer syntax is deflated. */
  readonly deflateOffset: number | null;
  readonly pixelData: PixelDataElement | null;
}

export const SIGNATURE_BYTE_LENGTH = PREAMBLE_BYTE_LENGTH + FILE_PREFIX.length;
const FILE_META_GROUP = 0x0002;
const IDENTIFYING_GROUP = 0x0008;
const PIXEL_DATA_TAGS = new Set<number>([
  DICTIONARY.PixelData.tag,
  DICTIONARY.FloatPixelData.tag,
  DICTIONARY.DoubleFloatPixelData.tag,
]);

/** Reads the encoding from the first element, because file meta can be absent or wrong. */
function detectEncoding(bytes: Uint8Array): ElementEncoding {
  const header = parseElementHeader(createDataView(bytes), 0, EXPLICIT_LITTLE_ENDIAN);
  if (!header?.vr) return IMPLICIT_LITTLE_ENDIAN;
  return bytes[0] === 0 && bytes[1] !== 0 ? EXPLICIT_BIG_ENDIAN : EXPLICIT_LITTLE_ENDIAN;
}

/** Returns the offset of the first element, or null when `signature` does not start a DICOM file. */
export function findFirstElement(signature: Uint8Array): number | null {
  for (const prefixOffset of [PREAMBLE_BYTE_LENGTH, 0]) {
    const endOffset = prefixOffset + FILE_PREFIX.length;
    const prefix = convertBytesToString(signature.subarray(prefixOffset, endOffset));
    if (prefix === FILE_PREFIX) return endOffset;
  }
  const header = parseElementHeader(createDataView(signature), 0, detectEncoding(signature));
  if (!header || header.valueByteLength > MAX_VALUE_BYTE_LENGTH) return null;
  return [FILE_META_GROUP, IDENTIFYING_GROUP].includes(header.tag >>> 16) ? 0 : null;
}

async function readUntilPixelData(
  input: ReadWindow,
  startOffset: number,
  signal?: AbortSignal,
): Promise<Pick<DicomHeader, "dataSet" | "pixelData">> {
  const encoding = detectEncoding(await input.peek(startOffset, MAX_ELEMENT_HEADER_BYTE_LENGTH));
  const { dataSet, stopElement, endOffset } = await readDataSet(input, {
    startOffset,
    encoding,
    isStopTag: (tag) => PIXEL_DATA_TAGS.has(tag),
    signal,
  });
  const pixelData = stopElement && {
    ...stopElement,
    valueOffset: endOffset + stopElement.headerByteLength,
    isLittleEndian: encoding.isLittleEndian,
  };
  return { dataSet, pixelData };
}

/** `startOffset` is the result of `findFirstElement`. Leaves `input` open. */
export async function readHeader(
  codecs: CodecService,
  input: ReadWindow,
  startOffset: number,
  signal?: AbortSignal,
): Promise<DicomHeader> {
  const { dataSet: fileMeta, endOffset } = await readDataSet(input, {
    startOffset,
    encoding: EXPLICIT_LITTLE_ENDIAN,
    isStopTag: (tag) => tag >>> 16 !== FILE_META_GROUP,
    signal,
  });
  if (fileMeta.TransferSyntaxUID !== TRANSFER_SYNTAX_UIDS.deflated) {
    const content = await readUntilPixelData(input, endOffset, signal);
    return { fileMeta, deflateOffset: null, ...content };
  }
  const borrowedInput = { read: input.read, close: () => Promise.resolve() };
  const range = { byteOffset: endOffset, byteLength: Infinity };
  const inflated = createInflatingReader(codecs, borrowedInput, range, signal);
  try {
    const content = await readUntilPixelData(createReadWindow(inflated), 0, signal);
    return { fileMeta, deflateOffset: endOffset, ...content };
  } finally {
    await inflated.close();
  }
}
