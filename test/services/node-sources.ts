import { existsSync, statSync } from "node:fs";
import fs from "node:fs/promises";
import { basename } from "node:path";
import { ServiceError, type Source, type SourceFile, type SourceService } from "@/core/services";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { openNodeReader } from "./node-files";
import { throwServiceError } from "./service-errors";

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

/** Yields between files, because a phone lists them on another thread. */
async function listFiles({ uri, isDirectory }: Source): Promise<SourceFile[]> {
  if (!isDirectory) return [{ uri, relativePath: basename(uri), byteLength: statSync(uri).size }];
  const yieldIfDue = createTimeSlicer();
  const files: SourceFile[] = [];
  const relativePaths = await fs.readdir(uri);
  for (const relativePath of relativePaths) {
    const path = `${uri}/${relativePath}`;
    const stats = statSync(path);
    if (stats.isFile()) files.push({ uri: path, relativePath, byteLength: stats.size });
    if (stats.isDirectory()) {
      relativePaths.push(...(await fs.readdir(path)).map((name) => `${relativePath}/${name}`));
    }
    await yieldIfDue();
  }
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
