import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";
import { openSampleStudy, openStudy } from "./studies";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const SETTLE_INTERVAL_MS = 300;
/** A screen with a spinner never settles, and is captured after this many attempts. */
const MAX_ATTEMPT_COUNT = 4;

/** Opens the directory or ZIP named in SCAN, or else the sample study. */
export function openScreenshotStudy(page: Page): Promise<void> {
  return process.env.SCAN ? openStudy(page, process.env.SCAN) : openSampleStudy(page);
}

/** Writes `screenshots/<size>-<scheme>/<name>.png` once two captures in a row are the same. */
async function writeScreenshot(page: Page, name: string): Promise<void> {
  const options = { path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`) };
  let previousImage = await page.screenshot(options);
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot(options);
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Writes the screenshot, and fails the script at its end if axe finds a serious violation. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await writeScreenshot(page, name);
  expect.soft(await listSeriousViolations(page), `axe on ${name}`).toEqual([]);
}
