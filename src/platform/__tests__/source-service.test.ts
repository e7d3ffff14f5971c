import { binaryFile, fileSystem, picker, sourceAccess } from "@test/native-library-fakes";
import { setImmediate as flushPromises } from "node:timers/promises";
import { createOpenedFileSubscriber } from "../opened-files";
import { sourceService } from "../source-service";

const PICKED_ITEM = {
  uri: "file:///Jane%20Doe",
  bookmarkStatus: "success",
  bookmark: "Ym9va21hcms=",
};

function createEntry(name: string, isDirectory: boolean) {
  return { name, size: 10, mtime: null, isDirectory: () => isDirectory };
}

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
    fileSystem.stat.mockResolvedValue(createEntry("", false));

    const files = await sourceService.listFiles(
      { uri: "/caches/sample.zip", isDirectory: false },
      5,
    );

    expect(files).toEqual([
      { uri: "/caches/sample.zip", relativePath: "sample.zip", byteLength: 10 },
    ]);
  });

  test("lists a directory in app storage recursively", async () => {
    fileSystem.exists.mockResolvedValue(true);
    fileSystem.stat.mockResolvedValue(createEntry("", true));
    fileSystem.readDir
      .mockResolvedValueOnce([createEntry("series", true)])
      .mockResolvedValueOnce([createEntry("1.dcm", false)]);

    const files = await sourceService.listFiles({ uri: "/caches/scan", isDirectory: true }, 5);

    expect(files).toEqual([
      { uri: "/caches/scan/series/1.dcm", relativePath: "series/1.dcm", byteLength: 10 },
    ]);
  });
});

describe("opened files", () => {
  test("reports the file that launched the app", async () => {
    const listener = jest.fn();
    sourceAccess.takeOpenedKeys.mockResolvedValueOnce(["key-1"]);

    createOpenedFileSubscriber()(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[{ uri: "key-1", isDirectory: false }]]);
  });

  test("reports a file that is opened while the app runs", async () => {
    const listener = jest.fn();
    createOpenedFileSubscriber()(listener);
    const [emitFileOpened] = sourceAccess.onFileOpened.mock.calls[0];
    sourceAccess.takeOpenedKeys.mockResolvedValueOnce(["key-2"]);

    await emitFileOpened();

    expect(listener.mock.calls).toEqual([[{ uri: "key-2", isDirectory: false }]]);
  });

  test("keeps a file for the next listener when the first one leaves before delivery", async () => {
    const subscribe = createOpenedFileSubscriber();
    const nextListener = jest.fn();
    sourceAccess.takeOpenedKeys.mockResolvedValueOnce(["key-1"]);
    const unsubscribe = subscribe(jest.fn());
    unsubscribe();
    await flushPromises();

    subscribe(nextListener);
    await flushPromises();

    expect(nextListener).toHaveBeenCalledTimes(1);
  });
});
