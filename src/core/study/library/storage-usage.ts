import type { FileService } from "@/core/services";

/** Returns the total size of the files under `directory`. */
export async function measureDirectory(files: FileService, directory: string): Promise<number> {
  let byteCount = 0;
  for (const { name, isDirectory, byteLength } of await files.listDirectory(directory)) {
    byteCount += isDirectory ? await measureDirectory(files, `${directory}/${name}`) : byteLength;
  }
  return byteCount;
}
