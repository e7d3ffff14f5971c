import type { Page } from "@playwright/test";

export interface StudyCopy {
  /** Replaces fields of the study's record. */
  readonly study: object;
  /** Each adds a state, and replaces fields of its manifest. */
  readonly states?: readonly object[];
}

/**
 * Adds Library entries that are derived from the only stored study and its only state. They share
 * its volume, and their states are listed but hold no files.
 */
export async function addStudyCopies(page: Page, copies: readonly StudyCopy[]): Promise<void> {
  await page.evaluate(async (studyCopies) => {
    type Directory = FileSystemDirectoryHandle;

    async function getFirstDirectory(parent: Directory): Promise<Directory> {
      return (await parent.values().next()).value;
    }

    async function readFile(directory: Directory, name: string): Promise<File> {
      return (await directory.getFileHandle(name)).getFile();
    }

    async function writeFile(directory: Directory, name: string, content: Blob | string) {
      const writer = await (await directory.getFileHandle(name, { create: true })).createWritable();
      await writer.write(content);
      await writer.close();
    }

    async function copyRecord(record: File, parent: Directory, overrides: object) {
      const id = crypto.randomUUID();
      const directory = await parent.getDirectoryHandle(id, { create: true });
      const content = JSON.stringify({ ...JSON.parse(await record.text()), id, ...overrides });
      await writeFile(directory, record.name, content);
      return directory;
    }

    const data = await (await navigator.storage.getDirectory()).getDirectoryHandle("data");
    const studies = await data.getDirectoryHandle("studies");
    const original = await getFirstDirectory(studies);
    const originalState = await getFirstDirectory(await original.getDirectoryHandle("states"));
    const studyRecord = await readFile(original, "study.json");
    const thumbnail = await readFile(original, "thumbnail.png");
    const manifest = await readFile(originalState, "state.json");
    for (const [index, { study, states = [] }] of studyCopies.entries()) {
      // The Library lists the most recent import first.
      const importedAt = new Date(2026, 2, 28 - index).toISOString();
      const directory = await copyRecord(studyRecord, studies, { importedAt, ...study });
      await writeFile(directory, thumbnail.name, thumbnail);
      const statesDirectory = await directory.getDirectoryHandle("states", { create: true });
      for (const state of states) await copyRecord(manifest, statesDirectory, state);
    }
  }, copies);
}
