import { expect, type Page } from "@playwright/test";
import { pressButton } from "./study-controls";

const PREVIEW_TIMEOUT_MS = 120_000;

export async function waitForPreview(page: Page): Promise<void> {
  await expect(page.getByTestId("export-preview")).toHaveAttribute("aria-busy", "false", {
    timeout: PREVIEW_TIMEOUT_MS,
  });
}

export async function openExport(page: Page): Promise<void> {
  await pressButton(page, "Export");
  await expect(page.getByRole("heading", { name: "Export" })).toBeVisible();
}
