import { unzipSync } from "fflate";
import { catchDownload } from "./support/downloads";
import { expect, test } from "./support/fixtures";
import { getPane, hashPanePixels } from "./support/panes";
import { writeStreakedPhantom } from "./support/streaked-phantom";
import { openStudy } from "./support/studies";
import { pressButton, selectOption, toggleTool, waitForPanes } from "./support/study-controls";

const CORRECTION_TIMEOUT_MS = 90_000;
const SOURCE_SERIES_UID = "2.25.2";
/** Tag (0020,000E) and its VR, in explicit little-endian. */
const SERIES_UID_HEADER = Buffer.from([0x20, 0x00, 0x0e, 0x00, 0x55, 0x49]);

function readSeriesUid(fileBytes: Uint8Array): string {
  const file = Buffer.from(fileBytes);
  const lengthOffset = file.indexOf(SERIES_UID_HEADER) + SERIES_UID_HEADER.length;
  const value = file.subarray(lengthOffset + 2, lengthOffset + 2 + file.readUInt16LE(lengthOffset));
  return value.toString("latin1").replace("\0", "");
}

test.beforeEach(async ({ page }) => {
  await openStudy(page, writeStreakedPhantom());
  await selectOption(page, "Enhance");
});

test("acceptance 10: Show Original returns the same cut, and the export is a new series", async ({
  page,
}) => {
  const axialPane = getPane(page, "axial");
  await waitForPanes(page);
  const originalHash = await hashPanePixels(axialPane);

  await toggleTool(page, "Metal Artifact Reduction");
  await expect(page.getByRole("slider", { name: "Metal", disabled: false })).toBeVisible({
    timeout: CORRECTION_TIMEOUT_MS,
  });
  await expect(axialPane.getByText("Enhanced")).toBeVisible();
  await expect.poll(() => hashPanePixels(axialPane)).not.toBe(originalHash);

  await toggleTool(page, "Show Original");
  await expect.poll(() => hashPanePixels(axialPane)).toBe(originalHash);

  await pressButton(page, "Export Enhanced");
  const { bytes } = await catchDownload(page, () => pressButton(page, "Save"));
  const seriesUids = new Set(Object.values(unzipSync(bytes)).map(readSeriesUid));
  expect([...seriesUids]).toEqual([expect.stringMatching(/^2\.25\.\d+$/)]);
  expect(seriesUids).not.toContain(SOURCE_SERIES_UID);
});
