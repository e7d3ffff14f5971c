import type { CodecService } from "@/core/services";
import { createTimeSlicer } from "@/core/tasks/time-slicer";

const CHUNK_BYTE_LENGTH = 2 * 1024 * 1024;

export async function computeSha256Hex(codecs: CodecService, bytes: Uint8Array): Promise<string> {
  const yieldIfDue = createTimeSlicer();
  const hash = codecs.createSha256();
  for (let byteOffset = 0; byteOffset < bytes.length; byteOffset += CHUNK_BYTE_LENGTH) {
    hash.update(bytes.subarray(byteOffset, byteOffset + CHUNK_BYTE_LENGTH));
    await yieldIfDue();
  }
  return hash.digestHex();
}
