import type { Vec2 } from "@/core/geometry/vector";
import type { Viewport } from "@/core/geometry/viewport";
import { measureLabel } from "./label-metrics";
import { OVERLAY_COLORS } from "./overlay-colors";
import type { OverlayShape } from "./overlay-shape";

const MIN_LENGTH_MM = 0.1;
const DESCENDING_LENGTHS_MM = [20, 10, 5, 2, 1, 0.5, 0.2];
const MAX_WIDTH_FRACTION = 0.3;
const INSET_PT = 8;
const LABEL_GAP_PT = 3;
const FONT_SIZE_PT = 10;

/** A bar of a round length in the view's bottom-right corner. */
export function buildScaleBar({ size, mmPerPt }: Viewport): OverlayShape[] {
  const maxLengthMm = size.widthPt * MAX_WIDTH_FRACTION * mmPerPt;
  const lengthMm = DESCENDING_LENGTHS_MM.find((length) => length <= maxLengthMm) ?? MIN_LENGTH_MM;
  const rightPt = size.widthPt - INSET_PT;
  const bottomPt = size.heightPt - INSET_PT;
  const pointsPt: Vec2[] = [
    [rightPt - lengthMm / mmPerPt, bottomPt],
    [rightPt, bottomPt],
  ];
  const content = { lines: [`${lengthMm} mm`], fontSizePt: FONT_SIZE_PT };
  const { widthPt, heightPt } = measureLabel(content);
  const centerPt: Vec2 = [rightPt - widthPt / 2, bottomPt - LABEL_GAP_PT - heightPt / 2];
  return [
    { kind: "path", pointsPt, strokeColor: OVERLAY_COLORS.outline, strokeWidthPt: 3.5 },
    { kind: "path", pointsPt, strokeColor: OVERLAY_COLORS.text, strokeWidthPt: 1.5 },
    { kind: "label", centerPt, color: OVERLAY_COLORS.text, ...content },
  ];
}
