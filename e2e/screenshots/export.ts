import { rmSync } from "node:fs";
import type { Page } from "@playwright/test";
import { writeIsotropicPhantom } from "../support/box-phantom";
import { catchDownload } from "../support/downloads";
import { openExport, waitForPreview } from "../support/export-screen";
import { test } from "../support/fixtures";
import { getPane } from "../support/panes";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { openStudy } from "../support/studies";
import { pressButton, selectOption, waitForPanes } from "../support/study-controls";
import { getPoint } from "../support/touch-driver";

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
  await touch.pinch(await getPoint(page.getByRole("dialog"), 0.4, 0.4), 2.5);
  await captureScreen(page, "export-zoomed", { isTransient: true });
  await pressButton(page, "Close");
  await page.getByRole("radio", { name: "Letter" }).scrollIntoViewIfNeeded();
  await catchDownload(page, () => pressButton(page, "Share"));
  await captureExport(page, "ready");

  await selectOption(page, "Video");
  await captureExport(page, "video");
  await pressButton(page, "Share");
  await captureScreen(page, "export-progress", { isTransient: true });
  await pressButton(page, "Cancel");
  await page.getByRole("slider", { name: "Duration" }).scrollIntoViewIfNeeded();
  await captureExport(page, "canceled");

  await selectOption(page, "DICOM");
  await page.getByRole("radio", { name: /^Enhanced copy/ }).click();
  await captureExport(page, "not-enhanced");

  await selectOption(page, "STL");
  await captureExport(page, "stl");
});

test("export without its source", async ({ page }) => {
  const sourceDirectory = writeIsotropicPhantom();
  await openStudy(page, sourceDirectory);
  rmSync(sourceDirectory, { recursive: true });
  await openExport(page);
  await selectOption(page, "DICOM");
  await page.getByRole("switch", { name: "Include patient details" }).click();
  await pressButton(page, "Save");
  await page.getByRole("button", { name: "Reselect source" }).waitFor();
  await captureExport(page, "reselect-source");
});

test("export without a preview", async ({ page }) => {
  await openStudy(page, writeIsotropicPhantom());
  await page.route("**/assets/fonts/*", (route) => route.abort());
  await openExport(page);
  await page.getByText("No preview").waitFor();
  await captureExport(page, "preview-failed");
});
