import type { Page } from "@playwright/test";
import { catchDownload } from "../support/downloads";
import { openExport, waitForPreview } from "../support/export-screen";
import { test } from "../support/fixtures";
import { getPane } from "../support/panes";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { pressButton, selectOption, waitForPanes } from "../support/study-controls";
import { getPoint } from "../support/touch-driver";

test.use({ actionTimeout: 180_000 });

async function captureExport(page: Page, stateName: string): Promise<void> {
  await waitForPreview(page);
  await captureScreen(page, `export-${stateName}`);
}

test("export", async ({ page, touch }) => {
  test.slow();
  await openScreenshotStudy(page);
  await page.getByRole("tab", { name: "Arch" }).click();
  await pressButton(page, "Accept arch");
  await waitForPanes(page);
  await touch.tap(await getPoint(getPane(page, "panorama"), 0.3, 0.5));
  await openExport(page);
  await captureExport(page, "image");

  await selectOption(page, "PDF");
  await page.getByRole("checkbox", { name: "Axial" }).click();
  await captureExport(page, "report");
  await pressButton(page, "Enlarge the preview");
  await captureExport(page, "enlarged");
  await pressButton(page, "Close");
  await page.getByRole("radio", { name: "Letter" }).scrollIntoViewIfNeeded();
  await catchDownload(page, () => pressButton(page, "Share"));
  await captureExport(page, "ready");

  await selectOption(page, "Video");
  await captureExport(page, "video");
  await pressButton(page, "Share");
  await captureExport(page, "progress");
  await pressButton(page, "Cancel");
  await page.getByRole("slider", { name: "Duration" }).scrollIntoViewIfNeeded();
  await captureExport(page, "canceled");

  await selectOption(page, "DICOM");
  await page.getByRole("radio", { name: /^Enhanced copy/ }).click();
  await captureExport(page, "not-enhanced");

  await selectOption(page, "STL");
  await captureExport(page, "stl");
});
