import type { LayoutContext } from "../export-scene";
import { createRectangle, moveDown, type PageElement, type TextStyle } from "../page";
import { getLineHeightPt, layOutLine, wrapText } from "../text-layout";
import { BLOCK_GAP_PT, createRule, getContentFrame, type Block } from "./blocks";
import { getContentWidthPt, MARGINS_PT, REPORT_COLORS, TEXT_STYLES } from "./report-style";

const CELL_INSET_PT = 6;
const ROW_PADDING_PT = 3.5;
const LINE_HEIGHT_PT = getLineHeightPt(TEXT_STYLES.body);
const SWATCH_SIZE_PT = 9;
const SWATCH_BORDER_PT = 0.5;
/** A row of more lines than this may continue on the next page. */
const MAX_UNBROKEN_LINE_COUNT = 4;

export interface TableColumn {
  readonly title: string;
  /** Of the content's width. */
  readonly widthFraction: number;
  readonly style?: TextStyle;
}

export type TableCell = string | { readonly swatchColor: string };

interface PlacedColumn extends TableColumn {
  readonly leftPt: number;
  readonly widthPt: number;
}

function placeColumns(context: LayoutContext, columns: readonly TableColumn[]): PlacedColumn[] {
  let edgePt: number = MARGINS_PT.side;
  return columns.map((column) => {
    const leftPt = edgePt + CELL_INSET_PT;
    edgePt += column.widthFraction * getContentWidthPt(context);
    return { ...column, leftPt, widthPt: edgePt - leftPt };
  });
}

/** The border keeps a pale color visible on white paper. */
function layOutSwatch(color: string, leftPt: number): PageElement[] {
  const createSquare = (insetPt: number, fillColor: string): PageElement => {
    const sidePt = SWATCH_SIZE_PT - 2 * insetPt;
    const topPt = (LINE_HEIGHT_PT - sidePt) / 2;
    return createRectangle(
      { leftPt: leftPt + insetPt, topPt, widthPt: sidePt, heightPt: sidePt },
      fillColor,
    );
  };
  return [createSquare(0, REPORT_COLORS.textSecondary), createSquare(SWATCH_BORDER_PT, color)];
}

/** Returns the elements of each of the cell's lines. */
function layOutCell(
  { measureText }: LayoutContext,
  cell: TableCell,
  { leftPt, widthPt, style = TEXT_STYLES.body }: PlacedColumn,
): PageElement[][] {
  if (typeof cell !== "string") return [layOutSwatch(cell.swatchColor, leftPt)];
  // Smaller text moves down to the baseline of the body text.
  const topPt = TEXT_STYLES.body.sizePt - style.sizePt;
  return Array.from(wrapText(measureText, cell.trim(), style, widthPt), (text) => [
    layOutLine(measureText, text, style, { leftPt, topPt }),
  ]);
}

function layOutHeader(context: LayoutContext, columns: readonly PlacedColumn[]): Block {
  const heightPt = getLineHeightPt(TEXT_STYLES.label) + 2 * ROW_PADDING_PT;
  const background = createRectangle(
    getContentFrame(context, 0, heightPt),
    REPORT_COLORS.surfaceMuted,
  );
  const titles = columns.map(({ title, leftPt }) =>
    layOutLine(context.measureText, title, TEXT_STYLES.label, { leftPt, topPt: ROW_PADDING_PT }),
  );
  return {
    heightPt,
    elements: [background, ...titles],
    gapBeforePt: BLOCK_GAP_PT,
    keepsWithNext: true,
  };
}

function* layOutRow(
  context: LayoutContext,
  cells: readonly TableCell[],
  columns: readonly PlacedColumn[],
): Generator<Block> {
  const cellLines = cells.map((cell, index) => layOutCell(context, cell, columns[index]));
  const lineCount = Math.max(...cellLines.map((lines) => lines.length));
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
    const isLast = lineIndex === lineCount - 1;
    const topPt = lineIndex === 0 ? ROW_PADDING_PT : 0;
    const heightPt = topPt + LINE_HEIGHT_PT + (isLast ? ROW_PADDING_PT : 0);
    const elements = moveDown(
      cellLines.flatMap((lines) => lines[lineIndex] ?? []),
      topPt,
    );
    if (isLast) elements.push(createRule(context, heightPt));
    yield { heightPt, elements, keepsWithNext: !isLast && lineCount <= MAX_UNBROKEN_LINE_COUNT };
  }
}

/** Cells wrap, and the header repeats on every page. */
export function* layOutTable(
  context: LayoutContext,
  columns: readonly TableColumn[],
  rows: Iterable<readonly TableCell[]>,
): Generator<Block> {
  const placedColumns = placeColumns(context, columns);
  const header = layOutHeader(context, placedColumns);
  yield header;
  for (const cells of rows) {
    for (const block of layOutRow(context, cells, placedColumns))
      yield { ...block, continuationHeader: header };
  }
}
