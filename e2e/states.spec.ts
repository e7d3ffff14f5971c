import { writeDicomSeries } from "@test/builders/dicom-series";
import { writeIsotropicPhantom } from "./support/box-phantom";
import { catchDownload } from "./support/downloads";
import { expect, test } from "./support/fixtures";
import { getPane, hashPanePixels } from "./support/panes";
import { openStateFile, saveNewState, waitForRecoveryDraft } from "./support/states";
import { openStudy, waitForStudy } from "./support/studies";
import { pressButton, selectOption } from "./support/study-controls";
import { getPoint } from "./support/touch-driver";

const getMeasurement = (page) => getPane(page, "axial").getByText("8.0 mm");
const reopenStudy = (page) => page.getByRole("button", { name: /^Study 1/ }).click();

test.beforeEach(async ({ page, touch }) => {
  await openStudy(page, writeIsotropicPhantom());
  await selectOption(page, "Measure");
  const axial = getPane(page, "axial");
  await touch.drag([await getPoint(axial, 0.25, 0.55), await getPoint(axial, 0.75, 0.55)]);
  await expect(getMeasurement(page)).toBeVisible();
});

test("acceptance 6: a restored state has the saved views and annotations", async ({
  page,
  touch,
}) => {
  const coronal = getPane(page, "coronal");
  await touch.pinch(await getPoint(coronal, 0.5, 0.45), 1.6);
  await saveNewState(page, "Ridge");
  const savedImageHash = await hashPanePixels(coronal);

  await page.reload();
  await page.getByRole("button", { name: /^Ridge/ }).click();

  await expect(getMeasurement(page)).toBeVisible();
  await expect.poll(() => hashPanePixels(coronal)).toBe(savedImageHash);
});

test("acceptance 7: a state does not open with a different study", async ({ page }) => {
  await saveNewState(page, "Ridge");
  await pressButton(page, "Back");
  await pressButton(page, "Options for Ridge");
  const stateFile = await catchDownload(page, () => pressButton(page, "Save as a file"));
  await openStudy(page, writeDicomSeries(test.info().outputPath("other"), { dims: [16, 16, 8] }));

  await openStateFile(page, stateFile.path);

  await expect(page.getByText("This state belongs to a different study.")).toBeVisible();
});

test("unsaved work is offered after the app was killed", async ({ page }) => {
  await waitForRecoveryDraft(page);

  await page.reload();
  await reopenStudy(page);
  await pressButton(page, "Recover");

  await expect(getMeasurement(page)).toBeVisible();
});

test("Save on leaving stores the work as a state", async ({ page }) => {
  await pressButton(page, "Back");
  await pressButton(page, "Save");

  await expect(page.getByRole("button", { name: /^State 1.*1 measurement/ })).toBeVisible();
});

test("Discard on leaving also discards the recovery draft", async ({ page }) => {
  await waitForRecoveryDraft(page);
  await pressButton(page, "Back");
  await pressButton(page, "Discard");

  await reopenStudy(page);
  await waitForStudy(page);

  await expect(page.getByText("Recover unsaved work?")).toBeHidden();
});
