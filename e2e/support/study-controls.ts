import { expect, type Page } from "@playwright/test";
import { getPoint } from "./touch-driver";

const FULL_QUALITY_TIMEOUT_MS = 90_000;

export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).tap();
}

export async function toggleTool(page: Page, name: string): Promise<void> {
  await page.getByRole("switch", { name, exact: true }).tap();
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name, exact: true }).tap();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name, exact: true }).tap();
}

/** Moves a ruler by `stepCount` steps, with one tap beside its marker for each. */
export async function stepRuler(page: Page, name: string, stepCount: number): Promise<void> {
  const track = page.getByRole("slider", { name, exact: true }).locator("> :nth-child(2) > *");
  await track.scrollIntoViewIfNeeded();
  const { x, y } = await getPoint(track, stepCount > 0 ? 0.8 : 0.2);
  for (let step = 0; step < Math.abs(stepCount); step++) await page.touchscreen.tap(x, y);
}

/** Resolves when every visible pane shows its current view at full quality. */
export async function waitForPanes(page: Page): Promise<void> {
  const busyPanes = page
    .getByTestId(/^pane-/)
    .and(page.locator(":not([aria-hidden=true] *)"))
    .locator("[aria-busy=true]")
    .filter({ visible: true });
  await expect(busyPanes).toHaveCount(0, { timeout: FULL_QUALITY_TIMEOUT_MS });
}
