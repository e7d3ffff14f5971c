/** Translates each `PageElement` to PDF, whose y axis points up from the bottom of the page. */
import {
  beginText,
  BlendMode,
  endMarkedContent,
  endText,
  moveText,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  rgb,
  setFillingRgbColor,
  setFontAndSize,
  showText,
  type PDFPage,
} from "@cantoo/pdf-lib";
import { parseColor } from "@/core/gpu/color";
import type { FigureElement, FontName, Frame, PageElement, TextElement } from "../../domain/page";
import { getBaselinePt } from "../../domain/text-layout";
import { findGlyphs, type Glyph } from "../drawing/draw-text";
import { createRaster, rasterizeToJpeg, type DrawingContext } from "../drawing/rasterize-page";
import type { PdfFont } from "./pdf-font";

const PT_PER_INCH = 72;
const FIGURE_DPI = 240;
const TEXT_DPI = 400;
/** Room for the marks that some scripts stack above and below a line. */
const TEXT_IMAGE_MARGIN_PT = 4;
const WHITE = "#FFFFFF";

export interface PdfTarget extends DrawingContext {
  readonly pdfPage: PDFPage;
  readonly getPdfFont: (fontName: FontName) => PdfFont;
}

function convertFrame(
  pdfPage: PDFPage,
  { leftPt, topPt, widthPt, heightPt }: Frame,
): Record<"x" | "y" | "width" | "height", number> {
  return { x: leftPt, y: pdfPage.getHeight() - topPt - heightPt, width: widthPt, height: heightPt };
}

/** Draws `element` with Skia. The image is a JPEG, which pdf-lib embeds without decoding it. */
async function addImage(target: PdfTarget, element: FigureElement | TextElement): Promise<void> {
  const isText = element.kind === "text";
  const marginPt = isText ? TEXT_IMAGE_MARGIN_PT : 0;
  const size = {
    widthPt: element.widthPt + 2 * marginPt,
    heightPt: element.heightPt + 2 * marginPt,
  };
  const page = {
    ...size,
    backgroundColor: WHITE,
    elements: [{ ...element, leftPt: marginPt, topPt: marginPt }],
  };
  const longSidePx =
    (Math.max(size.widthPt, size.heightPt) / PT_PER_INCH) * (isText ? TEXT_DPI : FIGURE_DPI);
  const { pdfPage } = target;
  pdfPage.drawImage(
    await pdfPage.doc.embedJpg(await rasterizeToJpeg(target, createRaster(page, longSidePx))),
    {
      ...convertFrame(pdfPage, {
        ...size,
        leftPt: element.leftPt - marginPt,
        topPt: element.topPt - marginPt,
      }),
      // Multiplying makes the white around the text transparent.
      blendMode: isText ? BlendMode.Multiply : undefined,
    },
  );
}

function addGlyphs(
  { pdfPage, getPdfFont }: PdfTarget,
  element: TextElement,
  glyphs: readonly Glyph[],
): void {
  const { fontName, sizePt, color } = element.style;
  const font = getPdfFont(fontName);
  pdfPage.node.setFontDictionary(PDFName.of(fontName), font.ref);
  pdfPage.pushOperators(
    beginText(),
    setFillingRgbColor(...parseColor(color)),
    setFontAndSize(fontName, sizePt),
    moveText(element.leftPt, pdfPage.getHeight() - getBaselinePt(element)),
    showText(font.encodeGlyphs(glyphs)),
    endText(),
  );
}

/** Sets a space that stands for the whole line when a reader searches, copies or speaks the page. */
function addReplacementText(target: PdfTarget, element: TextElement): void {
  const properties = target.pdfPage.doc.context.obj({
    ActualText: PDFHexString.fromText(element.text),
  });
  target.pdfPage.pushOperators(
    PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [
      PDFName.of("Span"),
      properties.toString(),
    ]),
  );
  addGlyphs(target, element, findGlyphs(target.fonts, " ", element.style.fontName) ?? []);
  target.pdfPage.pushOperators(endMarkedContent());
}

async function addText(target: PdfTarget, element: TextElement): Promise<void> {
  const glyphs = findGlyphs(target.fonts, element.text, element.style.fontName);
  if (glyphs) return addGlyphs(target, element, glyphs);
  await addImage(target, element);
  addReplacementText(target, element);
}

export async function addElement(target: PdfTarget, element: PageElement): Promise<void> {
  switch (element.kind) {
    case "text":
      return addText(target, element);
    case "figure":
      return addImage(target, element);
    case "rectangle":
      return target.pdfPage.drawRectangle({
        ...convertFrame(target.pdfPage, element),
        color: rgb(...parseColor(element.color)),
      });
  }
}
