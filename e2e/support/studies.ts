import { statSync } from "node:fs";
import type { Page } from "@playwright/test";
import { getPane, waitForPaneImage } from "./panes";

const IMPORT_TIMEOUT_MS = 150_000;

/** Picks a directory, a ZIP or a DICOM file in the source sheet, which must be open. */
export async function pickSource(page: Page, sourcePath: string): Promise<void> {
  const name = statSync(sourcePath).isDirectory() ? /^Choose a folder/ : /^Choose files/;
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name }).tap(),
  ]);
  await fileChooser.setFiles(sourcePath);
}

/** Goes from the Library to the Import screen. */
export async function openSource(page: Page, sourcePath: string): Promise<void> {
  await page.getByRole("button", { name: "Open", exact: true }).tap();
  await pickSource(page, sourcePath);
}

/** Resolves when the axial pane shows its first image. */
export async function waitForStudy(page: Page): Promise<void> {
  const pane = getPane(page, "axial");
  await pane.waitFor({ timeout: IMPORT_TIMEOUT_MS });
  await waitForPaneImage(pane);
}

/** Goes from the Library to the Slices screen, importing the source's preferred series. */
export async function openStudy(page: Page, sourcePath: string): Promise<void> {
  await openSource(page, sourcePath);
  await page.getByRole("button", { name: "Open series" }).tap({ timeout: IMPORT_TIMEOUT_MS });
  await waitForStudy(page);
}

export async function openSampleStudy(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Try the sample study" }).tap();
  await waitForStudy(page);
}
