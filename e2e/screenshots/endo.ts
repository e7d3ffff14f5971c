import type { Locator, Page } from "@playwright/test";
import { writeIsotropicPhantom } from "../support/box-phantom";
import { test } from "../support/fixtures";
import { getPane, waitForPaneImage } from "../support/panes";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { openStudy } from "../support/studies";
import { pressButton, selectOption, toggleTool, waitForPanes } from "../support/study-controls";
import { getPoint, type Point } from "../support/touch-driver";

const MODEL_TIMEOUT_MS = 180_000;
/** Tooth 46 of mmdental-382 or of the sample: right, back and down from the center, in study widths. */
const TARGET_OFFSET = process.env.SCAN ? [-0.169, -0.061, 0.008] : [-0.217, -0.048, 0.056];

async function getStudyPoint(
  pane: Locator,
  rightOffset: number,
  downOffset: number,
  studyAspectRatio: number,
): Promise<Point> {
  const [center, corner] = [await getPoint(pane), await getPoint(pane, 1, 1)];
  const studyWidthPt = 2 * Math.min(corner.x - center.x, (corner.y - center.y) * studyAspectRatio);
  return { x: center.x + rightOffset * studyWidthPt, y: center.y + downOffset * studyWidthPt };
}

async function capturePanes(page: Page, name: string): Promise<void> {
  await waitForPanes(page);
  await captureScreen(page, name);
}

test("endo", async ({ page, touch }) => {
  await openScreenshotStudy(page);
  await page.getByRole("tab", { name: "Endo" }).click();
  await waitForPaneImage(getPane(page, "coronal"));
  await captureScreen(page, "endo-target");
  await pressButton(page, "Find tooth");
  await page.getByText(/^No tooth was found/).waitFor({ timeout: MODEL_TIMEOUT_MS });
  await captureScreen(page, "endo-not-found");

  const [rightOffset, backOffset, downOffset] = TARGET_OFFSET;
  await touch.tap(await getStudyPoint(getPane(page, "coronal"), rightOffset, downOffset, 1.4));
  await touch.tap(await getStudyPoint(getPane(page, "axial"), rightOffset, backOffset, 1.2));
  await pressButton(page, "Find tooth");
  await captureScreen(page, "endo-progress");
  await page.getByText("Proposed").waitFor({ timeout: MODEL_TIMEOUT_MS });
  await capturePanes(page, "endo-navigate");

  await selectOption(page, "Trace");
  await waitForPanes(page);
  for (const [x, y] of [
    [0.4, 0.42],
    [0.41, 0.52],
    [0.41, 0.62],
    [0.42, 0.72],
  ]) {
    await touch.tap(await getPoint(getPane(page, "tooth-sagittal"), x, y));
  }
  await pressButton(page, "Details");
  await page.getByRole("textbox", { name: "Name" }).fill("Distal canal");
  await captureScreen(page, "endo-trace-details");
  await pressButton(page, "Done");

  await page.getByRole("button", { name: /List of teeth/ }).click();
  await captureScreen(page, "endo-teeth");
  await page.getByRole("button", { name: /^Edit Tooth/ }).click();
  await page.getByRole("textbox", { name: /^Tooth number/ }).fill("46");
  await selectOption(page, "Patient’s right");
  await page.getByRole("textbox", { name: "Note" }).fill("Check for a second distal canal.");
  await captureScreen(page, "endo-tooth-details");
  await pressButton(page, "Done");
  await capturePanes(page, "endo");

  await selectOption(page, "Brush");
  await capturePanes(page, "endo-brush");
  await pressButton(page, "Accept");
  await selectOption(page, "Navigate");
  await toggleTool(page, "Align to tooth axis");
  await toggleTool(page, "Show masks");
  await capturePanes(page, "endo-acquired");
  await selectOption(page, "Notes");
  await capturePanes(page, "endo-notes");
});

test("endo without the model", async ({ page, touch }) => {
  const dragAcross = async (paneId: string): Promise<void> => {
    const pane = getPane(page, paneId);
    await waitForPanes(page);
    await touch.drag([await getPoint(pane, 0.4), await getPoint(pane, 0.6)], { stepCount: 2 });
  };
  await openStudy(page, writeIsotropicPhantom());
  await page.getByRole("tab", { name: "Endo" }).click();
  await waitForPaneImage(getPane(page, "volume"));
  await touch.tap(await getPoint(getPane(page, "volume"), 0.65, 0.48));
  await capturePanes(page, "endo-target-3d");

  await pressButton(page, "Skip model");
  await selectOption(page, "Measure");
  await dragAcross("tooth-sagittal");
  await capturePanes(page, "endo-measure");

  await selectOption(page, "Brush");
  await capturePanes(page, "endo-no-masks");
  await pressButton(page, "Paint by hand");
  await dragAcross("tooth-sagittal");
  await selectOption(page, "Tooth");
  await dragAcross("tooth-coronal");
  await capturePanes(page, "endo-painted");

  await pressButton(page, "Accept");
  await pressButton(page, "Export STL");
  await page.getByText("File size").waitFor();
  await captureScreen(page, "endo-export");
});
