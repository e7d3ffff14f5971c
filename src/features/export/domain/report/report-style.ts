import type { ViewSize } from "@/core/geometry/viewport";
import { COLORS } from "@/theme/tokens";
import type { PaperSize } from "../export-options";
import type { LayoutContext } from "../export-scene";
import type { TextStyle } from "../page";

/** A report's points are PDF points. */
export const PT_PER_MM = 72 / 25.4;

export const PAPER_SIZES: Readonly<Record<PaperSize, ViewSize>> = {
  A4: { widthPt: 210 * PT_PER_MM, heightPt: 297 * PT_PER_MM },
  Letter: { widthPt: 612, heightPt: 792 },
};

/** The top and bottom margins hold the running header and the footer. */
export const MARGINS_PT = { side: 42, top: 58, bottom: 64 } as const;
export const RULE_WIDTH_PT = 0.6;
export const OVERLAY_SCALE = 0.56;
export const REPORT_COLORS = COLORS.light;

export const TEXT_STYLES = {
  title: { fontName: "displaySemiBold", sizePt: 20, color: REPORT_COLORS.text },
  heading: { fontName: "displaySemiBold", sizePt: 11.5, color: REPORT_COLORS.accent },
  value: { fontName: "displaySemiBold", sizePt: 9.5, color: REPORT_COLORS.text },
  label: { fontName: "displaySemiBold", sizePt: 7.5, color: REPORT_COLORS.textSecondary },
  body: { fontName: "body", sizePt: 10, color: REPORT_COLORS.text },
  caption: { fontName: "body", sizePt: 8.5, color: REPORT_COLORS.textSecondary },
  warning: { fontName: "body", sizePt: 10, color: REPORT_COLORS.warning },
} as const satisfies Record<string, TextStyle>;

export function getContentWidthPt({ options }: LayoutContext): number {
  return PAPER_SIZES[options.paperSize].widthPt - 2 * MARGINS_PT.side;
}
