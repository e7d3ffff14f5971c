/** Plans an implant site from a fresh install, by touch, at the first size in SIZES. */
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { computeDistance, type Vec3 } from "@/core/geometry/vector";
import { annotationSchema } from "@/core/study/records/annotation";
import { nerveTraceSchema } from "@/core/study/records/nerve-trace";
import { createArchLocator, type ArchLocator } from "../support/arch-locator";
import { catchDownload } from "../support/downloads";
import { openExport } from "../support/export-screen";
import { expect } from "../support/fixtures";
import { findImplantSite, type ImplantSite } from "../support/implant-sites";
import { hideTips, jobTest, readOnboarding } from "../support/jobs";
import { getPane, hashPanePixels, waitForPaneImage } from "../support/panes";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { readStoredRecords, saveNewState } from "../support/states";
import {
  openTab,
  pressButton,
  selectOption,
  toggleTool,
  waitForPanes,
} from "../support/study-controls";
import type { Point, TouchDriver } from "../support/touch-driver";

const RIDGE_ZOOM = 2;
/** The site's points lie slightly off the nearest section, onto which they are projected. */
const POSITION_TOLERANCE_MM = 1.5;
const LENGTH_TOLERANCE_MM = 0.3;
const FIRST_SIZE_ONLY = { isTransient: true };

interface Job extends ArchLocator {
  readonly page: Page;
  readonly touch: TouchDriver;
  readonly site: ImplantSite;
}

function readLengthTexts(page: Page): Promise<string[]> {
  return getPane(page, "section")
    .getByText(/^\d+\.\d mm$/)
    .allTextContents();
}

function matchesLayoutSize(canvas: HTMLCanvasElement): boolean {
  return Math.abs(canvas.height / devicePixelRatio - canvas.clientHeight) < 2;
}

/** A touch is read against the image on screen, so the next one must wait for the new image. */
async function changePane(page: Page, paneId: string, action: () => Promise<void>): Promise<void> {
  const pane = getPane(page, paneId);
  await waitForPanes(page);
  const previousHash = await hashPanePixels(pane);
  await action();
  await expect.poll(() => hashPanePixels(pane)).not.toBe(previousHash);
  await expect.poll(() => pane.locator("canvas").first().evaluate(matchesLayoutSize)).toBe(true);
  await waitForPaneImage(pane);
}

/** Each point takes two taps: its height on the panorama, and its depth on the section. */
async function traceCanal({
  page,
  touch,
  site,
  locateOnPanorama,
  locateOnSection,
}: Job): Promise<void> {
  await changePane(page, "panorama", () => toggleTool(page, "Nerve"));
  for (const pointMm of site.canalMm) {
    await touch.tap(await locateOnPanorama(pointMm));
    await getPane(page, "section").getByText("Tap the canal").waitFor();
    await touch.tap(await locateOnSection(pointMm));
    await getPane(page, "section").getByText("Tap the canal").waitFor({ state: "hidden" });
  }
  await expect(page.getByText("All confirmed")).toBeVisible();
}

async function showSite({ page, touch, site, locateOnPanorama }: Job): Promise<void> {
  const crest = await locateOnPanorama(site.heightMm[0]);
  await changePane(page, "section", () => touch.tap(crest));
}

async function measureRidge(job: Job): Promise<void> {
  const { page, touch, site, locateOnSection } = job;
  await changePane(page, "panorama", () => toggleTool(page, "Measure"));
  await showSite(job);
  const [crest, canalRoof] = await Promise.all(site.heightMm.map(locateOnSection));
  await touch.drag([crest, canalRoof]);

  const focus = { x: crest.x, y: (crest.y + canalRoof.y) / 2 };
  const zoomPoint = ({ x, y }: Point): Point => ({
    x: focus.x + (x - focus.x) * RIDGE_ZOOM,
    y: focus.y + (y - focus.y) * RIDGE_ZOOM,
  });
  await changePane(page, "section", () => touch.pinch(focus, RIDGE_ZOOM, { stepCount: 1 }));
  await touch.drag((await Promise.all(site.widthMm.map(locateOnSection))).map(zoomPoint));
  await expect.poll(() => readLengthTexts(page)).toHaveLength(2);
}

/** Returns the points of the saved traces and annotations. */
async function readSavedPointsMm(page: Page): Promise<Vec3[]> {
  const records = await readStoredRecords(page, /states\/.*\w{64}\.json$/);
  return records.flatMap((record) => [
    ...(annotationSchema.safeParse(record).data?.pointsMm ?? []),
    ...(nerveTraceSchema.safeParse(record).data?.points.map(({ positionMm }) => positionMm) ?? []),
  ]);
}

/** Returns the report's text. The file stays in the test's output directory. */
async function exportReport(page: Page): Promise<string> {
  await openExport(page);
  await selectOption(page, "PDF");
  const { bytes } = await catchDownload(page, () => pressButton(page, "Save"));
  const reportPath = jobTest.info().outputPath("report.pdf");
  writeFileSync(reportPath, bytes);
  return execFileSync("pdftotext", [reportPath, "-"], { encoding: "utf8" });
}

jobTest("clinician job", async ({ page, touch, runStep }) => {
  const site = findImplantSite();
  if (!site) throw new Error(`IMPLANT_SITES has no entry for SCAN=${process.env.SCAN}`);

  await runStep("Disclaimer and tutorial", () => readOnboarding(page));
  await runStep("Import", async () => {
    await openScreenshotStudy(page);
    await hideTips(page);
  });
  await runStep("Propose and accept the arch", async () => {
    await openTab(page, "Arch");
    await waitForPaneImage(getPane(page, "panorama"));
    await pressButton(page, "Accept arch");
  });
  const job = { page, touch, site, ...(await createArchLocator(page)) };
  await runStep("Find the site", () => showSite(job));
  await runStep("Trace the nerve", () => traceCanal(job));
  await captureScreen(page, "clinician-job-nerve", FIRST_SIZE_ONLY);

  await runStep("Measure height and width", () => measureRidge(job));
  const lengthTexts = await readLengthTexts(page);
  for (const [index, endsMm] of [site.heightMm, site.widthMm].entries()) {
    const errorMm = Number.parseFloat(lengthTexts[index]) - computeDistance(...endsMm);
    expect(Math.abs(errorMm), lengthTexts[index]).toBeLessThan(LENGTH_TOLERANCE_MM);
  }

  await runStep("Save", () => saveNewState(page, "Implant site"));
  const savedPointsMm = await readSavedPointsMm(page);
  for (const pointMm of [...site.canalMm, ...site.heightMm, ...site.widthMm]) {
    const errorMm = Math.min(...savedPointsMm.map((savedMm) => computeDistance(savedMm, pointMm)));
    expect.soft(errorMm, `distance to ${pointMm}`).toBeLessThan(POSITION_TOLERANCE_MM);
  }

  await runStep("Kill the app and restore", async () => {
    await page.reload();
    await page.getByRole("button", { name: /^Implant site/ }).tap();
    await expect.poll(() => readLengthTexts(page)).toEqual(lengthTexts);
    await waitForPanes(page);
  });
  await captureScreen(page, "clinician-job-restored");

  const reportText = await runStep("Export the report", () => exportReport(page));
  for (const text of [...lengthTexts, `Lower ${site.side}`]) expect(reportText).toContain(text);
});
