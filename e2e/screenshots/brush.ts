import { writeIsotropicPhantom } from "../support/box-phantom";
import { test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";
import { openStudy } from "../support/studies";
import { pressButton, toggleTool } from "../support/study-controls";

test("brush options", async ({ page }) => {
  await openStudy(page, writeIsotropicPhantom());
  await page.getByRole("tab", { name: "Segments" }).click();
  await pressButton(page, "Add");
  await page.getByRole("button", { name: "Empty segment" }).click();
  await page.getByRole("textbox").fill("Graft");
  await page.getByRole("textbox").press("Enter");

  await toggleTool(page, "Paint");
  await pressButton(page, "Brush options");
  await page.getByRole("switch", { name: "Limit to a gray range" }).click();
  await captureScreen(page, "brush-options");
});
