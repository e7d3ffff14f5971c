import { test, type Locator, type Page } from "@playwright/test";
import { writeSampleCrop } from "@test/builders/sample-crop";
import { pressButton } from "./study-controls";

const MODEL_TIMEOUT_MS = 240_000;

/** Writes the right half of the sample study's lower jaw. */
export function writeSampleHalfJaw(): string {
  return writeSampleCrop(test.info().outputPath("jaw"), [20, 45, 0], [115, 125, 110]);
}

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
