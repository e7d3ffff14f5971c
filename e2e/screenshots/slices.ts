import type { Page } from "@playwright/test";
import { writeIsotropicPhantom } from "../support/box-phantom";
import { test } from "../support/fixtures";
import { addStudyCopies } from "../support/library-seed";
import { getPane } from "../support/panes";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { saveNewState } from "../support/states";
import { openStudy, waitForStudy } from "../support/studies";
import {
  pressButton,
  selectOption,
  stepRuler,
  toggleTool,
  waitForPanes,
} from "../support/study-controls";
import { getPoint, type Point } from "../support/touch-driver";

const LONG_LABEL = "Implant planning 36 and 37 after the bone graft";
const LONG_NOTE = "Compare the distal root of this molar with the scan that was taken last year";

/** A side panel has no such tools, because it shows every slider at once. */
async function showSlider(page: Page, toolName: string): Promise<void> {
  if (await page.getByRole("switch", { name: toolName }).isVisible())
    await toggleTool(page, toolName);
}

test("slices", async ({ page, touch }) => {
  await openScreenshotStudy(page);
  await touch.tap(await getPoint(getPane(page, "axial"), 0.25, 0.47));
  await captureScreen(page, "slices");

  await showSlider(page, "Rotate");
  const rotateSlider = page.getByRole("slider", { name: "Rotate" });
  await touch.drag([await getPoint(rotateSlider, 0.55), await getPoint(rotateSlider, 0.4)]);
  await showSlider(page, "Slab");
  await captureScreen(page, "slices-oblique");
  await getPane(page, "axial").getByRole("button", { name: "Reset rotation" }).tap();

  await pressButton(page, "Maximize Axial");
  await pressButton(page, "Show zoom buttons");
  await pressButton(page, "Zoom in");
  await showSlider(page, "Zoom");
  await captureScreen(page, "slices-zoom");
  await pressButton(page, "Hide zoom buttons");
  await pressButton(page, "Overlays");
  await captureScreen(page, "slices-overlays");
  await pressButton(page, "Close");
  await selectOption(page, "Window");
  await captureScreen(page, "slices-window");

  await selectOption(page, "Navigate");
  await pressButton(page, "Show all panes");
  await pressButton(page, "Maximize 3D");
  await toggleTool(page, "Cut");
  await captureScreen(page, "slices-3d");
  await waitForPanes(page);
  await pressButton(page, "Standard views");
  await captureScreen(page, "slices-standard-views", { isTransient: true });
});

test("measure", async ({ page, touch }) => {
  const getPanePoint = (x: number, y: number): Promise<Point> =>
    getPoint(getPane(page, "coronal"), x, y);
  await openScreenshotStudy(page);
  await pressButton(page, "Maximize Coronal");
  await selectOption(page, "Measure");
  await pressButton(page, "List");
  await captureScreen(page, "measure-list-empty");
  await pressButton(page, "Close");
  await page.getByRole("dialog").waitFor({ state: "hidden" });

  await touch.drag([await getPanePoint(0.25, 0.5), await getPanePoint(0.27, 0.75)]);
  await toggleTool(page, "Angle");
  await touch.drag([await getPanePoint(0.8, 0.55), await getPanePoint(0.7, 0.78)]);
  await touch.drag([await getPanePoint(0.6, 0.6), await getPanePoint(0.58, 0.62)], {
    beforeRelease: () => captureScreen(page, "measure-loupe", { isTransient: true }),
  });
  await toggleTool(page, "Note");
  await touch.tap(await getPanePoint(0.42, 0.72));
  await page.getByRole("textbox", { name: "Text" }).fill(LONG_NOTE);
  await captureScreen(page, "measure-note");
  await pressButton(page, "Save");
  await toggleTool(page, "Ellipse");
  await touch.drag([await getPanePoint(0.42, 0.3), await getPanePoint(0.6, 0.4)]);

  await pressButton(page, "List");
  await captureScreen(page, "measure-list");
  await page.getByRole("button", { name: /^Distance, / }).tap();
  await captureScreen(page, "measure-selected");
});

test("long label and four badges", async ({ page }) => {
  await openStudy(page, writeIsotropicPhantom());
  await saveNewState(page, "Original");
  await addStudyCopies(page, [
    { study: { label: LONG_LABEL, isDerived: true, isSynthetic: true } },
  ]);
  await pressButton(page, "Back");
  await page.getByRole("button", { name: new RegExp(`^${LONG_LABEL}`) }).tap();
  await waitForStudy(page);
  await showSlider(page, "Slab");
  await stepRuler(page, "Thickness", 4);
  await selectOption(page, "Enhance");
  await toggleTool(page, "Super Resolution");
  await captureScreen(page, "slices-crowded");
});
