import type { PointerTool } from "@/workspace/gestures/pointer-tool";
import { useSession } from "@/workspace/session/session-context";
import { startBrushDrag } from "./brush-drag";
import type { BrushMode } from "./brush-store";

/** Returns the tool that paints or erases a segment on a slice pane, or none to navigate. */
export function useBrushTool(segmentId: string | null, mode: BrushMode): PointerTool | undefined {
  const session = useSession();
  if (segmentId === null || mode === "navigate") return undefined;
  return (pointer) => startBrushDrag(session, { segmentId, operation: mode }, pointer);
}
