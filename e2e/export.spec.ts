import { execFileSync } from "node:child_process";
import { PNG } from "pngjs";
import { findPixelBounds } from "@test/find-pixel-bounds";
import { findBox, writeIsotropicPhantom } from "./support/box-phantom";
import { catchDownload } from "./support/downloads";
import { openExport, waitForPreview } from "./support/export-screen";
import { expect, test } from "./support/fixtures";
import { getPane } from "./support/panes";
import { openStudy } from "./support/studies";
import { pressButton, selectOption, waitForPanes } from "./support/study-controls";
import { VIEWPORTS } from "./support/viewports";

test.use({ actionTimeout: 180_000 });

test.beforeEach(({ page }) => openStudy(page, writeIsotropicPhantom()));

test("a PNG shows the box where its pane does", async ({ page }) => {
  await pressButton(page, "Maximize Axial");
  await waitForPanes(page);
  const paneBox = await findBox(getPane(page, "axial"));
  await openExport(page);

  const { fileName, bytes } = await catchDownload(page, () => pressButton(page, "Share"));

  // The region is centered on the view, and leaves out the labels at its edges.
  const region = { left: 150, top: 150, right: 1898, bottom: 1622 };
  const {
    left = 0,
    top = 0,
    right = 0,
    bottom = 0,
  } = findPixelBounds(
    PNG.sync.read(bytes),
    (red, green, blue) => red > 110 && red === green && red === blue,
    region,
  ) ?? {};
  expect(fileName).toBe("Study 1 Axial.png");
  expect([
    (left + right - 2048) / 2 / (right - left),
    (top + bottom - 1772) / 2 / (right - left),
  ]).toEqual([
    expect.closeTo(paneBox.centerX / paneBox.width, 1),
    expect.closeTo(paneBox.centerY / paneBox.width, 1),
  ]);
});

test("ffprobe finds one 10-second H.264 stream and no audio", async ({ page }) => {
  await openExport(page);
  await selectOption(page, "Video");

  const { path, bytes } = await catchDownload(page, () => pressButton(page, "Save"));

  const probeArguments = ["-v", "error", "-show_streams", "-of", "json", path];
  const { streams } = JSON.parse(execFileSync("ffprobe", probeArguments, { encoding: "utf8" }));
  expect(streams).toMatchObject([
    { codec_name: "h264", width: 1024, height: 1024, duration: "10.000000", nb_frames: "300" },
  ]);
  expect(bytes.includes("CANARY")).toBe(false);
});

test("a canceled video returns to the choices", async ({ page }) => {
  await openExport(page);
  await selectOption(page, "Video");
  await pressButton(page, "Share");

  await pressButton(page, "Cancel");

  await expect(page.getByText("Canceled. No file was made.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Share" })).toBeEnabled();
});

test("a report has the comments typed on an earlier visit", async ({ page }) => {
  await openExport(page);
  await selectOption(page, "PDF");
  await page
    .getByRole("textbox", { name: "Comments" })
    .fill("Please review the lower right molar.");
  await pressButton(page, "Close");
  await openExport(page);
  await selectOption(page, "PDF");
  await waitForPreview(page);

  const { path } = await catchDownload(page, () => pressButton(page, "Save"));

  expect(execFileSync("pdftotext", [path, "-"], { encoding: "utf8" })).toContain(
    "Please review the lower right molar.",
  );
});

test("the STL sheet stays open when the phone rotates", async ({ page }) => {
  await openExport(page);
  await selectOption(page, "STL");
  await pressButton(page, "Export STL");
  await page.getByText("File size").waitFor();

  await page.setViewportSize(VIEWPORTS.landscape);

  const { fileName } = await catchDownload(page, () => pressButton(page, "Save"));
  expect(fileName).toBe("Study 1 Surface.stl");
});
