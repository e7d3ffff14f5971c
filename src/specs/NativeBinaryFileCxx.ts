/**
 * Bulk bytes, implemented in cpp/bindings/BinaryFileModule.cpp.
 *
 * Open files and inflaters are identified by handles. Each `buffer` range is copied before the call
 * returns, and the work runs on a native thread. A rejection's message is
 * "<ServiceErrorCode>: <detail>" and contains no path.
 */
import { TurboModuleRegistry, type TurboModule } from "react-native";

export interface Spec extends TurboModule {
  openReader(path: string): Promise<number>;
  /** Takes ownership of `descriptor`, also when it rejects. */
  adoptDescriptor(descriptor: number): Promise<number>;
  getByteLength(readerHandle: number): number;
  read(readerHandle: number, byteOffset: number, byteLength: number): Promise<ArrayBuffer>;
  /** Reads that have already been requested still complete. */
  closeReader(readerHandle: number): void;

  openWriter(path: string): Promise<number>;
  append(
    writerHandle: number,
    buffer: ArrayBuffer,
    byteOffset: number,
    byteLength: number,
  ): Promise<void>;
  /** Invalidates the handle. On failure, the temporary file is deleted. */
  commit(writerHandle: number): Promise<void>;
  /** Ignores a handle that is no longer valid. */
  discard(writerHandle: number): Promise<void>;

  createInflater(): number;
  inflate(
    inflaterHandle: number,
    buffer: ArrayBuffer,
    byteOffset: number,
    byteLength: number,
    maxByteLength: number,
  ): Promise<ArrayBuffer>;
  closeInflater(inflaterHandle: number): void;
  deflate(
    buffer: ArrayBuffer,
    byteOffset: number,
    byteLength: number,
    hasZlibWrapper: boolean,
  ): Promise<ArrayBuffer>;
  computeCrc32(
    buffer: ArrayBuffer,
    byteOffset: number,
    byteLength: number,
    previousCrc32: number,
  ): Promise<number>;
}

export const NativeBinaryFile = TurboModuleRegistry.getEnforcing<Spec>("BinaryFileCxx");
