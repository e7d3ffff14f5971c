import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect, test, type Locator, type Page } from "@playwright/test";
import { emulateDisplay, getDisplayName, listRequestedDisplays } from "./display";
import { listLayoutFaults } from "./layout-checks";
import { openSampleStudy, openStudy } from "./studies";

interface CaptureOptions {
  /**
   * For a state that ends by itself or with a change of layout, such as a running job or a finger
   * on the screen. It is captured at the first size only, without waiting for the panes.
   */
  readonly isTransient?: boolean;
  /** Is scrolled to the middle of each display. */
  readonly subject?: Locator;
}

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const DISPLAYS = listRequestedDisplays();
/** The page is idle after this many frames in which nothing changed and no pane was drawing. */
const IDLE_FRAME_COUNT = 8;
/** A screen with a spinner never becomes idle, and is captured after this many frames. */
const MAX_ANIMATED_FRAME_COUNT = 40;
const PANE_TIMEOUT_MS = 8_000;
/** Added to the script's timeout for each image. */
const IMAGE_TIMEOUT_MS = 5_000;

/** Opens the directory or ZIP named in SCAN, or else the sample study. */
export function openScreenshotStudy(page: Page): Promise<void> {
  return process.env.SCAN ? openStudy(page, process.env.SCAN) : openSampleStudy(page);
}

async function waitUntilIdle(page: Page, paneTimeoutMs: number): Promise<void> {
  await page.evaluate(
    async ([requiredIdleFrameCount, maxFrameCount, timeoutMs]) => {
      const deadlineMs = performance.now() + timeoutMs;
      const busySelector = "[data-testid^=pane-] [aria-busy=true]:not([aria-hidden=true] *)";
      let frameCount = 0;
      let idleFrameCount = 0;
      const resetIdleCount = () => (idleFrameCount = 0);
      const observer = new MutationObserver(resetIdleCount);
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      window.addEventListener("scroll", resetIdleCount, true);
      while (idleFrameCount++ < requiredIdleFrameCount && frameCount++ < maxFrameCount) {
        await new Promise(requestAnimationFrame);
        // react-native-web delivers `onLayout` from a timer.
        await new Promise((resolve) => setTimeout(resolve));
        if (performance.now() < deadlineMs && document.querySelector(busySelector)) {
          frameCount = idleFrameCount = 0;
        }
      }
      observer.disconnect();
      window.removeEventListener("scroll", resetIdleCount, true);
    },
    [IDLE_FRAME_COUNT, MAX_ANIMATED_FRAME_COUNT, paneTimeoutMs],
  );
}

async function listSeriousViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  // AxeBuilder evaluates `axeSource`, which is axe itself by default, before each analysis.
  const isAxeLoaded = await page.evaluate(() => "axe" in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isAxeLoaded ? ";" : undefined })
    .options({ runOnly: ruleIds, resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Runs all of axe on the first display, and its contrast rule in each further color scheme. */
async function listFaults(page: Page, displayIndex: number): Promise<string[]> {
  const faults = await listLayoutFaults(page);
  if (displayIndex === 0) return [...faults, ...(await listSeriousViolations(page))];
  if (DISPLAYS[displayIndex].colorScheme === DISPLAYS[0].colorScheme) return faults;
  return [...faults, ...(await listSeriousViolations(page, ["color-contrast"]))];
}

/**
 * Writes `screenshots/<display>/<name>.png` for each requested display, then restores the first.
 * A layout fault or a serious axe violation fails the script at its end.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { isTransient = false, subject }: CaptureOptions = {},
): Promise<void> {
  test.setTimeout(test.info().timeout + DISPLAYS.length * IMAGE_TIMEOUT_MS);
  const paneTimeoutMs = isTransient ? 0 : PANE_TIMEOUT_MS;
  const faults: string[] = [];
  for (const [index, display] of DISPLAYS.entries()) {
    if (isTransient && display.size !== DISPLAYS[0].size) break;
    const displayName = getDisplayName(display);
    if (index > 0) await emulateDisplay(page, display);
    await waitUntilIdle(page, paneTimeoutMs);
    await subject?.evaluate((element) => element.scrollIntoView({ block: "center" }));
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, displayName, `${name}.png`) });
    faults.push(...(await listFaults(page, index)).map((fault) => `${displayName}: ${fault}`));
  }
  await emulateDisplay(page, DISPLAYS[0]);
  await waitUntilIdle(page, 0);
  expect.soft(faults, `faults on ${name}`).toEqual([]);
}
