import type { Page } from "@playwright/test";
import { writeSampleMolar } from "@test/builders/sample-molar";
import { expect, test } from "../support/fixtures";
import { writeSampleHalfJaw } from "../support/segments";
import { openStudy } from "../support/studies";
import { openTab, pressButton, waitForPanes } from "../support/study-controls";
import { getPoint } from "../support/touch-driver";

/** Resolves with the time from the next touch's end to the first frame that says "Canceled". */
function measureLatencyMs(): Promise<number> {
  return new Promise((resolve) => {
    const waitForNotice = async ({ timeStamp }: TouchEvent): Promise<void> => {
      while (!document.body.textContent.includes("Canceled."))
        await new Promise(requestAnimationFrame);
      resolve(Math.round(performance.now() - timeStamp));
    };
    addEventListener("touchend", waitForNotice, { capture: true, once: true });
  });
}

async function cancelRuns(
  page: Page,
  buttonName: string,
  percents: readonly number[],
): Promise<void> {
  const rows = [];
  await waitForPanes(page);
  for (const percent of percents) {
    await pressButton(page, buttonName);
    const cancelButton = page.getByRole("button", { name: "Cancel" });
    await cancelButton.tap({ trial: true });
    const { x, y } = await getPoint(cancelButton);
    const latencyMs = page.evaluate(measureLatencyMs);
    await page.waitForFunction(
      (minimum) =>
        Number(document.querySelector("[role=progressbar][aria-valuemax='100']")?.ariaValueNow) >=
        minimum,
      percent,
    );
    await page.touchscreen.tap(x, y);
    rows.push({ percent, latencyMs: await latencyMs });
  }
  console.table(rows);
  await expect(page.getByRole("button", { name: "Undo" })).toBeDisabled();
}

test("segmentation cancels in its first three stages", async ({ page }) => {
  await openStudy(page, writeSampleHalfJaw());
  await openTab(page, "Segments");

  await cancelRuns(page, "Propose segments", [0, 10, 45]);
});

test("a tooth run cancels in both of its inferences", async ({ page }) => {
  await openStudy(page, writeSampleMolar(test.info().outputPath("molar")));
  await openTab(page, "Endo");

  await cancelRuns(page, "Find tooth", [10, 45]);
});
