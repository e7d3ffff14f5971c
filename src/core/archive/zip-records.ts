import { concatenateBytes } from "@/core/files/byte-arrays";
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

interface WrittenEntry extends ZipEntry {
  /** True when the CRC-32 and sizes follow the content, because they were unknown before it. */
  readonly hasDataDescriptor?: boolean;
}

const DEFLATE_VERSION = 20;
const ZIP64_VERSION = 45;
const DATA_DESCRIPTOR_SIGNATURE = 0x08074b50;
const DATA_DESCRIPTOR_FLAG = 0x0008;
const UTF8_NAME_FLAG = 0x0800;
/** 1980-01-01 00:00 in MS-DOS format, so that equal content gives an equal archive. */
const FIXED_TIMESTAMP = 0x00210000;
const MAX_UINT16 = 0xffff;
const ZIP64_END_RECORD_CONTENT_LENGTH = 44;
export const FINAL_DEFLATE_BLOCK = Uint8Array.of(1, 0, 0, 0xff, 0xff);

function encodeUint(byteLength: number, value: number): number[] {
  return Array.from({ length: byteLength }, (_, index) => Math.floor(value / 256 ** index) % 256);
}

/** The fields from "version needed" to "file name length", which both headers have. */
function encodeCommonFields(entry: WrittenEntry, nameLength: number): number[] {
  return [
    ...encodeUint(2, entry.localHeaderOffset < ZIP64_MARKER ? DEFLATE_VERSION : ZIP64_VERSION),
    ...encodeUint(2, UTF8_NAME_FLAG | (entry.hasDataDescriptor ? DATA_DESCRIPTOR_FLAG : 0)),
    ...encodeUint(2, entry.isDeflated ? DEFLATE_METHOD : STORED_METHOD),
    ...encodeUint(4, FIXED_TIMESTAMP),
    ...encodeUint(4, entry.crc32),
    ...encodeUint(4, entry.compressedByteLength),
    ...encodeUint(4, entry.byteLength),
    ...encodeUint(2, nameLength),
  ];
}

export function encodeLocalHeader(entry: WrittenEntry): Uint8Array {
  const name = new TextEncoder().encode(entry.name);
  return Uint8Array.from([
    ...encodeUint(4, LOCAL_HEADER_SIGNATURE),
    ...encodeCommonFields(entry, name.length),
    ...encodeUint(2, 0), // Extra field length
    ...name,
  ]);
}

export function encodeCentralHeader(entry: WrittenEntry): Uint8Array {
  const name = new TextEncoder().encode(entry.name);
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

export function encodeDataDescriptor({
  crc32,
  compressedByteLength,
  byteLength,
}: ZipEntry): Uint8Array {
  const values = [DATA_DESCRIPTOR_SIGNATURE, crc32, compressedByteLength, byteLength];
  return Uint8Array.from(values.flatMap((value) => encodeUint(4, value)));
}

/** Streaming unzip tools accept a data descriptor only after deflate, which marks its own end. */
export function encodeUncompressedDeflateBlocks(bytes: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  for (let offset = 0; offset < bytes.length; offset += MAX_UINT16) {
    const block = bytes.subarray(offset, offset + MAX_UINT16);
    const lengths = [...encodeUint(2, block.length), ...encodeUint(2, MAX_UINT16 - block.length)];
    parts.push(Uint8Array.of(0, ...lengths), block);
  }
  return concatenateBytes(parts);
}

export function encodeEndRecords(
  entryCount: number,
  startOffset: number,
  endOffset: number,
): Uint8Array {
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
