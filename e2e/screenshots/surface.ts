import { writeIsotropicPhantom } from "../support/box-phantom";
import { expect, test } from "../support/fixtures";
import { getPane } from "../support/panes";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { openStudy } from "../support/studies";
import { pressButton, selectOption, toggleTool, waitForPanes } from "../support/study-controls";
import { getPoint } from "../support/touch-driver";

const JOB_TIMEOUT_MS = 120_000;

test("general surface", async ({ page, touch }) => {
  await openScreenshotStudy(page);
  await page.getByRole("tab", { name: "Surface" }).click();
  await expect(getPane(page, "surface")).toBeVisible();
  await waitForPanes(page);
  await captureScreen(page, "surface");

  await toggleTool(page, "Crop");
  const trimSlider = page.getByRole("slider", { name: "Trim" });
  for (const side of ["Top", "Back"]) {
    await selectOption(page, side);
    await touch.drag([await getPoint(trimSlider, 0.6), await getPoint(trimSlider, 0.25)]);
  }
  await waitForPanes(page);
  await captureScreen(page, "surface-crop");

  await toggleTool(page, "Crop");
  await toggleTool(page, "Remove small parts");
  await expect(page.getByText("Removing small parts")).toBeHidden({ timeout: JOB_TIMEOUT_MS });
  await waitForPanes(page);
  await captureScreen(page, "surface-cleaned");

  await pressButton(page, "Export STL");
  await expect(page.getByText("File size")).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  await captureScreen(page, "surface-export");
});

test("empty surface", async ({ page, touch }) => {
  await openStudy(page, writeIsotropicPhantom());
  await page.getByRole("tab", { name: "Surface" }).click();
  const slider = page.getByRole("slider", { name: "Threshold" });
  await touch.drag([await getPoint(slider, 0.7), await getPoint(slider, 1.1)]);
  await expect(page.getByText("No surface")).toBeVisible();
  await waitForPanes(page);
  await captureScreen(page, "surface-empty");
});
