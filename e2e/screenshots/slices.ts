import type { Page } from "@playwright/test";
import { test } from "../support/fixtures";
import { getPane } from "../support/panes";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { pressButton, selectOption, toggleTool, waitForPanes } from "../support/study-controls";
import { getPoint, type Point } from "../support/touch-driver";

async function capturePanes(page: Page, name: string): Promise<void> {
  await waitForPanes(page);
  await captureScreen(page, name);
}

test("slices and measure", async ({ page, touch }) => {
  await openScreenshotStudy(page);
  const crosshair = await getPoint(getPane(page, "axial"), 0.3, 0.47);
  await touch.tap(crosshair);
  await capturePanes(page, "slices");

  // The side panel shows every slider at once.
  const hasSliderTools = await page.getByRole("switch", { name: "Slab" }).isVisible();
  if (hasSliderTools) await toggleTool(page, "Rotate");
  const rotateSlider = page.getByRole("slider", { name: "Rotate" });
  await touch.drag([await getPoint(rotateSlider, 0.55), await getPoint(rotateSlider, 0.4)]);
  if (hasSliderTools) await toggleTool(page, "Slab");
  await capturePanes(page, "slices-oblique");
  await getPane(page, "axial").getByRole("button", { name: "Reset rotation" }).click();

  await selectOption(page, "Window");
  await capturePanes(page, "slices-window");

  await selectOption(page, "Measure");
  await pressButton(page, "Maximize Coronal");
  await capturePanes(page, "measure-empty");
  const at = (x: number, y: number): Promise<Point> => getPoint(getPane(page, "coronal"), x, y);
  await touch.drag([await at(0.25, 0.5), await at(0.27, 0.75)]);
  await toggleTool(page, "Ellipse");
  await touch.drag([await at(0.42, 0.3), await at(0.6, 0.4)]);
  await toggleTool(page, "Angle");
  await touch.drag([await at(0.8, 0.5), await at(0.7, 0.78)]);
  await touch.drag([await at(0.6, 0.6), await at(0.58, 0.62)], {
    beforeRelease: () => captureScreen(page, "measure-loupe"),
  });
  await touch.tap(await at(0.25, 0.5));
  await captureScreen(page, "measure-selected");
  await pressButton(page, "Deselect");
  await pressButton(page, "List");
  await captureScreen(page, "measure-list");
  await pressButton(page, "Close");

  await selectOption(page, "Navigate");
  await pressButton(page, "Show all panes");
  await pressButton(page, "Maximize 3D");
  await toggleTool(page, "Cut");
  await capturePanes(page, "slices-3d");
  await pressButton(page, "Overlays");
  await captureScreen(page, "slices-overlays");
});
