import { createHash } from "node:crypto";
import { expect, type Locator, type Page } from "@playwright/test";
import { PNG } from "pngjs";

/** A rectangle in fractions of a pane's width and height. */
interface Region {
  readonly left?: number;
  readonly top?: number;
  readonly right?: number;
  readonly bottom?: number;
}

/** Study screens stay mounted behind one another, so only the front screen's pane matches. */
export function getPane(page: Page, paneId: string): Locator {
  return page
    .getByTestId(`pane-${paneId}`)
    .and(page.locator(":not([aria-hidden=true] *)"))
    .filter({ visible: true });
}

/** Returns the last frame that the GPU drew in `pane` as RGBA, without overlays. */
export async function readPanePixels(pane: Locator): Promise<PNG> {
  const canvas = pane.locator("canvas").first();
  const dataUrl = await canvas.evaluate((element: HTMLCanvasElement) => element.toDataURL());
  return PNG.sync.read(Buffer.from(dataUrl.split(",")[1], "base64"));
}

/** Returns a value that is equal for two frames only when all their pixels are. */
export async function hashPanePixels(pane: Locator): Promise<string> {
  const { data } = await readPanePixels(pane);
  return createHash("sha256").update(data).digest("hex");
}

/** Returns the mean of the color components in `region`, from 0 to 255. */
export async function readMeanBrightness(pane: Locator, region: Region = {}): Promise<number> {
  const { left = 0, top = 0, right = 1, bottom = 1 } = region;
  const { width, height, data } = await readPanePixels(pane);
  let sum = 0;
  let pixelCount = 0;
  for (let y = Math.floor(top * height); y < bottom * height; y++) {
    for (let x = Math.floor(left * width); x < right * width; x++) {
      const offset = (y * width + x) * 4;
      sum += (data[offset] + data[offset + 1] + data[offset + 2]) / 3;
      pixelCount++;
    }
  }
  return sum / pixelCount;
}

export async function waitForPaneImage(pane: Locator): Promise<void> {
  await expect
    .poll(() => readMeanBrightness(pane), { message: `${pane} is black` })
    .toBeGreaterThan(0);
}
