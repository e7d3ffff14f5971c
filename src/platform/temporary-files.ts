import { fileService } from "./file-service";

/** Android truncates a modification time to whole seconds. */
const TIMESTAMP_TOLERANCE_MS = 2000;

/** Deletes the files under `directory` of writes that were interrupted before `launchTimeMs`. */
export async function removeTemporaryFiles(directory: string, launchTimeMs: number): Promise<void> {
  for (const { name, isDirectory, modifiedAtMs } of await fileService.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    if (isDirectory) {
      await removeTemporaryFiles(path, launchTimeMs);
    } else if (name.endsWith(".tmp") && modifiedAtMs < launchTimeMs - TIMESTAMP_TOLERANCE_MS) {
      await fileService.remove(path);
    }
  }
}
