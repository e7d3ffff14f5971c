import { createHash } from "react-native-quick-crypto";
import type { CodecService } from "@/core/services";
import { NativeBinaryFile } from "@/specs/NativeBinaryFileCxx";
import { getBufferRange } from "./buffer-range";
import { callNative } from "./call-native";

export const codecService: CodecService = {
  createInflater() {
    const handle = NativeBinaryFile.createInflater();
    return {
      inflate: (input, maxByteLength) =>
        callNative("inflate", () =>
          NativeBinaryFile.inflate(handle, ...getBufferRange(input), maxByteLength),
        ),
      close: () => NativeBinaryFile.closeInflater(handle),
    };
  },
  deflate: (bytes) =>
    callNative("deflate", () => NativeBinaryFile.deflate(...getBufferRange(bytes), false)),
  deflateZlib: (bytes) =>
    callNative("deflateZlib", () => NativeBinaryFile.deflate(...getBufferRange(bytes), true)),
  computeCrc32: (bytes, previousCrc32) =>
    callNative("computeCrc32", () =>
      NativeBinaryFile.computeCrc32(...getBufferRange(bytes), previousCrc32),
    ),
  createSha256() {
    const hash = createHash("sha256");
    return {
      update: (bytes) => void hash.update(bytes),
      digestHex: () => hash.digest("hex"),
    };
  },
};
