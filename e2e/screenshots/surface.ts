import { writeIsotropicPhantom } from "../support/box-phantom";
import { expect, test } from "../support/fixtures";
import { getPane } from "../support/panes";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { openStlSheet } from "../support/stl-files";
import { openStudy } from "../support/studies";
import { openTab, pressButton, selectOption, toggleTool } from "../support/study-controls";
import { getPoint } from "../support/touch-driver";

test("general surface", async ({ page, touch }) => {
  await openScreenshotStudy(page);
  await openTab(page, "Surface");
  await expect(getPane(page, "surface")).toBeVisible();
  await captureScreen(page, "surface");

  await toggleTool(page, "Crop");
  const trimSlider = page.getByRole("slider", { name: "Trim" });
  for (const side of ["Top", "Back"]) {
    await selectOption(page, side);
    await touch.drag([await getPoint(trimSlider, 0.6), await getPoint(trimSlider, 0.1)], {
      stepCount: 3,
    });
  }
  await captureScreen(page, "surface-crop");

  await toggleTool(page, "Crop");
  await toggleTool(page, "Remove small parts");
  await captureScreen(page, "surface-progress", { isTransient: true });
  await openStlSheet(page);
  await captureScreen(page, "surface-export");
});

test("surface that is empty or fails", async ({ page, touch }) => {
  await openStudy(page, writeIsotropicPhantom());
  await openTab(page, "Surface");
  const slider = page.getByRole("slider", { name: "Threshold" });
  await touch.drag([await getPoint(slider, 0.7), await getPoint(slider, 1.1)], { stepCount: 3 });
  await page.getByText("No surface").waitFor();
  await captureScreen(page, "surface-empty");

  // A mask's blocks are slices of the words that the GPU returns.
  await page.evaluate(() => {
    Uint32Array.prototype.slice = () => {
      throw new RangeError("Array buffer allocation failed");
    };
  });
  await pressButton(page, "Reset");
  await page.getByText("The surface couldn’t be built").waitFor();
  await captureScreen(page, "surface-failed");
});
