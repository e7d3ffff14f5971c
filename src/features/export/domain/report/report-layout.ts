import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from "@/core/disclaimer";
import type { LayoutContext } from "../export-scene";
import { FIGURE_GAP_PT, listTileRows } from "../figure-rows";
import type { Page, PageElement } from "../page";
import { formatStudyCaption } from "../study-caption";
import { getLineHeightPt, layOutLine } from "../text-layout";
import { layOutAnnotations } from "./annotation-blocks";
import { layOutArch, layOutNerveTraces } from "./arch-blocks";
import {
  BLOCK_GAP_PT,
  createRule,
  layOutFigureRow,
  layOutHeading,
  layOutParagraph,
  type Block,
} from "./blocks";
import { paginateBlocks } from "./paginate";
import {
  getContentWidthPt,
  MARGINS_PT,
  PAPER_SIZES,
  REPORT_COLORS,
  TEXT_STYLES,
} from "./report-style";
import { layOutSegments } from "./segment-blocks";
import { layOutTitle } from "./title-blocks";
import { layOutTooth } from "./tooth-blocks";

export const REPORT_TITLE = "CBCT review report";

const HEADER_TOP_PT = 32;
/** From the bottom of the content. */
const FOOTER_OFFSET_PT = 14;

function* layOutViews(context: LayoutContext): Generator<Block> {
  const rows = listTileRows(context.scene, context.options.views);
  if (rows.length > 0) yield* layOutHeading(context, "Views");
  for (const row of rows) yield layOutFigureRow(context, row, FIGURE_GAP_PT);
}

/** The comments come first, since they are what the sender has to say. */
function* layOutBlocks(context: LayoutContext): Generator<Block> {
  const { scene, options } = context;
  yield* layOutTitle(context);
  if (options.comments.trim() !== "") {
    yield* layOutHeading(context, "Comments");
    yield* layOutParagraph(context, options.comments, TEXT_STYLES.body);
  }
  yield* layOutArch(context);
  yield* layOutViews(context);
  yield* layOutAnnotations(context);
  yield* layOutNerveTraces(context);
  yield* layOutSegments(context);
  for (const tooth of scene.document.teeth) yield* layOutTooth(context, tooth);
}

/** The running header and the disclaimer, which are the same on every page. */
function layOutMargins(
  context: LayoutContext,
  rightPt: number,
  footerTopPt: number,
): PageElement[] {
  const { measureText } = context;
  const { label, caption } = TEXT_STYLES;
  const leftPt = MARGINS_PT.side;
  const studyCaption = formatStudyCaption(context, label, getContentWidthPt(context) / 2);
  return [
    layOutLine(
      measureText,
      `Lamina · ${REPORT_TITLE}`,
      { ...label, color: REPORT_COLORS.accent },
      { leftPt, topPt: HEADER_TOP_PT },
    ),
    layOutLine(measureText, studyCaption, label, { rightPt, topPt: HEADER_TOP_PT }),
    createRule(context, HEADER_TOP_PT + getLineHeightPt(label) + BLOCK_GAP_PT),
    createRule(context, footerTopPt - BLOCK_GAP_PT),
    layOutLine(
      measureText,
      DISCLAIMER_TITLE,
      { ...label, color: REPORT_COLORS.text },
      { leftPt, topPt: footerTopPt },
    ),
    layOutLine(measureText, DISCLAIMER_TEXT, caption, {
      leftPt,
      topPt: footerTopPt + getLineHeightPt(label),
    }),
  ];
}

export async function layOutReport(context: LayoutContext, signal?: AbortSignal): Promise<Page[]> {
  const size = PAPER_SIZES[context.options.paperSize];
  const rightPt = size.widthPt - MARGINS_PT.side;
  const bottomPt = size.heightPt - MARGINS_PT.bottom;
  const footerTopPt = bottomPt + FOOTER_OFFSET_PT;
  const contents = await paginateBlocks(
    layOutBlocks(context),
    { topPt: MARGINS_PT.top, bottomPt },
    signal,
  );
  const margins = layOutMargins(context, rightPt, footerTopPt);
  return contents.map((content, pageIndex) => {
    const text = `Page ${pageIndex + 1} of ${contents.length}`;
    const pageNumber = layOutLine(context.measureText, text, TEXT_STYLES.label, {
      rightPt,
      topPt: footerTopPt,
    });
    return {
      ...size,
      backgroundColor: REPORT_COLORS.surface,
      elements: [...content, ...margins, pageNumber],
    };
  });
}
