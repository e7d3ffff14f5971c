/** The parts of a proposed canal that the model did not see, for the list and the panes. */
import { formatLengthMm } from "@/core/format/quantities";
import { computeSignedDistanceMm } from "@/core/geometry/slice-plane";
import { computeDistance, interpolatePoints, type Vec3 } from "@/core/geometry/vector";
import { convertPatientToScreen, type Viewport } from "@/core/geometry/viewport";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import type { Scene } from "@/core/scene/scene";
import type { Segment } from "@/core/study/records/segment";
import { COLORS } from "@/theme/tokens";
import { CANAL_NAMES } from "./segment-text";

export interface CanalWarning {
  readonly title: string;
  readonly detail: string;
  readonly pointMm: Vec3;
}

const FORAMEN_NAMES = { anterior: "mental", posterior: "mandibular" };
/** Clears the canal's own outline. */
const RING_RADIUS_MM = 5;

export function listCanalWarnings(
  { openEnds = [], bridges = [] }: Segment,
  decimalCount: number,
): CanalWarning[] {
  return [
    ...openEnds.map(({ side, end, pointMm }) => ({
      title: `${CANAL_NAMES[side]} stops early`,
      detail: `The nerve continues to the ${FORAMEN_NAMES[end]} foramen.`,
      pointMm,
    })),
    ...bridges.map(({ side, startMm, endMm }) => ({
      title: `${CANAL_NAMES[side]}: ${formatLengthMm(computeDistance(startMm, endMm), decimalCount)} bridged`,
      detail: "No canal was seen here.",
      pointMm: interpolatePoints(startMm, endMm, 0.5),
    })),
  ];
}

/** Rings each warning of a visible canal that is within `maxDistanceMm` of the viewport's plane. */
export function buildWarningRings(
  { document, decimalCount }: Scene,
  viewport: Viewport,
  maxDistanceMm = Infinity,
): OverlayShape[] {
  return document.segments
    .flatMap((segment) => (segment.isVisible ? listCanalWarnings(segment, decimalCount) : []))
    .filter(
      ({ pointMm }) => Math.abs(computeSignedDistanceMm(viewport.plane, pointMm)) <= maxDistanceMm,
    )
    .map(({ pointMm }) => ({
      kind: "circle",
      centerPt: convertPatientToScreen(viewport, pointMm),
      radiusPt: RING_RADIUS_MM / viewport.mmPerPt,
      strokeColor: COLORS.dark.warning,
      strokeWidthPt: 1.25,
      isDashed: true,
    }));
}
