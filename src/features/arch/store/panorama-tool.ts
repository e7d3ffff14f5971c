import { moveSection, pinSection } from "@/core/arch/arch-view";
import type { PanoramaContent } from "@/core/arch/panorama-content";
import type { PanoramaGuide } from "@/core/arch/panorama-guides";
import { convertPanoramaToArch } from "@/core/arch/panorama-projection";
import type { Vec2 } from "@/core/geometry/vector";
import { computeDistance2, computeSegmentDistance2 } from "@/core/geometry/vector2";
import type { Arch } from "@/core/study/records/arch";
import type { PanePointer, PointerDrag } from "@/workspace/gestures/pointer-tool";
import type { StudySession } from "@/workspace/session/study-session";
import { captureSection } from "./arch-actions";

const MARKER_HIT_RADIUS_PT = 22;
const LINE_HIT_DISTANCE_PT = 5;

export function isOnMarker(
  { markerPt }: PanoramaGuide,
  touchPt: Vec2,
  radiusPt = MARKER_HIT_RADIUS_PT,
): boolean {
  return computeDistance2(markerPt, touchPt) <= radiusPt;
}

/** The nearest is first. */
function listTouchedGuides(guides: readonly PanoramaGuide[], touchPt: Vec2): PanoramaGuide[] {
  const getLineDistancePt = ({ topPt, markerPt }: PanoramaGuide): number =>
    computeSegmentDistance2(touchPt, topPt, markerPt);
  return guides
    .filter(
      (guide) => isOnMarker(guide, touchPt) || getLineDistancePt(guide) <= LINE_HIT_DISTANCE_PT,
    )
    .sort((a, b) => getLineDistancePt(a) - getLineDistancePt(b));
}

/**
 * A tap or a drag moves the section, and a tap on a guide reopens that guide's own. Where guides
 * overlap, each tap opens the next.
 */
export function startPanoramaDrag(
  session: StudySession,
  arch: Arch,
  { spec, guides }: PanoramaContent,
  start: PanePointer,
): PointerDrag {
  const { pinnedSection } = session.store.getState().view.arch;
  const sections = listTouchedGuides(guides, start.positionPt).map(({ section }) => section);
  const openIndex = sections.findIndex(({ plane }) => plane === pinnedSection?.plane);
  const followFinger = ({ positionPt }: PanePointer): void =>
    session.updateView((scene) =>
      moveSection(scene, arch, convertPanoramaToArch(spec, positionPt).arcPosMm),
    );
  const openGuide = (): void =>
    session.updateView((scene) => pinSection(scene, sections[(openIndex + 1) % sections.length]));
  return {
    maximizesOnDoubleTap: sections.length === 0,
    onMove: (pointer) => {
      if (!pointer.isTap) followFinger(pointer);
    },
    onEnd: (pointer) =>
      pointer.isTap && sections.length > 0 ? openGuide() : followFinger(pointer),
    onCancel: captureSection(session),
  };
}
