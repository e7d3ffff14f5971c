/** SVG path data of a `RulerSlider`. Positions are in points from the start of the scale. */

export const RULER_HEIGHT_PT = 44;
export const TICK_SPACING_PT = 7;

const TICKS_PER_MAJOR_TICK = 5;
const MINOR_TICK_HEIGHT_PT = 10;
const MAJOR_TICK_HEIGHT_PT = 20;
const MARK_CENTER_Y_PT = 38;

/** Draws the ticks that are in view when `positionPt` is under the marker. */
export function buildTickPath(positionPt: number, scaleLengthPt: number, widthPt: number): string {
  "worklet";
  const leftEdgePt = positionPt - widthPt / 2;
  const firstIndex = Math.max(0, Math.ceil(leftEdgePt / TICK_SPACING_PT));
  const lastIndex = Math.floor(Math.min(scaleLengthPt, leftEdgePt + widthPt) / TICK_SPACING_PT);
  let path = "M0 0";
  for (let tickIndex = firstIndex; tickIndex <= lastIndex; tickIndex++) {
    const heightPt =
      tickIndex % TICKS_PER_MAJOR_TICK === 0 ? MAJOR_TICK_HEIGHT_PT : MINOR_TICK_HEIGHT_PT;
    const xPt = tickIndex * TICK_SPACING_PT - leftEdgePt;
    path += `M${xPt.toFixed(1)} ${(RULER_HEIGHT_PT - heightPt) / 2}v${heightPt}`;
  }
  return path;
}

/** Draws a diamond under the scale at each mark that is in view. */
export function buildMarkPath(
  positionPt: number,
  markPositionsPt: readonly number[],
  widthPt: number,
): string {
  "worklet";
  let path = "M0 0";
  for (const markPositionPt of markPositionsPt) {
    const xPt = markPositionPt - positionPt + widthPt / 2;
    if (xPt >= 0 && xPt <= widthPt)
      path += `M${xPt.toFixed(1)} ${MARK_CENTER_Y_PT}m0 -4l4 4l-4 4l-4 -4z`;
  }
  return path;
}
