import { PDFDocument, PrintScaling } from "@cantoo/pdf-lib";
import { writeBytes } from "@/core/files/file-io";
import type { JobOptions } from "@/core/tasks/job-options";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { FONT_FAMILIES } from "@/theme/tokens";
import type { FontName } from "../../domain/page";
import { layOutReport, REPORT_TITLE } from "../../domain/report/report-layout";
import type { ExportContext } from "../export-context";
import { addElement } from "./pdf-elements";
import { createPdfFont, type PdfFont } from "./pdf-font";

/** pdf-lib copies each stream byte by byte, so it must yield after every object. */
const SAVE_OPTIONS = { objectsPerTick: 1, useObjectStreams: false };

async function createDocument(appVersion: string): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(REPORT_TITLE);
  pdf.setCreator(`Lamina ${appVersion}`);
  pdf.setLanguage("en-US");
  // A print dialog otherwise shrinks the page to fit, and the sections are no longer 1:1.
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  return pdf;
}

export async function writeReport(
  context: ExportContext,
  outputPath: string,
  { signal, onProgress }: JobOptions,
): Promise<void> {
  const { services, renderer, fonts } = context;
  const pages = await layOutReport(context, signal);
  const pdf = await createDocument(services.device.appVersion);
  const pdfFonts = new Map<FontName, PdfFont>();
  const getPdfFont = (fontName: FontName): PdfFont => {
    const font = pdfFonts.get(fontName) ?? createPdfFont(pdf.context, FONT_FAMILIES[fontName]);
    pdfFonts.set(fontName, font);
    return font;
  };

  const figureCount = pages.flatMap(({ elements }) =>
    elements.filter(({ kind }) => kind === "figure"),
  ).length;
  let drawnFigureCount = 0;
  const yieldIfDue = createTimeSlicer(signal);
  for (const { widthPt, heightPt, elements } of pages) {
    const target = { renderer, fonts, getPdfFont, pdfPage: pdf.addPage([widthPt, heightPt]) };
    for (const element of elements) {
      await addElement(target, element);
      // Saving counts as one more figure.
      if (element.kind === "figure") onProgress?.(++drawnFigureCount / (figureCount + 1));
      await yieldIfDue();
    }
  }

  for (const [fontName, font] of pdfFonts) {
    const { fileBytes } = fonts.faces[fontName];
    font.embedFile(new Uint8Array(await services.codecs.deflateZlib(fileBytes)), fileBytes.length);
  }
  await writeBytes(services.files, outputPath, await pdf.save(SAVE_OPTIONS));
}
