import { findBox, writeIsotropicPhantom } from "./support/box-phantom";
import { expect, test } from "./support/fixtures";
import { getPane } from "./support/panes";
import { openStudy } from "./support/studies";
import { pressButton, selectOption } from "./support/study-controls";
import { getPoint } from "./support/touch-driver";

test.beforeEach(async ({ page }) => {
  await openStudy(page, writeIsotropicPhantom());
  await selectOption(page, "Measure");
});

test("acceptance 4: a distance across 50 voxels of 0.2 mm is 10.0 mm", async ({ page, touch }) => {
  const axial = getPane(page, "axial");
  // The box spans columns 25 to 75 of the 80 that fill the pane's width.
  expect(await findBox(axial)).toMatchObject({
    centerX: expect.closeTo(10 / 80, 2),
    width: expect.closeTo(50 / 80, 1),
  });

  await touch.drag([await getPoint(axial, 25 / 80, 0.45), await getPoint(axial, 75 / 80, 0.45)], {
    beforeRelease: () => expect(page.getByTestId("loupe")).toBeVisible(),
  });

  await expect(axial.getByText("10.0 mm")).toBeVisible();
});

test("the list returns to a measurement's slice", async ({ page, touch }) => {
  const axial = getPane(page, "axial");
  await touch.tap(await getPoint(axial, 0.25, 0.6));
  await touch.tap(await getPoint(axial, 0.75, 0.6));
  await expect(axial.getByText("8.0 mm")).toBeVisible();
  await touch.tap(await getPoint(page.getByRole("slider", { name: "Axial" }), 0.65));
  await expect(axial.getByText("8.0 mm")).toBeHidden();

  await pressButton(page, "List");
  await pressButton(page, "Distance, 8.0 mm, Axial 17");

  await expect(axial.getByText("8.0 mm")).toBeVisible();
});
