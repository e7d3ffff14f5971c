import { concatenateBytes } from "@/core/files/byte-arrays";
import type { CodecService, FileWriter } from "@/core/services";
import type { ZipEntry } from "./zip-directory";
import {
  CENTRAL_HEADER_SIGNATURE,
  DEFLATE_METHOD,
  END_RECORD_SIGNATURE,
  LOCAL_HEADER_SIGNATURE,
  STORED_METHOD,
  ZIP64_END_RECORD_SIGNATURE,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR_SIGNATURE,
  ZIP64_MARKER,
} from "./zip-format";

/** The caller awaits each call before the next. */
export interface ZipWriter {
  addEntry(name: string, bytes: Uint8Array, method?: "deflate" | "store"): Promise<void>;
  /** Writes the central directory. */
  finish(): Promise<void>;
}

const DEFLATE_VERSION = 20;
const ZIP64_VERSION = 45;
const UTF8_NAME_FLAG = 0x0800;
/** 1980-01-01 00:00 in MS-DOS format, so that equal content gives an equal archive. */
const FIXED_TIMESTAMP = 0x00210000;
const MAX_UINT16 = 0xffff;
const ZIP64_END_RECORD_CONTENT_LENGTH = 44;

function encodeUint(byteLength: number, value: number): number[] {
  return Array.from({ length: byteLength }, (_, index) => Math.floor(value / 256 ** index) % 256);
}

/** The fields from "version needed" to "file name length", which both headers have. */
function encodeCommonFields(entry: ZipEntry, nameLength: number): number[] {
  return [
    ...encodeUint(2, entry.localHeaderOffset < ZIP64_MARKER ? DEFLATE_VERSION : ZIP64_VERSION),
    ...encodeUint(2, UTF8_NAME_FLAG),
    ...encodeUint(2, entry.isDeflated ? DEFLATE_METHOD : STORED_METHOD),
    ...encodeUint(4, FIXED_TIMESTAMP),
    ...encodeUint(4, entry.crc32),
    ...encodeUint(4, entry.compressedByteLength),
    ...encodeUint(4, entry.byteLength),
    ...encodeUint(2, nameLength),
  ];
}

function encodeLocalHeader(entry: ZipEntry, name: Uint8Array): Uint8Array {
  return Uint8Array.from([
    ...encodeUint(4, LOCAL_HEADER_SIGNATURE),
    ...encodeCommonFields(entry, name.length),
    ...encodeUint(2, 0), // Extra field length
    ...name,
  ]);
}

function encodeCentralHeader(entry: ZipEntry, name: Uint8Array): Uint8Array {
  const offset = entry.localHeaderOffset;
  const extraField =
    offset < ZIP64_MARKER
      ? []
      : [...encodeUint(2, ZIP64_EXTRA_FIELD_ID), ...encodeUint(2, 8), ...encodeUint(8, offset)];
  return Uint8Array.from([
    ...encodeUint(4, CENTRAL_HEADER_SIGNATURE),
    ...encodeUint(2, ZIP64_VERSION),
    ...encodeCommonFields(entry, name.length),
    ...encodeUint(2, extraField.length),
    ...encodeUint(10, 0), // Comment length, disk number and file attributes
    ...encodeUint(4, Math.min(offset, ZIP64_MARKER)),
    ...name,
    ...extraField,
  ]);
}

function encodeEndRecords(entryCount: number, startOffset: number, endOffset: number): Uint8Array {
  const zip64Records = [
    ...encodeUint(4, ZIP64_END_RECORD_SIGNATURE),
    ...encodeUint(8, ZIP64_END_RECORD_CONTENT_LENGTH),
    ...encodeUint(2, ZIP64_VERSION),
    ...encodeUint(2, ZIP64_VERSION),
    ...encodeUint(8, 0), // Disk numbers
    ...encodeUint(8, entryCount),
    ...encodeUint(8, entryCount),
    ...encodeUint(8, endOffset - startOffset),
    ...encodeUint(8, startOffset),
    ...encodeUint(4, ZIP64_LOCATOR_SIGNATURE),
    ...encodeUint(4, 0), // Disk number
    ...encodeUint(8, endOffset),
    ...encodeUint(4, 1), // Disk count
  ];
  const needsZip64 = entryCount >= MAX_UINT16 || endOffset >= ZIP64_MARKER;
  return Uint8Array.from([
    ...(needsZip64 ? zip64Records : []),
    ...encodeUint(4, END_RECORD_SIGNATURE),
    ...encodeUint(4, 0), // Disk numbers
    ...encodeUint(2, Math.min(entryCount, MAX_UINT16)),
    ...encodeUint(2, Math.min(entryCount, MAX_UINT16)),
    ...encodeUint(4, endOffset - startOffset),
    ...encodeUint(4, Math.min(startOffset, ZIP64_MARKER)),
    ...encodeUint(2, 0), // Comment length
  ]);
}

/** Streams a ZIP to `output`, holding one entry at a time. The archive may exceed 4 GiB. */
export function createZipWriter(
  codecs: CodecService,
  output: Pick<FileWriter, "append">,
): ZipWriter {
  const centralHeaders: Uint8Array[] = [];
  let byteOffset = 0;

  async function appendBytes(bytes: Uint8Array): Promise<void> {
    await output.append(bytes);
    byteOffset += bytes.length;
  }

  return {
    async addEntry(name, bytes, method = "deflate") {
      const isDeflated = method === "deflate";
      const [crc32, content] = await Promise.all([
        codecs.computeCrc32(bytes, 0),
        isDeflated ? codecs.deflate(bytes).then((buffer) => new Uint8Array(buffer)) : bytes,
      ]);
      const entry: ZipEntry = {
        name,
        isDeflated,
        crc32,
        byteLength: bytes.length,
        compressedByteLength: content.length,
        localHeaderOffset: byteOffset,
      };
      const nameBytes = new TextEncoder().encode(name);
      centralHeaders.push(encodeCentralHeader(entry, nameBytes));
      await appendBytes(encodeLocalHeader(entry, nameBytes));
      await appendBytes(content);
    },
    async finish() {
      const startOffset = byteOffset;
      await appendBytes(concatenateBytes(centralHeaders));
      await appendBytes(encodeEndRecords(centralHeaders.length, startOffset, byteOffset));
    },
  };
}
