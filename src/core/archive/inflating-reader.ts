import { concatenateBytes } from "@/core/files/byte-arrays";
import type { CodecService, FileReader } from "@/core/services";
import { throwIfAborted } from "@/core/tasks/cancellation";

/** A reader whose calls never overlap, and each start at or after the end of the previous one. */
export type SequentialReader = Omit<FileReader, "byteLength">;

export interface ByteRange {
  readonly byteOffset: number;
  readonly byteLength: number;
}

const MIN_INPUT_BYTE_LENGTH = 4096;
const MAX_CHUNK_BYTE_LENGTH = 4 * 1024 * 1024;
const NO_BYTES = new Uint8Array(0);

/** Reads the raw deflate stream in `range` of `source`. Closing it closes `source`. */
export function createInflatingReader(
  codecs: CodecService,
  source: SequentialReader,
  range: ByteRange,
  signal?: AbortSignal,
): SequentialReader {
  const inflater = codecs.createInflater();
  let inputOffset = 0;
  let outputOffset = 0;
  let needsInput = true;

  async function readInput(outputByteLength: number): Promise<Uint8Array> {
    const preferredByteLength = Math.max(outputByteLength, MIN_INPUT_BYTE_LENGTH);
    const byteLength = Math.min(preferredByteLength, range.byteLength - inputOffset);
    if (byteLength <= 0) return NO_BYTES;
    const input = await source.read(range.byteOffset + inputOffset, byteLength);
    inputOffset += byteLength;
    return new Uint8Array(input);
  }

  async function inflateUntil(
    endOffset: number,
    onChunk?: (chunk: ArrayBuffer) => void,
  ): Promise<void> {
    while (outputOffset < endOffset) {
      throwIfAborted(signal);
      const byteLength = Math.min(endOffset - outputOffset, MAX_CHUNK_BYTE_LENGTH);
      const input = needsInput ? await readInput(byteLength) : NO_BYTES;
      if (needsInput && input.length === 0) return;
      const chunk = await inflater.inflate(input, byteLength);
      needsInput = chunk.byteLength < byteLength;
      outputOffset += chunk.byteLength;
      onChunk?.(chunk);
    }
  }

  return {
    async read(byteOffset, byteLength) {
      const chunks: ArrayBuffer[] = [];
      await inflateUntil(byteOffset);
      await inflateUntil(byteOffset + byteLength, (chunk) => chunks.push(chunk));
      if (chunks.length === 1) return chunks[0];
      return concatenateBytes(chunks.map((chunk) => new Uint8Array(chunk))).buffer;
    },
    close() {
      inflater.close();
      return source.close();
    },
  };
}
