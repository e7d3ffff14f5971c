import { v4 as createUuid } from "uuid";
import {
  computeSignedDistanceMm,
  convertPatientToPlane,
  type SlicePlane,
} from "@/core/geometry/slice-plane";
import {
  DEFAULT_NERVE_DIAMETER_MM,
  type NervePoint,
  type Side,
} from "@/core/study/records/nerve-trace";
import { upsertRecord, type ReviewDocument } from "@/core/study/review-document";
import { findInsertionIndex, insertItem } from "@/core/geometry/insertion-index";

const ON_SECTION_TOLERANCE_MM = 0.5;
/** A molar's section also cuts the other side of the mandible, farther from its center than this. */
const MAX_SECTION_REACH_MM = 25;

export function addNervePoint(
  document: ReviewDocument,
  side: Side,
  point: NervePoint,
): ReviewDocument {
  const trace = document.nerveTraces.find((each) => each.side === side) ?? {
    id: createUuid(),
    side,
    diameterMm: DEFAULT_NERVE_DIAMETER_MM,
    points: [],
  };
  const index = findInsertionIndex(
    trace.points.map(({ positionMm }) => positionMm),
    point.positionMm,
  );
  return upsertRecord(document, "nerveTraces", {
    ...trace,
    points: insertItem(trace.points, index, point),
  });
}

/** A null `replacement` removes the point, and with it a trace that has no other. */
export function replaceNervePoint(
  document: ReviewDocument,
  point: NervePoint,
  replacement: NervePoint | null,
): ReviewDocument {
  const nerveTraces = document.nerveTraces.map((trace) => ({
    ...trace,
    points: trace.points.flatMap((each) => (each === point ? (replacement ?? []) : each)),
  }));
  return { ...document, nerveTraces: nerveTraces.filter(({ points }) => points.length > 0) };
}

export function listNervePoints({ nerveTraces }: ReviewDocument): NervePoint[] {
  return nerveTraces.flatMap(({ points }) => points);
}

/** The nearest to the plane is first. */
export function listSectionPoints(document: ReviewDocument, plane: SlicePlane): NervePoint[] {
  const getDistanceMm = ({ positionMm }: NervePoint): number =>
    Math.abs(computeSignedDistanceMm(plane, positionMm));
  return listNervePoints(document)
    .filter((point) => getDistanceMm(point) <= ON_SECTION_TOLERANCE_MM)
    .filter(
      ({ positionMm }) =>
        Math.abs(convertPatientToPlane(plane, positionMm)[0]) <= MAX_SECTION_REACH_MM,
    )
    .sort((a, b) => getDistanceMm(a) - getDistanceMm(b));
}

export function findUnconfirmedPoint(points: readonly NervePoint[]): NervePoint | undefined {
  return points.find(({ isConfirmed }) => !isConfirmed);
}
