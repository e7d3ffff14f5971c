import { binaryFile, fileSystem, picker, sourceAccess } from "@test/native-library-fakes";
import { sourceService } from "../source-service";

const PICKED_ITEM = {
  uri: "file:///Jane%20Doe",
  bookmarkStatus: "success",
  bookmark: "Ym9va21hcms=",
};

describe("picking", () => {
  test("identifies a source by its key instead of its location", async () => {
    picker.pickDirectory.mockResolvedValue(PICKED_ITEM);
    sourceAccess.createKey.mockResolvedValue("key-1");

    expect(await sourceService.pickDirectory()).toEqual([{ uri: "key-1", isDirectory: true }]);
    expect(sourceAccess.createKey).toHaveBeenCalledWith(PICKED_ITEM.uri, PICKED_ITEM.bookmark);
  });

  test("keeps a file whose grant could not be persisted", async () => {
    picker.pick.mockResolvedValue([{ uri: "content://files/1", bookmarkStatus: "error" }]);
    sourceAccess.createKey.mockResolvedValue("key-1");

    expect(await sourceService.pickFiles()).toEqual([{ uri: "key-1", isDirectory: false }]);
  });

  test("closes the picker's security scopes after a failure", async () => {
    picker.pick.mockResolvedValue([PICKED_ITEM]);
    sourceAccess.createKey.mockRejectedValue(new Error("access-denied: bookmark is empty"));

    await expect(sourceService.pickFiles()).rejects.toMatchObject({ code: "access-denied" });

    expect(picker.releaseSecureAccess).toHaveBeenCalledWith([PICKED_ITEM.uri]);
  });

  test("returns no source when the user cancels", async () => {
    picker.pick.mockRejectedValue({ code: "OPERATION_CANCELED" });

    expect(await sourceService.pickFiles()).toEqual([]);
  });
});

describe("reading", () => {
  test("reads a granted file through its descriptor", async () => {
    sourceAccess.openDescriptor.mockResolvedValue(42);
    binaryFile.adoptDescriptor.mockResolvedValue(3);
    const reader = await sourceService.openReader({
      uri: "content://files/1",
      relativePath: "1",
      byteLength: 200,
    });

    await reader.read(128, 4);

    expect(binaryFile.adoptDescriptor).toHaveBeenCalledWith(42);
    expect(binaryFile.read).toHaveBeenCalledWith(3, 128, 4);
  });

  test("lists a file in app storage as itself", async () => {
    fileSystem.exists.mockResolvedValue(true);
    fileSystem.stat.mockResolvedValue({ size: 10, mtime: null, isDirectory: () => false });

    const files = await sourceService.listFiles(
      { uri: "/caches/sample.zip", isDirectory: false },
      5,
    );

    expect(files).toEqual([
      { uri: "/caches/sample.zip", relativePath: "sample.zip", byteLength: 10 },
    ]);
  });

  test("reports a missing file in app storage as not-found", async () => {
    fileSystem.exists.mockResolvedValue(false);

    const listing = sourceService.listFiles({ uri: "/caches/sample.zip", isDirectory: false }, 5);

    await expect(listing).rejects.toMatchObject({ code: "not-found" });
  });
});
