import { fileSystem } from "@test/native-library-fakes";
import { Platform } from "react-native";
import { getAssetPath } from "../asset-paths";

test("points into the app bundle on iOS", async () => {
  jest.replaceProperty(Platform, "OS", "ios");

  expect(await getAssetPath("models/tooth.onnx")).toBe("/Lamina.app/models/tooth.onnx");
});

test("replaces the Android copy by a rename, because another reader may have it open", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  const path = await getAssetPath("models/tooth.onnx");

  const [assetName, temporaryPath] = fileSystem.copyFileAssets.mock.calls[0];
  expect(assetName).toBe("models/tooth.onnx");
  expect(temporaryPath).not.toBe(path);
  expect(fileSystem.moveFile).toHaveBeenCalledWith(temporaryPath, path);
});
