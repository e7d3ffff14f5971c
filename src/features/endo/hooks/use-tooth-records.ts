import { useShallow } from "zustand/react/shallow";
import { listToothTraces } from "@/core/endo/tooth-records";
import type { CanalTrace, EndoTooth } from "@/core/study/records/endo";
import type { Segment } from "@/core/study/records/segment";
import { useStudyStore } from "@/workspace/session/session-context";
import { getMaskStatus } from "../domain/mask-review";

export function useMaskStatus(tooth: EndoTooth): Segment["status"] | undefined {
  return useStudyStore(({ document }) => getMaskStatus(document, tooth));
}

/** Keeps its value during a drag, so that the controls do not re-render on every frame. */
export function useToothTraces(tooth: EndoTooth): CanalTrace[] {
  return useStudyStore(
    useShallow(({ previewBase, document }) => listToothTraces(previewBase ?? document, tooth)),
  );
}
