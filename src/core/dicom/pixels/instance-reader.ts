import {
  createInflatingReader,
  type ByteRange,
  type SequentialReader,
} from "@/core/archive/inflating-reader";
import type { FileReader } from "@/core/services";
import type { JobOptions } from "@/core/tasks/job-options";
import { DicomError } from "../dicom-error";
import { getFrameByteLength, isEncapsulated, type ImageInstance } from "../scanning/image-instance";
import { openInputFile, type ImportServices } from "../scanning/input-file";
import { locateRleFragments } from "./rle-layout";
import { unpackInput } from "./unpack-input";

export interface InstanceReader {
  /** Returns little-endian pixels, or the fragment of an RLE frame. Calls may overlap. */
  readFrame(frameIndex: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export function needsUnpacking({ file, deflateOffset }: ImageInstance): boolean {
  return file.zipEntry !== undefined || deflateOffset !== null;
}

/** Opens the bytes that `instance.pixelData.valueOffset` refers to. */
async function openContent(
  services: ImportServices,
  { file, deflateOffset, pixelData, format, frameCount }: ImageInstance,
  options: JobOptions,
): Promise<FileReader> {
  if (deflateOffset !== null) {
    const input = await openInputFile(services, file, options.signal);
    const range = { byteOffset: deflateOffset, byteLength: Infinity };
    const inflated = createInflatingReader(services.codecs, input, range, options.signal);
    const byteLength = pixelData.valueOffset + getFrameByteLength(format) * frameCount;
    return unpackInput(services.files, inflated, byteLength, options);
  }
  if (!file.zipEntry) return services.sources.openReader(file.sourceFile);
  const entry = await openInputFile(services, file, options.signal);
  return unpackInput(services.files, entry, file.zipEntry.byteLength, options);
}

async function readRange(
  reader: SequentialReader,
  { byteOffset, byteLength }: ByteRange,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(await reader.read(byteOffset, byteLength));
  if (bytes.length < byteLength) {
    throw new DicomError(
      "truncated-file",
      `Frame has ${bytes.length} bytes; expected ${byteLength}`,
    );
  }
  return bytes;
}

/** Reads a range of big-endian words. The range of an 8-bit frame can start or end inside a word. */
async function readSwappedRange(
  reader: SequentialReader,
  valueOffset: number,
  { byteOffset, byteLength }: ByteRange,
): Promise<Uint8Array> {
  const leadingByteCount = (byteOffset - valueOffset) % 2;
  const bytes = await readRange(reader, {
    byteOffset: byteOffset - leadingByteCount,
    byteLength: Math.ceil((leadingByteCount + byteLength) / 2) * 2,
  });
  // Reversing the bytes and then the words swaps each word, with no loop in the interpreter.
  new Uint16Array(bytes.reverse().buffer).reverse();
  return bytes.subarray(leadingByteCount, leadingByteCount + byteLength);
}

function readNativeFrame(
  reader: FileReader,
  { format, pixelData }: ImageInstance,
  frameIndex: number,
): Promise<Uint8Array> {
  const byteLength = getFrameByteLength(format);
  const range = { byteOffset: pixelData.valueOffset + frameIndex * byteLength, byteLength };
  const hasWords = format.bitsAllocated === 16 || pixelData.vr === "OW";
  return hasWords && !pixelData.isLittleEndian
    ? readSwappedRange(reader, pixelData.valueOffset, range)
    : readRange(reader, range);
}

/** `options.onProgress` reports the unpacking of a large deflated or zipped file. */
export async function openInstanceReader(
  services: ImportServices,
  instance: ImageInstance,
  options: JobOptions,
): Promise<InstanceReader> {
  const reader = await openContent(services, instance, options);
  let fragments: Promise<ByteRange[]> | undefined;
  return {
    async readFrame(frameIndex) {
      if (!isEncapsulated(instance)) return readNativeFrame(reader, instance, frameIndex);
      fragments ??= locateRleFragments(reader, instance);
      return readRange(reader, (await fragments)[frameIndex]);
    },
    close: () => reader.close(),
  };
}
