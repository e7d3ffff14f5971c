import { getPlaneNormal } from "@/core/geometry/slice-plane";
import type { Vec3 } from "@/core/geometry/vector";
import { applyBrushStroke } from "@/core/mask/brush-stroke";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { CircleShape } from "@/core/overlay/overlay-shape";
import { upsertRecord } from "@/core/study/review-document";
import { editSegment } from "@/core/study/segments/segment-review";
import type { PanePointer, PointerDrag } from "@/workspace/gestures/pointer-tool";
import type { StudySession } from "@/workspace/session/study-session";
import type { BrushStore } from "./brush-store";

/** A finger hides a cursor with a smaller radius than this. */
const MAX_LOUPE_RADIUS_PT = 24;

interface StrokeOptions {
  readonly brushStore: BrushStore;
  readonly segmentId: string;
}

function buildCursor(
  { positionPt, viewport }: PanePointer,
  radiusMm: number,
  isDashed: boolean,
): CircleShape[] {
  const circle = {
    kind: "circle",
    centerPt: positionPt,
    radiusPt: radiusMm / viewport.mmPerPt,
  } as const;
  return [
    { ...circle, strokeColor: OVERLAY_COLORS.outline, strokeWidthPt: 3 },
    { ...circle, strokeColor: OVERLAY_COLORS.text, strokeWidthPt: 1.25, isDashed },
  ];
}

/** Starts a stroke under `start`. The whole stroke is one undo step, and canceling reverts it. */
export function startBrushDrag(
  session: StudySession,
  { brushStore, segmentId }: StrokeOptions,
  start: PanePointer,
): PointerDrag {
  const { mode, radiusMm, shape, limit } = brushStore.getState();
  const operation = mode === "erase" ? "erase" : "paint";
  const discNormal = shape === "disc" ? getPlaneNormal(start.viewport.plane) : undefined;
  const brush = { operation, radiusMm, discNormal, limitMask: limit?.mask } as const;
  let previousPointMm: Vec3 | null = null;

  function extendStroke({ pointMm }: PanePointer): void {
    const stroke = {
      ...brush,
      startMm: previousPointMm ?? pointMm,
      endMm: pointMm,
      isContinuation: previousPointMm !== null,
    };
    previousPointMm = pointMm;
    session.previewDocument((document) => {
      const segment = document.segments.find(({ id }) => id === segmentId);
      if (!segment) return document;
      const editedSegment = editSegment(segment, applyBrushStroke(segment.mask, stroke));
      if (editedSegment === segment) return document;
      // Nobody should change a mask without seeing the change.
      return upsertRecord(document, "segments", { ...editedSegment, isVisible: true });
    });
  }

  extendStroke(start);
  return {
    onMove: extendStroke,
    onEnd: (pointer) => {
      extendStroke(pointer);
      session.commitPreview();
    },
    onCancel: session.cancelPreview,
    buildShapes: (pointer) => buildCursor(pointer, radiusMm, operation === "erase"),
    hasLoupe: radiusMm / start.viewport.mmPerPt < MAX_LOUPE_RADIUS_PT,
  };
}
