import { writeIsotropicPhantom } from "../support/box-phantom";
import { expect, test } from "../support/fixtures";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { openStudy } from "../support/studies";
import { selectOption, toggleTool, waitForPanes } from "../support/study-controls";

const CORRECTION_TIMEOUT_MS = 200_000;

test("enhance", async ({ page }) => {
  await openScreenshotStudy(page);
  await selectOption(page, "Enhance");
  await waitForPanes(page);
  await captureScreen(page, "enhance-off");

  await toggleTool(page, "Metal Artifact Reduction");
  await captureScreen(page, "enhance-progress");

  await expect(page.getByRole("slider", { name: "Metal", disabled: false })).toBeVisible({
    timeout: CORRECTION_TIMEOUT_MS,
  });
  await toggleTool(page, "Super Resolution");
  await waitForPanes(page);
  await captureScreen(page, "enhance");
});

test("no metal", async ({ page }) => {
  await openStudy(page, writeIsotropicPhantom());
  await selectOption(page, "Enhance");
  await toggleTool(page, "Metal Artifact Reduction");
  await page.getByText(/^No metal found/).waitFor();
  await waitForPanes(page);
  await captureScreen(page, "enhance-no-metal");
});
