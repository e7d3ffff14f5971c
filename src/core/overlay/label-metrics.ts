import type { ViewSize } from "@/core/geometry/viewport";
import type { LabelShape } from "./overlay-shape";

interface LabelMetrics extends ViewSize {
  readonly cornerRadiusPt: number;
  /** The baseline of each line, measured down from the label's center. */
  readonly baselinesPt: readonly number[];
}

const LINE_HEIGHT_EM = 1.3;
const HALF_CAP_HEIGHT_EM = 0.35;
const HORIZONTAL_PADDING_EM = 0.55;
const VERTICAL_PADDING_EM = 0.22;
const CORNER_RADIUS_EM = 0.7;

/** Approximate advances of Lexend. Other scripts fall back to a system font, up to 1 em wide. */
function estimateAdvanceEm(character: string): number {
  if (" .,:;'!|·ijl".includes(character)) return 0.3;
  if ("frt()-°²".includes(character)) return 0.41;
  if ("mwMW".includes(character)) return 0.92;
  if (character >= "A" && character <= "Z") return 0.7;
  return character < "\u0800" ? 0.6 : 1;
}

export function estimateWidthEm(line: string): number {
  return [...line].reduce((widthEm, character) => widthEm + estimateAdvanceEm(character), 0);
}

/** Returns the pill's geometry, which drawing, hit testing and label placement share. */
export function measureLabel({
  lines,
  fontSizePt,
}: Pick<LabelShape, "lines" | "fontSizePt">): LabelMetrics {
  const textWidthEm = Math.max(...lines.map(estimateWidthEm));
  const middleLineIndex = (lines.length - 1) / 2;
  return {
    widthPt: (textWidthEm + 2 * HORIZONTAL_PADDING_EM) * fontSizePt,
    heightPt: (lines.length * LINE_HEIGHT_EM + 2 * VERTICAL_PADDING_EM) * fontSizePt,
    cornerRadiusPt: CORNER_RADIUS_EM * fontSizePt,
    baselinesPt: lines.map(
      (_, index) => ((index - middleLineIndex) * LINE_HEIGHT_EM + HALF_CAP_HEIGHT_EM) * fontSizePt,
    ),
  };
}
