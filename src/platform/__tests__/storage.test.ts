import { binaryFile, fileSystem } from "@test/native-library-fakes";
import { Platform } from "react-native";
import { getAssetPath } from "../asset-paths";
import { codecService } from "../codec-service";
import { fileService } from "../file-service";

describe("fileService", () => {
  test("excludes the data directory from backups before the first write", async () => {
    await fileService.openWriter(`${fileService.dataDirectory}/study.json`);

    expect(fileSystem.mkdir).toHaveBeenNthCalledWith(1, fileService.dataDirectory, {
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(fileSystem.mkdir.mock.invocationCallOrder[0]).toBeLessThan(
      binaryFile.openWriter.mock.invocationCallOrder[0],
    );
  });

  test("appends only the range that a view covers", async () => {
    binaryFile.openWriter.mockResolvedValue(7);
    const bytes = new Uint8Array(10);
    const writer = await fileService.openWriter("/documents/lamina/volume");

    await writer.append(bytes.subarray(2, 5));

    expect(binaryFile.append).toHaveBeenCalledWith(7, bytes.buffer, 2, 3);
  });

  test("returns null for a missing path", async () => {
    fileSystem.exists.mockResolvedValue(false);

    expect(await fileService.getInfo("/documents/lamina/missing")).toBeNull();
  });

  test("reports no size for a directory", async () => {
    fileSystem.readDir.mockResolvedValue([
      { name: "states", size: 4096, mtime: new Date(5000), isDirectory: () => true },
    ]);

    const entries = await fileService.listDirectory("/documents/lamina");

    expect(entries).toEqual([
      { name: "states", isDirectory: true, byteLength: 0, modifiedAtMs: 5000 },
    ]);
  });

  test("succeeds in removing a missing path", async () => {
    fileSystem.exists.mockResolvedValue(false);
    fileSystem.unlink.mockRejectedValue(new Error("File does not exist"));

    await expect(fileService.remove("/documents/lamina/missing")).resolves.toBeUndefined();
  });
});

describe("codecService", () => {
  test("passes the input range and then the output limit to the inflater", async () => {
    binaryFile.createInflater.mockReturnValue(4);
    const bytes = new Uint8Array(10);

    await codecService.createInflater().inflate(bytes.subarray(1, 7), 500);

    expect(binaryFile.inflate).toHaveBeenCalledWith(4, bytes.buffer, 1, 6, 500);
  });

  test("computes the SHA-256 of the FIPS 180 example across updates", () => {
    const hash = codecService.createSha256();

    hash.update(new TextEncoder().encode("a"));
    hash.update(new TextEncoder().encode("bc"));

    expect(hash.digestHex()).toBe(
      "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
    );
  });
});

describe("getAssetPath", () => {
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
});
