/** Converts between a slice pane's pixels and millimeters at any size, by its scale bar. */
import { expect, type Locator } from "@playwright/test";
import type { Vec2 } from "@/core/geometry/vector";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import { readPanePixels } from "./panes";
import { waitForPanes } from "./study-controls";
import { getPoint, type Point } from "./touch-driver";

export type ColorPredicate = (red: number, green: number, blue: number) => boolean;

/** A change of mode can resize a pane, which is not busy until its next frame starts. */
async function waitForCurrentFrame(pane: Locator): Promise<void> {
  const measureStretchPt = (canvas: HTMLCanvasElement): number =>
    Math.abs((canvas.height / canvas.width) * canvas.clientWidth - canvas.clientHeight);
  await expect
    .poll(() => pane.locator("canvas").first().evaluate(measureStretchPt))
    .toBeLessThan(2);
  await waitForPanes(pane.page());
}

async function readMmPerPt(pane: Locator): Promise<number> {
  const lengthText = await pane.getByText(/^[\d.]+ mm$/).textContent();
  const bar = pane.locator(`path[stroke="${OVERLAY_COLORS.text}"][stroke-width="1.5"]`);
  const lengthPt = await bar.evaluate((path: SVGPathElement) => path.getTotalLength());
  return parseFloat(String(lengthText)) / lengthPt;
}

/** `offsetMm` is to the right of and below the pane's center. */
export async function locateOffset(pane: Locator, offsetMm: Vec2): Promise<Point> {
  await waitForCurrentFrame(pane);
  const [{ x, y }, mmPerPt] = [await getPoint(pane), await readMmPerPt(pane)];
  return { x: x + offsetMm[0] / mmPerPt, y: y + offsetMm[1] / mmPerPt };
}

/** Returns the offset from the pane's center of each pixel that has the color, from the top down. */
export async function findColorOffsetsMm(pane: Locator, hasColor: ColorPredicate): Promise<Vec2[]> {
  await waitForCurrentFrame(pane);
  const { width, height, data } = await readPanePixels(pane);
  const widthPt = await pane.evaluate((element) => element.getBoundingClientRect().width);
  const mmPerPx = ((await readMmPerPt(pane)) * widthPt) / width;
  const offsetsMm: Vec2[] = [];
  for (let index = 0; index < width * height; index++) {
    if (!hasColor(data[4 * index], data[4 * index + 1], data[4 * index + 2])) continue;
    const [xPx, yPx] = [(index % width) + 0.5, Math.floor(index / width) + 0.5];
    offsetsMm.push([(xPx - width / 2) * mmPerPx, (yPx - height / 2) * mmPerPx]);
  }
  return offsetsMm;
}
