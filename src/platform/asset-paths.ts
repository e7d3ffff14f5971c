import {
  CachesDirectoryPath,
  copyFileAssets,
  MainBundlePath,
  mkdir,
  moveFile,
} from "@dr.pogodin/react-native-fs";
import { Platform } from "react-native";
import { v4 as createUuid } from "uuid";
import { callNative } from "./call-native";
import { getParentDirectory } from "./file-paths";

export const EXTRACTED_ASSETS_DIRECTORY = `${CachesDirectoryPath}/assets`;

/**
 * An Android asset is an entry of the APK, not a file. It is copied on every request, so that it
 * is never stale after an update. The rename keeps earlier readers intact.
 */
async function extractAndroidAsset(assetName: string): Promise<string> {
  const path = `${EXTRACTED_ASSETS_DIRECTORY}/${assetName}`;
  const temporaryPath = `${path}.${createUuid()}.tmp`;
  await mkdir(getParentDirectory(path));
  await copyFileAssets(assetName, temporaryPath);
  await moveFile(temporaryPath, path);
  return path;
}

export async function getAssetPath(assetName: string): Promise<string> {
  if (Platform.OS === "ios") return `${MainBundlePath}/${assetName}`;
  return callNative("getAssetPath", () => extractAndroidAsset(assetName));
}
