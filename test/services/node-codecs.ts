import { createHash } from "node:crypto";
import { promisify } from "node:util";
import zlib from "node:zlib";
import type { CodecService } from "@/core/services";
import { createBoundedInflater, type InflateStream } from "./bounded-inflater";

const deflateRaw = promisify(zlib.deflateRaw);
const deflateZlib = promisify(zlib.deflate);

function createInflateStream(): InflateStream {
  const chunks: Uint8Array[] = [];
  const stream = zlib.createInflateRaw({ chunkSize: 256 * 1024 });
  stream.on("data", (chunk: Uint8Array) => chunks.push(chunk));
  return {
    push: (input) =>
      new Promise((resolve, reject) => {
        stream.once("error", reject);
        stream.write(input, (error) => {
          if (error) return reject(error);
          stream.off("error", reject);
          resolve(chunks.splice(0));
        });
      }),
    close: () => void stream.destroy(),
  };
}

export const nodeCodecs: CodecService = {
  createInflater: () => createBoundedInflater(createInflateStream()),
  deflate: async (bytes) => new Uint8Array(await deflateRaw(bytes)).buffer,
  deflateZlib: async (bytes) => new Uint8Array(await deflateZlib(bytes)).buffer,
  computeCrc32: async (bytes, previousCrc32) => zlib.crc32(bytes, previousCrc32),
  createSha256() {
    const hash = createHash("sha256");
    return { update: (bytes) => void hash.update(bytes), digestHex: () => hash.digest("hex") };
  },
};
