import { countVoxels } from "@/core/geometry/voxel-grid";
import { ServiceError, type CodecService, type Services } from "@/core/services";
import { throwIfAborted } from "@/core/tasks/cancellation";
import type { JobOptions } from "@/core/tasks/job-options";
import type { Study } from "../records/study";
import { hasIntactVolume } from "./study-repository";

const CHUNK_BYTE_LENGTH = 4 * 2 ** 20;

/**
 * Returns a function that takes the volume file's bytes in order. With the last of them, it rejects
 * unless they have the CRC-32 in the record.
 */
export function createVolumeVerifier(
  codecs: CodecService,
  study: Study,
): (bytes: Uint8Array) => Promise<void> {
  let remainingByteLength = (countVoxels(study) * study.bitsAllocated) / 8;
  let crc32 = 0;
  return async (bytes) => {
    if (study.volumeCrc32 === undefined) return;
    crc32 = await codecs.computeCrc32(bytes, crc32);
    remainingByteLength -= bytes.length;
    if (remainingByteLength === 0 && crc32 !== study.volumeCrc32) {
      const message = `The volume's CRC-32 is ${crc32}; expected ${study.volumeCrc32}`;
      throw new ServiceError("invalid-data", message);
    }
  };
}

/** Reads the whole volume file. False when it is damaged, or its record has no CRC-32 to tell. */
export async function hasVerifiedVolume(
  { files, codecs }: Pick<Services, "files" | "codecs">,
  study: Study,
  { signal }: JobOptions,
): Promise<boolean> {
  if (study.volumeCrc32 === undefined || !(await hasIntactVolume(files, study))) return false;
  const verifyBytes = createVolumeVerifier(codecs, study);
  const reader = await files.openReader(`${files.dataDirectory}/${study.volumePath}`);
  try {
    for (let byteOffset = 0; byteOffset < reader.byteLength; byteOffset += CHUNK_BYTE_LENGTH) {
      throwIfAborted(signal);
      await verifyBytes(new Uint8Array(await reader.read(byteOffset, CHUNK_BYTE_LENGTH)));
    }
    return true;
  } catch (error) {
    if (error instanceof ServiceError) return false;
    throw error;
  } finally {
    await reader.close();
  }
}
