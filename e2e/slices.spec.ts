import type { Locator } from "@playwright/test";
import { findBox, writeBoxPhantom, writeIsotropicPhantom } from "./support/box-phantom";
import { expect, test } from "./support/fixtures";
import { loseGpuDevice } from "./support/gpu-device";
import { getPane, hashPanePixels, readMeanBrightness } from "./support/panes";
import { openStudy } from "./support/studies";
import { pressButton, selectOption, waitForPanes } from "./support/study-controls";
import { getPoint } from "./support/touch-driver";

const ORIENTATIONS = {
  flipped: [-1, 0, 0, 0, 1, 0],
  oblique: [6 / 7, 2 / 7, 3 / 7, -3 / 7, 6 / 7, 2 / 7],
} as const;

/** The box's center is 2 mm left, 1.5 mm anterior and 0.8 mm superior. Screen y points down. */
const EXPECTED_DIRECTIONS_RAD = {
  axial: Math.atan2(-1.5, 2),
  coronal: Math.atan2(-0.8, 2),
  sagittal: Math.atan2(-0.8, -1.5),
  volume: Math.atan2(-0.8, 2),
};
const DIRECTION_TOLERANCE_RAD = 0.13;

async function readBoxWidth(pane: Locator): Promise<number> {
  return (await findBox(pane)).width;
}

for (const [name, orientation] of Object.entries(ORIENTATIONS)) {
  test(`every pane shows left, anterior and superior correctly for the ${name} orientation`, async ({
    page,
  }) => {
    await openStudy(
      page,
      writeBoxPhantom({ dims: [96, 64, 48], spacingMm: [0.2, 0.3, 0.4], orientation }),
    );

    await pressButton(page, "Standard views");
    await pressButton(page, "Front");

    for (const [paneId, expectedRad] of Object.entries(EXPECTED_DIRECTIONS_RAD)) {
      const readErrorRad = async () => {
        const { centerX, centerY } = await findBox(getPane(page, paneId));
        return Math.abs(Math.atan2(centerY, centerX) - expectedRad);
      };
      await expect.poll(readErrorRad, { message: paneId }).toBeLessThan(DIRECTION_TOLERANCE_RAD);
    }
  });
}

test.describe("with an isotropic phantom", () => {
  test.beforeEach(({ page }) => openStudy(page, writeIsotropicPhantom()));

  test("acceptance 3: moving the axial crosshair updates the coronal and sagittal views", async ({
    page,
    touch,
  }) => {
    const linkedPanes = [getPane(page, "coronal"), getPane(page, "sagittal")];
    const readWidths = () => Promise.all(linkedPanes.map(readBoxWidth));
    await expect.poll(readWidths).toEqual([expect.closeTo(10 / 16, 1), expect.closeTo(5 / 16, 1)]);

    await touch.tap(await getPoint(getPane(page, "axial"), 0.25, 0.65));

    await expect.poll(readWidths).toEqual([0, 0]);
  });

  test("two fingers zoom about their midpoint and pan", async ({ page, touch }) => {
    const axial = getPane(page, "axial");
    const boxCenter = await getPoint(axial, 10 / 16);

    await touch.pinch(boxCenter, 1.2);
    await touch.panWithTwoFingers(boxCenter, await getPoint(axial, 7 / 16));

    await expect
      .poll(() => findBox(axial))
      .toMatchObject({ centerX: expect.closeTo(-1 / 16, 2), width: expect.closeTo(12 / 16, 1) });
  });

  test("one finger scrolls through the slices", async ({ page, touch }) => {
    const start = await getPoint(getPane(page, "axial"), 0.3, 0.85);

    await touch.drag([start, { x: start.x, y: start.y - 52 }]);

    await expect(page.getByRole("slider", { name: "Axial" })).toContainText("27 / 32");
  });

  test("a crosshair handle rotates the other planes, and their labels follow", async ({
    page,
    touch,
  }) => {
    const handle = await getPoint(getPane(page, "axial"), 0.81);

    await touch.drag([handle, { x: handle.x, y: handle.y + 35 }]);

    await expect(getPane(page, "coronal").getByText("LP", { exact: true })).toBeVisible();
  });

  test("a tap on the 3D surface moves the crosshair to it", async ({ page, touch }) => {
    const volume = getPane(page, "volume");
    await pressButton(page, "Standard views");
    await pressButton(page, "Patient left");
    await expect.poll(async () => (await findBox(volume)).centerX).toBeLessThan(-0.05);
    await waitForPanes(page);

    await touch.tap(await getPoint(volume, 0.42, 0.48));
    await pressButton(page, "Maximize Sagittal");

    // The box's left face is 1 mm, or 5 slices, from the left edge of the study.
    await expect(page.getByRole("slider", { name: "Sagittal" })).toHaveAttribute(
      "aria-valuetext",
      /^[4-7] \/ 80$/,
    );
  });

  test("dragging up in Window mode brightens the slices", async ({ page, touch }) => {
    const axial = getPane(page, "axial");
    await selectOption(page, "Window");
    const readTissue = () =>
      readMeanBrightness(axial, { left: 0.1, right: 0.2, top: 0.48, bottom: 0.52 });
    const initialBrightness = await readTissue();

    await touch.drag([await getPoint(axial, 0.3, 0.8), await getPoint(axial, 0.3, 0.4)]);

    await expect.poll(readTissue).toBeGreaterThan(initialBrightness + 50);
  });

  test("a lost GPU device recovers with the view intact", async ({ page, touch }) => {
    const axial = getPane(page, "axial");
    const slider = page.getByRole("slider", { name: "Axial" });
    await touch.pinch(await getPoint(axial), 0.6, { stepCount: 1 });
    await expect.poll(() => readBoxWidth(axial)).toBeCloseTo(6 / 16, 1);
    await waitForPanes(page);
    const imageHash = await hashPanePixels(axial);

    await Promise.all([page.getByText("Restoring the view").waitFor(), loseGpuDevice(page)]);
    await expect(page.getByText("Restoring the view")).toBeHidden();

    // A canvas keeps its last frame, so only leaving the slice and returning proves a new one.
    await touch.tap(await getPoint(slider, 0.65));
    await expect.poll(() => hashPanePixels(axial)).not.toBe(imageHash);
    await touch.tap(await getPoint(slider, 0.3));
    await expect.poll(() => hashPanePixels(axial)).toBe(imageHash);
  });
});
