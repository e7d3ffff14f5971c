import { DicomError, type Refusal } from "../dicom-error";
import { DICTIONARY, UNDEFINED_LENGTH } from "../dictionary";
import { MAX_DIMENSION, MAX_INFLATED_BYTE_LENGTH } from "../import-limits";
import { parseNumber, type DataSet } from "../parsing/data-set";
import type { DicomHeader, PixelDataElement } from "../parsing/read-header";
import {
  getCompressionName,
  isSupportedTransferSyntax,
  TRANSFER_SYNTAX_UIDS,
} from "../transfer-syntax";
import { getInputByteLength, type InputFile } from "./input-file";

export interface PixelFormat {
  readonly columnCount: number;
  readonly rowCount: number;
  readonly bitsAllocated: number;
  readonly bitsStored: number;
  readonly signed: boolean;
}

/** A DICOM file that has pixels. */
export interface ImageInstance extends DicomHeader {
  readonly file: InputFile;
  readonly pixelData: PixelDataElement;
  readonly format: PixelFormat;
  readonly frameCount: number;
}

const MAX_DEFLATE_RATIO = 1032;
const MAX_RLE_RATIO = 64;

export function getFrameByteLength({ columnCount, rowCount, bitsAllocated }: PixelFormat): number {
  return (columnCount * rowCount * bitsAllocated) / 8;
}

export function isEncapsulated({ pixelData }: ImageInstance): boolean {
  return pixelData.valueByteLength === UNDEFINED_LENGTH;
}

/** True when denser tissue has lower stored values. */
export function hasInvertedPolarity({ dataSet }: ImageInstance, rescaleSlope: number): boolean {
  const isMonochrome1 = dataSet.PhotometricInterpretation === "MONOCHROME1";
  return rescaleSlope < 0 ? !isMonochrome1 : isMonochrome1;
}

function parsePixelFormat(dataSet: DataSet): PixelFormat {
  const bitsAllocated = Number(dataSet.BitsAllocated) || 0;
  const declaredBitsStored = Number(dataSet.BitsStored) || bitsAllocated;
  const highBit = Number(dataSet.HighBit) || 0;
  return {
    columnCount: Number(dataSet.Columns) || 0,
    rowCount: Number(dataSet.Rows) || 0,
    bitsAllocated,
    // Keeping every bit up to HighBit preserves the order of values that are not right-aligned.
    bitsStored: Math.min(Math.max(declaredBitsStored, highBit + 1), bitsAllocated),
    signed: dataSet.PixelRepresentation === "1",
  };
}

export function createImageInstance(
  file: InputFile,
  header: DicomHeader,
  pixelData: PixelDataElement,
): ImageInstance {
  const frameCount = Math.max(1, Math.round(parseNumber(header.dataSet.NumberOfFrames) ?? 1));
  if (frameCount > MAX_DIMENSION) {
    throw new DicomError("exceeds-limits", `NumberOfFrames ${frameCount} exceeds ${MAX_DIMENSION}`);
  }
  return { ...header, file, pixelData, format: parsePixelFormat(header.dataSet), frameCount };
}

/** Returns an upper bound, so that no declared size is trusted beyond what the file can hold. */
function getAvailablePixelByteLength(instance: ImageInstance): number {
  const { valueOffset, valueByteLength } = instance.pixelData;
  const fileByteLength = getInputByteLength(instance.file);
  if (isEncapsulated(instance)) return (fileByteLength - valueOffset) * MAX_RLE_RATIO;
  const expansionRatio = instance.deflateOffset === null ? 1 : MAX_DEFLATE_RATIO;
  return Math.min(valueByteLength, fileByteLength * expansionRatio - valueOffset);
}

function findFormatRefusal(instance: ImageInstance): Refusal | null {
  const { dataSet, format, pixelData } = instance;
  const uid = instance.fileMeta.TransferSyntaxUID ?? TRANSFER_SYNTAX_UIDS.implicitLittleEndian;
  const isDecodable = isEncapsulated(instance)
    ? uid === TRANSFER_SYNTAX_UIDS.rle
    : isSupportedTransferSyntax(uid);
  if (!isDecodable) {
    return { reason: "compressed-transfer-syntax", formatName: getCompressionName(uid) };
  }
  const { PhotometricInterpretation = "MONOCHROME2", SamplesPerPixel = "1" } = dataSet;
  if (!/^MONOCHROME[12]$/.test(PhotometricInterpretation) || SamplesPerPixel !== "1") {
    return { reason: "color-image" };
  }
  if (pixelData.tag !== DICTIONARY.PixelData.tag) {
    return { reason: "unsupported-bit-depth", formatName: "floating-point" };
  }
  if (format.bitsAllocated !== 8 && format.bitsAllocated !== 16) {
    return { reason: "unsupported-bit-depth", formatName: `${format.bitsAllocated}-bit` };
  }
  return null;
}

function findSizeRefusal(instance: ImageInstance): Refusal | null {
  const { format, frameCount } = instance;
  const byteLength = getFrameByteLength(format) * frameCount;
  if (byteLength === 0) return { reason: "malformed-file" };
  if (byteLength > getAvailablePixelByteLength(instance)) return { reason: "truncated-file" };
  const isTooLarge =
    Math.max(format.columnCount, format.rowCount) > MAX_DIMENSION ||
    byteLength > MAX_INFLATED_BYTE_LENGTH;
  return isTooLarge ? { reason: "exceeds-limits" } : null;
}

/** Returns why the pixels cannot be decoded, as far as the header tells. */
export function findPixelRefusal(instance: ImageInstance): Refusal | null {
  return findFormatRefusal(instance) ?? findSizeRefusal(instance);
}
