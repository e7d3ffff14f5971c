import { writeIsotropicPhantom } from "./support/box-phantom";
import { expect, test } from "./support/fixtures";
import { getPane } from "./support/panes";
import { openStudy } from "./support/studies";
import { selectOption, waitForPanes } from "./support/study-controls";
import { getPoint } from "./support/touch-driver";
import { VIEWPORTS } from "./support/viewports";

test("a rotation during a drag leaves no wrong length and no stuck tool", async ({
  page,
  touch,
}) => {
  await openStudy(page, writeIsotropicPhantom());
  await selectOption(page, "Measure");
  const axial = getPane(page, "axial");
  const lengths = axial.getByText(/^\d+\.\d mm$/);
  const getPath = (yFraction: number) =>
    Promise.all([getPoint(axial, 0.25, yFraction), getPoint(axial, 0.75, yFraction)]);

  await touch.drag(await getPath(0.35), {
    async beforeRelease() {
      await page.setViewportSize(VIEWPORTS.landscape);
      await waitForPanes(page);
    },
  });
  await page.setViewportSize(VIEWPORTS.phone);
  await expect.poll(async () => (await axial.boundingBox())?.x).toBe(0);
  await waitForPanes(page);
  await touch.drag(await getPath(0.75));

  await expect
    .poll(async () => new Set(await lengths.allTextContents()))
    .toEqual(new Set(["8.0 mm"]));
});
