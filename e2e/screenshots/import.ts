import { writeFileSync } from "node:fs";
import { writeDicomSeries } from "@test/builders/dicom-series";
import { test } from "../support/fixtures";
import { stallGpu } from "../support/gpu-device";
import { captureScreen } from "../support/screenshots";
import { openSource, openStudy, pickSource } from "../support/studies";
import { pressButton } from "../support/study-controls";

/** Holds two patients: one with a series that is too large and a compressed copy, one with long text. */
function writeMixedDisc(): string {
  const directory = writeDicomSeries(test.info().outputPath("disc"), { dims: [2100, 64, 4] });
  writeDicomSeries(`${directory}/compressed`, {
    encoding: "rle",
    transferSyntaxUid: "1.2.840.10008.1.2.4.90",
    attributes: { SeriesDescription: "Compressed copy" },
  });
  writeDicomSeries(`${directory}/other-patient`, {
    attributes: {
      SpecificCharacterSet: "ISO_IR 192",
      PatientName: "Константинопольская-Müller^Maria de los Ángeles",
      PatientID: "20260314-093215-000048172",
      SeriesInstanceUID: "2.25.7",
      SeriesDescription: "3D_CBCT_Mandible_FOV80x50_HD_0.15mm_90kV_8mA_reconstruction",
    },
  });
  return directory;
}

test("import", async ({ page }) => {
  await openSource(page, process.env.SCAN ?? writeDicomSeries(test.info().outputPath("series")));
  await page.getByRole("radio").locator("img").first().waitFor({ state: "attached" });
  await captureScreen(page, "import-series");
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
  });
  await pressButton(page, "Open series");
  await page.getByText("Copying the scan").waitFor();
  await captureScreen(page, "import-progress");
});

test("imported study", async ({ page }) => {
  await openStudy(page, writeDicomSeries(test.info().outputPath("series")));
  await pressButton(page, "Back");
  await pressButton(page, "Options for Study 1");
  await pressButton(page, "Study details");
  await pressButton(page, "Show patient details");
  await page.getByText("Birth date").waitFor();
  await captureScreen(page, "library-patient");

  await page.reload();
  await stallGpu(page);
  await page.getByRole("button", { name: /^Study 1/ }).click();
  await page.getByText("Opening study").waitFor();
  await captureScreen(page, "study-opening");
});

test("import refusals", async ({ page }) => {
  const projectPath = test.info().outputPath("case.inv");
  writeFileSync(projectPath, "project");
  await openSource(page, projectPath);
  await page.getByRole("button", { name: "Choose another scan" }).waitFor();
  await captureScreen(page, "import-refusal");

  await pressButton(page, "Choose another scan");
  await pickSource(page, writeMixedDisc());
  await page.getByText("These files hold 2 patients").waitFor();
  await captureScreen(page, "import-two-patients", { subject: page.getByText(/^Константин/) });
  await page.getByText("Exceeds available memory").click();
  await pressButton(page, "Open at reduced resolution");
  await captureScreen(page, "import-preview-offer");
});
