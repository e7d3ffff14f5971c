import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readDir,
  stat,
  unlink,
} from "@dr.pogodin/react-native-fs";
import { getFreeDiskStorage } from "react-native-device-info";
import type { FileInfo, FileService, FileWriter } from "@/core/services";
import { NativeBinaryFile } from "@/specs/NativeBinaryFileCxx";
import { getBufferRange } from "./buffer-range";
import { callNative } from "./call-native";
import { getFileName, toFileUri } from "./file-paths";
import { openFileReader } from "./file-reader";

const DATA_DIRECTORY = `${DocumentDirectoryPath}/lamina`;
const CACHE_DIRECTORY = `${CachesDirectoryPath}/lamina`;

interface FileStatus {
  readonly size: number;
  readonly mtime: Date | null;
  isDirectory(): boolean;
}

/**
 * Creates both root directories first: the system can purge the cache at any time, and iOS must
 * exclude the data directory from backups before it has content. Android's manifest excludes it.
 */
function callWithRootDirectories<Result>(
  operationName: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  return callNative(operationName, async () => {
    await Promise.all([
      mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true }),
      mkdir(CACHE_DIRECTORY),
    ]);
    return operation();
  });
}

function createFileWriter(handle: number): FileWriter {
  return {
    append: (bytes) =>
      callNative("append", () => NativeBinaryFile.append(handle, ...getBufferRange(bytes))),
    commit: () => callNative("commit", () => NativeBinaryFile.commit(handle)),
    discard: () => callNative("discard", () => NativeBinaryFile.discard(handle)),
  };
}

function toFileInfo(name: string, status: FileStatus): FileInfo {
  const isDirectory = status.isDirectory();
  return {
    name,
    isDirectory,
    byteLength: isDirectory ? 0 : status.size,
    modifiedAtMs: status.mtime?.getTime() ?? 0,
  };
}

export const fileService: FileService = {
  dataDirectory: DATA_DIRECTORY,
  cacheDirectory: CACHE_DIRECTORY,
  openReader: (path) => openFileReader(() => NativeBinaryFile.openReader(path)),
  openWriter: (path) =>
    callWithRootDirectories("openWriter", async () =>
      createFileWriter(await NativeBinaryFile.openWriter(path)),
    ),
  getInfo: (path) =>
    callNative("getInfo", async () =>
      (await exists(path)) ? toFileInfo(getFileName(path), await stat(path)) : null,
    ),
  listDirectory: (path) =>
    callWithRootDirectories("listDirectory", async () =>
      (await readDir(path)).map((entry) => toFileInfo(entry.name, entry)),
    ),
  createDirectory: (path) => callWithRootDirectories("createDirectory", () => mkdir(path)),
  remove: (path) =>
    callNative("remove", async () => {
      if (await exists(path)) await unlink(path);
    }),
  // Unlike react-native-fs, this counts the space that iOS frees on demand by purging caches.
  getFreeByteCount: () => callNative("getFreeByteCount", () => getFreeDiskStorage("important")),
  getImageUri: (path) => Promise.resolve(toFileUri(path)),
};
