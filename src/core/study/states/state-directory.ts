import { readBytes, writeBytes } from "@/core/files/file-io";
import type { FileService } from "@/core/services";
import { readRecord, writeRecord } from "@/core/study/records/record-file";
import { processInOrder } from "@/core/tasks/process-in-order";
import {
  listEntityFileNames,
  MANIFEST_FILE_NAME,
  stateManifestSchema,
  type StateFiles,
} from "./state-files";

/** Each write waits for its own flush to storage, so several run at once. */
const WRITE_CONCURRENCY = 4;

function getManifestPath(directory: string): string {
  return `${directory}/${MANIFEST_FILE_NAME}`;
}

/** False for the remains of a first save that never finished. */
export async function hasManifest(files: FileService, directory: string): Promise<boolean> {
  return (await files.getInfo(getManifestPath(directory))) !== null;
}

export async function readStateDirectory(
  files: FileService,
  directory: string,
): Promise<StateFiles> {
  return {
    manifest: await readRecord(files, getManifestPath(directory), stateManifestSchema),
    readEntityFile: (fileName) => readBytes(files, `${directory}/${fileName}`),
  };
}

/**
 * Atomic as a whole. New entity files are added beside the old ones, and replacing the manifest is
 * the single step that switches from the previous state to this one.
 */
export async function writeStateDirectory(
  files: FileService,
  directory: string,
  { manifest, readEntityFile }: StateFiles,
): Promise<void> {
  await files.createDirectory(directory);
  const existingNames = new Set((await files.listDirectory(directory)).map(({ name }) => name));
  const requiredNames = listEntityFileNames(manifest);
  const addedNames = [...requiredNames].filter((name) => !existingNames.has(name));
  // A file that cannot be removed now is removed by the next save.
  const removeFiles = (names: readonly string[]): Promise<unknown> =>
    Promise.allSettled(names.map((name) => files.remove(`${directory}/${name}`)));

  try {
    await processInOrder(addedNames, {
      concurrency: WRITE_CONCURRENCY,
      load: async (name) => writeBytes(files, `${directory}/${name}`, await readEntityFile(name)),
      consume: () => Promise.resolve(),
    });
  } catch (error) {
    // On a full disk, these files would take the space that the next attempt needs.
    await removeFiles(addedNames);
    throw error;
  }
  await writeRecord(files, getManifestPath(directory), manifest);
  await removeFiles(
    [...existingNames].filter((name) => name !== MANIFEST_FILE_NAME && !requiredNames.has(name)),
  );
}

/** Removes the manifest first, so that an interrupted removal leaves no partial state. */
export async function removeStateDirectory(files: FileService, directory: string): Promise<void> {
  await files.remove(getManifestPath(directory));
  await files.remove(directory);
}
