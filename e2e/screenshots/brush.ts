import { writeIsotropicPhantom } from "../support/box-phantom";
import { test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";
import { addEmptySegment } from "../support/segments";
import { openStudy } from "../support/studies";
import { pressButton, toggleTool } from "../support/study-controls";

test("brush options", async ({ page }) => {
  await openStudy(page, writeIsotropicPhantom());
  await page.getByRole("tab", { name: "Segments" }).click();
  await addEmptySegment(page, "Graft");

  await toggleTool(page, "Paint");
  await pressButton(page, "Brush options");
  await page.getByRole("switch", { name: "Limit to a gray range" }).click();
  await captureScreen(page, "brush-options");
});
