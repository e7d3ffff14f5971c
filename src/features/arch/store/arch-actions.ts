import { convertPatientToArch, getArchCurve } from "@/core/arch/arch-curve";
import {
  changeArchView,
  changeSection,
  findArch,
  getJawMode,
  moveSection,
  pinSection,
} from "@/core/arch/arch-view";
import { ARCH_AXIAL_PANE_ID } from "@/core/arch/axial-content";
import { PANORAMA_PANE_ID } from "@/core/arch/panorama-content";
import { getTracedSide, reachesBothCanals } from "@/core/arch/panorama-framing";
import { createSection } from "@/core/arch/section";
import { SECTION_PANE_ID } from "@/core/arch/section-content";
import type { Vec3 } from "@/core/geometry/vector";
import { resetPanes } from "@/core/scene/pane-transform";
import type { Arch } from "@/core/study/records/arch";
import type { ArchView } from "@/core/study/records/arch-view";
import type { NervePoint, Side } from "@/core/study/records/nerve-trace";
import type { Jaw } from "@/core/study/records/primitives";
import type { OverlayName } from "@/core/study/records/view-state";
import type { StudySession } from "@/workspace/session/study-session";
import { saveArch } from "../domain/arch-edits";
import { getArchStore } from "./arch-store";

/** About the mental foramen. A section nearer to the midline has no canal. */
const MIN_CANAL_DISTANCE_MM = 28;

export function updateArchView({ updateView }: StudySession, change: Partial<ArchView>): void {
  updateView(({ view }) => changeArchView(view, change));
}

export function updateSection({ updateView }: StudySession, change: Partial<ArchView>): void {
  updateView((scene) => changeSection(scene, change));
}

/** Returns a function that puts the section and the crosshair back where they are now. */
export function captureSection({ store, updateView }: StudySession): () => void {
  const { arch, crosshairMm } = store.getState().view;
  return () => updateView({ arch, crosshairMm });
}

export function setOverlayVisible(
  { updateView }: StudySession,
  name: OverlayName,
  isVisible: boolean,
): void {
  updateView(({ view }) => ({
    areOverlaysHidden: false,
    overlays: { ...view.overlays, [name]: isVisible },
  }));
}

export function selectJaw(session: StudySession, jaw: Jaw): void {
  const { mode } = session.store.getState().view.arch;
  session.updateView(({ view }) =>
    resetPanes(view, [PANORAMA_PANE_ID, ARCH_AXIAL_PANE_ID, SECTION_PANE_ID]),
  );
  updateSection(session, { jaw, axialOffsetMm: 0, mode: getJawMode(jaw, mode) });
}

/** Moves the section to the canal of `side`, at its present distance from the midline if it can. */
export function selectCanal({ store, updateView }: StudySession, side: Side): void {
  const arch = findArch(store.getState());
  if (!arch || !reachesBothCanals(arch)) return;
  updateView((scene) => {
    const distanceMm = Math.max(Math.abs(scene.view.arch.arcPosMm), MIN_CANAL_DISTANCE_MM);
    const view = resetPanes(scene.view, [PANORAMA_PANE_ID]);
    return moveSection({ ...scene, view }, arch, side === "right" ? -distanceMm : distanceMm);
  });
}

export function selectMode(session: StudySession, mode: ArchView["mode"]): void {
  const { view } = session.store.getState();
  if (mode === "draw" || view.arch.mode === "draw") {
    session.updateView({
      ...resetPanes(view, [PANORAMA_PANE_ID, ARCH_AXIAL_PANE_ID]),
      maximizedPaneId: null,
    });
  }
  if (mode === "nerve") {
    setOverlayVisible(session, "traces", true);
    if (view.arch.jaw !== "lower") selectJaw(session, "lower");
    selectCanal(session, getTracedSide(view.arch));
  } else if (view.arch.mode === "nerve") {
    session.updateView((scene) => resetPanes(scene.view, [PANORAMA_PANE_ID]));
  }
  getArchStore(session).setState({
    selectedPointMm: null,
    draftArch: null,
    openPanel: null,
    panoramaPointCount: 0,
  });
  updateArchView(session, { mode });
}

/** Makes one undo step, and shows the section of the changed arch. */
export function editArch(session: StudySession, arch: Arch): void {
  session.editDocument((document) => saveArch(document, arch));
  updateSection(session, {});
}

/** Follow it with `commitPreview`. An untouched proposal stays out of the document. */
export function previewThickness(session: StudySession, thicknessMm: number): void {
  const { document, view } = session.store.getState();
  const { jaw, proposals } = view.arch;
  const savedArch = document.arches.find((arch) => arch.jaw === jaw);
  if (savedArch) {
    session.previewDocument(() => saveArch(document, { ...savedArch, thicknessMm }));
  } else if (proposals) {
    updateArchView(session, {
      proposals: proposals.map((arch) => (arch.jaw === jaw ? { ...arch, thicknessMm } : arch)),
    });
  }
}

/** Opens the other jaw when only that one was found. */
export function showProposals({ updateView }: StudySession, proposals: readonly Arch[]): void {
  updateView((scene) => {
    const view = changeArchView(scene.view, { proposals });
    const isUserElsewhere =
      view.screen !== "Arch" || view.arch.mode === "draw" || view.arch.pinnedSection !== null;
    if (isUserElsewhere || findArch(scene)) return view;
    const arch = findArch({ ...scene, view }) ?? proposals.at(0);
    return arch ? changeSection({ ...scene, view }, { jaw: arch.jaw, axialOffsetMm: 0 }) : view;
  });
}

/** Shows the upright section through `pointMm`, whatever the interval, the tilt and the arch's length. */
export function showPointSection(session: StudySession, arch: Arch, pointMm: Vec3): void {
  const { arcPosMm } = convertPatientToArch(getArchCurve(arch), pointMm);
  session.updateView((scene) =>
    pinSection(scene, createSection({ ...scene.view.arch, sectionTiltDeg: 0 }, arch, arcPosMm)),
  );
}

export function revealNervePoint(
  session: StudySession,
  arch: Arch,
  { positionMm }: NervePoint,
): void {
  session.updateView(({ view }) => ({
    maximizedPaneId: view.maximizedPaneId === SECTION_PANE_ID ? SECTION_PANE_ID : null,
  }));
  showPointSection(session, arch, positionMm);
}
