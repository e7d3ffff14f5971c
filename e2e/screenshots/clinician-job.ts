import { execFileSync } from "node:child_process";
import { catchDownload } from "../support/downloads";
import { expect, test } from "../support/fixtures";
import { getPane, waitForPaneImage } from "../support/panes";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { saveNewState } from "../support/states";
import { pressButton, selectOption, toggleTool, waitForPanes } from "../support/study-controls";
import { getPoint, type Point } from "../support/touch-driver";

test("clinician job: a ridge measurement survives a kill and reaches the report", async ({
  page,
  touch,
}) => {
  const locate = (paneId: string, x: number, y: number): Promise<Point> =>
    getPoint(getPane(page, paneId), x, y);
  const measurement = getPane(page, "section").getByText(/^\d+\.\d mm$/);
  await openScreenshotStudy(page);
  await page.getByRole("tab", { name: "Arch" }).click();
  await waitForPaneImage(getPane(page, "panorama"));
  await pressButton(page, "Accept arch");

  await toggleTool(page, "Nerve");
  await touch.tap(await locate("panorama", 0.14, 0.63));
  await touch.tap(await locate("panorama", 0.26, 0.76));
  await toggleTool(page, "Nerve");
  await touch.tap(await locate("panorama", 0.21, 0.5));
  await toggleTool(page, "Measure");
  await waitForPanes(page);
  await touch.drag([await locate("section", 0.3, 0.6), await locate("section", 0.65, 0.6)]);
  const lengthText = await measurement.textContent();
  await saveNewState(page, "Implant site");

  await page.reload();
  await page.getByRole("button", { name: /^Implant site/ }).click();
  await expect(measurement).toHaveText(String(lengthText));
  await waitForPanes(page);
  await captureScreen(page, "job-restored");

  await pressButton(page, "Export");
  await selectOption(page, "PDF");
  const report = await catchDownload(page, () => pressButton(page, "Save"));
  await captureScreen(page, "job-report");
  expect(execFileSync("pdftotext", [report.path, "-"], { encoding: "utf8" })).toContain(lengthText);
});
