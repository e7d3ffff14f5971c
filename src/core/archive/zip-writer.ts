import { concatenateBytes } from "@/core/files/byte-arrays";
import type { CodecService, FileWriter } from "@/core/services";
import type { ZipEntry } from "./zip-directory";
import {
  encodeCentralHeader,
  encodeDataDescriptor,
  encodeEndRecords,
  encodeLocalHeader,
  encodeUncompressedDeflateBlocks,
  FINAL_DEFLATE_BLOCK,
} from "./zip-records";

type ByteSink = Pick<FileWriter, "append">;

/** The caller awaits each call before the next. */
export interface ZipWriter {
  addEntry(name: string, bytes: Uint8Array, method?: "deflate" | "store"): Promise<void>;
  /** Adds what `writeContent` appends, uncompressed and under 4 GiB, without holding all of it. */
  addStreamedEntry(name: string, writeContent: (writer: ByteSink) => Promise<void>): Promise<void>;
  /** Writes the central directory. */
  finish(): Promise<void>;
}

/** Streams a ZIP to `output`, holding one entry at a time. The archive may exceed 4 GiB. */
export function createZipWriter(codecs: CodecService, output: ByteSink): ZipWriter {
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
      centralHeaders.push(encodeCentralHeader(entry));
      await appendBytes(encodeLocalHeader(entry));
      await appendBytes(content);
    },
    async addStreamedEntry(name, writeContent) {
      const entry = {
        name,
        isDeflated: true,
        hasDataDescriptor: true,
        crc32: 0,
        byteLength: 0,
        compressedByteLength: 0,
        localHeaderOffset: byteOffset,
      };
      await appendBytes(encodeLocalHeader(entry));
      const contentOffset = byteOffset;
      await writeContent({
        async append(bytes) {
          entry.crc32 = await codecs.computeCrc32(bytes, entry.crc32);
          entry.byteLength += bytes.length;
          await appendBytes(encodeUncompressedDeflateBlocks(bytes));
        },
      });
      await appendBytes(FINAL_DEFLATE_BLOCK);
      entry.compressedByteLength = byteOffset - contentOffset;
      await appendBytes(encodeDataDescriptor(entry));
      centralHeaders.push(encodeCentralHeader(entry));
    },
    async finish() {
      const startOffset = byteOffset;
      await appendBytes(concatenateBytes(centralHeaders));
      await appendBytes(encodeEndRecords(centralHeaders.length, startOffset, byteOffset));
    },
  };
}
