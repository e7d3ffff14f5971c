import type { Locator, Page } from "@playwright/test";
import { pressButton } from "./study-controls";

const MODEL_TIMEOUT_MS = 240_000;

export function getSegmentRow(page: Page, name: string): Locator {
  return page.getByRole("radio", { name: `${name},` });
}

export async function addEmptySegment(page: Page, name: string): Promise<void> {
  await pressButton(page, "Add");
  await page.getByRole("button", { name: "Empty segment" }).click();
  await page.getByRole("textbox").fill(name);
  await page.getByRole("textbox").press("Enter");
}

export async function waitForProposal(page: Page): Promise<void> {
  await getSegmentRow(page, "Lower jaw").waitFor({ timeout: MODEL_TIMEOUT_MS });
}
