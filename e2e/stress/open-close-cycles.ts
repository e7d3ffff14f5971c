import type { Page } from "@playwright/test";
import { openExport, waitForPreview } from "../support/export-screen";
import { expect, test } from "../support/fixtures";
import { createMemoryProbe, type MemoryUsage } from "../support/memory";
import { getPane, waitForPaneImage } from "../support/panes";
import { openScreenshotStudy } from "../support/screenshots";
import { waitForStudy } from "../support/studies";
import { openTab, pressButton, waitForPanes } from "../support/study-controls";

const CYCLE_COUNT = Number(process.env.CYCLE_COUNT ?? 20);
/** The first cycles load fonts and Skia, and compile the app's JavaScript. */
const WARM_UP_CYCLE_COUNT = 3;
/** Allows for the JIT's code. One study that stays in memory takes several times as much. */
const MAX_GROWTH_MB_PER_CYCLE = 0.5;
const PANE_ID_BY_TAB = {
  Arch: "panorama",
  Segments: "segments-slice",
  Endo: "coronal",
  Surface: "surface",
};

async function visitEveryScreen(page: Page): Promise<void> {
  await waitForStudy(page);
  await waitForPanes(page);
  for (const [tabName, paneId] of Object.entries(PANE_ID_BY_TAB)) {
    await openTab(page, tabName);
    await waitForPaneImage(getPane(page, paneId));
    await waitForPanes(page);
  }
  await openTab(page, "Slices");
  await openExport(page);
  await waitForPreview(page);
  await pressButton(page, "Close");
}

test("opening and closing a study leaves nothing in memory", async ({ page }) => {
  const probe = await createMemoryProbe(page);
  const openUsages: MemoryUsage[] = [];
  const closedUsages: MemoryUsage[] = [];
  await openScreenshotStudy(page);

  while (closedUsages.length < CYCLE_COUNT) {
    if (closedUsages.length > 0)
      await page.getByRole("button", { name: /^(Study 1|Sample study)/ }).tap();
    await visitEveryScreen(page);
    await probe.collectGarbage();
    openUsages.push(await probe.readUsage());
    await pressButton(page, "Back");
    await expect.poll(() => probe.readUsage()).toMatchObject({ deviceCount: 0 });
    await probe.collectGarbage();
    closedUsages.push(await probe.readUsage());
  }

  console.log("With the study open, then closed:");
  console.table(openUsages);
  console.table(closedUsages);
  const totalsMb = closedUsages
    .slice(WARM_UP_CYCLE_COUNT - 1)
    .map(({ heapMb, arrayBufferMb }) => heapMb + arrayBufferMb);
  const growthMb = totalsMb[totalsMb.length - 1] - totalsMb[0];
  expect(growthMb / (totalsMb.length - 1)).toBeLessThan(MAX_GROWTH_MB_PER_CYCLE);
});
