import { expect } from "../support/fixtures";
import { hideTips, jobTest as test, readOnboarding } from "../support/jobs";
import { findColorOffsetsMm, locateOffset, type ColorPredicate } from "../support/pane-points";
import { getPane } from "../support/panes";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { getSegmentRow, waitForProposal } from "../support/segments";
import { openStlSheet, saveStlArchive } from "../support/stl-files";
import { openTab, pressButton, toggleTool, waitForPanes } from "../support/study-controls";

const SEGMENT_NAMES = ["Lower jaw", "Lower teeth"];
/** The list rounds to 0.1 cm³, and a smooth surface is within 2% of its voxels. */
const VOLUME_TOLERANCE = 0.03;

const isJawTan: ColorPredicate = (red, green, blue) => red - blue > 30 && red - green < 25;

test("surface job: a corrected jaw and its teeth are printable", async ({
  page,
  touch,
  runStep,
}) => {
  test.slow();
  await runStep("Open the scan", async () => {
    await readOnboarding(page);
    await openScreenshotStudy(page);
    await hideTips(page);
  });

  await runStep("Propose segments", async () => {
    await openTab(page, "Segments");
    await pressButton(page, "Propose segments");
    await waitForProposal(page);
  });
  await runStep("Show the surfaces", () => waitForPanes(page));
  await captureScreen(page, "segments");

  await runStep("Erase along the jaw's lower border", async () => {
    await getSegmentRow(page, "Lower jaw").tap();
    await toggleTool(page, "Erase");
    await page.getByRole("slider", { name: "Brush", disabled: false }).waitFor();
    const pane = getPane(page, "segments-slice");
    const [[xMm, yMm]] = (await findColorOffsetsMm(pane, isJawTan)).slice(-1);
    // Chromium redirects a touch that starts beside the list's handle to that handle.
    await touch.drag([
      await locateOffset(pane, [xMm - 8, yMm - 8]),
      await locateOffset(pane, [xMm - 4, yMm]),
      await locateOffset(pane, [xMm + 4, yMm]),
    ]);
    await expect(getSegmentRow(page, "Lower jaw")).toContainText("Edited");
    await waitForPanes(page);
  });
  await captureScreen(page, "segments-corrected");

  await runStep("Accept the jaw and teeth", async () => {
    await pressButton(page, "Accept");
    await getSegmentRow(page, "Lower teeth").tap();
    await pressButton(page, "Accept");
  });

  await runStep("Count the triangles", () => openStlSheet(page));
  await captureScreen(page, "segments-export");

  const reports = await runStep("Save the STL files", () => saveStlArchive(page));
  expect(Object.keys(reports).sort()).toEqual(SEGMENT_NAMES.map((name) => `${name}.stl`));
  for (const name of SEGMENT_NAMES) {
    const listedCm3 = parseFloat(await getSegmentRow(page, name).getByText("cm³").innerText());
    const exportedCm3 = reports[`${name}.stl`].volumeMm3 / 1000;
    expect(Math.abs(exportedCm3 / listedCm3 - 1), name).toBeLessThan(VOLUME_TOLERANCE);
  }
});
