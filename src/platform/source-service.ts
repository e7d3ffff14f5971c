import { ServiceError, type FileInfo, type SourceFile, type SourceService } from "@/core/services";
import { NativeBinaryFile } from "@/specs/NativeBinaryFileCxx";
import { NativeSourceAccess } from "@/specs/NativeSourceAccess";
import { callNative } from "./call-native";
import { openFileReader } from "./file-reader";
import { fileService } from "./file-service";
import { createOpenedFileSubscriber } from "./opened-files";
import { pickDirectorySources, pickFileSources } from "./source-picker";

/** Neither a grant's key nor a file's URI starts with a slash. */
function isAppPath(uri: string): boolean {
  return uri.startsWith("/");
}

async function listAppEntry(
  path: string,
  info: FileInfo,
  pathComponents: readonly string[],
): Promise<SourceFile[]> {
  if (!info.isDirectory) {
    return [{ uri: path, relativePath: pathComponents.join("/"), byteLength: info.byteLength }];
  }
  const children = await fileService.listDirectory(path);
  const filesByChild = await Promise.all(
    children.map((child) =>
      listAppEntry(`${path}/${child.name}`, child, [...pathComponents, child.name]),
    ),
  );
  return filesByChild.flat();
}

async function listAppFiles(path: string, maxFileCount: number): Promise<SourceFile[]> {
  const info = await fileService.getInfo(path);
  if (!info) throw new ServiceError("not-found", "listFiles failed: nothing exists at source.uri");
  const files = await listAppEntry(path, info, info.isDirectory ? [] : [info.name]);
  return files.slice(0, maxFileCount);
}

export const sourceService: SourceService = {
  pickFiles: () => callNative("pickFiles", pickFileSources),
  pickDirectory: () => callNative("pickDirectory", pickDirectorySources),
  async hasAccess({ uri }) {
    if (isAppPath(uri)) return (await fileService.getInfo(uri)) !== null;
    return callNative("hasAccess", () => NativeSourceAccess.hasAccess(uri));
  },
  async releaseAccess({ uri }) {
    if (isAppPath(uri)) return;
    await callNative("releaseAccess", () => NativeSourceAccess.releaseAccess(uri));
  },
  listFiles({ uri }, maxFileCount) {
    if (isAppPath(uri)) return listAppFiles(uri, maxFileCount);
    return callNative("listFiles", () => NativeSourceAccess.listFiles(uri, maxFileCount));
  },
  openReader({ uri }) {
    if (isAppPath(uri)) return fileService.openReader(uri);
    return openFileReader(async () =>
      NativeBinaryFile.adoptDescriptor(await NativeSourceAccess.openDescriptor(uri)),
    );
  },
  subscribeToOpenedFiles: createOpenedFileSubscriber(),
};
