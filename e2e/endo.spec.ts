import type { Page } from "@playwright/test";
import { unzipSync } from "fflate";
import { writeSampleMolar } from "@test/builders/sample-molar";
import { catchDownload } from "./support/downloads";
import { expect, test } from "./support/fixtures";
import { getPane, hashPanePixels, waitForPaneImage } from "./support/panes";
import { openStudy } from "./support/studies";
import { pressButton, selectOption, waitForPanes } from "./support/study-controls";
import { getPoint } from "./support/touch-driver";

const MODEL_TIMEOUT_MS = 120_000;

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

test.beforeEach(async ({ page }) => {
  await openStudy(page, writeSampleMolar(test.info().outputPath("molar")));
  await page.getByRole("tab", { name: "Endo" }).click();
  await expect(page.getByText("Experimental. Not validated for diagnosis.")).toBeVisible();
});

test("acceptance 9: a run that is canceled midway leaves no masks", async ({ page, context }) => {
  const pane = getPane(page, "coronal");
  await waitForPaneImage(pane);
  await waitForPanes(page);
  const imageBefore = await hashPanePixels(pane);
  // The runtime never arrives, so the run stays inside its first inference.
  await context.route("**/onnxruntime/*.wasm", () => undefined);
  const inferenceStart = context.waitForEvent(
    "request",
    (request) => request.url().endsWith(".wasm") && request.url().includes("/onnxruntime/"),
  );
  await pressButton(page, "Find tooth");
  await inferenceStart;
  await expect(page.getByRole("progressbar", { name: "Finding the tooth" })).toBeVisible();

  await pressButton(page, "Cancel");

  await expect(page.getByText("Canceled. Nothing was changed.")).toBeVisible();
  await expect(getButton(page, "Undo")).toBeDisabled();
  await expect.poll(() => hashPanePixels(pane)).toBe(imageBefore);
});

test("exports a corrected tooth and its pulp as two STL files", async ({ page, touch }) => {
  await pressButton(page, "Find tooth");
  await expect(page.getByText("Proposed")).toBeVisible({ timeout: MODEL_TIMEOUT_MS });
  await selectOption(page, "Brush");
  const pane = getPane(page, "tooth-sagittal");
  await waitForPaneImage(pane);
  await touch.drag([await getPoint(pane, 0.4, 0.3), await getPoint(pane, 0.4, 0.6)]);
  await expect(page.getByText("Edited")).toBeVisible();
  await pressButton(page, "Accept");
  await pressButton(page, "Export STL");

  const { bytes } = await catchDownload(page, () => pressButton(page, "Save"));

  expect(Object.keys(unzipSync(bytes))).toEqual([
    expect.stringMatching(/Tooth.*\.stl$/),
    expect.stringMatching(/Pulp.*\.stl$/),
  ]);
});

test("keeps a named trace with its tooth, without running the model", async ({ page, touch }) => {
  await pressButton(page, "Skip model");
  const pane = getPane(page, "tooth-sagittal");
  await waitForPaneImage(pane);
  await touch.tap(await getPoint(pane, 0.5, 0.5));
  await touch.tap(await getPoint(pane, 0.5, 0.7));
  await pressButton(page, "Details");
  await selectOption(page, "MB1");
  await pressButton(page, "Done");
  await getButton(page, /List of teeth/).click();
  await pressButton(page, "Add a tooth");

  await getButton(page, /List of teeth/).click();
  await page.getByRole("radio", { name: /No masks · 1 trace/ }).click();
  await selectOption(page, "Trace");

  await expect(
    getButton(page, /^MB1, manual trace length [1-9].*Not a clinical working length/),
  ).toBeVisible();
});
