import type { FileService } from "@/core/services";
import { throwIfAborted } from "@/core/tasks/cancellation";
import { processInOrder } from "@/core/tasks/process-in-order";

const CONCURRENT_LISTING_COUNT = 8;

/** Returns the total size of the files under `directory`. */
export async function measureDirectory(
  files: FileService,
  directory: string,
  signal?: AbortSignal,
): Promise<number> {
  let byteCount = 0;
  let directories = [directory];
  while (directories.length > 0) {
    const subdirectories: string[] = [];
    await processInOrder(directories, {
      concurrency: CONCURRENT_LISTING_COUNT,
      load: async (path) => ({ path, entries: await files.listDirectory(path) }),
      async consume({ path, entries }) {
        throwIfAborted(signal);
        for (const { name, isDirectory, byteLength } of entries) {
          if (isDirectory) subdirectories.push(`${path}/${name}`);
          else byteCount += byteLength;
        }
      },
    });
    directories = subdirectories;
  }
  return byteCount;
}
