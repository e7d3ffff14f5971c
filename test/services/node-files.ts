import { randomUUID } from "node:crypto";
import { fstatSync, mkdirSync } from "node:fs";
import fs from "node:fs/promises";
import { basename, join } from "node:path";
import { pathToFileURL } from "node:url";
import type { FileInfo, FileReader, FileService, FileWriter } from "@/core/services";
import { throwServiceError } from "./service-errors";

export async function openNodeReader(path: string): Promise<FileReader> {
  const handle = await fs.open(path).catch(throwServiceError);
  const { size } = fstatSync(handle.fd);
  return {
    byteLength: size,
    async read(byteOffset, byteLength) {
      // Not zeroed here, because a phone allocates the buffer on the thread that reads into it.
      const bytes = Buffer.allocUnsafeSlow(Math.max(0, Math.min(byteLength, size - byteOffset)));
      const { bytesRead } = await handle
        .read(bytes, 0, bytes.length, byteOffset)
        .catch(throwServiceError);
      return bytesRead === bytes.length ? bytes.buffer : bytes.buffer.slice(0, bytesRead);
    },
    close: () => handle.close(),
  };
}

async function openWriter(path: string): Promise<FileWriter> {
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  const handle = await fs.open(temporaryPath, "w").catch(throwServiceError);
  return {
    async append(bytes) {
      let byteOffset = 0;
      while (byteOffset < bytes.length) {
        const { bytesWritten } = await handle.write(bytes, byteOffset).catch(throwServiceError);
        byteOffset += bytesWritten;
      }
    },
    async commit() {
      await handle.sync().catch(throwServiceError);
      await handle.close();
      await fs.rename(temporaryPath, path).catch(throwServiceError);
    },
    async discard() {
      await handle.close();
      await fs.rm(temporaryPath, { force: true });
    },
  };
}

async function getInfo(path: string): Promise<FileInfo | null> {
  const stats = await fs
    .stat(path)
    .catch((error: NodeJS.ErrnoException) =>
      error.code === "ENOENT" ? null : throwServiceError(error),
    );
  if (!stats) return null;
  return {
    name: basename(path),
    isDirectory: stats.isDirectory(),
    byteLength: stats.isDirectory() ? 0 : stats.size,
    modifiedAtMs: stats.mtimeMs,
  };
}

async function listDirectory(path: string): Promise<FileInfo[]> {
  const names = await fs.readdir(path).catch(throwServiceError);
  const entries = await Promise.all(names.map((name) => getInfo(join(path, name))));
  return entries.filter((entry) => entry !== null);
}

export function createNodeFiles(rootDirectory: string): FileService {
  const dataDirectory = join(rootDirectory, "data");
  const cacheDirectory = join(rootDirectory, "cache");
  mkdirSync(dataDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });
  return {
    dataDirectory,
    cacheDirectory,
    openReader: openNodeReader,
    openWriter,
    getInfo,
    listDirectory,
    async createDirectory(path) {
      await fs.mkdir(path, { recursive: true }).catch(throwServiceError);
    },
    remove: (path) => fs.rm(path, { recursive: true, force: true }).catch(throwServiceError),
    async getFreeByteCount() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    getImageUri: async (path) => pathToFileURL(path).href,
  };
}
