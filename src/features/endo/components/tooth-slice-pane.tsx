import type { PropsWithChildren, ReactElement } from "react";
import { useStore } from "zustand";
import { getToothSlice, TOOTH_PANE_IDS } from "@/core/endo/tooth-content";
import { getFocusView } from "@/core/endo/tooth-planes";
import { listToothSegments, listToothTraces } from "@/core/endo/tooth-records";
import type { OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import { convertPatientToScreen, type Viewport } from "@/core/geometry/viewport";
import { buildCrosshairLines } from "@/core/overlay/crosshair-shapes";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import type { Scene } from "@/core/scene/scene";
import type { SliceContent, SliceDefinition } from "@/core/scene/slice-content";
import type { EndoTooth } from "@/core/study/records/endo";
import { useBrushTool } from "@/workspace/brush/use-brush-tool";
import type { PointerTool } from "@/workspace/gestures/pointer-tool";
import { useMeasureTool } from "@/workspace/measure/use-measure-tool";
import { SlicePane } from "@/workspace/panes/slice-pane";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import {
  getEndoStore,
  getToothBrushStore,
  getTraceSelection,
  updateEndoView,
  type TraceSelection,
} from "../store/endo-store";
import { startFocusDrag } from "../store/focus-drag";
import { startTraceDrag } from "../store/trace-drag";

const SELECTION_RING_RADIUS_PT = 7;

interface ToothSlicePaneProps {
  readonly tooth: EndoTooth;
  readonly kind: OrthogonalPlaneKind;
}

function buildSelectionRing(
  selection: TraceSelection | undefined,
  viewport: Viewport,
): OverlayShape[] {
  const pointMm = selection?.trace.pointsMm.at(selection.pointIndex);
  if (!pointMm) return [];
  const centerPt = convertPatientToScreen(viewport, pointMm);
  const style = { strokeColor: OVERLAY_COLORS.text, strokeWidthPt: 1.5 };
  return [{ kind: "circle", centerPt, radiusPt: SELECTION_RING_RADIUS_PT, ...style }];
}

function useModeTool({ tooth, kind }: ToothSlicePaneProps): PointerTool<SliceContent> {
  const session = useSession();
  const mode = useStudyStore(({ view }) => view.endo.mode);
  const brushLabel = useStore(getEndoStore(session), (state) => state.brushLabel);
  // Hidden masks cannot be painted, because the stroke would be invisible.
  const segmentId = useStudyStore(({ document, view }) =>
    view.endo.areMasksVisible
      ? listToothSegments(document, tooth).find(({ label }) => label === brushLabel)?.id
      : undefined,
  );
  const brushTool = useBrushTool(getToothBrushStore(session), segmentId);
  const measureTool = useMeasureTool();
  if (mode === "brush" && brushTool) return brushTool;
  if (mode === "measure") return measureTool;
  if (mode === "trace") return (pointer) => startTraceDrag(session, tooth, kind, pointer);
  return (pointer) => startFocusDrag(session, tooth, pointer);
}

export function ToothSlicePane({
  tooth,
  kind,
  children,
}: PropsWithChildren<ToothSlicePaneProps>): ReactElement {
  const session = useSession();
  const isActive = useStudyStore(({ view }) => view.endo.activePlane === kind);
  const tool = useModeTool({ tooth, kind });

  const buildModeShapes = ({ view, document }: Scene, viewport: Viewport): OverlayShape[] => {
    if (view.endo.mode === "trace") {
      const selection = getTraceSelection(
        getEndoStore(session).getState(),
        listToothTraces(document, tooth),
      );
      return buildSelectionRing(selection, viewport);
    }
    const focusView = getFocusView(view, tooth);
    return view.endo.mode === "navigate" ? buildCrosshairLines(focusView, kind, viewport) : [];
  };
  const getSlice = (scene: Scene): SliceDefinition => {
    const slice = getToothSlice(scene, tooth, kind);
    return {
      ...slice,
      buildShapes: (viewport) => [
        ...buildModeShapes(scene, viewport),
        ...(slice.buildShapes?.(viewport) ?? []),
      ],
    };
  };

  return (
    <SlicePane
      paneId={TOOTH_PANE_IDS[kind]}
      getSlice={getSlice}
      tool={tool}
      isActive={isActive}
      onActivate={() => updateEndoView(session, { activePlane: kind })}
    >
      {children}
    </SlicePane>
  );
}
