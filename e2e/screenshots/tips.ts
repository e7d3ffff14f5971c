import type { Page } from "@playwright/test";
import { TIPS, type Tip } from "@/features/onboarding/domain/tips";
import { test } from "../support/fixtures";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { addEmptySegment } from "../support/segments";
import { pressButton, waitForPanes } from "../support/study-controls";

test.use({ storedSettings: { hasAcknowledgedDisclaimer: true, hasSeenTutorial: true } });

/** By tip ID: the action that brings the tip's control on screen. */
const PREPARATIONS: Partial<Record<string, (page: Page) => Promise<void>>> = {
  "segments-brush": (page) => addEmptySegment(page, "Graft"),
  "endo-trace": (page) => pressButton(page, "Skip model"),
};

async function captureTip(page: Page, { id, title }: Tip): Promise<void> {
  await PREPARATIONS[id]?.(page);
  await page.getByRole("note").getByText(title).waitFor();
  await waitForPanes(page);
  await captureScreen(page, `tip-${id}`);
  await pressButton(page, "Got it");
}

test("tips", async ({ page }) => {
  test.slow();
  await openScreenshotStudy(page);
  for (const [screenName, tips] of Object.entries(TIPS)) {
    await page.getByRole("tab", { name: screenName }).click();
    for (const tip of tips) await captureTip(page, tip);
  }
});
