import { existsSync, statSync } from "node:fs";
import fs from "node:fs/promises";
import { basename, join } from "node:path";
import { ServiceError, type Source, type SourceFile, type SourceService } from "@/core/services";
import { processInOrder } from "@/core/tasks/process-in-order";
import { openNodeReader } from "./node-files";
import { throwServiceError } from "./service-errors";

/** Starting every call at once would block the event loop, which a phone's listing does not. */
const CONCURRENT_STAT_COUNT = 32;

/** A source's `uri` is its path. */
export interface NodeSourceService extends SourceService {
  /** Sets what both pickers return. Until it is called, the user cancels. */
  setPickedPaths(paths: readonly string[]): void;
  /** Denies access to `path` and everything under it, until it is picked again. */
  revokeAccess(path: string): void;
  /** Simulates "Open in Lamina". */
  emitOpenedFile(path: string): void;
  readonly releasedUris: readonly string[];
}

export function createSource(path: string): Source {
  return { uri: path, isDirectory: statSync(path).isDirectory() };
}

async function listFiles({ uri, isDirectory }: Source): Promise<SourceFile[]> {
  const relativePaths = isDirectory ? await fs.readdir(uri, { recursive: true }) : [basename(uri)];
  const files: SourceFile[] = [];
  const getPath = (relativePath: string): string => (isDirectory ? join(uri, relativePath) : uri);
  await processInOrder(relativePaths, {
    concurrency: CONCURRENT_STAT_COUNT,
    load: (relativePath) => fs.stat(getPath(relativePath)),
    async consume(stats, index) {
      const relativePath = relativePaths[index];
      if (!stats.isFile()) return;
      files.push({ uri: getPath(relativePath), relativePath, byteLength: stats.size });
    },
  });
  return files;
}

export function createNodeSources(): NodeSourceService {
  const revokedPaths = new Set<string>();
  const listeners = new Set<(source: Source) => void>();
  const releasedUris: string[] = [];
  let pickedPaths: readonly string[] = [];

  function isRevoked(uri: string): boolean {
    return [...revokedPaths].some((path) => `${uri}/`.startsWith(`${path}/`));
  }

  function assertAccess(uri: string): void {
    if (isRevoked(uri)) throw new ServiceError("access-denied", "The source grant was revoked");
  }

  async function pickSources(): Promise<Source[]> {
    pickedPaths.forEach((path) => revokedPaths.delete(path));
    return pickedPaths.map(createSource);
  }

  return {
    releasedUris,
    setPickedPaths(paths) {
      pickedPaths = paths;
    },
    revokeAccess: (path) => void revokedPaths.add(path),
    emitOpenedFile: (path) => listeners.forEach((listener) => listener(createSource(path))),
    pickFiles: pickSources,
    pickDirectory: pickSources,
    hasAccess: async ({ uri }) => !isRevoked(uri) && existsSync(uri),
    releaseAccess: async ({ uri }) => void releasedUris.push(uri),
    async listFiles(source, maxFileCount) {
      assertAccess(source.uri);
      const files = await listFiles(source).catch(throwServiceError);
      return files.slice(0, maxFileCount);
    },
    async openReader({ uri }) {
      assertAccess(uri);
      return openNodeReader(uri);
    },
    subscribeToOpenedFiles(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
