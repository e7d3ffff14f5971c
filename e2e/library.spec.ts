import { writeDicomSeries } from "@test/builders/dicom-series";
import { expect, test } from "./support/fixtures";
import { openSource, openStudy } from "./support/studies";
import { getPoint } from "./support/touch-driver";

const JPEG_2000_LOSSLESS = "1.2.840.10008.1.2.4.90";

test("acceptance 1: a fresh install shows the empty Library", async ({ page }) => {
  await expect(page.getByRole("heading", { name: "Open a DICOM file or folder" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Open", exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Options for/ })).toHaveCount(0);
});

test("acceptance 2: a JPEG 2000 series is rejected as compressed", async ({ page }) => {
  // Any encapsulated pixels will do, because the refusal comes from the header.
  const directory = writeDicomSeries(test.info().outputPath("series"), {
    encoding: "rle",
    transferSyntaxUid: JPEG_2000_LOSSLESS,
  });

  await openSource(page, directory);

  await expect(page.getByText("Compressed transfer syntax not supported")).toBeVisible();
  await expect(page.getByText("This series uses JPEG 2000.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Open series" })).toHaveCount(0);
});

test("a swipe removes a study after confirmation", async ({ page, touch }) => {
  await openStudy(page, writeDicomSeries(test.info().outputPath("series")));
  await page.reload();
  const card = page.getByRole("button", { name: /^Study 1/ });

  await touch.drag([await getPoint(card, 0.9, 0.5), await getPoint(card, 0.2, 0.5)]);
  await page.getByRole("alertdialog").getByRole("button", { name: "Remove" }).click();

  await expect(page.getByRole("heading", { name: "Open a DICOM file or folder" })).toBeVisible();
});
