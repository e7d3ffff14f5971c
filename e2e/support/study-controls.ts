import { expect, type Page } from "@playwright/test";

const FULL_QUALITY_TIMEOUT_MS = 90_000;

export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).click();
}

export async function toggleTool(page: Page, name: string): Promise<void> {
  await page.getByRole("switch", { name, exact: true }).click();
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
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
