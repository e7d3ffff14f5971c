import type { LayoutContext } from "../export-scene";
import { getColumnWidthPt, layOutFigures, splitIntoRows, type FigureRow } from "../figure-rows";
import {
  createRectangle,
  type Figure,
  type Frame,
  type PageElement,
  type TextStyle,
} from "../page";
import { getLineHeightPt, layOutLine, truncateText, wrapText } from "../text-layout";
import {
  getContentWidthPt,
  MARGINS_PT,
  OVERLAY_SCALE,
  REPORT_COLORS,
  RULE_WIDTH_PT,
  TEXT_STYLES,
} from "./report-style";

export const BLOCK_GAP_PT = 5;
const SECTION_GAP_PT = 16;
const CAPTION_GAP_PT = 2;
const CAPTION_STYLE: TextStyle = { ...TEXT_STYLES.caption, color: REPORT_COLORS.text };
const NUMBER_STYLE: TextStyle = { ...TEXT_STYLES.heading, sizePt: CAPTION_STYLE.sizePt };

/** A strip across a report that is never split. Its elements' `topPt` is measured from its own top. */
export interface Block {
  readonly heightPt: number;
  readonly elements: readonly PageElement[];
  /** Dropped at the top of a page. */
  readonly gapBeforePt?: number;
  readonly keepsWithNext?: boolean;
  /** Repeated above this block when it starts a page. */
  readonly continuationHeader?: Block;
}

export interface NumberedFigure {
  readonly number: number;
  readonly caption: string;
  readonly figure: Figure;
}

export function getContentFrame(context: LayoutContext, topPt: number, heightPt: number): Frame {
  return { leftPt: MARGINS_PT.side, topPt, widthPt: getContentWidthPt(context), heightPt };
}

export function createRule(context: LayoutContext, topPt: number): PageElement {
  return createRectangle(getContentFrame(context, topPt, RULE_WIDTH_PT), REPORT_COLORS.border);
}

/** Yields a block for each line, so that the text can continue on the next page. */
export function* layOutParagraph(
  context: LayoutContext,
  text: string,
  style: TextStyle,
  { gapBeforePt, keepsWithNext }: Pick<Block, "gapBeforePt" | "keepsWithNext"> = {},
): Generator<Block> {
  let gapPt = gapBeforePt;
  for (const lineText of wrapText(
    context.measureText,
    text.trim(),
    style,
    getContentWidthPt(context),
  )) {
    const line = layOutLine(context.measureText, lineText, style, {
      leftPt: MARGINS_PT.side,
      topPt: 0,
    });
    yield { heightPt: line.heightPt, elements: [line], gapBeforePt: gapPt, keepsWithNext };
    gapPt = 0;
  }
}

export function* layOutHeading(
  context: LayoutContext,
  title: string,
  caption?: string,
): Generator<Block> {
  yield* layOutParagraph(context, title, TEXT_STYLES.heading, {
    gapBeforePt: SECTION_GAP_PT,
    keepsWithNext: true,
  });
  if (caption)
    yield* layOutParagraph(context, caption, TEXT_STYLES.caption, { keepsWithNext: true });
}

export function layOutFigureRow(
  context: LayoutContext,
  { figures, aspectRatio }: FigureRow,
  gapBeforePt = BLOCK_GAP_PT,
): Block {
  const heightPt = getContentWidthPt(context) / aspectRatio;
  return {
    heightPt,
    gapBeforePt,
    elements: layOutFigures(figures, getContentFrame(context, 0, heightPt), OVERLAY_SCALE),
  };
}

function layOutCaption(
  { measureText }: LayoutContext,
  { number, caption }: NumberedFigure,
  figureFrame: Frame,
): PageElement[] {
  const topPt = figureFrame.heightPt + CAPTION_GAP_PT;
  const numberLine = layOutLine(measureText, `${number}`, NUMBER_STYLE, {
    leftPt: figureFrame.leftPt,
    topPt,
  });
  const indentPt = numberLine.widthPt + BLOCK_GAP_PT;
  const text = truncateText(measureText, caption, CAPTION_STYLE, figureFrame.widthPt - indentPt);
  return [
    numberLine,
    layOutLine(measureText, text, CAPTION_STYLE, { leftPt: figureFrame.leftPt + indentPt, topPt }),
  ];
}

/** `aspectRatio` is the width of one figure over its height. */
export function* layOutFigureGrid(
  context: LayoutContext,
  numberedFigures: readonly NumberedFigure[],
  { columnCount, aspectRatio }: { readonly columnCount: number; readonly aspectRatio: number },
): Generator<Block> {
  const frame = getContentFrame(
    context,
    0,
    getColumnWidthPt(getContentWidthPt(context), columnCount) / aspectRatio,
  );
  for (const row of splitIntoRows(numberedFigures, columnCount)) {
    const figures = layOutFigures(
      row.map(({ figure }) => figure),
      frame,
      OVERLAY_SCALE,
      columnCount,
    );
    yield {
      heightPt: frame.heightPt + CAPTION_GAP_PT + getLineHeightPt(CAPTION_STYLE),
      gapBeforePt: BLOCK_GAP_PT,
      elements: [
        ...figures,
        ...row.flatMap((entry, index) => layOutCaption(context, entry, figures[index])),
      ],
    };
  }
}
