import { execFileSync } from "node:child_process";
import path from "node:path";
import { computeDistance, subtractVectors, type Vec2, type Vec3 } from "@/core/geometry/vector";
import { catchDownload } from "../support/downloads";
import { findTooth, traceCanal } from "../support/endo";
import { openExport } from "../support/export-screen";
import { expect } from "../support/fixtures";
import { hideTips, jobTest as test, readOnboarding } from "../support/jobs";
import { locateOffset } from "../support/pane-points";
import { getPane, hashPanePixels } from "../support/panes";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { openStlSheet, saveStlArchive } from "../support/stl-files";
import { openTab, pressButton, selectOption, waitForPanes } from "../support/study-controls";

/** The center of each scan, and that of its tooth 46. */
const MOLARS: Partial<Record<string, { scanCenterMm: Vec3; toothMm: Vec3 }>> = {
  sample: { scanCenterMm: [0, 32, -1.5], toothMm: [-24.3, 26.6, -7.8] },
  "mmdental-382": { scanCenterMm: [80.1, 69.7, 38.4], toothMm: [58.2, 61.7, 37.4] },
};
/** Across the root of a lower right molar, mesial is up and buccal is left. */
const CANAL_OFFSETS_MM: Record<string, Vec2> = { MB: [-2, -2.5], ML: [2, -2.5], D: [0, 2.5] };
const POINT_COUNT = 5;
const TOOTH_NOTE = "Two mesial canals and one wide distal canal.";
const CANAL_NOTE = "Oval in the coronal third.";

const molar = MOLARS[path.parse(process.env.SCAN ?? "sample").name];

function sumStepsMm(pointsMm: readonly Vec3[]): number {
  return pointsMm
    .slice(1)
    .reduce((sumMm, pointMm, index) => sumMm + computeDistance(pointsMm[index], pointMm), 0);
}

if (molar) {
  test("endo job: three traced canals reach the report", async ({ page, touch, runStep }) => {
    test.slow();
    await runStep("Open the scan", async () => {
      await readOnboarding(page);
      await openScreenshotStudy(page);
      await hideTips(page);
    });

    await runStep("Target the molar", async () => {
      await openTab(page, "Endo");
      const [leftMm, backMm, upMm] = subtractVectors(molar.toothMm, molar.scanCenterMm);
      await page.getByText("Tap a tooth", { exact: true }).waitFor();
      const coronalPane = getPane(page, "coronal");
      const coronalPoint = await locateOffset(coronalPane, [leftMm, -upMm]);
      const firstImage = await hashPanePixels(coronalPane);
      await touch.tap(await locateOffset(getPane(page, "axial"), [leftMm, backMm]));
      await expect.poll(() => hashPanePixels(coronalPane)).not.toBe(firstImage);
      await waitForPanes(page);
      await touch.tap(coronalPoint);
    });

    await runStep("Find the tooth", async () => {
      await findTooth(page);
      await waitForPanes(page);
      await pressButton(page, "Accept");
    });

    const traceRows = await runStep("Trace three canals", async () => {
      await selectOption(page, "Trace");
      await page.getByText("Trace a canal").waitFor();
      if (await page.getByRole("slider", { name: "Depth" }).isHidden())
        await pressButton(page, "Plane");
      const rows: string[] = [];
      for (const [name, offsetMm] of Object.entries(CANAL_OFFSETS_MM)) {
        if (rows.length > 0) await pressButton(page, "New trace");
        await selectOption(page, name);
        const expectedMm = sumStepsMm(await traceCanal(page, touch, offsetMm, POINT_COUNT));
        const length = page.getByLabel(`${name}, manual trace length`).getByText(/mm$/);
        await expect
          .poll(async () => Math.abs(parseFloat(await length.innerText()) - expectedMm))
          .toBeLessThan(0.25);
        rows.push(`${name} ${await length.innerText()}`);
      }
      return rows;
    });
    await captureScreen(page, "endo");

    await runStep("Write notes", async () => {
      await selectOption(page, "Notes");
      await page.getByRole("button", { name: /Add its number/ }).tap();
      await page.getByRole("textbox", { name: /^Tooth number/ }).fill("46");
      await page.getByRole("textbox", { name: "Note" }).fill(TOOTH_NOTE);
      await pressButton(page, "Done");
      await pressButton(page, "D Add a note");
      await page.getByRole("textbox", { name: "Note" }).fill(CANAL_NOTE);
      await pressButton(page, "Done");
      await expect(page.getByLabel("Tooth 46 · Lower right. List of teeth")).toBeVisible();
    });

    await runStep("Export both STL files", async () => {
      await selectOption(page, "Navigate");
      await openStlSheet(page);
      const reports = await saveStlArchive(page);
      expect(Object.keys(reports)).toEqual(["Tooth 46.stl", "Pulp 46.stl"]);
      for (const { centerMm } of Object.values(reports)) {
        expect(computeDistance(centerMm, molar.toothMm)).toBeLessThan(6);
      }
    });

    await runStep("Export the report", async () => {
      await openExport(page);
      await selectOption(page, "PDF");
      const report = await catchDownload(page, () => pressButton(page, "Save"));
      await test.info().attach("report.pdf", { path: report.path });
      const text = execFileSync("pdftotext", ["-layout", report.path, "-"], { encoding: "utf8" });
      for (const expectedText of ["Tooth 46 · Lower right", TOOTH_NOTE, CANAL_NOTE, ...traceRows]) {
        expect(text.replace(/\s+/g, " ")).toContain(expectedText.replace(/\s/g, " "));
      }
    });
  });
}
