import { useStore } from "zustand";
import type { PointerTool } from "@/workspace/gestures/pointer-tool";
import { useSession } from "@/workspace/session/session-context";
import { startBrushDrag } from "./brush-drag";
import type { BrushStore } from "./brush-store";

/** Returns the tool that paints or erases a segment on a slice pane, or none to navigate. */
export function useBrushTool(
  brushStore: BrushStore,
  segmentId: string | undefined,
): PointerTool | undefined {
  const session = useSession();
  const isNavigating = useStore(brushStore, ({ mode }) => mode === "navigate");
  if (segmentId === undefined || isNavigating) return undefined;
  return (pointer) => startBrushDrag(session, { brushStore, segmentId }, pointer);
}
