import type { SequentialReader } from "@/core/archive/inflating-reader";
import { concatenateBytes } from "@/core/files/byte-arrays";

/** Enough for most single-frame headers in one read. */
const FIRST_READ_BYTE_LENGTH = 4096;
/** Small enough to parse within a time slice. */
const MAX_READ_BYTE_LENGTH = 32_768;

/** A buffered reader. No `byteOffset` may be below that of the previous call. */
export interface ReadWindow extends SequentialReader {
  /** Returns the buffered bytes from `byteOffset`: fewer than `minByteLength` only at the end. */
  peek(byteOffset: number, minByteLength: number): Promise<Uint8Array>;
}

export function createReadWindow(reader: SequentialReader): ReadWindow {
  let bytes = new Uint8Array(0);
  let startOffset = 0;
  let readByteLength = FIRST_READ_BYTE_LENGTH;

  async function peek(byteOffset: number, minByteLength: number): Promise<Uint8Array> {
    bytes = bytes.subarray(byteOffset - startOffset);
    startOffset = byteOffset;
    if (bytes.length < minByteLength) {
      const byteLength = Math.max(readByteLength, minByteLength);
      const addedBytes = new Uint8Array(await reader.read(byteOffset + bytes.length, byteLength));
      bytes = bytes.length === 0 ? addedBytes : concatenateBytes([bytes, addedBytes]);
      readByteLength = Math.min(readByteLength * 2, MAX_READ_BYTE_LENGTH);
    }
    return bytes;
  }

  return {
    peek,
    read: async (byteOffset, byteLength) =>
      (await peek(byteOffset, byteLength)).slice(0, byteLength).buffer,
    close: () => reader.close(),
  };
}
