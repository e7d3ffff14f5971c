import type { Page } from "@playwright/test";
import { writeIsotropicPhantom } from "./support/box-phantom";
import { catchDownload } from "./support/downloads";
import { openExport } from "./support/export-screen";
import { expect, test } from "./support/fixtures";
import { getPane } from "./support/panes";
import { openStudy } from "./support/studies";
import { pressButton, selectOption } from "./support/study-controls";
import { getPoint } from "./support/touch-driver";

async function doubleTapButton(page: Page, name: string): Promise<void> {
  const button = page.getByRole("button", { name, exact: true });
  await button.tap({ trial: true });
  const { x, y } = await getPoint(button);
  // With its timers paused, the page sees a double tap however slow the machine is.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openStudy(page, writeIsotropicPhantom());
});

test("double taps open the Save sheet and save one state", async ({ page }) => {
  await doubleTapButton(page, "Save State");
  await doubleTapButton(page, "Save new state");

  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: /^State \d/ })).toHaveCount(1);
});

test("double taps share an export and close only the Export screen", async ({ page }) => {
  await openExport(page);

  await catchDownload(page, () => doubleTapButton(page, "Share"));
  await doubleTapButton(page, "Close");

  await expect(getPane(page, "axial")).toBeVisible();
});

test("a double tap on Undo undoes two edits", async ({ page, touch }) => {
  const axial = getPane(page, "axial");
  await selectOption(page, "Measure");
  for (const yFraction of [0.35, 0.75]) {
    await touch.drag([
      await getPoint(axial, 0.25, yFraction),
      await getPoint(axial, 0.75, yFraction),
    ]);
  }
  await expect(axial.getByText("8.0 mm")).toHaveCount(2);

  await doubleTapButton(page, "Undo");

  await expect(axial.getByText("8.0 mm")).toHaveCount(0);
});
