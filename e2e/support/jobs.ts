/** What the scripts that do a user's whole job share. */
import { expect, type Page } from "@playwright/test";
import { TUTORIAL_PAGES } from "@/features/onboarding/domain/tutorial-pages";
import { test } from "./fixtures";
import { pressButton } from "./study-controls";

/** Runs a `test.step`, and records its duration and the number of taps and drags in it. */
type RunStep = <Result>(name: string, body: () => Promise<Result>) => Promise<Result>;

/** Exposed to the page by `jobTest`. */
declare function reportGesture(): void;

/** Starts from a fresh install, and prints a table of its steps when it ends. */
export const jobTest = test.extend<{ runStep: RunStep }>({
  storedSettings: {},
  async runStep({ page }, runTest) {
    const rows: Record<string, { seconds: number; gestureCount: number }> = {};
    let gestureCount = 0;
    const listenForGestures = (): void =>
      addEventListener("touchend", ({ touches }) => touches.length === 0 && reportGesture(), true);
    await page.exposeFunction("reportGesture", () => gestureCount++);
    await page.addInitScript(listenForGestures);
    await page.evaluate(listenForGestures);
    await runTest(async (name, body) => {
      const startMs = performance.now();
      gestureCount = 0;
      const result = await test.step(name, body);
      rows[name] = { seconds: Math.round((performance.now() - startMs) / 100) / 10, gestureCount };
      return result;
    });
    console.table(rows);
  },
});

/** Accepts the disclaimer and stops on the tutorial's last page, which has Open and the sample. */
export async function readOnboarding(page: Page): Promise<void> {
  await pressButton(page, "I understand");
  for (let pageNumber = 2; pageNumber <= TUTORIAL_PAGES.length; pageNumber++) {
    await pressButton(page, "Next");
    await page.getByRole("img", { name: `Page ${pageNumber} of` }).waitFor();
  }
}

/** Waits for the first tip, and turns off all of them. */
export async function hideTips(page: Page): Promise<void> {
  await pressButton(page, "Hide tips");
  await expect(page.getByRole("note")).toBeHidden();
}
