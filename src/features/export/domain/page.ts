/**
 * The layout model of every export. An image, a video frame, a capture and a report page are each a
 * `Page`, which Skia draws and which the PDF writer translates.
 */
import type { ViewSize } from "@/core/geometry/viewport";
import type { ViewContent } from "@/core/scene/scene";

export type FontName = "displayMedium" | "displaySemiBold" | "body";

export interface TextStyle {
  readonly fontName: FontName;
  readonly sizePt: number;
  readonly color: string;
}

/** Measured from the page's top-left corner. */
export interface Frame extends ViewSize {
  readonly leftPt: number;
  readonly topPt: number;
}

/** One view of the study, built for the size at which it is drawn. */
export type Figure = (size: ViewSize) => ViewContent;

/** One line of text. */
export interface TextElement extends Frame {
  readonly kind: "text";
  readonly text: string;
  readonly style: TextStyle;
}

export interface RectangleElement extends Frame {
  readonly kind: "rectangle";
  readonly color: string;
}

export interface FigureElement extends Frame {
  readonly kind: "figure";
  readonly buildContent: Figure;
  /** Page points per view point. Below 1, labels and lines are finer than in a pane. */
  readonly overlayScale: number;
}

export type PageElement = TextElement | RectangleElement | FigureElement;

export interface Page extends ViewSize {
  readonly backgroundColor: string;
  readonly elements: readonly PageElement[];
}

export function createRectangle(frame: Frame, color: string): RectangleElement {
  return { kind: "rectangle", ...frame, color };
}

export function moveDown(elements: readonly PageElement[], distancePt: number): PageElement[] {
  return elements.map((element) => ({ ...element, topPt: element.topPt + distancePt }));
}
