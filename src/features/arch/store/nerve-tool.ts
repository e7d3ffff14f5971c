import { convertArchToPatient, convertPatientToArch } from "@/core/arch/arch-curve";
import {
  convertPanoramaToArch,
  projectOnPanorama,
  type PanoramaProjection,
} from "@/core/arch/panorama-projection";
import { getSide } from "@/core/arch/section-text";
import { clampValue } from "@/core/geometry/scalar";
import type { Vec2 } from "@/core/geometry/vector";
import { findNearestPointIndex } from "@/core/geometry/vector2";
import { convertPatientToScreen } from "@/core/geometry/viewport";
import { isInsideGrid, type VoxelGrid } from "@/core/geometry/voxel-grid";
import type { SliceDefinition } from "@/core/scene/slice-content";
import type { Arch } from "@/core/study/records/arch";
import type { NervePoint } from "@/core/study/records/nerve-trace";
import type { ReviewDocument } from "@/core/study/review-document";
import type { PanePointer, PointerDrag } from "@/workspace/gestures/pointer-tool";
import type { StudySession } from "@/workspace/session/study-session";
import {
  addNervePoint,
  findUnconfirmedPoint,
  listNervePoints,
  listSectionPoints,
  replaceNervePoint,
} from "../domain/nerve-edits";
import { captureSection, showPointSection } from "./arch-actions";

/** It is small on the panorama, where a tap beside a point places the next one. */
const GRAB_RADII_PT = { panorama: 9, section: 22 } as const;

/** False in the black margin around the panorama, and where its slab has left the study. */
export function isOnPanoramaImage(
  study: VoxelGrid,
  projection: PanoramaProjection,
  positionPt: Vec2,
): boolean {
  const { curve } = projection;
  const position = convertPanoramaToArch(projection, positionPt);
  const isOnArch = position.arcPosMm >= curve.startMm && position.arcPosMm <= curve.endMm;
  return isOnArch && isInsideGrid(study, convertArchToPatient(curve, position));
}

/** Previews the document that `placePoint` returns, and commits it when the finger lifts. */
function startPlacementDrag(
  session: StudySession,
  start: PanePointer,
  placePoint: (pointer: PanePointer) => ReviewDocument,
): PointerDrag {
  const restoreSection = captureSection(session);
  const onMove = (pointer: PanePointer): void => {
    // Only the traces are replaced, because a model run can finish during the drag.
    const { nerveTraces } = placePoint(pointer);
    session.previewDocument((current) =>
      nerveTraces === current.nerveTraces ? current : { ...current, nerveTraces },
    );
  };
  onMove(start);
  return {
    hasLoupe: true,
    onMove,
    onEnd: (pointer) => {
      onMove(pointer);
      session.commitPreview();
    },
    onCancel: () => {
      session.cancelPreview();
      restoreSection();
    },
  };
}

/**
 * Adds an unconfirmed point, or moves one, which keeps its depth and its side but is unconfirmed
 * again. The section follows the point. Returns null where the arch does not tell the side.
 */
export function startPanoramaNerveDrag(
  session: StudySession,
  arch: Arch,
  projection: PanoramaProjection,
  start: PanePointer,
): PointerDrag | null {
  const { document } = session.store.getState();
  const { curve } = projection;
  const points = listNervePoints(document);
  const handlesPt = points.map(({ positionMm }) => projectOnPanorama(projection, positionMm));
  const index = findNearestPointIndex(handlesPt, start.positionPt, GRAB_RADII_PT.panorama);
  const grabbed = index >= 0 ? points[index] : null;
  const origin = grabbed
    ? convertPatientToArch(curve, grabbed.positionMm)
    : convertPanoramaToArch(projection, start.positionPt);
  const side = getSide({
    arcPosMm: clampValue(origin.arcPosMm, curve.startMm, curve.endMm),
    arcOrigin: curve.arcOrigin,
  });
  if (!side) return null;

  const createPoint = ({ positionPt }: PanePointer): NervePoint => {
    const { arcPosMm, buccalMm, heightMm } = convertPanoramaToArch(projection, positionPt);
    const sideArcPosMm =
      side === "right"
        ? clampValue(arcPosMm, curve.startMm, 0)
        : clampValue(arcPosMm, 0, curve.endMm);
    const position = {
      arcPosMm: sideArcPosMm,
      buccalMm: grabbed ? origin.buccalMm : buccalMm,
      heightMm,
    };
    return { positionMm: convertArchToPatient(curve, position), isConfirmed: false };
  };
  const placePoint = (pointer: PanePointer): ReviewDocument => {
    const point = grabbed && pointer.isTap ? grabbed : createPoint(pointer);
    showPointSection(session, arch, point.positionMm);
    if (point === grabbed) return document;
    return grabbed
      ? replaceNervePoint(document, grabbed, point)
      : addNervePoint(document, side, point);
  };
  return {
    ...startPlacementDrag(session, start, placePoint),
    handlePt: grabbed ? handlesPt[index] : undefined,
  };
}

/**
 * Moves a nearby point, or else the section's unconfirmed point, to the finger and confirms it.
 * With neither, it adds a point. Returns null where the section does not tell the side.
 */
export function startSectionNerveDrag(
  session: StudySession,
  { plane, source }: SliceDefinition,
  start: PanePointer,
): PointerDrag | null {
  const { document } = session.store.getState();
  const points = listSectionPoints(document, plane);
  const handlesPt = points.map(({ positionMm }) =>
    convertPatientToScreen(start.viewport, positionMm),
  );
  const index = findNearestPointIndex(handlesPt, start.positionPt, GRAB_RADII_PT.section);
  const createPoint = ({ pointMm }: PanePointer): NervePoint => ({
    positionMm: pointMm,
    isConfirmed: true,
  });

  // The point keeps no offset from the finger: a tap beside its ring says where the canal is.
  const movedPoint = index >= 0 ? points[index] : findUnconfirmedPoint(points);
  if (movedPoint) {
    return startPlacementDrag(session, start, (pointer) =>
      replaceNervePoint(document, movedPoint, createPoint(pointer)),
    );
  }
  const side = source.section && getSide(source.section);
  if (!side) return null;
  return startPlacementDrag(session, start, (pointer) =>
    addNervePoint(document, side, createPoint(pointer)),
  );
}
