import type { Page } from "@playwright/test";
import { convertVoxelToPatient, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { writeDicomSeries } from "@test/builders/dicom-series";
import { JAW_PHANTOM_SHAPE, sampleJawPhantom } from "@test/builders/jaw-phantom";
import { writeIsotropicPhantom } from "./support/box-phantom";
import { expect, test } from "./support/fixtures";
import { getPane, hashPanePixels, waitForPaneImage } from "./support/panes";
import { openStudy } from "./support/studies";
import { pressButton, selectOption, toggleTool } from "./support/study-controls";
import { getPoint } from "./support/touch-driver";

function writeJawPhantom(): string {
  const grid: VoxelGrid = {
    ...JAW_PHANTOM_SHAPE,
    originMm: [-62, -54, -34],
    orientation: [1, 0, 0, 0, 1, 0],
  };
  return writeDicomSeries(test.info().outputPath("jaws"), {
    ...grid,
    isMultiFrame: true,
    getValue: (...voxelIndex) =>
      Math.round(sampleJawPhantom(convertVoxelToPatient(grid, voxelIndex))),
  });
}

async function openArch(page: Page, sourcePath: string): Promise<void> {
  await openStudy(page, sourcePath);
  await page.getByRole("tab", { name: "Arch" }).click();
}

test("acceptance 5: sections follow the slider, and a guide reopens its section without a length", async ({
  page,
  touch,
}) => {
  await openArch(page, writeJawPhantom());
  const [panorama, section] = [getPane(page, "panorama"), getPane(page, "section")];
  const slider = page.getByRole("slider", { name: "Section" });
  await selectOption(page, "Upper");
  await pressButton(page, "Accept arch");
  await expect(page.getByText("Accepted")).toBeVisible();
  await expect(section.getByText("Upper midline")).toBeVisible();
  await toggleTool(page, "Measure");
  // The section is 40 mm wide.
  await touch.drag([await getPoint(section, 0.375), await getPoint(section, 0.625)]);
  await expect(section.getByText("10.0 mm")).toBeVisible();
  const midlineHash = await hashPanePixels(section);

  await touch.drag([await getPoint(slider, 0.3), await getPoint(slider, 0.6)]);

  await expect(section.getByText(/^Upper right · \d+ mm$/)).toBeVisible();
  await expect.poll(() => hashPanePixels(section)).not.toBe(midlineHash);
  await expect(section.getByText("10.0 mm")).toBeHidden();
  await expect(panorama).not.toContainText(/\d/);

  // The tap stops the ruler's momentum.
  await touch.tap(await getPoint(slider, 0.3));
  await touch.tap(await getPoint(panorama.locator("circle")));

  await expect(section.getByText("10.0 mm")).toBeVisible();
  await expect.poll(() => hashPanePixels(section)).toBe(midlineHash);
});

test("the panorama follows a control point before the finger lifts", async ({ page, touch }) => {
  await openArch(page, writeJawPhantom());
  const panorama = getPane(page, "panorama");
  await waitForPaneImage(panorama);
  const proposalHash = await hashPanePixels(panorama);
  const start = await getPoint(getPane(page, "archAxial").locator("circle").nth(2));

  await touch.drag([start, { x: start.x - 16, y: start.y }], {
    beforeRelease: () => expect.poll(() => hashPanePixels(panorama)).not.toBe(proposalHash),
  });
});

test("a scan without jaws invites drawing, and its panorama explains why it cannot be measured", async ({
  page,
  touch,
}) => {
  await openArch(page, writeIsotropicPhantom());
  await expect(page.getByText("No lower arch found")).toBeVisible();
  await pressButton(page, "Draw arch");
  const axial = getPane(page, "archAxial");
  await waitForPaneImage(axial);
  for (const [x, y] of [
    [0.8, 0.7],
    [0.5, 0.3],
    [0.2, 0.7],
  ])
    await touch.tap(await getPoint(axial, x, y));
  await pressButton(page, "Done");
  await expect(getPane(page, "section").getByText("Lower midline")).toBeVisible();
  await toggleTool(page, "Measure");
  const panorama = getPane(page, "panorama");

  await touch.drag([await getPoint(panorama, 0.4), await getPoint(panorama, 0.6)]);

  await expect(page.getByText(/lengths on it are distorted/)).toBeVisible();
});
