import type { Page } from "@playwright/test";
import { writeIsotropicPhantom } from "../support/box-phantom";
import { test } from "../support/fixtures";
import { loseGpuDevice, pauseGpu, resumeGpu } from "../support/gpu-device";
import { getPane, waitForPaneImage } from "../support/panes";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { openStudy } from "../support/studies";
import {
  openTab,
  pressButton,
  selectOption,
  stepRuler,
  toggleTool,
  waitForPanes,
} from "../support/study-controls";
import { getPoint, type Point } from "../support/touch-driver";

/** In fractions of the panorama in Nerve, and of the axial pane in Draw. */
const CANAL_POSITIONS = [
  [0.25, 0.45],
  [0.38, 0.62],
  [0.52, 0.7],
];
const ARCH_POSITIONS = [
  [0.27, 0.55],
  [0.33, 0.33],
  [0.42, 0.22],
  [0.58, 0.22],
];

function getPanePoint(page: Page, paneId: string, [x, y]: number[]): Promise<Point> {
  return getPoint(getPane(page, paneId), x, y);
}

test.describe("with a proposal", () => {
  test.beforeEach(async ({ page, touch }) => {
    await openScreenshotStudy(page);
    await openTab(page, "Arch");
    await waitForPaneImage(getPane(page, "panorama"));
    await touch.tap(await getPanePoint(page, "panorama", [0.3, 0.5]));
  });

  test("arch tools", async ({ page, touch }) => {
    await captureScreen(page, "arch-proposed");
    await pressButton(page, "Accept arch");
    await waitForPanes(page);
    await touch.tap(await getPoint(getPane(page, "archAxial").locator("circle").nth(2)));
    await captureScreen(page, "arch-point");

    await toggleTool(page, "Nerve");
    await captureScreen(page, "arch-nerve-empty");
    for (const position of CANAL_POSITIONS)
      await touch.tap(await getPanePoint(page, "panorama", position));
    await pressButton(page, "Confirm");
    await captureScreen(page, "arch-nerve");
    await pressButton(page, "Nerve traces");
    await captureScreen(page, "arch-nerve-list");
    await pressButton(page, "Close");

    await toggleTool(page, "Measure");
    await waitForPanes(page);
    await touch.tap(await getPanePoint(page, "panorama", [0.3, 0.5]));
    await waitForPanes(page);
    await touch.drag([
      await getPanePoint(page, "section", [0.3, 0.68]),
      await getPanePoint(page, "section", [0.62, 0.69]),
    ]);
    await captureScreen(page, "arch-measure");
  });

  test("arch options and drawing", async ({ page, touch }) => {
    await pressButton(page, "Axial options");
    await stepRuler(page, "Height", -4);
    await captureScreen(page, "arch-axial-options");
    await pressButton(page, "Done");

    await selectOption(page, "Upper");
    await pressButton(page, "Panorama options");
    await captureScreen(page, "arch-panorama-options");
    await pressButton(page, "Section options");
    await selectOption(page, "Series of 5");
    await captureScreen(page, "arch-series");
    await pressButton(page, "Done");

    await pressButton(page, "Draw");
    await captureScreen(page, "arch-draw-start");
    for (const position of ARCH_POSITIONS)
      await touch.tap(await getPanePoint(page, "archAxial", position));
    await captureScreen(page, "arch-draw");
  });
});

test("arch search", async ({ page }) => {
  await openStudy(page, writeIsotropicPhantom());
  await waitForPanes(page);
  await pauseGpu(page);
  await openTab(page, "Arch");
  await captureScreen(page, "arch-progress", { isTransient: true });

  await pressButton(page, "Cancel");
  await resumeGpu(page);
  await page.getByText("Search canceled").waitFor();
  await captureScreen(page, "arch-canceled");

  await pauseGpu(page);
  await pressButton(page, "Try again");
  await loseGpuDevice(page);
  await resumeGpu(page);
  await page.getByText("The search didn’t finish").waitFor();
  await page.getByText("Restoring the view").waitFor({ state: "hidden" });
  await captureScreen(page, "arch-failed");

  await pressButton(page, "Try again");
  await page.getByText("No lower arch found").waitFor();
  await captureScreen(page, "arch-not-found");
});
