import { getArchCurve } from "@/core/arch/arch-curve";
import { changeArchView, findArch } from "@/core/arch/arch-view";
import { buildPanoramaContent, PANORAMA_PANE_ID } from "@/core/arch/panorama-content";
import { fitPanorama } from "@/core/arch/panorama-framing";
import { projectSectionLine, type PanoramaProjection } from "@/core/arch/panorama-projection";
import { getCurrentArcPosMm, getCurrentSection } from "@/core/arch/section";
import { buildSectionContent, SECTION_PANE_ID } from "@/core/arch/section-content";
import { addVectors2 } from "@/core/geometry/vector2";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import { resetPanes } from "@/core/scene/pane-transform";
import type { Scene } from "@/core/scene/scene";
import type { Arch } from "@/core/study/records/arch";
import type { Section } from "@/core/study/records/arch-view";
import { labelFigure } from "./figure-labels";
import type { Figure } from "./page";

const TICK_LENGTH_PT = 22;
const TICK_LABEL_OFFSET_PT = 14;
const TICK_FONT_SIZE_PT = 10;

export function getExportedArch(scene: Scene): Arch {
  const arch = findArch(scene);
  if (!arch) throw new Error(`The scene has no ${scene.view.arch.jaw} arch`);
  return arch;
}

function getArchBadges(scene: Scene): string[] {
  return getExportedArch(scene).isProposed ? ["Proposed arch"] : [];
}

/** Returns `count` sections around the current one, less those beyond the ends of the arch. */
export function listSeriesSections(scene: Scene, count: number, intervalMm: number): Section[] {
  const arch = getExportedArch(scene);
  const { startMm, endMm } = getArchCurve(arch);
  const arcPosMm = getCurrentArcPosMm(scene.view.arch, arch);
  return Array.from({ length: count }, (_, index) => index - Math.floor(count / 2))
    .filter(
      (offset) =>
        arcPosMm + offset * intervalMm >= startMm && arcPosMm + offset * intervalMm <= endMm,
    )
    .map((offset) => getCurrentSection({ ...scene.view.arch, arcPosMm, intervalMm }, arch, offset));
}

/** A tick for each section along the panorama's upper edge, numbered at both ends. */
function buildSectionTicks(
  projection: PanoramaProjection,
  sections: readonly Section[],
): OverlayShape[] {
  const color = OVERLAY_COLORS.arch;
  return sections.flatMap(({ plane }, index): OverlayShape[] => {
    const pointsPt = projectSectionLine(projection, plane, [0, TICK_LENGTH_PT]);
    const tick: OverlayShape = { kind: "path", pointsPt, strokeColor: color, strokeWidthPt: 1 };
    if (index > 0 && index < sections.length - 1) return [tick];
    const offsetPt = index === 0 ? -TICK_LABEL_OFFSET_PT : TICK_LABEL_OFFSET_PT;
    const centerPt = addVectors2(pointsPt[0], [offsetPt, TICK_LENGTH_PT / 2]);
    return [
      tick,
      { kind: "label", centerPt, lines: [`${index + 1}`], color, fontSizePt: TICK_FONT_SIZE_PT },
    ];
  });
}

/** Nerve shows a thin slab of one side, but an exported panorama shows the jaws. */
function leaveNerveMode({ view }: Scene): Scene["view"] {
  if (view.arch.mode !== "nerve") return view;
  return changeArchView(resetPanes(view, [PANORAMA_PANE_ID]), { mode: "navigate" });
}

export function createPanoramaFigure(
  scene: Scene,
  numberedSections: readonly Section[] = [],
): Figure {
  // The pane's own ticks would be read as those of `numberedSections`.
  const view = changeArchView(leaveNerveMode(scene), { isSeriesShown: false });
  const panoramaScene = { ...scene, view };
  const arch = getExportedArch(scene);
  const buildContent: Figure = (size) => {
    const framing = fitPanorama(panoramaScene, arch, size);
    const content = buildPanoramaContent(panoramaScene, arch, size, framing);
    return {
      ...content,
      shapes: [...content.shapes, ...buildSectionTicks(content.spec, numberedSections)],
    };
  };
  return labelFigure(scene, buildContent, { badges: ["Not to scale", ...getArchBadges(scene)] });
}

export function createSectionFigure(scene: Scene, section: Section): Figure {
  return labelFigure(scene, (size) => buildSectionContent(scene, section, size), {
    badges: getArchBadges(scene),
  });
}

/** Returns an untitled section that is exactly `widthMm` wide in a tall frame, whatever the pane's zoom. */
export function createFixedWidthSectionFigure(
  scene: Scene,
  section: Section,
  widthMm: number,
): Figure {
  const view = changeArchView(resetPanes(scene.view, [SECTION_PANE_ID]), {
    sectionWidthMm: widthMm,
  });
  return labelFigure(scene, (size) => buildSectionContent({ ...scene, view }, section, size), {
    title: null,
  });
}
