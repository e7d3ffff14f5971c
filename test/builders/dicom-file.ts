import { constants, deflateRawSync } from "node:zlib";
import {
  DICTIONARY,
  ITEM_TAG,
  SEQUENCE_DELIMITER_TAG,
  UNDEFINED_LENGTH,
} from "@/core/dicom/dictionary";
import {
  EXPLICIT_BIG_ENDIAN,
  EXPLICIT_LITTLE_ENDIAN,
  IMPLICIT_LITTLE_ENDIAN,
  TRANSFER_SYNTAX_UIDS,
  type ElementEncoding,
} from "@/core/dicom/transfer-syntax";
import {
  encodeElementHeader,
  encodeElements,
  type Attributes,
} from "@/core/dicom/writing/encode-data-set";
import { encodeFileMeta } from "@/core/dicom/writing/encode-dicom-file";
import { encodeRleFrame } from "./rle";

export type EncodingName = keyof typeof TRANSFER_SYNTAX_UIDS;
export const ENCODING_NAMES = Object.keys(TRANSFER_SYNTAX_UIDS) as EncodingName[];

export interface FileLayout {
  readonly encoding?: EncodingName;
  /** Declared in place of the encoding's own UID. */
  readonly transferSyntaxUid?: string;
  readonly hasFileMeta?: boolean;
  /** Encoded elements to insert before PixelData. */
  readonly insertedBytes?: Uint8Array;
}

const ELEMENT_ENCODINGS: Record<EncodingName, ElementEncoding> = {
  implicitLittleEndian: IMPLICIT_LITTLE_ENDIAN,
  explicitLittleEndian: EXPLICIT_LITTLE_ENDIAN,
  explicitBigEndian: EXPLICIT_BIG_ENDIAN,
  deflated: EXPLICIT_LITTLE_ENDIAN,
  rle: EXPLICIT_LITTLE_ENDIAN,
};

function encapsulateFragments(fragments: readonly Uint8Array[]): Uint8Array[] {
  const emptyOffsetTable = new Uint8Array(0);
  return [
    encodeElementHeader(DICTIONARY.PixelData.tag, "OB", UNDEFINED_LENGTH, EXPLICIT_LITTLE_ENDIAN),
    ...[emptyOffsetTable, ...fragments].flatMap((item) => [
      encodeElementHeader(ITEM_TAG, null, item.length, EXPLICIT_LITTLE_ENDIAN),
      item,
    ]),
    encodeElementHeader(SEQUENCE_DELIMITER_TAG, null, 0, EXPLICIT_LITTLE_ENDIAN),
  ];
}

function encodePixelData(
  { BitsAllocated, Columns }: Attributes,
  frames: readonly Uint8Array[],
  encoding: EncodingName,
): Uint8Array[] {
  const bytesPerPixel = Number(BitsAllocated) / 8;
  if (encoding === "rle") {
    return encapsulateFragments(
      frames.map((frame) => encodeRleFrame(frame, bytesPerPixel, Number(Columns))),
    );
  }
  const pixels = Buffer.concat(frames, Math.ceil((frames.length * frames[0].length) / 2) * 2);
  const vr = bytesPerPixel === 1 ? "OB" : "OW";
  if (encoding === "explicitBigEndian" && vr === "OW") pixels.swap16();
  const { tag } = DICTIONARY.PixelData;
  return [encodeElementHeader(tag, vr, pixels.length, ELEMENT_ENCODINGS[encoding]), pixels];
}

/** Encodes an image file in any supported encoding from little-endian `frames`. */
export function encodeImageFile(
  attributes: Attributes,
  frames: readonly Uint8Array[],
  layout: FileLayout,
): Buffer {
  const { encoding = "explicitLittleEndian", hasFileMeta = true } = layout;
  const dataSet = [
    ...encodeElements(attributes, ELEMENT_ENCODINGS[encoding]),
    layout.insertedBytes ?? new Uint8Array(0),
    ...encodePixelData(attributes, frames, encoding),
  ];
  const transferSyntaxUid = layout.transferSyntaxUid ?? TRANSFER_SYNTAX_UIDS[encoding];
  return Buffer.concat([
    ...(hasFileMeta ? [encodeFileMeta(attributes, transferSyntaxUid)] : []),
    ...(encoding === "deflated"
      ? [deflateRawSync(Buffer.concat(dataSet), { level: constants.Z_BEST_SPEED })]
      : dataSet),
  ]);
}
