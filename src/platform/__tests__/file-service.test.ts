import { binaryFile, fileSystem } from "@test/native-library-fakes";
import { fileService } from "../file-service";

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
