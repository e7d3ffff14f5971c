import { v4 as createUuid } from "uuid";
import { convertPatientToArch, getArchCurve } from "@/core/arch/arch-curve";
import { findArch, moveSection } from "@/core/arch/arch-view";
import { clipLineToGrid } from "@/core/geometry/clip-line";
import { clampValue } from "@/core/geometry/scalar";
import { computeSignedDistanceMm, getPlaneNormal } from "@/core/geometry/slice-plane";
import type { Vec2, Vec3 } from "@/core/geometry/vector";
import { findNearestPointIndex } from "@/core/geometry/vector2";
import { convertPatientToScreen } from "@/core/geometry/viewport";
import { getGridCenterMm } from "@/core/geometry/voxel-grid";
import {
  ARCH_POINT_COUNTS,
  DEFAULT_PANORAMA_THICKNESS_MM,
  type Arch,
} from "@/core/study/records/arch";
import type { PanePointer, PointerDrag } from "@/workspace/gestures/pointer-tool";
import { startScrollDrag } from "@/workspace/gestures/scroll-drag";
import type { StudySession } from "@/workspace/session/study-session";
import {
  canInsertPoint,
  insertPoint,
  isClearOfPoints,
  movePoint,
  projectOnArchPlane,
  saveArch,
} from "../domain/arch-edits";
import { findEditedArch, getBasePlane } from "../domain/axial-slice";
import { captureSection, updateArchView, updateSection } from "./arch-actions";
import { getArchStore } from "./arch-store";

export const AXIAL_STEP_MM = 0.5;

/** It is smaller in Draw, where a tap beside a point places the next one. */
const GRAB_RADII_PT = { draw: 12, navigate: 22 } as const;

/** Returns the lowest and the highest `axialOffsetMm` inside the study, in whole steps. */
export function getAxialRangeMm(session: StudySession): Vec2 {
  const plane = getBasePlane(session.store.getState(), getArchStore(session).getState());
  const centerMm = getGridCenterMm(session.study);
  const [bottom, top] = clipLineToGrid(session.study, centerMm, getPlaneNormal(plane)).map(
    (distanceMm) => (distanceMm + computeSignedDistanceMm(plane, centerMm)) / AXIAL_STEP_MM,
  );
  return [Math.ceil(bottom) * AXIAL_STEP_MM, Math.floor(top) * AXIAL_STEP_MM];
}

/** Previews the arch that `placePoint` returns. Null keeps the last one. */
function startPointDrag(
  session: StudySession,
  arch: Arch,
  placePoint: (pointMm: Vec3) => Arch | null,
): Required<Pick<PointerDrag, "hasLoupe" | "onMove" | "onEnd" | "onCancel">> {
  const restoreSection = captureSection(session);
  const onMove = (pointer: PanePointer): void => {
    const pointMm = projectOnArchPlane(arch, pointer.pointMm);
    const editedArch = placePoint(pointMm);
    if (!editedArch) return;
    session.previewDocument((document) => saveArch(document, editedArch));
    getArchStore(session).setState({ selectedPointMm: pointMm });
    updateArchView(session, { pinnedSection: null });
  };
  return {
    hasLoupe: true,
    onMove,
    onEnd: (pointer) => {
      onMove(pointer);
      session.commitPreview();
      updateSection(session, {});
    },
    onCancel: () => {
      session.cancelPreview();
      restoreSection();
    },
  };
}

/** A tap selects the control point, and a drag moves it. */
function startMoveDrag(
  session: StudySession,
  arch: Arch,
  pointMm: Vec3,
  handlePt: Vec2,
): PointerDrag {
  const otherPointsMm = arch.pointsMm.filter((eachMm) => eachMm !== pointMm);
  const drag = startPointDrag(session, arch, (targetMm) =>
    isClearOfPoints(otherPointsMm, targetMm) ? movePoint(arch, pointMm, targetMm) : null,
  );
  return {
    ...drag,
    handlePt,
    onMove: (pointer) => {
      if (!pointer.isTap) drag.onMove(pointer);
    },
    onEnd: (pointer) => {
      if (!pointer.isTap) drag.onEnd(pointer);
      getArchStore(session).setState({ selectedPointMm: pointer.isTap ? pointMm : null });
    },
  };
}

/** The first point fixes the arch's plane. */
function startFirstPointDrag(session: StudySession): PointerDrag {
  const onEnd = ({ pointMm, viewport }: PanePointer): void => {
    const scene = session.store.getState();
    const { rightAxis, downAxis } = viewport.plane;
    const draftArch: Arch = {
      id: createUuid(),
      jaw: scene.view.arch.jaw,
      source: "manual",
      pointsMm: [pointMm],
      axes: { rightAxis, downAxis },
      thicknessMm: findArch(scene)?.thicknessMm ?? DEFAULT_PANORAMA_THICKNESS_MM,
    };
    getArchStore(session).setState({
      draftArch,
      selectedPointMm: pointMm,
      archesBeforeDrawing: scene.document.arches,
    });
    updateArchView(session, { axialOffsetMm: 0 });
  };
  return { hasLoupe: true, onEnd };
}

/** A tap moves the section, and a drag scrolls through the slices. */
function startNavigateDrag(session: StudySession, start: PanePointer): PointerDrag {
  const rangeMm = getAxialRangeMm(session);
  const scrollSlices = (stepCount: number): void => {
    const offsetMm = session.store.getState().view.arch.axialOffsetMm + stepCount * AXIAL_STEP_MM;
    updateArchView(session, { axialOffsetMm: clampValue(offsetMm, ...rangeMm) });
  };
  const onEnd = ({ isTap }: PanePointer): void => {
    const arch = findArch(session.store.getState());
    if (!isTap || !arch) return;
    const { arcPosMm } = convertPatientToArch(getArchCurve(arch), start.pointMm);
    session.updateView((scene) => moveSection(scene, arch, arcPosMm));
  };
  return { ...startScrollDrag(start, scrollSlices), onEnd };
}

export function startAxialDrag(session: StudySession, start: PanePointer): PointerDrag {
  const scene = session.store.getState();
  const editor = getArchStore(session).getState();
  const isDrawing = scene.view.arch.mode === "draw";
  const arch = findEditedArch(scene, editor);
  if (!arch) return isDrawing ? startFirstPointDrag(session) : startNavigateDrag(session, start);

  const handlesPt = arch.pointsMm.map((pointMm) => convertPatientToScreen(start.viewport, pointMm));
  const index = findNearestPointIndex(
    handlesPt,
    start.positionPt,
    GRAB_RADII_PT[isDrawing ? "draw" : "navigate"],
  );
  if (index >= 0 && arch.pointsMm.length < ARCH_POINT_COUNTS.min)
    return startFirstPointDrag(session);
  if (index >= 0) return startMoveDrag(session, arch, arch.pointsMm[index], handlesPt[index]);
  if (!isDrawing) return startNavigateDrag(session, start);
  return startPointDrag(session, arch, (pointMm) =>
    canInsertPoint(arch, pointMm) ? insertPoint(arch, pointMm, editor.selectedPointMm) : null,
  );
}
