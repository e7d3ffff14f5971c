import type { Page } from "@playwright/test";
import { writeIsotropicPhantom } from "../support/box-phantom";
import { test } from "../support/fixtures";
import { getPane, waitForPaneImage } from "../support/panes";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { openStudy } from "../support/studies";
import { pressButton, selectOption, toggleTool, waitForPanes } from "../support/study-controls";
import { getPoint, type Point } from "../support/touch-driver";

/** In fractions of the panorama and of the axial pane. */
const CANAL_POSITIONS = [
  [0.1, 0.55],
  [0.17, 0.68],
  [0.26, 0.76],
  [0.35, 0.77],
];
const ARCH_POSITIONS = [
  [0.27, 0.55],
  [0.33, 0.33],
  [0.42, 0.22],
  [0.58, 0.22],
];

async function captureArch(page: Page, stateName: string): Promise<void> {
  await waitForPanes(page);
  await captureScreen(page, `arch-${stateName}`);
}

test("arch", async ({ page, touch }) => {
  const locate = (paneId: string, [x, y]: number[]): Promise<Point> =>
    getPoint(getPane(page, paneId), x, y);
  await openScreenshotStudy(page);
  await page.getByRole("tab", { name: "Arch" }).click();
  await waitForPaneImage(getPane(page, "panorama"));
  await touch.tap(await locate("panorama", [0.3, 0.5]));
  await captureArch(page, "proposed");

  await pressButton(page, "Accept arch");
  await toggleTool(page, "Measure");
  await touch.drag([await locate("section", [0.3, 0.68]), await locate("section", [0.62, 0.69])], {
    stepCount: 2,
  });
  await captureArch(page, "measure");

  await toggleTool(page, "Nerve");
  for (const position of CANAL_POSITIONS) await touch.tap(await locate("panorama", position));
  await pressButton(page, "Confirm");
  await captureArch(page, "nerve");
  await pressButton(page, "Nerve traces");
  await captureArch(page, "nerve-list");
  await pressButton(page, "Close");

  await selectOption(page, "Upper");
  await pressButton(page, "Panorama options");
  await selectOption(page, "Maximum");
  await captureArch(page, "panorama-options");
  await selectOption(page, "Average");
  await pressButton(page, "Section options");
  await selectOption(page, "Series of 5");
  await captureArch(page, "series");
  await pressButton(page, "Done");

  await pressButton(page, "Draw");
  await captureArch(page, "draw-start");
  for (const position of ARCH_POSITIONS) await touch.tap(await locate("archAxial", position));
  await captureArch(page, "draw");
});

test("arch not found", async ({ page }) => {
  await openStudy(page, writeIsotropicPhantom());
  await page.getByRole("tab", { name: "Arch" }).click();
  await page.getByText("No lower arch found").waitFor();
  await captureArch(page, "not-found");
});
