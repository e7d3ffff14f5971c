import { writeIsotropicPhantom } from "../support/box-phantom";
import { test } from "../support/fixtures";
import { getPane } from "../support/panes";
import { captureScreen } from "../support/screenshots";
import { addEmptySegment } from "../support/segments";
import { openStudy } from "../support/studies";
import { openTab, pressButton, waitForPanes } from "../support/study-controls";
import { getPoint } from "../support/touch-driver";

const LONG_NAME = "Planned block graft for the lower right first molar site, second version";

test.beforeEach(async ({ page }) => {
  await openStudy(page, writeIsotropicPhantom());
  await openTab(page, "Segments");
  await addEmptySegment(page, LONG_NAME);
});

test("brush options", async ({ page }) => {
  await captureScreen(page, "brush-empty-segment");

  await pressButton(page, "Brush options");
  await page.getByRole("switch", { name: "Limit to a gray range" }).tap();
  await captureScreen(page, "brush-options");
});

test("painted segments on a full disk", async ({ page, touch }) => {
  const paintDisc = async (): Promise<void> => {
    await waitForPanes(page);
    await touch.tap(await getPoint(getPane(page, "segments-slice")));
  };
  await paintDisc();
  await pressButton(page, "Accept");
  await addEmptySegment(page, "Cyst");
  await paintDisc();
  await page.getByRole("radio", { name: LONG_NAME }).tap();
  await pressButton(page, "Export STL");

  await page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 0, usage: 0 });
  });
  await pressButton(page, "Save");
  await page.getByText(/enough free storage/).waitFor();
  await captureScreen(page, "stl-disk-full");
});
