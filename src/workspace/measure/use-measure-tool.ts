import { useMemo } from "react";
import type { SliceContent } from "@/core/scene/slice-content";
import type { PointerTool } from "@/workspace/gestures/pointer-tool";
import { useSession } from "@/workspace/session/session-context";
import { createMeasureTool } from "./measure-tool";

/** The `tool` of a slice pane while `MeasureControls` are shown. */
export function useMeasureTool(): PointerTool<SliceContent> {
  const session = useSession();
  return useMemo(() => createMeasureTool(session), [session]);
}
