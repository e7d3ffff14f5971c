import { writeIsotropicPhantom } from "../support/box-phantom";
import { test } from "../support/fixtures";
import { breakCanalOutput, exhaustModelMemory, stallModel } from "../support/model-faults";
import { getPane } from "../support/panes";
import { captureScreen } from "../support/screenshots";
import { waitForProposal, writeSampleHalfJaw } from "../support/segments";
import { openStudy } from "../support/studies";
import { openTab, pressButton, toggleTool, waitForPanes } from "../support/study-controls";
import { getPoint } from "../support/touch-driver";

test("segments before a proposal", async ({ page }) => {
  await openStudy(page, writeIsotropicPhantom());
  await openTab(page, "Segments");
  await captureScreen(page, "segments-start");

  await pressButton(page, "Propose segments");
  await page.getByText("No jaws or teeth found").waitFor();
  await captureScreen(page, "segments-nothing-found");

  await stallModel(page);
  await pressButton(page, "Propose segments");
  await captureScreen(page, "segments-progress");
  await pressButton(page, "Cancel");
  await page.getByText(/^Canceled/).waitFor();
  await captureScreen(page, "segments-canceled");

  await exhaustModelMemory(page);
  await pressButton(page, "Propose segments");
  await page.getByText(/out of memory/).waitFor();
  await captureScreen(page, "segments-out-of-memory");

  await pressButton(page, "Add");
  await captureScreen(page, "segments-add");
});

test("segments of a broken canal", async ({ page, touch }) => {
  await openStudy(page, writeSampleHalfJaw());
  await openTab(page, "Segments");
  await breakCanalOutput(page);
  await pressButton(page, "Propose segments");
  await waitForProposal(page);
  await page
    .getByRole("button", { name: /bridged/ })
    .first()
    .tap();
  await captureScreen(page, "segments-canal-warnings");

  await toggleTool(page, "Paint");
  await waitForPanes(page);
  const pane = getPane(page, "segments-slice");
  await touch.drag([await getPoint(pane, 0.5, 0.6), await getPoint(pane, 0.45, 0.65)], {
    stepCount: 2,
    beforeRelease: () => captureScreen(page, "segments-stroke", { isTransient: true }),
  });
  await captureScreen(page, "segments-edited");

  await pressButton(page, "Run again");
  await captureScreen(page, "segments-replace");
  await pressButton(page, "Cancel");

  await pressButton(page, "Colors");
  await captureScreen(page, "segments-colors");
  await pressButton(page, "Close");

  await pressButton(page, "Options for Lower jaw");
  await captureScreen(page, "segments-options");
});
