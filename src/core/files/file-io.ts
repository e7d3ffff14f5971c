import type { FileService, FileWriter } from "@/core/services";

/** Replaces the file at `path` with what `writeContent` appends, or leaves it as it was. */
export async function writeFile<Result>(
  files: FileService,
  path: string,
  writeContent: (writer: Pick<FileWriter, "append">) => Promise<Result>,
): Promise<Result> {
  const writer = await files.openWriter(path);
  try {
    const result = await writeContent(writer);
    await writer.commit();
    return result;
  } catch (error) {
    await writer.discard();
    throw error;
  }
}

export function writeBytes(files: FileService, path: string, bytes: Uint8Array): Promise<void> {
  return writeFile(files, path, (writer) => writer.append(bytes));
}

export async function readBytes(
  files: FileService,
  path: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const reader = await files.openReader(path);
  try {
    return new Uint8Array(await reader.read(0, reader.byteLength));
  } finally {
    await reader.close();
  }
}
