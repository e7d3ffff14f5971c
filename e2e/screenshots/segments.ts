import { test } from "../support/fixtures";
import { getPane } from "../support/panes";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { waitForProposal } from "../support/segments";
import { pressButton, toggleTool, waitForPanes } from "../support/study-controls";
import { getPoint } from "../support/touch-driver";

test("segments", async ({ page, touch, viewport }) => {
  await openScreenshotStudy(page);
  await page.getByRole("tab", { name: "Segments" }).click();
  await waitForPanes(page);
  await captureScreen(page, "segments-start");

  await pressButton(page, "Propose segments");
  await captureScreen(page, "segments-progress");
  await waitForProposal(page);
  await waitForPanes(page);
  await captureScreen(page, "segments");

  await toggleTool(page, "Erase");
  const pane = getPane(page, "segments-slice");
  await touch.drag([await getPoint(pane, 0.4, 0.7), await getPoint(pane, 0.3, 0.75)], {
    beforeRelease: () => captureScreen(page, "segments-brush"),
  });

  await pressButton(page, "Accept");
  if (viewport && viewport.height > viewport.width) await pressButton(page, "Expand list");
  await captureScreen(page, "segments-list");

  await pressButton(page, "Run again");
  await captureScreen(page, "segments-replace");
  await pressButton(page, "Cancel");

  await pressButton(page, "Options for Lower jaw");
  await captureScreen(page, "segments-options");
});
