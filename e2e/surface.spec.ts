import type { Page } from "@playwright/test";
import { writeDicomSeries } from "@test/builders/dicom-series";
import { computeBoundsMm, parseStl } from "@test/inspect-stl";
import { catchDownload } from "./support/downloads";
import { expect, test } from "./support/fixtures";
import { getPane, readMeanBrightness, waitForPaneImage } from "./support/panes";
import { openStudy } from "./support/studies";
import { pressButton, toggleTool } from "./support/study-controls";
import { getPoint } from "./support/touch-driver";

/** A cube of bone from x = -4 to x = 4 mm, and a speck of 1 mm³ from x = 6 to x = 7 mm. */
function getValue(column: number, row: number, slice: number): number {
  const [x, y, z] = [column, row, slice].map((index) => (index - 15.5) / 2);
  const isInCube = Math.max(Math.abs(x), Math.abs(y), Math.abs(z)) < 4;
  const isInSpeck = Math.max(Math.abs(x - 6.5), Math.abs(y), Math.abs(z)) < 0.5;
  const noise = (column * 7 + row * 13 + slice * 29) % 41;
  if (isInCube || isInSpeck) return 2000 + noise;
  return (Math.hypot(x, y) < 7.9 ? 0 : -1000) + noise;
}

/** Returns the exported surface's extent from the patient's right to left, to the nearest mm. */
async function exportExtentMm(page: Page): Promise<number[]> {
  await pressButton(page, "Export STL");
  const { bytes } = await catchDownload(page, () => pressButton(page, "Share"));
  const { min, max } = computeBoundsMm(parseStl(bytes));
  return [min[0], max[0]].map(Math.round);
}

test.beforeEach(async ({ page }) => {
  const grid = {
    dims: [32, 32, 32],
    spacingMm: [0.5, 0.5, 0.5],
    originMm: [-7.75, -7.75, -7.75],
  } as const;
  await openStudy(page, writeDicomSeries(test.info().outputPath("phantom"), { ...grid, getValue }));
  await page.getByRole("tab", { name: "Surface" }).click();
  await waitForPaneImage(getPane(page, "surface-slice"));
});

test("exports the bone without its small parts, in patient coordinates", async ({ page }) => {
  await toggleTool(page, "Remove small parts");

  expect(await exportExtentMm(page)).toEqual([-4, 4]);
});

test("crops the patient's right when the box's left edge is dragged", async ({ page, touch }) => {
  await toggleTool(page, "Crop");
  const pane = getPane(page, "surface-slice");
  await expect(pane.locator("circle")).toHaveCount(4);
  const handles = await pane
    .locator("circle")
    .evaluateAll((circles) =>
      circles.map((circle) => circle.getBoundingClientRect()).map(({ x, width }) => x + width / 2),
    );
  const [leftX, rightX] = [Math.min(...handles), Math.max(...handles)];
  const { y } = await getPoint(pane);

  await touch.drag([
    { x: leftX, y },
    { x: leftX + (rightX - leftX) * (6 / 16), y },
  ]);

  expect(await exportExtentMm(page)).toEqual([-2, 7]);
});

test("follows the threshold live, and explains an empty result", async ({ page, touch }) => {
  const previewPane = getPane(page, "surface");
  const slider = page.getByRole("slider", { name: "Threshold" });
  await waitForPaneImage(previewPane);

  await touch.drag([await getPoint(slider, 0.7), await getPoint(slider, 1.1)], {
    beforeRelease: () => expect.poll(() => readMeanBrightness(previewPane)).toBe(0),
  });

  await expect(page.getByText("No surface")).toBeVisible();
  await expect(page.getByRole("button", { name: "Export STL" })).toBeDisabled();
});
