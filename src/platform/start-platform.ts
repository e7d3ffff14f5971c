import { setTaskScheduler } from "@/core/tasks/time-slicer";
import { EXTRACTED_ASSETS_DIRECTORY } from "./asset-paths";
import { fileService } from "./file-service";
import { removeTemporaryFiles } from "./temporary-files";

/** Call it once, at launch. */
export function startPlatform(): void {
  // A React Native timer waits for the next display refresh. Android also stops timers in the
  // background, which would suspend a save or the recovery draft half way.
  setTaskScheduler((task) => requestIdleCallback(task));

  const { dataDirectory, cacheDirectory } = fileService;
  for (const directory of [dataDirectory, cacheDirectory, EXTRACTED_ASSETS_DIRECTORY]) {
    // A failed cleanup costs only storage, and it runs again at the next launch.
    removeTemporaryFiles(directory, Date.now()).catch(() => undefined);
  }
}
