import { computeDistance, computeDot, translatePoint, type Vec3 } from "@/core/geometry/vector";
import { getGridAxes } from "@/core/geometry/voxel-grid";
import type { Refusal } from "../dicom-error";
import type { FrameGeometry } from "./frame";

export interface RegularStack {
  /** Indices of the frames, in ascending order along the slice normal. */
  readonly sliceOrder: readonly number[];
  readonly sliceSpacingMm: number;
}

/** Fractions of the slice spacing. */
const SPACING_TOLERANCE = 0.01;
const MAX_ROUNDING_TOLERANCE = 0.1;
/** A slice may lie off the normal by a fraction of a pixel, or of its distance along the normal. */
const SHEAR_TOLERANCE_PX = 0.25;
const SHEAR_TOLERANCE_RATIO = 0.002;
const SAME_POSITION_TOLERANCE_MM = 0.0001;
const FLOAT_ERROR_MM = 1e-9;

/** Returns the most by which rounding the written positions can change a gap along `normal`. */
function computeRoundingMm(frames: readonly FrameGeometry[], normal: Vec3): number {
  return normal.reduce((roundingMm, component, axis) => {
    const magnitudeMm = Math.max(...frames.map((frame) => Math.abs(frame.positionMm[axis])));
    const digitCount = Math.max(...frames.map((frame) => frame.positionDigitCounts[axis]));
    const lastDigitMm = 10 ** (Math.floor(Math.log10(magnitudeMm)) + 1 - digitCount);
    return roundingMm + Math.abs(component) * lastDigitMm;
  }, 0);
}

function isSheared(frames: readonly FrameGeometry[], normal: Vec3): boolean {
  const { positionMm: originMm, spacingMm } = frames[0];
  const originOffsetMm = computeDot(originMm, normal);
  const minToleranceMm = Math.min(...spacingMm) * SHEAR_TOLERANCE_PX;
  return frames.some(({ positionMm }) => {
    const distanceMm = computeDot(positionMm, normal) - originOffsetMm;
    const shiftMm = computeDistance(positionMm, translatePoint(originMm, normal, distanceMm));
    return shiftMm > Math.max(minToleranceMm, Math.abs(distanceMm) * SHEAR_TOLERANCE_RATIO);
  });
}

function isEvenlySpaced(gapsMm: readonly number[], stepMm: number, roundingMm: number): boolean {
  const baseToleranceMm = stepMm * SPACING_TOLERANCE;
  const toleranceMm =
    Math.max(baseToleranceMm, Math.min(roundingMm, stepMm * MAX_ROUNDING_TOLERANCE)) +
    FLOAT_ERROR_MM;
  let driftMm = 0;
  return gapsMm.every((gapMm, index) => {
    driftMm += gapMm - stepMm;
    // Rounding errors do not accumulate, so drift beyond them is a real change of spacing.
    const maxDriftMm = toleranceMm + baseToleranceMm * index;
    return Math.abs(gapMm - stepMm) <= toleranceMm && Math.abs(driftMm) <= maxDriftMm;
  });
}

/** True when every gap is a whole number of the smallest one, and some are more than one. */
function hasMissingSlices(gapsMm: readonly number[]): boolean {
  const minGapMm = Math.min(...gapsMm);
  const ratios = gapsMm.map((gapMm) => gapMm / minGapMm);
  const isWhole = (ratio: number): boolean =>
    Math.abs(ratio - Math.round(ratio)) <= ratio * MAX_ROUNDING_TOLERANCE;
  return ratios.every(isWhole) && ratios.some((ratio) => Math.round(ratio) > 1);
}

/** Checks that frames of one orientation and pixel spacing form a regular, unsheared stack. */
export function validateStack(frames: readonly FrameGeometry[]): RegularStack | Refusal {
  if (frames.length === 1) {
    const { sliceExtentMm } = frames[0];
    if (sliceExtentMm === null) return { reason: "missing-geometry", variant: "no-slice-extent" };
    return { sliceOrder: [0], sliceSpacingMm: sliceExtentMm };
  }
  const [, , normal] = getGridAxes(frames[0]);
  if (isSheared(frames, normal)) return { reason: "sheared-stack" };

  const offsetsMm = frames.map((frame) => computeDot(frame.positionMm, normal));
  const sliceOrder = frames.map((_, index) => index).sort((a, b) => offsetsMm[a] - offsetsMm[b]);
  const gapsMm = sliceOrder
    .slice(1)
    .map((frameIndex, gapIndex) => offsetsMm[frameIndex] - offsetsMm[sliceOrder[gapIndex]]);
  if (gapsMm.some((gapMm) => gapMm < SAME_POSITION_TOLERANCE_MM)) {
    return { reason: "irregular-spacing", variant: "repeated-slices" };
  }
  const sliceSpacingMm = gapsMm.reduce((sum, gapMm) => sum + gapMm) / gapsMm.length;
  if (isEvenlySpaced(gapsMm, sliceSpacingMm, computeRoundingMm(frames, normal))) {
    // Nanometer precision drops the noise of the written positions, so 0.3 is stored as 0.3.
    return { sliceOrder, sliceSpacingMm: Number(sliceSpacingMm.toFixed(6)) };
  }
  return hasMissingSlices(gapsMm)
    ? { reason: "irregular-spacing", variant: "missing-slices" }
    : { reason: "irregular-spacing" };
}
