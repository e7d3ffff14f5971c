import type { Page } from "@playwright/test";
import { writeDicomSeries } from "@test/builders/dicom-series";
import { expect, test } from "./support/fixtures";
import { openStudy, pickSource, waitForStudy } from "./support/studies";

/** Overwrites the first byte of the only study's copy, which keeps its size. */
async function corruptCopy(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const data = await (await navigator.storage.getDirectory()).getDirectoryHandle("data");
    const studies = await data.getDirectoryHandle("studies");
    const study: FileSystemDirectoryHandle = (await studies.values().next()).value;
    const volume = await study.getFileHandle("volume-1.raw");
    const writer = await volume.createWritable({ keepExistingData: true });
    await writer.write(Uint8Array.of(0xff));
    await writer.close();
  });
}

test("a corrupted copy opens only after its source is reselected", async ({ page }) => {
  const directory = writeDicomSeries(test.info().outputPath("series"), { encoding: "rle" });
  await openStudy(page, directory);
  await page.reload();
  await corruptCopy(page);

  await page.getByRole("button", { name: /^Study 1/ }).tap();
  await expect(page.getByText("Lamina’s copy of this scan is damaged")).toBeVisible();
  await page.getByRole("button", { name: "Reselect source", exact: true }).tap();
  await pickSource(page, directory);

  await waitForStudy(page);
});
