/**
 * A line that its font covers is set one glyph a character, without kerning, exactly as the PDF sets
 * it. Any other line goes through Skia's paragraph engine, which shapes it with the system's fonts.
 */
import type { SkCanvas, SkParagraph } from "@shopify/react-native-skia";
import type { Vec2 } from "@/core/geometry/vector";
import { FONT_FAMILIES } from "@/theme/tokens";
import type { FontName, TextStyle } from "../../domain/page";
import { UNITS_PER_EM, type FontLibrary } from "./fonts";
import { drawWithPaint } from "./paint";

const MISSING_GLYPH_ID = 0;
/** Combining marks and format controls, which only a shaper can place. */
const SHAPED_CHARACTER = /[\p{M}\p{Cf}]/u;
const UNLIMITED_WIDTH_PT = 1e6;

export interface Glyph {
  readonly id: number;
  readonly character: string;
  /** In `UNITS_PER_EM`. */
  readonly advance: number;
}

/** Returns null when `text` needs shaping or another font. */
export function findGlyphs(
  { faces }: FontLibrary,
  text: string,
  fontName: FontName,
): Glyph[] | null {
  if (text === "") return [];
  const { font } = faces[fontName];
  const ids = font.getGlyphIDs(text);
  if (ids.includes(MISSING_GLYPH_ID) || SHAPED_CHARACTER.test(text)) return null;
  const advances = font.getGlyphWidths(ids);
  return Array.from(text, (character, index) => ({
    id: ids[index],
    character,
    advance: advances[index],
  }));
}

/** The caller disposes of the paragraph. A builder has no `dispose` on the phone. */
function createParagraph(
  { skia, provider }: FontLibrary,
  text: string,
  style: TextStyle,
): SkParagraph {
  const textStyle = {
    fontFamilies: [FONT_FAMILIES[style.fontName], FONT_FAMILIES.body],
    fontSize: style.sizePt,
    color: skia.Color(style.color),
  };
  const paragraph = skia.ParagraphBuilder.Make({ textStyle }, provider).addText(text).build();
  paragraph.layout(UNLIMITED_WIDTH_PT);
  return paragraph;
}

export function measureTextWidthPt(fonts: FontLibrary, text: string, style: TextStyle): number {
  const glyphs = findGlyphs(fonts, text, style.fontName);
  if (glyphs)
    return (glyphs.reduce((sum, { advance }) => sum + advance, 0) * style.sizePt) / UNITS_PER_EM;
  const paragraph = createParagraph(fonts, text, style);
  const widthPt = paragraph.getMaxIntrinsicWidth();
  paragraph.dispose();
  return widthPt;
}

export function drawText(
  fonts: FontLibrary,
  canvas: SkCanvas,
  text: string,
  style: TextStyle,
  [leftPt, baselinePt]: Vec2,
): void {
  if (!findGlyphs(fonts, text, style.fontName)) {
    const paragraph = createParagraph(fonts, text, style);
    const [line] = paragraph.getLineMetrics();
    if (line) paragraph.paint(canvas, leftPt, baselinePt - line.baseline);
    paragraph.dispose();
    return;
  }
  canvas.save();
  canvas.translate(leftPt, baselinePt);
  canvas.scale(style.sizePt / UNITS_PER_EM, style.sizePt / UNITS_PER_EM);
  drawWithPaint(fonts.skia, style.color, (paint) =>
    canvas.drawText(text, 0, 0, paint, fonts.faces[style.fontName].font),
  );
  canvas.restore();
}
