/** A sheet is rows of figures over a footer: an image, a secondary capture or a video frame. */
import { DISCLAIMER_TITLE } from "@/core/disclaimer";
import type { ViewSize } from "@/core/geometry/viewport";
import { COLORS } from "@/theme/tokens";
import type { LayoutContext } from "./export-scene";
import { FIGURE_GAP_PT, layOutFigures, listSheetRows, type FigureRow } from "./figure-rows";
import type { Page, PageElement, TextStyle } from "./page";
import { formatStudyCaption } from "./study-caption";
import { getLineHeightPt, layOutLine } from "./text-layout";

/** The widths set the size of labels relative to the image. */
const SINGLE_FIGURE_WIDTH_PT = 720;
const MULTIPLE_FIGURE_WIDTH_PT = 960;
const SQUARE_SIZE: ViewSize = { widthPt: 512, heightPt: 512 };
const FOOTER_HEIGHT_PT = 24;
const FOOTER_INSET_PT = 10;
const CAPTION_STYLE: TextStyle = { fontName: "displayMedium", sizePt: 10, color: COLORS.dark.text };
const DISCLAIMER_STYLE: TextStyle = { ...CAPTION_STYLE, color: COLORS.dark.textSecondary };

function layOutFooter(context: LayoutContext, { widthPt, heightPt }: ViewSize): PageElement[] {
  const { measureText } = context;
  const topPt = heightPt - (FOOTER_HEIGHT_PT + FIGURE_GAP_PT + getLineHeightPt(CAPTION_STYLE)) / 2;
  const disclaimer = layOutLine(measureText, DISCLAIMER_TITLE, DISCLAIMER_STYLE, {
    topPt,
    rightPt: widthPt - FOOTER_INSET_PT,
  });
  const caption = formatStudyCaption(
    context,
    CAPTION_STYLE,
    disclaimer.leftPt - 2 * FOOTER_INSET_PT,
  );
  return [
    layOutLine(measureText, caption, CAPTION_STYLE, { topPt, leftPt: FOOTER_INSET_PT }),
    disclaimer,
  ];
}

function getHeightPerWidth(rows: readonly FigureRow[]): number {
  return rows.reduce((sum, { aspectRatio }) => sum + 1 / aspectRatio, 0);
}

/** Stretches `rows` to fill `size`. */
function layOutRows(context: LayoutContext, rows: readonly FigureRow[], size: ViewSize): Page {
  const scalePt = (size.heightPt - FOOTER_HEIGHT_PT) / getHeightPerWidth(rows);
  const figures = rows.flatMap((row, rowIndex) => {
    const topPt = scalePt * getHeightPerWidth(rows.slice(0, rowIndex));
    const heightPt = scalePt / row.aspectRatio - FIGURE_GAP_PT;
    return layOutFigures(row.figures, { leftPt: 0, topPt, widthPt: size.widthPt, heightPt }, 1);
  });
  return {
    ...size,
    backgroundColor: COLORS.dark.surface,
    elements: [...figures, ...layOutFooter(context, size)],
  };
}

/** Lays out the chosen views, of which there is at least one. */
export function layOutSheet(context: LayoutContext): Page {
  const rows = listSheetRows(context.scene, context.options.views);
  const figureCount = rows.flatMap(({ figures }) => figures).length;
  const widthPt = figureCount === 1 ? SINGLE_FIGURE_WIDTH_PT : MULTIPLE_FIGURE_WIDTH_PT;
  return layOutRows(context, rows, {
    widthPt,
    heightPt: widthPt * getHeightPerWidth(rows) + FOOTER_HEIGHT_PT,
  });
}

export function layOutSquareSheet(context: LayoutContext, rows: readonly FigureRow[]): Page {
  return layOutRows(context, rows, SQUARE_SIZE);
}
