import { ServiceError, type FileService, type ServiceErrorCode } from "@/core/services";

type FileOperation =
  | "openReader"
  | "read"
  | "openWriter"
  | "append"
  | "commit"
  | "listDirectory"
  | "createDirectory"
  | "remove";

interface FileFault {
  readonly operation: FileOperation;
  /** Defaults to "disk-full". */
  readonly code?: ServiceErrorCode;
  /** Limits the fault to paths that contain this text. */
  readonly pathIncludes?: string;
  /** The number of matching calls that succeed before every later one fails. */
  readonly successCount?: number;
}

export interface FaultyFileService extends FileService {
  injectFault(fault: FileFault): void;
  clearFaults(): void;
}

export function addFaultInjection(files: FileService): FaultyFileService {
  const callCountByFault = new Map<FileFault, number>();

  async function runOperation<Result>(
    operation: FileOperation,
    path: string,
    perform: () => Promise<Result>,
  ): Promise<Result> {
    for (const [fault, callCount] of callCountByFault) {
      const { code = "disk-full", pathIncludes = "", successCount = 0 } = fault;
      if (fault.operation !== operation || !path.includes(pathIncludes)) continue;
      if (callCount >= successCount) throw new ServiceError(code, `Injected ${operation} fault`);
      callCountByFault.set(fault, callCount + 1);
    }
    return perform();
  }

  return {
    ...files,
    injectFault: (fault) => void callCountByFault.set(fault, 0),
    clearFaults: () => callCountByFault.clear(),
    async openReader(path) {
      const reader = await runOperation("openReader", path, () => files.openReader(path));
      return {
        ...reader,
        read: (byteOffset, byteLength) =>
          runOperation("read", path, () => reader.read(byteOffset, byteLength)),
      };
    },
    async openWriter(path) {
      const writer = await runOperation("openWriter", path, () => files.openWriter(path));
      return {
        ...writer,
        append: (bytes) => runOperation("append", path, () => writer.append(bytes)),
        commit: () => runOperation("commit", path, () => writer.commit()),
      };
    },
    listDirectory: (path) => runOperation("listDirectory", path, () => files.listDirectory(path)),
    createDirectory: (path) =>
      runOperation("createDirectory", path, () => files.createDirectory(path)),
    remove: (path) => runOperation("remove", path, () => files.remove(path)),
  };
}
