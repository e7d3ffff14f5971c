/**
 * `SourceService` on file inputs. As on a phone, a grant outlasts a relaunch. The picked files do
 * not, since a copy would put the patient's identity in the site's storage. So the first read after
 * a reload fails, as it does on a phone when the files have been moved.
 */
import { ServiceError, type Source, type SourceFile, type SourceService } from "@/core/services";
import { createBlobReader, files, getFile } from "./files";

/** URIs are random, because the app stores them and file names can identify a patient. */
const GRANT_SCHEME = "picked:";

const filesByGrantUri = new Map<string, readonly File[]>();

function grantAccess(pickedFiles: readonly File[], isDirectory: boolean): Source {
  const uri = GRANT_SCHEME + crypto.randomUUID();
  filesByGrantUri.set(uri, pickedFiles);
  localStorage.setItem(uri, "granted");
  return { uri, isDirectory };
}

function releaseAccess(uri: string): void {
  filesByGrantUri.delete(uri);
  localStorage.removeItem(uri);
}

function showFileInput(isDirectory: boolean): Promise<File[]> {
  const input = document.createElement("input");
  Object.assign(input, {
    type: "file",
    hidden: true,
    multiple: true,
    webkitdirectory: isDirectory,
  });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener("change", () => resolve([...(input.files ?? [])]));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function getSourceFiles(uri: string): Promise<readonly File[]> {
  if (!uri.startsWith(GRANT_SCHEME)) return [await getFile(uri)];
  const pickedFiles = filesByGrantUri.get(uri);
  if (pickedFiles) return pickedFiles;
  releaseAccess(uri);
  throw new ServiceError("access-denied", "The files of the grant were picked before a reload");
}

function describeFile(sourceUri: string, file: File, fileIndex: number): SourceFile {
  // webkitRelativePath starts with the name of the picked directory.
  const relativePath = file.webkitRelativePath.split("/").slice(1).join("/") || file.name;
  return { uri: `${sourceUri}#${fileIndex}`, relativePath, byteLength: file.size };
}

export const sources: SourceService = {
  pickFiles: async () => (await showFileInput(false)).map((file) => grantAccess([file], false)),
  async pickDirectory() {
    const pickedFiles = await showFileInput(true);
    return pickedFiles.length > 0 ? [grantAccess(pickedFiles, true)] : [];
  },
  hasAccess: async ({ uri }) =>
    (uri.startsWith(GRANT_SCHEME) ? localStorage.getItem(uri) : await files.getInfo(uri)) !== null,
  releaseAccess: async ({ uri }) => releaseAccess(uri),
  async listFiles({ uri }, maxFileCount) {
    const sourceFiles = (await getSourceFiles(uri)).slice(0, maxFileCount);
    return sourceFiles.map((file, fileIndex) => describeFile(uri, file, fileIndex));
  },
  async openReader({ uri }) {
    const [sourceUri, fileIndex = "0"] = uri.split("#");
    return createBlobReader((await getSourceFiles(sourceUri))[Number(fileIndex)]);
  },
  /** Dropping a file on the page stands in for "Open in Lamina". */
  subscribeToOpenedFiles(listener) {
    const subscription = new AbortController();
    const { signal } = subscription;
    function handleDrop(event: DragEvent): void {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      if (file) listener(grantAccess([file], false));
    }
    window.addEventListener("dragover", (event) => event.preventDefault(), { signal });
    window.addEventListener("drop", handleDrop, { signal });
    return () => subscription.abort();
  },
};
