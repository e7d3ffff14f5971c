import { subtractVectors2 } from "@/core/geometry/vector2";
import type { SliceContent } from "@/core/scene/slice-content";
import { dragWindow, getWindowLimits } from "@/features/slices/domain/window-drag";
import type { PanePointer, PointerDrag, PointerTool } from "@/workspace/gestures/pointer-tool";
import { useMeasureTool } from "@/workspace/measure/use-measure-tool";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import type { StudySession } from "@/workspace/session/study-session";

function startWindowDrag({ store, updateView }: StudySession, start: PanePointer): PointerDrag {
  const { view, renderer } = store.getState();
  const limits = getWindowLimits(renderer.volume.histogram);
  return {
    onMove: ({ positionPt, isTap }) => {
      const offsetPt = subtractVectors2(positionPt, start.positionPt);
      if (!isTap) updateView({ window: dragWindow(view.window, offsetPt, limits) });
    },
    onCancel: () => updateView({ window: view.window }),
  };
}

/** Returns the one-finger tool of the current mode; undefined where one finger navigates. */
export function useModeTool(): PointerTool<SliceContent> | undefined {
  const session = useSession();
  const mode = useStudyStore(({ view }) => view.mode);
  const measureTool = useMeasureTool();
  if (mode === "window") return (pointer) => startWindowDrag(session, pointer);
  return mode === "measure" ? measureTool : undefined;
}
