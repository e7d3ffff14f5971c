import type { FileReader } from "@/core/services";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import type { ByteRange } from "./inflating-reader";
import {
  CENTRAL_HEADER_SIGNATURE,
  DEFLATE_METHOD,
  END_RECORD_SIGNATURE,
  STORED_METHOD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR_SIGNATURE,
  ZIP64_MARKER,
  ZipError,
} from "./zip-format";

export interface ZipEntry {
  /** Untrusted, and possibly a patient's name: never use it as a path, store it or log it. */
  readonly name: string;
  readonly isDeflated: boolean;
  readonly crc32: number;
  readonly byteLength: number;
  readonly compressedByteLength: number;
  readonly localHeaderOffset: number;
}

export interface ZipLimits {
  readonly maxEntryCount: number;
  readonly maxUnpackedByteLength: number;
}

const END_RECORD_BYTE_LENGTH = 22;
const ZIP64_LOCATOR_BYTE_LENGTH = 20;
const ZIP64_END_RECORD_BYTE_LENGTH = 56;
const CENTRAL_HEADER_BYTE_LENGTH = 46;
const MAX_COMMENT_BYTE_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTE_LENGTH = 32 * 1024 * 1024;
const ENCRYPTED_FLAG = 1;
const PARENT_SEGMENT_PATTERN = /(^|\/)\.\.(\/|$)/;

/** Throws `ZipError` when the range is not inside the file. */
export async function readZipRecord(reader: FileReader, range: ByteRange): Promise<DataView> {
  const endOffset = range.byteOffset + range.byteLength;
  if (endOffset > reader.byteLength) {
    throw new ZipError("damaged", `Record ends at ${endOffset}; file has ${reader.byteLength}`);
  }
  return new DataView(await reader.read(range.byteOffset, range.byteLength));
}

function requireBytes(record: DataView, byteLength: number): void {
  if (record.byteLength < byteLength) {
    throw new ZipError("damaged", `Record has ${record.byteLength} bytes; expected ${byteLength}`);
  }
}

function getUint64(view: DataView, byteOffset: number): number {
  requireBytes(view, byteOffset + 8);
  return view.getUint32(byteOffset, true) + view.getUint32(byteOffset + 4, true) * 2 ** 32;
}

function findEndRecord(tail: DataView): number {
  for (let offset = tail.byteLength - END_RECORD_BYTE_LENGTH; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === END_RECORD_SIGNATURE) return offset;
  }
  throw new ZipError("damaged", "The end of central directory record is missing");
}

async function locateDirectory(reader: FileReader): Promise<ByteRange> {
  const byteLength = Math.min(
    reader.byteLength,
    ZIP64_LOCATOR_BYTE_LENGTH + END_RECORD_BYTE_LENGTH + MAX_COMMENT_BYTE_LENGTH,
  );
  const byteOffset = reader.byteLength - byteLength;
  const tail = await readZipRecord(reader, { byteOffset, byteLength });
  const endOffset = findEndRecord(tail);
  const locatorOffset = endOffset - ZIP64_LOCATOR_BYTE_LENGTH;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE) {
    return {
      byteLength: tail.getUint32(endOffset + 12, true),
      byteOffset: tail.getUint32(endOffset + 16, true),
    };
  }
  const record = await readZipRecord(reader, {
    byteOffset: getUint64(tail, locatorOffset + 8),
    byteLength: ZIP64_END_RECORD_BYTE_LENGTH,
  });
  return { byteLength: getUint64(record, 40), byteOffset: getUint64(record, 48) };
}

/** Replaces each marker in `values` with the next value of the ZIP64 extra field. */
function resolveZip64Values(values: readonly number[], extraFields: DataView): readonly number[] {
  if (!values.includes(ZIP64_MARKER)) return values;
  let fieldOffset = 0;
  while (
    fieldOffset + 4 <= extraFields.byteLength &&
    extraFields.getUint16(fieldOffset, true) !== ZIP64_EXTRA_FIELD_ID
  ) {
    fieldOffset += 4 + extraFields.getUint16(fieldOffset + 2, true);
  }
  let valueIndex = 0;
  return values.map((value) =>
    value === ZIP64_MARKER ? getUint64(extraFields, fieldOffset + 4 + 8 * valueIndex++) : value,
  );
}

function validateCentralHeader(header: DataView): void {
  requireBytes(header, CENTRAL_HEADER_BYTE_LENGTH);
  const method = header.getUint16(10, true);
  if (header.getUint32(0, true) !== CENTRAL_HEADER_SIGNATURE) {
    throw new ZipError("damaged", `No central header at directory offset ${header.byteOffset}`);
  }
  if (header.getUint16(8, true) & ENCRYPTED_FLAG) {
    throw new ZipError("encrypted", "An entry has the encryption flag");
  }
  if (method !== STORED_METHOD && method !== DEFLATE_METHOD) {
    throw new ZipError("unsupported-method", `Compression method is ${method}; expected 0 or 8`);
  }
}

function parseCentralHeader(header: DataView): { entry: ZipEntry; headerByteLength: number } {
  validateCentralHeader(header);
  const nameOffset = header.byteOffset + CENTRAL_HEADER_BYTE_LENGTH;
  const nameLength = header.getUint16(28, true);
  const extraLength = header.getUint16(30, true);
  const commentLength = header.getUint16(32, true);
  const headerByteLength = CENTRAL_HEADER_BYTE_LENGTH + nameLength + extraLength + commentLength;
  requireBytes(header, headerByteLength);
  const nameBytes = new Uint8Array(header.buffer, nameOffset, nameLength);
  // Windows PowerShell and older .NET versions separate directories with backslashes.
  const name = new TextDecoder().decode(nameBytes).replaceAll("\\", "/");
  if (PARENT_SEGMENT_PATTERN.test(name)) {
    throw new ZipError("unsafe-path", 'An entry name has a ".." segment');
  }
  const [byteLength, compressedByteLength, localHeaderOffset] = resolveZip64Values(
    [header.getUint32(24, true), header.getUint32(20, true), header.getUint32(42, true)],
    new DataView(header.buffer, nameOffset + nameLength, extraLength),
  );
  const isDeflated = header.getUint16(10, true) === DEFLATE_METHOD;
  const crc32 = header.getUint32(16, true);
  return {
    entry: { name, isDeflated, crc32, byteLength, compressedByteLength, localHeaderOffset },
    headerByteLength,
  };
}

function enforceLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new ZipError("too-large", `${name} is ${value}; limit is ${limit}`);
}

/** Lists a ZIP's files after checking all of their paths and sizes. Throws `ZipError`. */
export async function readZipEntries(
  reader: FileReader,
  limits: ZipLimits,
  signal?: AbortSignal,
): Promise<ZipEntry[]> {
  const range = await locateDirectory(reader);
  enforceLimit("Central directory byteLength", range.byteLength, MAX_DIRECTORY_BYTE_LENGTH);
  const { buffer } = await readZipRecord(reader, range);
  const yieldIfDue = createTimeSlicer(signal);
  const entries: ZipEntry[] = [];
  for (let byteOffset = 0; byteOffset < buffer.byteLength;) {
    const { entry, headerByteLength } = parseCentralHeader(new DataView(buffer, byteOffset));
    if (!entry.name.endsWith("/")) entries.push(entry);
    enforceLimit("Entry count", entries.length, limits.maxEntryCount);
    byteOffset += headerByteLength;
    await yieldIfDue();
  }
  const unpackedByteLength = entries.reduce((total, entry) => total + entry.byteLength, 0);
  enforceLimit("Unpacked byteLength", unpackedByteLength, limits.maxUnpackedByteLength);
  return entries;
}
