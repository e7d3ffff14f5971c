import type { Locator, Page } from "@playwright/test";
import { computeBoundsMm, countFaultyEdges, parseStl } from "@test/inspect-stl";
import { catchDownload } from "./support/downloads";
import { expect, test } from "./support/fixtures";
import { getPane, readPanePixels } from "./support/panes";
import { getSegmentRow, waitForProposal, writeSampleHalfJaw } from "./support/segments";
import { openStudy } from "./support/studies";
import { pressButton, selectOption, toggleTool, waitForPanes } from "./support/study-controls";
import { getPoint } from "./support/touch-driver";

/** Returns the pixels that have the canal's red, as fractions of the pane's width and height. */
async function findCanalPixels(pane: Locator): Promise<[number, number][]> {
  const { width, height, data } = await readPanePixels(pane);
  const positions: [number, number][] = [];
  for (let index = 0; index < width * height; index++) {
    const isRed = data[4 * index] - data[4 * index + 1] > 80;
    if (isRed) positions.push([(index % width) / width, Math.floor(index / width) / height]);
  }
  return positions;
}

async function hasCanalOutline(page: Page, paneId: string): Promise<boolean> {
  return (await findCanalPixels(getPane(page, paneId))).length > 0;
}

test.beforeEach(async ({ page }) => {
  await openStudy(page, writeSampleHalfJaw());
  await page.getByRole("tab", { name: "Segments" }).click();
  await pressButton(page, "Propose segments");
  await waitForProposal(page);
  await expect.poll(() => hasCanalOutline(page, "segments-slice")).toBe(true);
});

test("acceptance 8: erases part of the canal, accepts it and exports a smooth STL", async ({
  page,
  touch,
}) => {
  const pane = getPane(page, "segments-slice");
  const canalRow = getSegmentRow(page, "Mandibular canal");
  await toggleTool(page, "Erase");
  await waitForPanes(page);
  const outline = await findCanalPixels(pane);
  const path = await Promise.all(
    outline.filter((_, index) => index % 8 === 0).map(([x, y]) => getPoint(pane, x, y)),
  );

  await touch.drag(path, { stepCount: 1 });
  await expect(canalRow).toContainText("Edited");
  await expect.poll(() => hasCanalOutline(page, "segments-slice")).toBe(false);
  await pressButton(page, "Accept");
  await pressButton(page, "Export STL");
  await selectOption(page, "Smooth");
  const { fileName, bytes } = await catchDownload(page, () => pressButton(page, "Share"));

  const triangles = parseStl(bytes);
  expect(fileName).toMatch(/Mandibular.canal\.stl$/);
  expect(countFaultyEdges(triangles)).toEqual({ unmatched: 0, nonManifold: 0 });
  expect(computeBoundsMm(triangles).max[0], "the canal is on the patient's right").toBeLessThan(
    -15,
  );
  await expect(page.getByLabel(/^Mandibular canal, .*, Accepted$/)).toBeAttached();
});

test("Slices shows a mask only once it is accepted", async ({ page }) => {
  await page.getByRole("tab", { name: "Slices" }).click();
  await waitForPanes(page);
  expect(await hasCanalOutline(page, "coronal")).toBe(false);

  await page.getByRole("tab", { name: "Segments" }).click();
  await pressButton(page, "Accept");
  await page.getByRole("tab", { name: "Slices" }).click();

  await expect.poll(() => hasCanalOutline(page, "coronal")).toBe(true);
});
