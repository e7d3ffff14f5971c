import { v4 as createUuid } from "uuid";
import { convertPlaneToPatient, getPlaneNormal } from "@/core/geometry/slice-plane";
import {
  addVectors,
  computeCross,
  normalizeVector,
  subtractVectors,
  translatePoint,
  type Vec2,
  type Vec3,
} from "@/core/geometry/vector";
import { DEFAULT_PANORAMA_THICKNESS_MM, type Arch } from "@/core/study/records/arch";
import type { Jaw } from "@/core/study/records/primitives";
import { convertArchToPatient, getArchCurve, getArchPlane, type ArchCurve } from "../arch-curve";
import type { JawTrace } from "./trace-jaw";

/** From the midline. They are closest together where an arch bends most. */
const CONTROL_POSITIONS_MM = [-80, -58, -40, -24, -12, 0, 12, 24, 40, 58, 80];
const MIN_END_SEGMENT_MM = 9;
/** From the midline to where an arch runs nearly straight, and the least of that run that is usable. */
const STRAIGHT_START_MM = 24;
const MIN_STRAIGHT_LENGTH_MM = 16;
/** Behind the second molars, and behind the rami. */
const DISTAL_MARGINS_MM = { upper: 21, lower: 7 } as const;
/** Of the longer side's length. */
const MIN_SHORT_SIDE_RATIO = 0.55;
const MIDLINE_CLEARANCE_MM = 4;

function getPointMm(curve: ArchCurve, arcPosMm: number): Vec3 {
  return convertArchToPatient(curve, { arcPosMm, buccalMm: 0, heightMm: 0 });
}

function hasBothSides({ startMm, endMm }: ArchCurve): boolean {
  return Math.min(-startMm, endMm) >= STRAIGHT_START_MM + MIN_STRAIGHT_LENGTH_MM;
}

/** Turns the axes to the bisector of the arch's sides, so that a turned head looks straight. */
function alignAxes(arch: Arch): Arch {
  const curve = getArchCurve(arch);
  if (!hasBothSides(curve)) return arch;
  const reachMm = Math.min(-curve.startMm, curve.endMm);
  const [right, left] = [-1, 1].map((side) =>
    normalizeVector(
      subtractVectors(
        getPointMm(curve, side * reachMm),
        getPointMm(curve, side * STRAIGHT_START_MM),
      ),
    ),
  );
  const downAxis = normalizeVector(addVectors(right, left));
  return {
    ...arch,
    axes: { rightAxis: computeCross(downAxis, getPlaneNormal(getArchPlane(arch))), downAxis },
  };
}

/** The edge of a small field bends a trace, so one that barely crosses the midline is cut before it. */
function getProposedRangeMm(curve: ArchCurve, jaw: Jaw): Vec2 {
  const { startMm, endMm, arcOrigin } = curve;
  if (hasBothSides(curve))
    return [startMm - DISTAL_MARGINS_MM[jaw], endMm + DISTAL_MARGINS_MM[jaw]];
  const minSideMm = Math.min(STRAIGHT_START_MM, MIN_SHORT_SIDE_RATIO * Math.max(-startMm, endMm));
  if (arcOrigin !== "midline" || Math.min(-startMm, endMm) >= minSideMm) return [startMm, endMm];
  return endMm < minSideMm ? [startMm, -MIDLINE_CLEARANCE_MM] : [MIDLINE_CLEARANCE_MM, endMm];
}

function reduceControlPoints(arch: Arch): Arch {
  const curve = getArchCurve(arch);
  const [startMm, endMm] = getProposedRangeMm(curve, arch.jaw);
  const innerPositionsMm = CONTROL_POSITIONS_MM.filter(
    (positionMm) => Math.min(positionMm - startMm, endMm - positionMm) >= MIN_END_SEGMENT_MM,
  );
  return {
    ...arch,
    pointsMm: [startMm, ...innerPositionsMm, endMm].map((arcPosMm) => getPointMm(curve, arcPosMm)),
  };
}

/** `midlineMm` is in the plane of the trace. */
export function createProposedArch(
  { plane, pointsMm, neckHeightMm, jaw }: JawTrace,
  midlineMm?: Vec2,
): Arch {
  const { originMm, ...axes } = plane;
  const neckPlane = {
    ...axes,
    originMm: translatePoint(originMm, getPlaneNormal(plane), neckHeightMm),
  };
  const tracedArch: Arch = {
    id: createUuid(),
    jaw,
    source: "auto",
    pointsMm: pointsMm.map((pointMm) => convertPlaneToPatient(neckPlane, pointMm)),
    axes,
    midlineMm: midlineMm && convertPlaneToPatient(neckPlane, midlineMm),
    thicknessMm: DEFAULT_PANORAMA_THICKNESS_MM,
    isProposed: true,
  };
  // The points keep the template's order, so a side is named only when the curve's shape agrees.
  return reduceControlPoints(alignAxes(tracedArch));
}
