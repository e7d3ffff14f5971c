import type { StudySourceDetails } from "@/core/dicom/importing/study-source";
import { createDerivedSeriesAttributes } from "@/core/dicom/writing/derived-attributes";
import type { Attributes } from "@/core/dicom/writing/encode-data-set";
import { createDicomUid, encodeDicomFile } from "@/core/dicom/writing/encode-dicom-file";
import { DISCLAIMER_TITLE } from "@/core/disclaimer";
import {
  estimateEnhancedSeriesByteLength,
  writeEnhancedSeries,
} from "@/core/enhancement/series/write-enhanced-series";
import { writeBytes } from "@/core/files/file-io";
import { ServiceError } from "@/core/services";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import { yieldToEventLoop } from "@/core/tasks/time-slicer";
import { packRgbSamples } from "./encoding/rgb-samples";
import type { ExportContext } from "./export-context";
import { findStudySource, SourceUnavailableError } from "./study-source";
import { renderSheet } from "./write-image";

/** The share of the progress that reading the source's headers takes. */
const SOURCE_FRACTION = 0.1;

/** A sheet mixes planes and scales, so it has no orientation and no pixel spacing. */
const CAPTURE_ATTRIBUTES: Attributes = {
  SOPClassUID: "1.2.840.10008.5.1.4.1.1.7",
  ImageType: ["DERIVED", "SECONDARY"],
  ConversionType: "WSD",
  SeriesNumber: 9002,
  SeriesDescription: "Lamina capture",
  InstanceNumber: 1,
  PatientOrientation: "",
  // The study's label and the user's notes are in the pixels, and may name the patient.
  BurnedInAnnotation: "YES",
  SamplesPerPixel: 3,
  PhotometricInterpretation: "RGB",
  PlanarConfiguration: 0,
  BitsAllocated: 8,
  BitsStored: 8,
  HighBit: 7,
  PixelRepresentation: 0,
};

async function readSource(
  { services, scene, options }: ExportContext,
  jobOptions: JobOptions,
): Promise<StudySourceDetails | null> {
  const source = await findStudySource(
    services,
    scene.study.id,
    createStageOptions(jobOptions, 0, SOURCE_FRACTION),
  );
  if (!source && options.includesPatientDetails) throw new SourceUnavailableError(scene.study.id);
  return source;
}

/** Writes the image export's pixels as the one instance of a new series in the source study. */
export async function writeSecondaryCapture(
  context: ExportContext,
  outputPath: string,
  jobOptions: JobOptions,
): Promise<void> {
  const {
    services,
    renderer,
    scene: { study },
  } = context;
  const identity = context.options.includesPatientDetails
    ? await readSource(context, jobOptions)
    : null;
  const image = await renderSheet(context, createStageOptions(jobOptions, SOURCE_FRACTION, 1));
  const samples = await packRgbSamples(renderer.volume.root, image);
  await yieldToEventLoop();
  const fileBytes = encodeDicomFile({
    ...createDerivedSeriesAttributes(study, identity, services.device.appVersion),
    ...CAPTURE_ATTRIBUTES,
    SOPInstanceUID: createDicomUid(),
    DerivationDescription: `Views of series ${study.seriesInstanceUid}. ${DISCLAIMER_TITLE}.`,
    Columns: image.widthPx,
    Rows: image.heightPx,
    PixelData: samples,
  });
  await writeBytes(services.files, outputPath, fileBytes);
}

export async function writeEnhancedCopy(
  context: ExportContext,
  outputPath: string,
  jobOptions: JobOptions,
): Promise<void> {
  const {
    services,
    renderer,
    scene,
    options: { includesPatientDetails },
  } = context;
  const { enhancement } = scene.view;
  const byteLength = estimateEnhancedSeriesByteLength(scene.study, enhancement);
  const freeByteCount = await services.files.getFreeByteCount();
  if (byteLength > freeByteCount) {
    throw new ServiceError(
      "disk-full",
      `The series needs ${byteLength} bytes; ${freeByteCount} are free`,
    );
  }
  const source = await readSource(context, jobOptions);
  const request = { renderer, enhancement, source, includesPatientDetails, outputPath };
  await writeEnhancedSeries(services, request, createStageOptions(jobOptions, SOURCE_FRACTION, 1));
}
