import type { Locator, Page } from "@playwright/test";

const MODEL_TIMEOUT_MS = 240_000;

export function getSegmentRow(page: Page, name: string): Locator {
  return page.getByRole("radio", { name: `${name},` });
}

export async function waitForProposal(page: Page): Promise<void> {
  await getSegmentRow(page, "Lower jaw").waitFor({ timeout: MODEL_TIMEOUT_MS });
}
