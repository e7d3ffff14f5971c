import { countVoxels, type VoxelGrid } from "@/core/geometry/voxel-grid";
import type { Refusal } from "../dicom-error";
import { MAX_DIMENSION } from "../import-limits";
import { parseDate } from "../parsing/data-set";
import { decodeText, REPLACEMENT_CHARACTER } from "../parsing/text-decoding";
import type { Frame } from "./frame";
import { isDerivedImage } from "./frame-groups";
import { parsePatientDetails, type PatientDetails } from "./patient-details";
import { validateStack } from "./validate-stack";

interface SeriesSummary {
  readonly studyInstanceUid: string;
  readonly seriesInstanceUid: string;
  readonly patient: PatientDetails;
  /** SeriesDescription. It is free text that may name the patient: never store or log it. */
  readonly description: string;
  readonly acquisitionDate: string | null;
  readonly isDerived: boolean;
  /** In an accepted series, in ascending order along the slice normal. */
  readonly frames: readonly Frame[];
}

export interface AcceptedSeries extends SeriesSummary {
  readonly outcome: "accept";
  readonly grid: VoxelGrid;
}

export interface RejectedSeries extends SeriesSummary {
  readonly outcome: "reject";
  readonly refusal: Refusal;
}

/** The frames of one DICOM series that share an orientation and a pixel format. */
export type Series = AcceptedSeries | RejectedSeries;

function summarizeFrames(frames: readonly Frame[]): SeriesSummary {
  const { dataSet } = frames[0].instance;
  const description = decodeText(dataSet.SeriesDescription ?? "", dataSet.SpecificCharacterSet);
  return {
    studyInstanceUid: dataSet.StudyInstanceUID ?? "",
    seriesInstanceUid: dataSet.SeriesInstanceUID ?? "",
    patient: parsePatientDetails(dataSet),
    description: description.includes(REPLACEMENT_CHARACTER) ? "" : description,
    acquisitionDate:
      parseDate(dataSet.AcquisitionDate) ??
      parseDate(dataSet.AcquisitionDateTime) ??
      parseDate(dataSet.StudyDate) ??
      parseDate(dataSet.SeriesDate),
    isDerived: isDerivedImage(dataSet),
    frames,
  };
}

export function rejectFrames(frames: readonly Frame[], refusal: Refusal): RejectedSeries {
  return { ...summarizeFrames(frames), outcome: "reject", refusal };
}

/** True for a multi-frame file that gives all of its frames the same position. */
function hasSinglePosition(frames: readonly Frame[]): boolean {
  const { instance, geometry } = frames[0];
  if (instance.frameCount === 1 || frames.length === 1) return false;
  const position = geometry?.positionMm.join();
  return frames.every((frame) => frame.geometry?.positionMm.join() === position);
}

function validateSeries(frames: readonly Frame[]): Series {
  const pixelRefusal = frames.find((frame) => frame.pixelRefusal)?.pixelRefusal;
  if (pixelRefusal) return rejectFrames(frames, pixelRefusal);
  if (frames.length > MAX_DIMENSION) return rejectFrames(frames, { reason: "exceeds-limits" });
  const geometries = frames.map((frame) => frame.geometry);
  if (!geometries.every((geometry) => geometry !== null)) {
    return rejectFrames(frames, { reason: "missing-geometry" });
  }
  if (hasSinglePosition(frames)) {
    return rejectFrames(frames, { reason: "missing-geometry", variant: "single-position" });
  }
  const stack = validateStack(geometries);
  if ("reason" in stack) return rejectFrames(frames, stack);

  const { positionMm, orientation, spacingMm } = geometries[stack.sliceOrder[0]];
  const { columnCount, rowCount } = frames[0].instance.format;
  return {
    ...summarizeFrames(stack.sliceOrder.map((index) => frames[index])),
    outcome: "accept",
    grid: {
      dims: [columnCount, rowCount, frames.length],
      spacingMm: [...spacingMm, stack.sliceSpacingMm],
      originMm: positionMm,
      orientation,
    },
  };
}

/** Validates one group of frames. Multi-frame files that do not stack are each a volume. */
export function createSeries(frames: readonly Frame[]): Series[] {
  const series = validateSeries(frames);
  if (series.outcome === "accept") return [series];
  const framesByFile = new Map<Frame["instance"] | null, Frame[]>();
  for (const frame of frames) {
    const multiFrameInstance = frame.instance.frameCount > 1 ? frame.instance : null;
    const fileFrames = framesByFile.get(multiFrameInstance) ?? [];
    fileFrames.push(frame);
    framesByFile.set(multiFrameInstance, fileFrames);
  }
  return framesByFile.size === 1 ? [series] : [...framesByFile.values()].map(validateSeries);
}

export function isVolume(series: Series): boolean {
  return series.outcome === "accept" && series.frames.length > 1;
}

/** Ranks original volumes, derived volumes, lone slices, then refusals; larger first within each. */
export function compareSeries(a: Series, b: Series): number {
  const getSize = (series: Series): number =>
    series.outcome === "accept" ? countVoxels(series.grid) : series.frames.length;
  return (
    Number(b.outcome === "accept") - Number(a.outcome === "accept") ||
    Number(b.frames.length > 1) - Number(a.frames.length > 1) ||
    Number(a.isDerived) - Number(b.isDerived) ||
    getSize(b) - getSize(a)
  );
}
