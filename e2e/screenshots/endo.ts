import { writeSampleMolar } from "@test/builders/sample-molar";
import { writeIsotropicPhantom } from "../support/box-phantom";
import { findTooth } from "../support/endo";
import { test } from "../support/fixtures";
import { exhaustModelMemory, stallModel } from "../support/model-faults";
import { getPane } from "../support/panes";
import { captureScreen } from "../support/screenshots";
import { openStudy } from "../support/studies";
import {
  openTab,
  pressButton,
  selectOption,
  toggleTool,
  waitForPanes,
} from "../support/study-controls";
import { getPoint } from "../support/touch-driver";

const LONG_NAME = "Second distal canal, buccal of the first";
const LONG_NOTE =
  "The distal root is wide buccolingually in its middle third. Look for a second orifice under " +
  "the microscope before shaping, and compare with the periapical radiograph.";

test("endo with a proposal", async ({ page, touch }) => {
  await openStudy(page, writeSampleMolar(test.info().outputPath("molar")));
  await openTab(page, "Endo");
  await captureScreen(page, "endo-target");
  await findTooth(page);
  await captureScreen(page, "endo-navigate");

  await selectOption(page, "Brush");
  await captureScreen(page, "endo-brush");

  await selectOption(page, "Trace");
  await captureScreen(page, "endo-trace-start");
  await waitForPanes(page);
  for (const yFraction of [0.42, 0.55, 0.68]) {
    await touch.tap(await getPoint(getPane(page, "tooth-sagittal"), 0.4, yFraction));
  }
  await pressButton(page, "Details");
  await page.getByRole("textbox", { name: "Name" }).fill(LONG_NAME);
  await page.getByRole("textbox", { name: "Note" }).fill(LONG_NOTE);
  await captureScreen(page, "endo-trace-details");
  await pressButton(page, "Done");
  await captureScreen(page, "endo-trace");

  await page.getByRole("button", { name: /List of teeth/ }).tap();
  await captureScreen(page, "endo-teeth");
  await page.getByRole("button", { name: /^Edit Tooth/ }).tap();
  await selectOption(page, "Patient’s right");
  await page.getByRole("textbox", { name: /^Tooth number/ }).fill("36");
  await captureScreen(page, "endo-tooth-details");
  await page.getByRole("textbox", { name: /^Tooth number/ }).fill("46");
  await pressButton(page, "Done");

  await toggleTool(page, "Align");
  await toggleTool(page, "Masks");
  await selectOption(page, "Notes");
  await captureScreen(page, "endo-notes");
});

test("endo without a proposal", async ({ page, touch }) => {
  await openStudy(page, writeIsotropicPhantom());
  await openTab(page, "Endo");
  await pressButton(page, "Find tooth");
  await page.getByText(/^No tooth was found/).waitFor();
  await captureScreen(page, "endo-not-found");

  await stallModel(page);
  await pressButton(page, "Find tooth");
  await captureScreen(page, "endo-progress");
  await pressButton(page, "Cancel");

  await pressButton(page, "Skip model");
  await selectOption(page, "Measure");
  await waitForPanes(page);
  const pane = getPane(page, "tooth-sagittal");
  await touch.drag([await getPoint(pane, 0.4), await getPoint(pane, 0.6)], { stepCount: 2 });
  await captureScreen(page, "endo-measure");

  await selectOption(page, "Brush");
  await captureScreen(page, "endo-no-masks");

  await selectOption(page, "Navigate");
  await exhaustModelMemory(page);
  await pressButton(page, "Find tooth");
  await page.getByText(/out of memory/).waitFor();
  await captureScreen(page, "endo-out-of-memory");
});
