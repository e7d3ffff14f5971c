import { writeIsotropicPhantom } from "../support/box-phantom";
import { expect, test } from "../support/fixtures";
import { pauseGpu, resumeGpu } from "../support/gpu-device";
import { captureScreen } from "../support/screenshots";
import { writeStreakedPhantom } from "../support/streaked-phantom";
import { openStudy } from "../support/studies";
import { selectOption, toggleTool, waitForPanes } from "../support/study-controls";

const CORRECTION_TIMEOUT_MS = 200_000;

test("enhance", async ({ page }) => {
  // Correcting the sample study on a software GPU would take most of this script's time.
  await openStudy(page, process.env.SCAN ?? writeStreakedPhantom());
  await selectOption(page, "Enhance");
  await captureScreen(page, "enhance-off");

  await waitForPanes(page);
  await pauseGpu(page);
  await toggleTool(page, "Metal Artifact Reduction");
  await captureScreen(page, "enhance-progress", { isTransient: true });
  await resumeGpu(page);

  await expect(page.getByRole("slider", { name: "Metal", disabled: false })).toBeVisible({
    timeout: CORRECTION_TIMEOUT_MS,
  });
  await toggleTool(page, "Super Resolution");
  await captureScreen(page, "enhance");
});

test("no metal", async ({ page }) => {
  await openStudy(page, writeIsotropicPhantom());
  await selectOption(page, "Enhance");
  await toggleTool(page, "Metal Artifact Reduction");
  await page.getByText(/^No metal found/).waitFor();
  await captureScreen(page, "enhance-no-metal");
});
