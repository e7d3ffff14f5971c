import { fileSystem } from "@test/native-library-fakes";
import { removeTemporaryFiles } from "../temporary-files";

const LAUNCH_TIME_MS = 60_900;

async function cleanUpNestedFile(name: string, modifiedAtMs: number) {
  const mtime = new Date(modifiedAtMs);
  fileSystem.exists.mockResolvedValue(true);
  fileSystem.readDir
    .mockResolvedValueOnce([{ name: "states", size: 0, mtime, isDirectory: () => true }])
    .mockResolvedValueOnce([{ name, size: 10, mtime, isDirectory: () => false }]);
  await removeTemporaryFiles("/data", LAUNCH_TIME_MS);
}

test("removes a temporary file of an earlier launch", async () => {
  await cleanUpNestedFile("state.json.a1B2c3.tmp", 10_000);

  expect(fileSystem.unlink.mock.calls).toEqual([["/data/states/state.json.a1B2c3.tmp"]]);
});

test("keeps a temporary file of this launch whose timestamp was truncated", async () => {
  await cleanUpNestedFile("state.json.a1B2c3.tmp", 60_000);

  expect(fileSystem.unlink).not.toHaveBeenCalled();
});

test("keeps a committed file", async () => {
  await cleanUpNestedFile("state.json", 10_000);

  expect(fileSystem.unlink).not.toHaveBeenCalled();
});
