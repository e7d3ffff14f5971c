import type { SequentialReader } from "@/core/archive/inflating-reader";
import { readZipEntries, type ZipEntry } from "@/core/archive/zip-directory";
import { openZipEntry } from "@/core/archive/zip-entry";
import type { Services, Source, SourceFile } from "@/core/services";
import { DicomError } from "../dicom-error";
import { MAX_FILE_COUNT, MAX_INFLATED_BYTE_LENGTH } from "../import-limits";

export type ImportServices = Pick<Services, "files" | "sources" | "codecs" | "gpu">;

/** A picked file, or with `zipEntry` a file inside that ZIP. */
export interface InputFile {
  readonly sourceFile: SourceFile;
  readonly zipEntry?: ZipEntry;
}

export function getInputByteLength({ sourceFile, zipEntry }: InputFile): number {
  return (zipEntry ?? sourceFile).byteLength;
}

/** The path may name the patient: never store or log it. */
export function getInputPath({ sourceFile, zipEntry }: InputFile): string {
  return zipEntry?.name ?? sourceFile.relativePath;
}

export async function listSourceFiles(
  services: ImportServices,
  sources: readonly Source[],
): Promise<InputFile[]> {
  const files: InputFile[] = [];
  for (const source of sources) {
    const sourceFiles = await services.sources.listFiles(source, MAX_FILE_COUNT + 1);
    for (const sourceFile of sourceFiles) files.push({ sourceFile });
    if (files.length > MAX_FILE_COUNT) {
      throw new DicomError("exceeds-limits", `fileCount exceeds ${MAX_FILE_COUNT}`);
    }
  }
  return files;
}

export async function listArchiveFiles(
  services: ImportServices,
  sourceFile: SourceFile,
  maxEntryCount: number,
  signal?: AbortSignal,
): Promise<InputFile[]> {
  const reader = await services.sources.openReader(sourceFile);
  try {
    const limits = { maxEntryCount, maxUnpackedByteLength: MAX_INFLATED_BYTE_LENGTH };
    const entries = await readZipEntries(reader, limits, signal);
    return entries.map((zipEntry) => ({ sourceFile, zipEntry }));
  } finally {
    await reader.close();
  }
}

/** The result also allows random access, unless `file` is a ZIP entry. */
export async function openInputFile(
  services: ImportServices,
  file: InputFile,
  signal?: AbortSignal,
): Promise<SequentialReader> {
  const reader = await services.sources.openReader(file.sourceFile);
  if (!file.zipEntry) return reader;
  try {
    const entryReader = await openZipEntry(services.codecs, reader, file.zipEntry, signal);
    return { read: entryReader.read, close: () => entryReader.close().then(() => reader.close()) };
  } catch (error) {
    await reader.close();
    throw error;
  }
}
