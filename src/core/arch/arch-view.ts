import { moveCrosshair } from "@/core/scene/crosshair";
import type { Scene } from "@/core/scene/scene";
import type { Annotation } from "@/core/study/records/annotation";
import type { Arch } from "@/core/study/records/arch";
import type { ArchView, Section } from "@/core/study/records/arch-view";
import type { Jaw } from "@/core/study/records/primitives";
import type { ViewState } from "@/core/study/records/view-state";
import { getArchCurve } from "./arch-curve";
import {
  getCurrentArcPosMm,
  getCurrentSection,
  getSectionPivotMm,
  locateSectionMm,
  snapToInterval,
} from "./section";
import { getAnnotationSection } from "./section-drawings";

/** Returns the jaw's arch in the document, or else its proposal. */
export function findArch(
  { document, view }: Pick<Scene, "document" | "view">,
  jaw: Jaw = view.arch.jaw,
): Arch | undefined {
  const isOfJaw = (arch: Arch): boolean => arch.jaw === jaw;
  return document.arches.find(isOfJaw) ?? view.arch.proposals?.find(isOfJaw);
}

/** Only the lower jaw has a nerve to trace. */
export function getJawMode(jaw: Jaw, mode: ArchView["mode"]): ArchView["mode"] {
  return jaw === "upper" && mode === "nerve" ? "navigate" : mode;
}

export function changeArchView(view: ViewState, change: Partial<ArchView>): ViewState {
  return { ...view, arch: { ...view.arch, ...change } };
}

/** Applies `change`, and moves the shared crosshair to the section that results. */
export function changeSection(scene: Scene, change: Partial<ArchView>): ViewState {
  const view = changeArchView(scene.view, { pinnedSection: null, ...change });
  const arch = findArch({ ...scene, view });
  if (!arch) return view;
  const { plane } = getCurrentSection(view.arch, arch);
  return moveCrosshair({ ...scene, view }, getSectionPivotMm(getArchCurve(arch), plane));
}

/** Moves to the multiple of the interval that is nearest to `arcPosMm`. */
export function moveSection(scene: Scene, arch: Arch, arcPosMm: number): ViewState {
  return changeSection(scene, {
    arcPosMm: snapToInterval(arch, scene.view.arch.intervalMm, arcPosMm),
  });
}

export function stepSection(scene: Scene, arch: Arch, stepCount: number): ViewState {
  const archView = scene.view.arch;
  return moveSection(
    scene,
    arch,
    getCurrentArcPosMm(archView, arch) + stepCount * archView.intervalMm,
  );
}

/** Shows exactly `section`, which need not be perpendicular to the arch as it is now. */
export function pinSection(scene: Scene, section: Section): ViewState {
  const { jaw } = section.location;
  const { mode, intervalMm } = scene.view.arch;
  const arch = findArch(scene, jaw);
  return changeSection(scene, {
    jaw,
    mode: getJawMode(jaw, mode),
    pinnedSection: section,
    arcPosMm: arch
      ? snapToInterval(arch, intervalMm, locateSectionMm(getArchCurve(arch), section.plane))
      : 0,
  });
}

export function revealOnSection(scene: Scene, annotation: Annotation): ViewState {
  const section = getAnnotationSection(annotation);
  const view = section ? pinSection(scene, section) : scene.view;
  return { ...changeArchView(view, { mode: "measure" }), screen: "Arch", maximizedPaneId: null };
}
