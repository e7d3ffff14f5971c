/** `FileService` on the origin private file system, which survives reloads. */
import {
  ServiceError,
  type FileInfo,
  type FileReader,
  type FileService,
  type FileWriter,
  type ServiceErrorCode,
} from "@/core/services";

/** Every browser with this file system has `move`, but TypeScript's DOM types lack it. */
interface MovableFileHandle extends FileSystemFileHandle {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

const CODE_BY_EXCEPTION_NAME: Readonly<Record<string, ServiceErrorCode>> = {
  NotFoundError: "not-found",
  NotAllowedError: "access-denied",
  NotReadableError: "access-denied",
  QuotaExceededError: "disk-full",
};

function throwServiceError({ name }: Error): never {
  throw new ServiceError(CODE_BY_EXCEPTION_NAME[name] ?? "failed", `File access raised ${name}`);
}

function ignoreNotFound(error: Error): null {
  return error.name === "NotFoundError" ? null : throwServiceError(error);
}

export function splitPath(path: string): { parentPath: string; name: string } {
  const separatorIndex = path.lastIndexOf("/");
  return { parentPath: path.slice(0, separatorIndex), name: path.slice(separatorIndex + 1) };
}

async function getDirectory(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split("/").filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

async function getFileHandle(path: string): Promise<FileSystemFileHandle> {
  const { parentPath, name } = splitPath(path);
  return (await getDirectory(parentPath)).getFileHandle(name);
}

export function getFile(path: string): Promise<File> {
  return getFileHandle(path)
    .then((handle) => handle.getFile())
    .catch(throwServiceError);
}

export function createBlobReader(blob: Blob): FileReader {
  return {
    byteLength: blob.size,
    read: (byteOffset, byteLength) =>
      blob
        .slice(byteOffset, byteOffset + byteLength)
        .arrayBuffer()
        .catch(throwServiceError),
    close: () => Promise.resolve(),
  };
}

async function openWriter(path: string): Promise<FileWriter> {
  const { parentPath, name } = splitPath(path);
  const directory = await getDirectory(parentPath);
  const temporaryName = `${name}.${crypto.randomUUID()}.tmp`;
  const handle = (await directory.getFileHandle(temporaryName, {
    create: true,
  })) as MovableFileHandle;
  const stream = await handle.createWritable();
  return {
    append: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>).catch(throwServiceError),
    async commit() {
      await stream.close().catch(throwServiceError);
      await handle.move(directory, name).catch(throwServiceError);
    },
    async discard() {
      await stream.abort();
      await directory.removeEntry(temporaryName).catch(ignoreNotFound);
    },
  };
}

async function readInfo(handle: FileSystemHandle): Promise<FileInfo> {
  const file = handle instanceof FileSystemFileHandle ? await handle.getFile() : null;
  return {
    name: handle.name,
    isDirectory: !file,
    byteLength: file?.size ?? 0,
    modifiedAtMs: file?.lastModified ?? 0,
  };
}

async function getInfo(path: string): Promise<FileInfo> {
  return readInfo(await getFileHandle(path).catch(() => getDirectory(path)));
}

async function listDirectory(path: string): Promise<FileInfo[]> {
  const directory = await getDirectory(path);
  const entries = await Array.fromAsync(directory.values(), (handle) =>
    readInfo(handle).catch(ignoreNotFound),
  );
  return entries.filter((entry) => entry !== null);
}

async function remove(path: string): Promise<void> {
  const { parentPath, name } = splitPath(path);
  await getDirectory(parentPath)
    .then((directory) => directory.removeEntry(name, { recursive: true }))
    .catch(ignoreNotFound);
}

export const files: FileService = {
  dataDirectory: "/data",
  cacheDirectory: "/cache",
  openReader: async (path) => createBlobReader(await getFile(path)),
  openWriter: (path) => openWriter(path).catch(throwServiceError),
  getInfo: (path) => getInfo(path).catch(ignoreNotFound),
  listDirectory: (path) => listDirectory(path).catch(throwServiceError),
  async createDirectory(path) {
    await getDirectory(path, { create: true }).catch(throwServiceError);
  },
  remove,
  async getFreeByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  getImageUri: async (path) => URL.createObjectURL(await getFile(path)),
};
