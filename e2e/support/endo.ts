import type { Page } from "@playwright/test";
import { computeCentroid, type Vec2, type Vec3 } from "@/core/geometry/vector";
import { computeDistance2, findNearestPointIndex } from "@/core/geometry/vector2";
import { findColorOffsetsMm, locateOffset, type ColorPredicate } from "./pane-points";
import { getPane } from "./panes";
import { pressButton } from "./study-controls";
import { getPoint, type TouchDriver } from "./touch-driver";

const MODEL_TIMEOUT_MS = 120_000;
/** About 2 mm, in moves that are too slow for a fling. */
const DEPTH_DRAG = { distancePt: 52, stepCount: 13 };
const MAX_START_ERROR_MM = 3;
/** Between two depths. A larger value lets a trace jump to the next canal where its pulp ends. */
const MAX_CANAL_SHIFT_MM = 1.2;
const CANAL_WIDTH_MM = 1;

const isPulpPink: ColorPredicate = (red, green, blue) => red - green > 30 && blue > green;

/** Runs the model at the target, and resolves when its proposal is open. */
export async function findTooth(page: Page): Promise<void> {
  await pressButton(page, "Find tooth");
  await page.getByText("Proposed").waitFor({ timeout: MODEL_TIMEOUT_MS });
}

/** Returns the center of the pulp that is nearest to `expectedMm`, or else `expectedMm`. */
async function findCanalOffsetMm(
  page: Page,
  expectedMm: Vec2,
  maxDistanceMm: number,
): Promise<Vec2> {
  const pulpMm = await findColorOffsetsMm(getPane(page, "tooth-axial"), isPulpPink);
  const nearestIndex = findNearestPointIndex(pulpMm, expectedMm, maxDistanceMm);
  if (nearestIndex < 0) return expectedMm;
  const [x, y] = computeCentroid(
    pulpMm
      .filter((offsetMm) => computeDistance2(offsetMm, pulpMm[nearestIndex]) < CANAL_WIDTH_MM)
      .map((offsetMm) => [...offsetMm, 0]),
  );
  return [x, y];
}

/**
 * Follows a canal across the root, from near `startOffsetMm` toward the apex. Returns each tapped
 * point as its offset in the pane and its depth.
 */
export async function traceCanal(
  page: Page,
  touch: TouchDriver,
  startOffsetMm: Vec2,
  pointCount: number,
): Promise<Vec3[]> {
  const depthSlider = page.getByRole("slider", { name: "Depth" });
  const pointsMm: Vec3[] = [];
  let offsetMm = startOffsetMm;
  while (pointsMm.length < pointCount) {
    if (pointsMm.length > 0) {
      await depthSlider.scrollIntoViewIfNeeded();
      const start = await getPoint(depthSlider);
      await touch.drag([start, { ...start, x: start.x - DEPTH_DRAG.distancePt }], DEPTH_DRAG);
    }
    const maxDistanceMm = pointsMm.length === 0 ? MAX_START_ERROR_MM : MAX_CANAL_SHIFT_MM;
    offsetMm = await findCanalOffsetMm(page, offsetMm, maxDistanceMm);
    const depthMm = parseFloat(String(await depthSlider.getAttribute("aria-valuetext")));
    await touch.tap(await locateOffset(getPane(page, "tooth-axial"), offsetMm));
    pointsMm.push([...offsetMm, depthMm]);
  }
  return pointsMm;
}
