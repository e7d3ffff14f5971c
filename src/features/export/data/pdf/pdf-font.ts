/**
 * Embeds a TrueType font with the glyph numbers and widths that Skia reports. pdf-lib's own
 * `embedFont` parses and shapes in JavaScript, which takes longer than one task may.
 */
import { PDFHexString, PDFString, type PDFContext, type PDFRef } from "@cantoo/pdf-lib";
import type { Glyph } from "../drawing/draw-text";

const NONSYMBOLIC_FLAG = 32;
/** Approximate, since a reader uses these only for selection boxes and for a font that is not embedded. */
const DESCRIPTOR_METRICS = {
  FontBBox: [-700, -500, 2500, 1300],
  ItalicAngle: 0,
  Ascent: 950,
  Descent: -250,
  CapHeight: 700,
  StemV: 80,
};

const TO_UNICODE_START = `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <0000> <ffff> endcodespacerange`;
const TO_UNICODE_END = "endcmap CMapName currentdict /CMap defineresource pop end end";

export interface PdfFont {
  readonly ref: PDFRef;
  encodeGlyphs(glyphs: readonly Glyph[]): PDFHexString;
  /** Writes the object that `ref` refers to. Call it once, after the last `encodeGlyphs`. */
  embedFile(zlibBytes: Uint8Array, fileByteLength: number): void;
}

function formatHex16(value: number): string {
  return value.toString(16).padStart(4, "0");
}

/** The map from glyphs to characters, by which a reader searches and copies text. */
function formatToUnicodeMap(glyphs: readonly Glyph[]): string {
  const entries = glyphs.map(({ id, character }) => {
    const codeUnits = character.split("").map((unit) => formatHex16(unit.charCodeAt(0)));
    return `1 beginbfchar <${formatHex16(id)}> <${codeUnits.join("")}> endbfchar`;
  });
  return [TO_UNICODE_START, ...entries, TO_UNICODE_END].join("\n");
}

export function createPdfFont(context: PDFContext, postScriptName: string): PdfFont {
  const ref = context.nextRef();
  const usedGlyphs = new Map<number, Glyph>();
  return {
    ref,
    encodeGlyphs(glyphs) {
      for (const glyph of glyphs) usedGlyphs.set(glyph.id, glyph);
      return PDFHexString.of(glyphs.map(({ id }) => formatHex16(id)).join(""));
    },
    embedFile(zlibBytes, fileByteLength) {
      const glyphs = [...usedGlyphs.values()];
      const descriptor = context.obj({
        ...DESCRIPTOR_METRICS,
        Type: "FontDescriptor",
        FontName: postScriptName,
        Flags: NONSYMBOLIC_FLAG,
        FontFile2: context.register(
          context.stream(zlibBytes, { Filter: "FlateDecode", Length1: fileByteLength }),
        ),
      });
      const descendant = context.obj({
        Type: "Font",
        Subtype: "CIDFontType2",
        BaseFont: postScriptName,
        CIDSystemInfo: {
          Registry: PDFString.of("Adobe"),
          Ordering: PDFString.of("Identity"),
          Supplement: 0,
        },
        CIDToGIDMap: "Identity",
        FontDescriptor: context.register(descriptor),
        W: glyphs.flatMap(({ id, advance }) => [id, [advance]]),
      });
      const font = context.obj({
        Type: "Font",
        Subtype: "Type0",
        BaseFont: postScriptName,
        Encoding: "Identity-H",
        DescendantFonts: [context.register(descendant)],
        ToUnicode: context.register(context.stream(formatToUnicodeMap(glyphs))),
      });
      context.assign(ref, font);
    },
  };
}
