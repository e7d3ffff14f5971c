/**
 * `SourceService` on file inputs. A browser's grant ends when the page unloads, so after a reload
 * a study behaves as it does on a phone that has revoked access: it opens from the app's copy.
 */
import { ServiceError, type Source, type SourceFile, type SourceService } from "@/core/services";
import { createBlobReader, getFile } from "./files";

/** URIs are random, because the app stores them and file names can identify a patient. */
const GRANT_SCHEME = "picked:";

const filesByGrantUri = new Map<string, readonly File[]>();

function grantAccess(pickedFiles: readonly File[], isDirectory: boolean): Source {
  const uri = GRANT_SCHEME + crypto.randomUUID();
  filesByGrantUri.set(uri, pickedFiles);
  return { uri, isDirectory };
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
  if (!pickedFiles) throw new ServiceError("access-denied", "The source grant has ended");
  return pickedFiles;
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
  hasAccess: ({ uri }) =>
    getSourceFiles(uri).then(
      () => true,
      () => false,
    ),
  releaseAccess: async ({ uri }) => void filesByGrantUri.delete(uri),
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
