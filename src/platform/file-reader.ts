import type { FileReader } from "@/core/services";
import { NativeBinaryFile } from "@/specs/NativeBinaryFileCxx";
import { callNative } from "./call-native";

export function openFileReader(openHandle: () => Promise<number>): Promise<FileReader> {
  return callNative<FileReader>("openReader", async () => {
    const handle = await openHandle();
    return {
      byteLength: NativeBinaryFile.getByteLength(handle),
      read: (byteOffset, byteLength) =>
        callNative("read", () => NativeBinaryFile.read(handle, byteOffset, byteLength)),
      close: () => callNative("close", () => NativeBinaryFile.closeReader(handle)),
    };
  });
}
