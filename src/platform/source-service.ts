import { ServiceError, type SourceFile, type SourceService } from "@/core/services";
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

async function getAppFile(path: string): Promise<SourceFile> {
  const info = await fileService.getInfo(path);
  if (!info) throw new ServiceError("not-found", "listFiles failed: nothing exists at source.uri");
  return { uri: path, relativePath: info.name, byteLength: info.byteLength };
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
  async listFiles({ uri }, maxFileCount) {
    if (isAppPath(uri)) return [await getAppFile(uri)];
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
