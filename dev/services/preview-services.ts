import type { AppServices } from "@/components/services-context";
import type { PreferenceService } from "@/core/services";
import packageJson from "../../package.json";
import { getAssetPath } from "./assets";
import { codecs } from "./codecs";
import { share } from "./downloads";
import { files } from "./files";
import { createGpuServices } from "./gpu";
import { createInferenceSession } from "./inference";
import { openMailDraft } from "./mail-composer";
import { loadSkia } from "./skia";
import { sources } from "./sources";
import { createVideoWriter } from "./video-writer";

/** The memory of a current phone. */
const TOTAL_MEMORY_BYTES = 8 * 2 ** 30;

const preferences: PreferenceService = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export async function createPreviewServices(): Promise<AppServices> {
  await files.createDirectory(files.dataDirectory);
  await files.createDirectory(files.cacheDirectory);
  return {
    ...(await createGpuServices()),
    files,
    sources,
    codecs,
    share,
    preferences,
    device: {
      appVersion: packageJson.version,
      osName: "Browser preview",
      osVersion: "1",
      totalMemoryBytes: TOTAL_MEMORY_BYTES,
    },
    getAssetPath,
    createInferenceSession,
    createVideoWriter,
    loadSkia,
    openMailDraft,
    copyText: (text) => navigator.clipboard.writeText(text),
    // A browser has no system search; the entries are kept where a developer can inspect them.
    indexHelpArticles: async (entries) =>
      sessionStorage.setItem("help-index", JSON.stringify(entries)),
  };
}
