import { useShowToast } from "@/components/toast";
import type { PanoramaContent } from "@/core/arch/panorama-content";
import { MARKER_RADIUS_PT } from "@/core/arch/panorama-guides";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import type { SliceContent } from "@/core/scene/slice-content";
import type { Arch } from "@/core/study/records/arch";
import { findArch, stepSection } from "@/core/arch/arch-view";
import type { PanePointer, PointerDrag, PointerTool } from "@/workspace/gestures/pointer-tool";
import { startScrollDrag } from "@/workspace/gestures/scroll-drag";
import { useMeasureTool } from "@/workspace/measure/use-measure-tool";
import { useSession } from "@/workspace/session/session-context";
import { getArchStore } from "../store/arch-store";
import { startPanoramaNerveDrag, startSectionNerveDrag } from "../store/nerve-tool";
import { isOnMarker, startPanoramaDrag } from "../store/panorama-tool";
import { useArchView } from "./use-arch";

const NOT_TO_SCALE_MESSAGE =
  "A panorama flattens a curved slab, so lengths on it are distorted. Measure on a section.";
const UNKNOWN_SIDE_MESSAGE =
  "The side can’t be told here. Trace away from the midline, on an arch that curves toward the front teeth.";

function buildScaleNotice({ viewport: { size } }: PanePointer): OverlayShape[] {
  const lines = ["Not to scale. Measure on a section."];
  return [
    {
      kind: "label",
      centerPt: [size.widthPt / 2, 42],
      lines,
      color: OVERLAY_COLORS.measurement,
      fontSizePt: 11,
    },
  ];
}

function useUnknownSideDrag(): PointerDrag {
  const showToast = useShowToast();
  return { onEnd: () => showToast({ message: UNKNOWN_SIDE_MESSAGE, tone: "warning" }) };
}

export function usePanoramaTool(arch: Arch): PointerTool<PanoramaContent> {
  const session = useSession();
  const mode = useArchView("mode");
  const showToast = useShowToast();
  const unknownSideDrag = useUnknownSideDrag();

  const addScaleNotice = (drag: PointerDrag): PointerDrag => ({
    ...drag,
    buildShapes: buildScaleNotice,
    onEnd: (pointer) => {
      drag.onEnd?.(pointer);
      if (!getArchStore(session).getState().hasExplainedPanorama)
        showToast({ message: NOT_TO_SCALE_MESSAGE });
      getArchStore(session).setState({ hasExplainedPanorama: true });
    },
  });

  return (pointer, content) => {
    const drag = startPanoramaDrag(session, arch, content, pointer);
    // The canal passes just above the markers, so their touch margin would take its taps.
    const radiusPt = mode === "nerve" ? MARKER_RADIUS_PT : undefined;
    if (content.guides.some((guide) => isOnMarker(guide, pointer.positionPt, radiusPt)))
      return drag;
    if (mode === "nerve")
      return startPanoramaNerveDrag(session, arch, content.spec, pointer) ?? unknownSideDrag;
    return mode === "measure" ? addScaleNotice(drag) : drag;
  };
}

export function useSectionTool(): PointerTool<SliceContent> {
  const session = useSession();
  const mode = useArchView("mode");
  const measureTool = useMeasureTool();
  const unknownSideDrag = useUnknownSideDrag();
  const scrollSections = (stepCount: number): void => {
    const arch = findArch(session.store.getState());
    if (arch) session.updateView((scene) => stepSection(scene, arch, stepCount));
  };
  if (mode === "measure") return measureTool;
  if (mode === "nerve")
    return (pointer, { slice }) =>
      startSectionNerveDrag(session, slice, pointer) ?? unknownSideDrag;
  return (pointer) => startScrollDrag(pointer, scrollSections);
}
