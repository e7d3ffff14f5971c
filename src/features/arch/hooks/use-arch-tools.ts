import { useShowToast } from "@/components/toast";
import { findArch, stepSection } from "@/core/arch/arch-view";
import type { PanoramaContent } from "@/core/arch/panorama-content";
import { getTracedSide, reachesBothCanals } from "@/core/arch/panorama-framing";
import { MARKER_RADIUS_PT } from "@/core/arch/panorama-guides";
import { convertPanoramaToArch } from "@/core/arch/panorama-projection";
import { isInsideGrid } from "@/core/geometry/voxel-grid";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import type { SliceContent } from "@/core/scene/slice-content";
import { POINT_COUNTS } from "@/core/study/records/annotation";
import type { Arch } from "@/core/study/records/arch";
import type { PanePointer, PointerDrag, PointerTool } from "@/workspace/gestures/pointer-tool";
import { startScrollDrag } from "@/workspace/gestures/scroll-drag";
import { useMeasureTool } from "@/workspace/measure/use-measure-tool";
import { useSession } from "@/workspace/session/session-context";
import { selectCanal } from "../store/arch-actions";
import { getArchStore } from "../store/arch-store";
import {
  isOnPanoramaImage,
  startPanoramaNerveDrag,
  startSectionNerveDrag,
} from "../store/nerve-tool";
import { isOnMarker, startPanoramaDrag } from "../store/panorama-tool";
import { useArchView } from "./use-arch";

const NOT_TO_SCALE_MESSAGE =
  "A panorama flattens a curved slab, so lengths on it are distorted. Measure on a section.";
const UNKNOWN_SIDE_MESSAGE =
  "The side can’t be told here. Trace away from the midline, on an arch that curves toward the front teeth.";
const OUTSIDE_SCAN_MESSAGE = "That point is outside the scan. Tap the canal on the image.";
const SCALE_NOTICE_TOP_PT = 42;

function buildScaleNotice({ viewport: { size } }: PanePointer): OverlayShape[] {
  const lines = ["Not to scale. Measure on a section."];
  return [
    {
      kind: "label",
      centerPt: [size.widthPt / 2, SCALE_NOTICE_TOP_PT],
      lines,
      color: OVERLAY_COLORS.measurement,
      fontSizePt: 11,
    },
  ];
}

/** Returns a function that starts a drag which changes nothing, and says why when it ends. */
function useRefuseTouch(): (message: string) => PointerDrag {
  const showToast = useShowToast();
  return (message) => ({ onEnd: () => showToast({ message, tone: "warning" }) });
}

export function usePanoramaTool(arch: Arch): PointerTool<PanoramaContent> {
  const session = useSession();
  const mode = useArchView("mode");
  const showToast = useShowToast();
  const refuseTouch = useRefuseTouch();

  /** One tap only moves the section. The first drag or second tap is an attempt to measure. */
  const explainFirstAttempt = ({ isTap }: PanePointer): void => {
    const archStore = getArchStore(session);
    const requiredCount = POINT_COUNTS.distance.max;
    const previousCount = archStore.getState().panoramaPointCount;
    if (previousCount === requiredCount) return;
    const panoramaPointCount = isTap ? previousCount + 1 : requiredCount;
    archStore.setState({ panoramaPointCount });
    if (panoramaPointCount === requiredCount) showToast({ message: NOT_TO_SCALE_MESSAGE });
  };
  const addScaleNotice = (drag: PointerDrag): PointerDrag => ({
    ...drag,
    buildShapes: buildScaleNotice,
    onEnd: (pointer) => {
      drag.onEnd?.(pointer);
      explainFirstAttempt(pointer);
    },
  });

  return (pointer, content) => {
    const drag = startPanoramaDrag(session, arch, content, pointer);
    // The canal passes just above the markers, so their touch margin would take its taps.
    const radiusPt = mode === "nerve" ? MARKER_RADIUS_PT : undefined;
    if (content.guides.some((guide) => isOnMarker(guide, pointer.positionPt, radiusPt)))
      return drag;
    if (mode !== "nerve") return mode === "measure" ? addScaleNotice(drag) : drag;
    if (!isOnPanoramaImage(session.study, content.spec, pointer.positionPt))
      return refuseTouch(OUTSIDE_SCAN_MESSAGE);
    // A point on the other side would reframe the panorama under the finger.
    const side = getTracedSide(convertPanoramaToArch(content.spec, pointer.positionPt));
    if (reachesBothCanals(arch) && side !== getTracedSide(session.store.getState().view.arch))
      return { onEnd: () => selectCanal(session, side) };
    return (
      startPanoramaNerveDrag(session, arch, content.spec, pointer) ??
      refuseTouch(UNKNOWN_SIDE_MESSAGE)
    );
  };
}

export function useSectionTool(): PointerTool<SliceContent> {
  const session = useSession();
  const mode = useArchView("mode");
  const measureTool = useMeasureTool();
  const refuseTouch = useRefuseTouch();
  const scrollSections = (stepCount: number): void => {
    const arch = findArch(session.store.getState());
    if (arch) session.updateView((scene) => stepSection(scene, arch, stepCount));
  };
  const nerveTool: PointerTool<SliceContent> = (pointer, { slice }) => {
    if (!isInsideGrid(session.study, pointer.pointMm)) return refuseTouch(OUTSIDE_SCAN_MESSAGE);
    return startSectionNerveDrag(session, slice, pointer) ?? refuseTouch(UNKNOWN_SIDE_MESSAGE);
  };
  if (mode === "measure") return measureTool;
  if (mode === "nerve") return nerveTool;
  return (pointer) => startScrollDrag(pointer, scrollSections);
}
