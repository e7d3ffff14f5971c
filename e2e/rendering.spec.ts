import type { Page } from "@playwright/test";
import { writeIsotropicPhantom } from "./support/box-phantom";
import { expect, test } from "./support/fixtures";
import { getPane } from "./support/panes";
import { recordRenders, takeRenderedNames } from "./support/react-renders";
import { addEmptySegment } from "./support/segments";
import { openStudy } from "./support/studies";
import { openTab, selectOption, toggleTool, waitForPanes } from "./support/study-controls";
import { getPoint } from "./support/touch-driver";

/** Returns the components that start a render in the middle of a drag across the pane. */
async function listRendersOfDrag(
  page: Page,
  paneId: string,
  fingerCount: number,
): Promise<string[]> {
  await waitForPanes(page);
  const session = await page.context().newCDPSession(page);
  const { x, y } = await getPoint(getPane(page, paneId), 0.25, 0.4);
  const moveFingers = async (
    type: "touchStart" | "touchMove",
    offsetPt: number,
  ): Promise<string[]> => {
    const touchPoints = Array.from({ length: fingerCount }, (_, id) => ({
      id,
      x: x + offsetPt,
      y: y + 40 * id,
    }));
    await session.send("Input.dispatchTouchEvent", { type, touchPoints });
    return takeRenderedNames(page);
  };
  await moveFingers("touchStart", 0);
  await moveFingers("touchMove", 20);
  await moveFingers("touchMove", 40);
  const names = await moveFingers("touchMove", 60);
  await expect.poll(async () => names.push(...(await takeRenderedNames(page)))).toBeGreaterThan(0);
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  return names;
}

const isOutsideOverlays = (componentName: string): boolean => !/(Layer|Loupe)$/.test(componentName);

test.beforeEach(async ({ page }) => {
  await recordRenders(page);
  await openStudy(page, writeIsotropicPhantom());
});

test("a two-finger pan re-renders only overlays", async ({ page }) => {
  expect((await listRendersOfDrag(page, "axial", 2)).filter(isOutsideOverlays)).toEqual([]);
});

test("drawing a distance re-renders only overlays", async ({ page }) => {
  await selectOption(page, "Measure");

  expect((await listRendersOfDrag(page, "axial", 1)).filter(isOutsideOverlays)).toEqual([]);
});

test("a brush stroke re-renders only overlays", async ({ page }) => {
  await openTab(page, "Segments");
  await addEmptySegment(page, "Graft");
  await toggleTool(page, "Paint");

  expect((await listRendersOfDrag(page, "segments-slice", 1)).filter(isOutsideOverlays)).toEqual(
    [],
  );
});
