import type { CodecService, FileReader } from "@/core/services";
import { createInflatingReader, type SequentialReader } from "./inflating-reader";
import { readZipRecord, type ZipEntry } from "./zip-directory";
import { LOCAL_HEADER_SIGNATURE, ZipError } from "./zip-format";

const LOCAL_HEADER_BYTE_LENGTH = 30;

async function locateContent(archive: FileReader, entry: ZipEntry): Promise<number> {
  const byteOffset = entry.localHeaderOffset;
  const header = await readZipRecord(archive, { byteOffset, byteLength: LOCAL_HEADER_BYTE_LENGTH });
  if (header.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE) {
    throw new ZipError("damaged", `No local header at byteOffset ${byteOffset}`);
  }
  const nameAndExtraLength = header.getUint16(26, true) + header.getUint16(28, true);
  return byteOffset + LOCAL_HEADER_BYTE_LENGTH + nameAndExtraLength;
}

/**
 * Streams one entry, never past its declared size. When every byte is read, the last read verifies
 * the CRC-32. Closing the result leaves `archive` open.
 */
export async function openZipEntry(
  codecs: CodecService,
  archive: FileReader,
  entry: ZipEntry,
  signal?: AbortSignal,
): Promise<SequentialReader> {
  const contentOffset = await locateContent(archive, entry);
  const stored: SequentialReader = {
    read: (byteOffset, byteLength) => archive.read(contentOffset + byteOffset, byteLength),
    close: () => Promise.resolve(),
  };
  const range = { byteOffset: 0, byteLength: entry.compressedByteLength };
  const content = entry.isDeflated ? createInflatingReader(codecs, stored, range, signal) : stored;
  let checkedByteLength = 0;
  let crc32 = 0;

  async function updateCrc32(buffer: ArrayBuffer): Promise<void> {
    crc32 = await codecs.computeCrc32(new Uint8Array(buffer), crc32);
    checkedByteLength += buffer.byteLength;
    if (checkedByteLength === entry.byteLength && crc32 !== entry.crc32) {
      throw new ZipError("damaged", `Entry CRC-32 is ${crc32}; expected ${entry.crc32}`);
    }
  }

  return {
    async read(byteOffset, maxByteLength) {
      const byteLength = Math.min(maxByteLength, entry.byteLength - byteOffset);
      if (byteLength <= 0) return new ArrayBuffer(0);
      const buffer = await content.read(byteOffset, byteLength);
      if (buffer.byteLength < byteLength) {
        throw new ZipError("damaged", `Entry ends before its byteLength of ${entry.byteLength}`);
      }
      if (byteOffset === checkedByteLength) await updateCrc32(buffer);
      return buffer;
    },
    close: () => content.close(),
  };
}
