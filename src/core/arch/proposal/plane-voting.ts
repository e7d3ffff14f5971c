import {
  convertPlaneToPatient,
  getPlaneNormal,
  type SlicePlane,
} from "@/core/geometry/slice-plane";
import { computeCross, normalizeVector, translatePoint, type Vec2 } from "@/core/geometry/vector";

/** Where the evidence leaves a tilt open, as one row of teeth does, the level plane wins. */
const TILT_PENALTY = 0.35;

/** A plane as heights above a base plane: `heightMm` at `centerMm`, changing by `slopes`. */
export interface PlaneFit {
  readonly centerMm: Vec2;
  readonly heightMm: number;
  readonly slopes: Vec2;
}

export function listSlopePairs(
  rightSlopes: readonly number[],
  downSlopes: readonly number[],
): Vec2[] {
  return rightSlopes.flatMap((rightSlope) =>
    downSlopes.map((downSlope): Vec2 => [rightSlope, downSlope]),
  );
}

/** The result's right axis is in the patient's coronal plane. */
export function createFittedPlane(
  base: SlicePlane,
  { centerMm, heightMm, slopes }: PlaneFit,
): SlicePlane {
  const baseNormal = getPlaneNormal(base);
  const normal = normalizeVector(
    computeCross(
      translatePoint(base.rightAxis, baseNormal, slopes[0]),
      translatePoint(base.downAxis, baseNormal, slopes[1]),
    ),
  );
  const rightAxis = normalizeVector(computeCross([0, 1, 0], normal));
  return {
    originMm: translatePoint(convertPlaneToPatient(base, centerMm), baseNormal, heightMm),
    rightAxis,
    downAxis: computeCross(normal, rightAxis),
  };
}

/** Returns the factor, at most 1, on the score of a plane that has `slopes` over `base`. */
export function getTiltPrior(base: SlicePlane, slopes: Vec2): number {
  const [x, y] = getPlaneNormal(createFittedPlane(base, { centerMm: [0, 0], heightMm: 0, slopes }));
  return 1 - TILT_PENALTY * (2 * x * x + y * y);
}
