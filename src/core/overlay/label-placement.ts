import { clampValue } from "@/core/geometry/scalar";
import type { Vec2 } from "@/core/geometry/vector";
import type { ViewSize } from "@/core/geometry/viewport";
import { measureLabel } from "./label-metrics";
import type { LabelShape } from "./overlay-shape";

/** The strips that hold a view's title with one row of badges, and its scale bar. */
const TOP_INSET_PT = 50;
const BOTTOM_INSET_PT = 34;
const SIDE_INSET_PT = 2;
/** A label is this far from its shape, or as near as the minimum where the view's edge pushes it. */
export const LABEL_GAP_PT = 14;
const MIN_LABEL_GAP_PT = 3;

export interface Box {
  readonly leftPt: number;
  readonly topPt: number;
  readonly rightPt: number;
  readonly bottomPt: number;
}

export function getBoundingBox(pointsPt: readonly Vec2[], marginPt: number): Box {
  const xs = pointsPt.map((pointPt) => pointPt[0]);
  const ys = pointsPt.map((pointPt) => pointPt[1]);
  return {
    leftPt: Math.min(...xs) - marginPt,
    topPt: Math.min(...ys) - marginPt,
    rightPt: Math.max(...xs) + marginPt,
    bottomPt: Math.max(...ys) + marginPt,
  };
}

export function createCenteredBox([x, y]: Vec2, { widthPt, heightPt }: ViewSize): Box {
  return {
    leftPt: x - widthPt / 2,
    topPt: y - heightPt / 2,
    rightPt: x + widthPt / 2,
    bottomPt: y + heightPt / 2,
  };
}

export function getLabelBox(label: LabelShape, marginPt: number): Box {
  const { widthPt, heightPt } = measureLabel(label);
  const size = { widthPt: widthPt + 2 * marginPt, heightPt: heightPt + 2 * marginPt };
  return createCenteredBox(label.centerPt, size);
}

export function containsPoint(box: Box, [x, y]: Vec2): boolean {
  return x >= box.leftPt && x <= box.rightPt && y >= box.topPt && y <= box.bottomPt;
}

export function clampToBox([x, y]: Vec2, box: Box): Vec2 {
  return [clampValue(x, box.leftPt, box.rightPt), clampValue(y, box.topPt, box.bottomPt)];
}

export function computeOverlapArea(a: Box, b: Box): number {
  const widthPt = Math.min(a.rightPt, b.rightPt) - Math.max(a.leftPt, b.leftPt);
  const heightPt = Math.min(a.bottomPt, b.bottomPt) - Math.max(a.topPt, b.topPt);
  return widthPt > 0 && heightPt > 0 ? widthPt * heightPt : 0;
}

/** Returns the center beside `outlinePt`, inside the view, at which a label covers the least. */
export function findLabelCenter(
  labelSize: ViewSize,
  outlinePt: readonly Vec2[],
  obstacles: readonly Box[],
  viewSize: ViewSize,
): Vec2 {
  const halfWidthPt = labelSize.widthPt / 2;
  const halfHeightPt = labelSize.heightPt / 2;
  const allowedCenters: Box = {
    leftPt: SIDE_INSET_PT + halfWidthPt,
    topPt: TOP_INSET_PT + halfHeightPt,
    rightPt: viewSize.widthPt - SIDE_INSET_PT - halfWidthPt,
    bottomPt: viewSize.heightPt - BOTTOM_INSET_PT - halfHeightPt,
  };
  const { leftPt, topPt, rightPt, bottomPt } = getBoundingBox(outlinePt, LABEL_GAP_PT);
  const subject = getBoundingBox(outlinePt, MIN_LABEL_GAP_PT);
  const xs = [(leftPt + rightPt) / 2, rightPt + halfWidthPt, leftPt - halfWidthPt];
  const ys = [(topPt + bottomPt) / 2, bottomPt + halfHeightPt, topPt - halfHeightPt];
  const centersPt = ys.flatMap((y) => xs.map((x) => clampToBox([x, y], allowedCenters)));
  const coveredAreas = centersPt.map((centerPt) => {
    const box = createCenteredBox(centerPt, labelSize);
    const areas = [subject, ...obstacles].map((obstacle) => computeOverlapArea(box, obstacle));
    // Rounded, so that floating-point noise does not reorder positions that cover nothing.
    return Math.round(areas.reduce((sum, area) => sum + area));
  });
  return centersPt[coveredAreas.indexOf(Math.min(...coveredAreas))];
}
