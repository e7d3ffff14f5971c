import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { buf as computeSignedCrc32 } from "crc-32";
import { Inflate } from "fflate";
import type { CodecService } from "@/core/services";
import { createBoundedInflater, type InflateStream } from "@test/services/bounded-inflater";

function createInflateStream(): InflateStream {
  const chunks: Uint8Array[] = [];
  const stream = new Inflate((chunk) => chunks.push(chunk));
  return {
    async push(input) {
      stream.push(input);
      return chunks.splice(0);
    },
    close: () => void chunks.splice(0),
  };
}

function compressBytes(bytes: Uint8Array, format: CompressionFormat): Promise<ArrayBuffer> {
  const input = new Blob([bytes as Uint8Array<ArrayBuffer>]).stream();
  return new Response(input.pipeThrough(new CompressionStream(format))).arrayBuffer();
}

export const codecs: CodecService = {
  createInflater: () => createBoundedInflater(createInflateStream()),
  deflate: (bytes) => compressBytes(bytes, "deflate-raw"),
  deflateZlib: (bytes) => compressBytes(bytes, "deflate"),
  computeCrc32: async (bytes, previousCrc32) => computeSignedCrc32(bytes, previousCrc32) >>> 0,
  createSha256() {
    const hash = sha256.create();
    return {
      update: (bytes) => void hash.update(bytes),
      digestHex: () => bytesToHex(hash.digest()),
    };
  },
};
