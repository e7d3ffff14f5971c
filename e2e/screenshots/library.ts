import { writeFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { writeDicomSeries } from "@test/builders/dicom-series";
import { test } from "../support/fixtures";
import { stallGpu } from "../support/gpu-device";
import { captureScreen } from "../support/screenshots";
import { openSource, pickSource, waitForStudy } from "../support/studies";

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}

test("import and library", async ({ page }) => {
  await page.getByRole("button", { name: "Try the sample study" }).waitFor();
  await captureScreen(page, "library-empty");
  await pressButton(page, "Open");
  await captureScreen(page, "library-open");
  await pickSource(page, process.env.SCAN ?? writeDicomSeries(test.info().outputPath("series")));
  await page.getByRole("radio").locator("img").first().waitFor({ state: "attached" });
  await captureScreen(page, "import-series");
  await pressButton(page, "Open series");
  await waitForStudy(page);
  await pressButton(page, "Back");
  await page
    .getByRole("button", { name: /^Study 1/ })
    .locator("img")
    .waitFor({ state: "attached" });
  await captureScreen(page, "library");
  await pressButton(page, "Options for Study 1");
  await captureScreen(page, "library-menu");
  await pressButton(page, "Study details");
  await pressButton(page, "Show patient details");
  await page.getByText("Birth date").waitFor();
  await captureScreen(page, "library-details");
});

test("import progress", async ({ page }) => {
  await openSource(page, writeDicomSeries(test.info().outputPath("series")));
  await page.getByRole("button", { name: "Open series" }).waitFor();
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
  });
  await pressButton(page, "Open series");
  await page.getByText("Copying the scan").waitFor();
  await captureScreen(page, "import-progress");
});

test("opening progress", async ({ page }) => {
  await stallGpu(page);
  await openSource(page, writeDicomSeries(test.info().outputPath("series")));
  await pressButton(page, "Open series");
  await page.getByText("Opening study").waitFor();
  await captureScreen(page, "study-opening");
});

test("import refusals", async ({ page }) => {
  const projectPath = test.info().outputPath("case.inv");
  writeFileSync(projectPath, "project");
  await openSource(page, projectPath);
  await page.getByRole("button", { name: "Choose another scan" }).waitFor();
  await captureScreen(page, "import-refusal");

  const discDirectory = writeDicomSeries(test.info().outputPath("disc"), { dims: [2100, 64, 4] });
  writeDicomSeries(`${discDirectory}/compressed`, {
    encoding: "rle",
    transferSyntaxUid: "1.2.840.10008.1.2.4.90",
    attributes: { SeriesDescription: "Compressed copy" },
  });
  await pressButton(page, "Choose another scan");
  await pickSource(page, discDirectory);
  await page.getByText("Exceeds available memory").waitFor();
  await captureScreen(page, "import-too-large");
  await pressButton(page, "Open at reduced resolution");
  await captureScreen(page, "import-preview-offer");
});
