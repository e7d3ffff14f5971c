import type { TextElement, TextStyle } from "./page";

/** Returns the width of one line, in points. */
export type TextMeasurer = (text: string, style: TextStyle) => number;

/** The top of a line, and the edge that it is aligned to. */
type LinePosition = { readonly topPt: number } & (
  { readonly leftPt: number } | { readonly rightPt: number }
);

const LINE_HEIGHT_EM = 1.4;
const BASELINE_EM = 1.05;
const ELLIPSIS = "…";
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const CONTROL_CHARACTERS = /\p{Cc}/gu;
const WORDS_WITH_SPACES = /\S+\s*/g;
const CHARACTERS_WITH_MARKS = /.\p{M}*/gu;

export function getLineHeightPt({ sizePt }: TextStyle): number {
  return sizePt * LINE_HEIGHT_EM;
}

export function getBaselinePt({ topPt, style }: TextElement): number {
  return topPt + style.sizePt * BASELINE_EM;
}

export function layOutLine(
  measureText: TextMeasurer,
  text: string,
  style: TextStyle,
  position: LinePosition,
): TextElement {
  const widthPt = measureText(text, style);
  const leftPt = "leftPt" in position ? position.leftPt : position.rightPt - widthPt;
  return {
    kind: "text",
    text,
    style,
    leftPt,
    topPt: position.topPt,
    widthPt,
    heightPt: getLineHeightPt(style),
  };
}

/** Yields at least one line. A word wider than `widthPt` breaks between its characters. */
export function* wrapText(
  measureText: TextMeasurer,
  text: string,
  style: TextStyle,
  widthPt: number,
): Generator<string> {
  for (const paragraph of text.normalize().split(LINE_BREAK)) {
    let line = "";
    let lineWidthPt = 0;
    for (const word of paragraph.replace(CONTROL_CHARACTERS, " ").match(WORDS_WITH_SPACES) ?? []) {
      const isTooWide = measureText(word.trimEnd(), style) > widthPt;
      for (const part of isTooWide ? (word.match(CHARACTERS_WITH_MARKS) ?? []) : [word]) {
        if (line !== "" && lineWidthPt + measureText(part.trimEnd(), style) > widthPt) {
          yield line.trimEnd();
          line = "";
          lineWidthPt = 0;
        }
        line += part;
        lineWidthPt += measureText(part, style);
      }
    }
    yield line.trimEnd();
  }
}

/** Returns as much of `text` as fits on one line. */
export function truncateText(
  measureText: TextMeasurer,
  text: string,
  style: TextStyle,
  widthPt: number,
): string {
  const [firstLine, secondLine] = wrapText(
    measureText,
    text,
    style,
    widthPt - measureText(ELLIPSIS, style),
  );
  return secondLine === undefined ? firstLine : firstLine + ELLIPSIS;
}
