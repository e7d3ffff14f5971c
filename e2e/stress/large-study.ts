/** Takes a 700 × 700 × 640 study through every feature, and prints the cost of each step. */
import type { Page } from "@playwright/test";
import { generateStudy } from "../../bench/runner/generated-studies";
import { catchDownload } from "../support/downloads";
import { openExport, waitForPreview } from "../support/export-screen";
import { expect, test as base } from "../support/fixtures";
import { loseGpuDevice } from "../support/gpu-device";
import { createMemoryProbe, type MemoryUsage } from "../support/memory";
import { locateOffset } from "../support/pane-points";
import { getPane, hashPanePixels, waitForPaneImage } from "../support/panes";
import { getSegmentRow } from "../support/segments";
import { openSource, waitForStudy } from "../support/studies";
import {
  openTab,
  pressButton,
  selectOption,
  toggleTool,
  waitForPanes,
} from "../support/study-controls";
import { getPoint, type TouchDriver } from "../support/touch-driver";

const SAMPLE_INTERVAL_MS = 250;
/** From the center of the sample study to its tooth 46: to the patient's left, back and down. */
const MOLAR_OFFSET_MM = [-24.3, -5.4, 6.3] as const;

/** Playwright's default context keeps site storage in memory, with too small a quota. */
const test = base.extend({
  async context({ playwright, launchOptions, baseURL, viewport, hasTouch, isMobile }, runTest) {
    const options = { ...launchOptions, baseURL, viewport, hasTouch, isMobile };
    const context = await playwright.chromium.launchPersistentContext("", options);
    await runTest(context);
    await context.close();
  },
});

async function dragAcrossPane(page: Page, touch: TouchDriver, paneId: string): Promise<void> {
  const pane = getPane(page, paneId);
  await touch.drag([await getPoint(pane, 0.3, 0.3), await getPoint(pane, 0.4, 0.42)]);
}

async function stepSlider(page: Page, touch: TouchDriver, name: string): Promise<void> {
  await touch.tap(await getPoint(page.getByRole("slider", { name, exact: true }), 0.65));
}

async function expectNewImage(
  page: Page,
  paneId: string,
  action: () => Promise<void>,
): Promise<void> {
  const previousHash = await hashPanePixels(getPane(page, paneId));
  await action();
  await expect.poll(() => hashPanePixels(getPane(page, paneId))).not.toBe(previousHash);
}

async function saveFile(page: Page): Promise<void> {
  const { bytes } = await catchDownload(page, () => pressButton(page, "Save"));
  expect(bytes.length).toBeGreaterThan(10_000);
}

async function exportStl(page: Page): Promise<void> {
  await pressButton(page, "Export STL");
  await saveFile(page);
}

async function exportType(page: Page, typeName: string): Promise<void> {
  await openExport(page);
  await selectOption(page, typeName);
  await waitForPreview(page);
  await saveFile(page);
  await pressButton(page, "Close");
}

const STEPS: Record<string, (page: Page, touch: TouchDriver) => Promise<unknown>> = {
  async "Import, to the first slice"(page) {
    await pressButton(page, "Open series");
    await waitForStudy(page);
  },
  "First 3D view": (page) => waitForPanes(page),
  "Step a slice": (page, touch) =>
    expectNewImage(page, "axial", () => stepSlider(page, touch, "Axial")),
  async "Measure a region"(page, touch) {
    await selectOption(page, "Measure");
    await toggleTool(page, "Ellipse");
    await dragAcrossPane(page, touch, "axial");
    await page
      .getByText(/Mean [-−\d]/)
      .first()
      .waitFor();
  },
  "Orbit in 3D": (page, touch) =>
    expectNewImage(page, "volume", () => dragAcrossPane(page, touch, "volume")),
  async "Propose the arches"(page) {
    await openTab(page, "Arch");
    await pressButton(page, "Accept arch");
    await waitForPaneImage(getPane(page, "panorama"));
  },
  "Step a section": (page, touch) =>
    expectNewImage(page, "section", () => stepSlider(page, touch, "Section")),
  async "Place a nerve point"(page, touch) {
    await toggleTool(page, "Nerve");
    await waitForPanes(page);
    await touch.tap(await getPoint(getPane(page, "panorama"), 0.3, 0.6));
    await getPane(page, "section").getByText("Tap the canal").waitFor();
  },
  async "Propose segments"(page) {
    await openTab(page, "Segments");
    await pressButton(page, "Propose segments");
    await getSegmentRow(page, "Lower jaw").waitFor();
  },
  "Show their surfaces": (page) => waitForPanes(page),
  async "Paint and accept the jaw"(page, touch) {
    await getSegmentRow(page, "Lower jaw").tap();
    await toggleTool(page, "Paint");
    await dragAcrossPane(page, touch, "segments-slice");
    await expect(getSegmentRow(page, "Lower jaw")).toContainText("Edited");
    await pressButton(page, "Accept");
  },
  "Export the jaw's STL": exportStl,
  async "Find a tooth"(page, touch) {
    const [leftMm, backMm, downMm] = MOLAR_OFFSET_MM;
    await openTab(page, "Endo");
    await page.getByText("Tap a tooth", { exact: true }).waitFor();
    await touch.tap(await locateOffset(getPane(page, "axial"), [leftMm, backMm]));
    await expectNewImage(page, "axial", async () =>
      touch.tap(await locateOffset(getPane(page, "coronal"), [leftMm, downMm])),
    );
    await pressButton(page, "Find tooth");
    await pressButton(page, "Accept");
  },
  "Export the tooth's STL": exportStl,
  async "Threshold surface without small parts"(page) {
    await openTab(page, "Surface");
    await toggleTool(page, "Remove small parts");
    await page.getByText("Removing small parts").waitFor({ state: "hidden" });
    await waitForPanes(page);
  },
  "Export the surface's STL": exportStl,
  async "Super Resolution"(page) {
    await openTab(page, "Slices");
    await selectOption(page, "Enhance");
    await waitForPanes(page);
    await expectNewImage(page, "axial", () => toggleTool(page, "Super Resolution"));
    await toggleTool(page, "Super Resolution");
  },
  async "Metal Artifact Reduction"(page) {
    await toggleTool(page, "Metal Artifact Reduction");
    await page.getByRole("slider", { name: "Metal", disabled: false }).waitFor();
  },
  "Export an image": (page) => exportType(page, "Image"),
  "Export a PDF": (page) => exportType(page, "PDF"),
  "Export a secondary capture": (page) => exportType(page, "DICOM"),
  async "Save a state"(page) {
    await pressButton(page, "Save State");
    await pressButton(page, "Save new state");
    await pressButton(page, "Accept and save");
    await page.getByText(/^Saved \d/).waitFor();
  },
  async "Recover from a GPU loss"(page) {
    await loseGpuDevice(page);
    await page.getByText("Restoring the view").waitFor();
    await page.getByText("Restoring the view").waitFor({ state: "hidden" });
  },
  async "Reopen and restore the state"(page) {
    await pressButton(page, "Back");
    await page.getByRole("button", { name: /^State 1/ }).tap();
    await page.getByText(/^Saved \d/).waitFor();
    await waitForStudy(page);
  },
  async "Export the enhanced copy"(page) {
    await pressButton(page, "Export Enhanced");
    await saveFile(page);
    await pressButton(page, "Close");
  },
  "Export a video": (page) => exportType(page, "Video"),
};

test("a 700 × 700 × 640 study works in every feature", async ({ page, touch }) => {
  const sourceDirectory = await generateStudy([700, 700, 640]);
  const probe = await createMemoryProbe(page);

  async function measureStep(name: string, runStep: () => Promise<unknown>): Promise<void> {
    const samples: Promise<MemoryUsage>[] = [];
    const timer = setInterval(() => samples.push(probe.readUsage()), SAMPLE_INTERVAL_MS);
    const startMs = performance.now();
    await test.step(name, runStep).finally(() => clearInterval(timer));
    const seconds = ((performance.now() - startMs) / 1000).toFixed(1);
    const usages = await Promise.all([...samples, probe.readUsage()]);
    const scriptMb = Math.max(...usages.map(({ heapMb, arrayBufferMb }) => heapMb + arrayBufferMb));
    const gpuMb = Math.max(...usages.map((usage) => usage.gpuMb));
    console.log(
      `${name}: ${seconds} s; peak JavaScript ${scriptMb.toFixed()} MB, GPU ${gpuMb.toFixed()} MB`,
    );
  }

  await measureStep("Scan the directory", async () => {
    await openSource(page, sourceDirectory);
    await page.getByRole("button", { name: "Open series" }).waitFor();
  });
  for (const [name, runStep] of Object.entries(STEPS)) {
    await measureStep(name, () => runStep(page, touch));
  }
});
