import { writeIsotropicPhantom } from "../support/box-phantom";
import { test } from "../support/fixtures";
import { disableGpu, loseGpuDevice } from "../support/gpu-device";
import { captureScreen } from "../support/screenshots";
import { removeStoredFile } from "../support/states";
import { openStudy } from "../support/studies";
import { pressButton, waitForPanes } from "../support/study-controls";

/** A longer read is one of voxels. */
const MAX_RECORD_BYTE_LENGTH = 10_000;

test.beforeEach(async ({ page }) => {
  await openStudy(page, writeIsotropicPhantom());
  await waitForPanes(page);
});

test("no GPU", async ({ page }) => {
  await disableGpu(page);
  await loseGpuDevice(page);
  await page.getByText("The view couldn’t be restored").waitFor();
  await captureScreen(page, "failure-recovery");

  await pressButton(page, "Back");
  await page.getByRole("button", { name: /^Study 1/ }).click();
  await page.getByText("This device can’t display scans").waitFor();
  await captureScreen(page, "failure-no-webgpu");
});

test("missing copy", async ({ page }) => {
  await pressButton(page, "Back");
  await removeStoredFile(page, /\.raw$/);
  await page.getByRole("button", { name: /^Study 1/ }).click();
  await page.getByText("This study needs its source").waitFor();
  await captureScreen(page, "failure-missing-copy");
});

test("damaged copy", async ({ page }) => {
  await pressButton(page, "Back");
  // The copy keeps its size, so it passes the Library's check and fails while the study opens.
  await page.evaluate((maxByteLength) => {
    const readBlob = Blob.prototype.arrayBuffer;
    Blob.prototype.arrayBuffer = async function () {
      if (this.size > maxByteLength) throw new DOMException("Voxels are missing", "NotFoundError");
      return readBlob.call(this);
    };
  }, MAX_RECORD_BYTE_LENGTH);
  await page.getByRole("button", { name: /^Study 1/ }).click();
  await page.getByText("Lamina’s copy of this scan is damaged").waitFor();
  await captureScreen(page, "failure-damaged-copy");
});

test("error boundary", async ({ page }) => {
  await pressButton(page, "Back");
  // Settings calls Math.cbrt while it renders.
  await page.evaluate(() => Reflect.deleteProperty(Math, "cbrt"));
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByText("Lamina ran into a problem").waitFor();
  await captureScreen(page, "failure-crash");
});
