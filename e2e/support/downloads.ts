import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";

interface DownloadedFile {
  readonly fileName: string;
  readonly path: string;
  readonly bytes: Buffer;
}

/** Returns the file that `action` shares or saves; the preview downloads it in both cases. */
export async function catchDownload(
  page: Page,
  action: () => Promise<unknown>,
): Promise<DownloadedFile> {
  const [download] = await Promise.all([page.waitForEvent("download"), action()]);
  const path = await download.path();
  return { fileName: download.suggestedFilename(), path, bytes: await readFile(path) };
}
