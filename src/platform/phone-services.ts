import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import Clipboard from "@react-native-clipboard/clipboard";
import { Skia } from "@shopify/react-native-skia";
import { Linking } from "react-native";
import {
  getSystemName,
  getSystemVersion,
  getTotalMemorySync,
  getVersion,
} from "react-native-device-info";
// Installs navigator.gpu. Metro would defer a named import until its first use.
import "react-native-webgpu";
import type { AppServices } from "@/components/services-context";
import type { PreferenceService } from "@/core/services";
import { NativeHelpIndex } from "@/specs/NativeHelpIndex";
import { getAssetPath } from "./asset-paths";
import { callNative } from "./call-native";
import { codecService } from "./codec-service";
import { fileService } from "./file-service";
import { GpuCanvas } from "./gpu-canvas";
import { createInferenceSession } from "./inference-session";
import { shareService } from "./share-service";
import { sourceService } from "./source-service";
import { createVideoWriter } from "./video-writer";

function createPreferenceService(): PreferenceService {
  const storage = createAsyncStorage("preferences");
  return {
    getItem: (key) => callNative("getItem", () => storage.getItem(key)),
    setItem: (key, value) => callNative("setItem", () => storage.setItem(key, value)),
    removeItem: (key) => callNative("removeItem", () => storage.removeItem(key)),
  };
}

/** Both platforms reject when no app handles the URL. */
function openMailDraft(mailtoUrl: string): Promise<boolean> {
  return Linking.openURL(mailtoUrl).then(
    () => true,
    () => false,
  );
}

export function createPhoneServices(): AppServices {
  return {
    gpu: navigator.gpu ?? null,
    GpuCanvas,
    files: fileService,
    sources: sourceService,
    codecs: codecService,
    share: shareService,
    preferences: createPreferenceService(),
    device: {
      appVersion: getVersion(),
      osName: getSystemName(),
      osVersion: getSystemVersion(),
      totalMemoryBytes: getTotalMemorySync(),
    },
    getAssetPath,
    createInferenceSession,
    createVideoWriter,
    loadSkia: () => Promise.resolve(Skia),
    openMailDraft,
    copyText: (text) => callNative("copyText", () => Clipboard.setString(text)),
    indexHelpArticles(entries) {
      // Copying the fields keeps any other property of an entry away from system search.
      const articles = entries.map(({ slug, title, summary, keywords }) => ({
        slug,
        title,
        summary,
        keywords,
      }));
      return callNative("indexHelpArticles", () => NativeHelpIndex.replaceArticles(articles));
    },
  };
}
