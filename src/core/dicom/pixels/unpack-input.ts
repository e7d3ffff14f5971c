import { v4 as createUuid } from "uuid";
import type { SequentialReader } from "@/core/archive/inflating-reader";
import { writeFile } from "@/core/files/file-io";
import type { FileReader, FileService } from "@/core/services";
import { throwIfAborted } from "@/core/tasks/cancellation";
import type { JobOptions } from "@/core/tasks/job-options";
import { DicomError } from "../dicom-error";

/** Input up to this size is unpacked into memory, and larger input in chunks of this size. */
const CHUNK_BYTE_LENGTH = 4 * 1024 * 1024;

export function getUnpackDirectory(files: FileService): string {
  return `${files.cacheDirectory}/unpacked`;
}

export async function requireFreeSpace(files: FileService, byteCount: number): Promise<void> {
  const freeByteCount = await files.getFreeByteCount();
  if (byteCount > freeByteCount) {
    throw new DicomError("disk-full", `freeByteCount is ${freeByteCount}; need ${byteCount}`);
  }
}

async function unpackToMemory(input: SequentialReader, byteLength: number): Promise<FileReader> {
  const buffer = await input.read(0, byteLength);
  return {
    byteLength: buffer.byteLength,
    read: (byteOffset, length) => Promise.resolve(buffer.slice(byteOffset, byteOffset + length)),
    close: () => Promise.resolve(),
  };
}

async function unpackToFile(
  files: FileService,
  input: SequentialReader,
  byteLength: number,
  { signal, onProgress }: JobOptions,
): Promise<FileReader> {
  const path = `${getUnpackDirectory(files)}/${createUuid()}`;
  await requireFreeSpace(files, byteLength);
  await files.createDirectory(getUnpackDirectory(files));
  await writeFile(files, path, async (writer) => {
    for (let offset = 0; offset < byteLength; offset += CHUNK_BYTE_LENGTH) {
      throwIfAborted(signal);
      const chunk = await input.read(offset, Math.min(CHUNK_BYTE_LENGTH, byteLength - offset));
      await writer.append(new Uint8Array(chunk));
      onProgress?.(offset / byteLength);
    }
  });
  const reader = await files.openReader(path);
  return {
    byteLength: reader.byteLength,
    read: (byteOffset, length) => reader.read(byteOffset, length),
    close: () => reader.close().finally(() => files.remove(path)),
  };
}

/**
 * Copies the first `byteLength` bytes of `input` for random access, and closes `input`. Closing the
 * result deletes the copy.
 */
export async function unpackInput(
  files: FileService,
  input: SequentialReader,
  byteLength: number,
  options: JobOptions,
): Promise<FileReader> {
  try {
    return byteLength <= CHUNK_BYTE_LENGTH
      ? await unpackToMemory(input, byteLength)
      : await unpackToFile(files, input, byteLength, options);
  } finally {
    await input.close();
  }
}
