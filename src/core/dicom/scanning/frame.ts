import { computeDot, computeLength, type Vec2, type Vec3 } from "@/core/geometry/vector";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { Refusal } from "../dicom-error";
import type { SequenceKeyword } from "../dictionary";
import { parseNumber, parseNumbers, type ValueKeyword } from "../parsing/data-set";
import { findPixelRefusal, type ImageInstance } from "./image-instance";

export interface FrameGeometry {
  readonly positionMm: Vec3;
  /** The significant digits with which each coordinate of `positionMm` was written. */
  readonly positionDigitCounts: readonly number[];
  readonly orientation: VoxelGrid["orientation"];
  /** Between columns, then between rows: the reverse of PixelSpacing's order. */
  readonly spacingMm: Vec2;
  /** SliceThickness, or else SpacingBetweenSlices. Only a lone slice uses it. */
  readonly sliceExtentMm: number | null;
}

export interface Rescale {
  readonly slope: number;
  readonly intercept: number;
}

/** One image of a single-frame or multi-frame instance. */
export interface Frame {
  readonly instance: ImageInstance;
  readonly frameIndex: number;
  readonly pixelRefusal: Refusal | null;
  /** Null when position, orientation or pixel spacing is absent or invalid. */
  readonly geometry: FrameGeometry | null;
  readonly rescale: Rescale;
}

type AttributeLookup = (macro: SequenceKeyword, keyword: ValueKeyword) => string | undefined;

const ORTHONORMAL_TOLERANCE = 0.005;
const MIN_SPACING_MM = 0.0001;
const MAX_COORDINATE_MM = 1_000_000;

function isValidSpacing(spacingMm: number | null): boolean {
  return spacingMm !== null && spacingMm >= MIN_SPACING_MM && spacingMm < MAX_COORDINATE_MM;
}

function parseOrientation(text: string | undefined): FrameGeometry["orientation"] | null {
  const values = parseNumbers(text, 6);
  if (!values) return null;
  const rowDirection: Vec3 = [values[0], values[1], values[2]];
  const columnDirection: Vec3 = [values[3], values[4], values[5]];
  const deviation = Math.max(
    Math.abs(computeLength(rowDirection) - 1),
    Math.abs(computeLength(columnDirection) - 1),
    Math.abs(computeDot(rowDirection, columnDirection)),
  );
  return deviation <= ORTHONORMAL_TOLERANCE ? [...rowDirection, ...columnDirection] : null;
}

function countSignificantDigits(decimalText: string): number {
  return decimalText.replace(/^[-+0., ]+|e.*|[., ]/gi, "").length;
}

function parseGeometry(findValue: AttributeLookup): FrameGeometry | null {
  const positionText = findValue("PlanePositionSequence", "ImagePositionPatient") ?? "";
  const position = parseNumbers(positionText, 3);
  const pixelSpacing = parseNumbers(findValue("PixelMeasuresSequence", "PixelSpacing"), 2);
  const orientation = parseOrientation(
    findValue("PlaneOrientationSequence", "ImageOrientationPatient"),
  );
  if (!position?.every((value) => Math.abs(value) < MAX_COORDINATE_MM)) return null;
  if (!orientation || !pixelSpacing?.every(isValidSpacing)) return null;
  const sliceExtentsMm = [
    parseNumber(findValue("PixelMeasuresSequence", "SliceThickness")),
    parseNumber(findValue("PixelMeasuresSequence", "SpacingBetweenSlices")),
  ];
  return {
    positionMm: [position[0], position[1], position[2]],
    positionDigitCounts: positionText.split("\\").map(countSignificantDigits),
    orientation,
    spacingMm: [pixelSpacing[1], pixelSpacing[0]],
    sliceExtentMm: sliceExtentsMm.find(isValidSpacing) ?? null,
  };
}

export function createFrame(instance: ImageInstance, frameIndex: number): Frame {
  const { dataSet } = instance;
  const perFrame = dataSet.PerFrameFunctionalGroupsSequence?.[frameIndex];
  const shared = dataSet.SharedFunctionalGroupsSequence?.[0];
  // Sirona writes attributes directly in the functional group item, without the macro's sequence.
  const findValue: AttributeLookup = (macro, keyword) =>
    perFrame?.[macro]?.[0]?.[keyword] ??
    perFrame?.[keyword] ??
    shared?.[macro]?.[0]?.[keyword] ??
    shared?.[keyword] ??
    dataSet[keyword];
  const slope = parseNumber(findValue("PixelValueTransformationSequence", "RescaleSlope"));
  const intercept = parseNumber(findValue("PixelValueTransformationSequence", "RescaleIntercept"));
  return {
    instance,
    frameIndex,
    pixelRefusal: findPixelRefusal(instance),
    geometry: parseGeometry(findValue),
    rescale: { slope: slope || 1, intercept: intercept ?? 0 },
  };
}
