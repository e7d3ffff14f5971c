import { expect, type Page } from "@playwright/test";
import { pressButton } from "./study-controls";

export async function saveNewState(page: Page, name: string): Promise<void> {
  await pressButton(page, "Save State");
  await page.getByLabel("Name of the new state").fill(name);
  await pressButton(page, "Save new state");
  await expect(page.getByText(/^Saved \d\d:\d\d$/)).toBeVisible();
}

export async function openStateFile(page: Page, path: string): Promise<void> {
  await pressButton(page, "Save State");
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Open a state file"),
  ]);
  await fileChooser.setFiles(path);
}

/** Lists the paths of all files in the preview's storage. */
function listStoredFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    async function listPaths(
      directory: FileSystemDirectoryHandle,
      prefix: string,
    ): Promise<string[]> {
      const paths: string[] = [];
      for await (const entry of directory.values()) {
        const path = `${prefix}/${entry.name}`;
        paths.push(...(entry.kind === "file" ? [path] : await listPaths(entry, path)));
      }
      return paths;
    }
    return listPaths(await navigator.storage.getDirectory(), "");
  });
}

/** Deletes the first file in the preview's storage whose path matches `pattern`. */
export async function removeStoredFile(page: Page, pattern: RegExp): Promise<void> {
  const path = (await listStoredFiles(page)).find((storedPath) => pattern.test(storedPath));
  if (!path) throw new Error(`No stored file matches ${pattern}`);
  await page.evaluate(async (names) => {
    let directory = await navigator.storage.getDirectory();
    for (const name of names.slice(1, -1)) directory = await directory.getDirectoryHandle(name);
    await directory.removeEntry(names[names.length - 1]);
  }, path.split("/"));
}

/** Parses each JSON file in the preview's storage whose path matches `pattern`. */
export async function readStoredRecords(page: Page, pattern: RegExp): Promise<unknown[]> {
  const paths = (await listStoredFiles(page)).filter((path) => pattern.test(path));
  const readRecord = (path: string): Promise<unknown> =>
    page.evaluate(async (names) => {
      let directory = await navigator.storage.getDirectory();
      for (const name of names.slice(1, -1)) directory = await directory.getDirectoryHandle(name);
      const file = await (await directory.getFileHandle(names[names.length - 1])).getFile();
      return JSON.parse(await file.text());
    }, path.split("/"));
  return Promise.all(paths.map(readRecord));
}

export async function waitForRecoveryDraft(page: Page): Promise<void> {
  await expect
    .poll(() => listStoredFiles(page))
    .toContainEqual(expect.stringMatching(/draft\/state\.json$/));
}
