import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useSession } from "@/workspace/session/session-context";
import { getSegmentsStore, showSheet } from "../store/segments-store";
import { AddSegmentSheet } from "./add-segment-sheet";
import { ColorPresetSheet } from "./color-preset-sheet";
import { SegmentSheet } from "./segment-sheet";

/** The list's sheets. The screen renders them, because turning the device remounts the list. */
export function SegmentsSheets(): ReactElement | null {
  const session = useSession();
  const sheet = useStore(getSegmentsStore(session), (state) => state.sheet);
  const closeSheet = (): void => showSheet(session, null);
  switch (sheet?.kind) {
    case "add":
      return <AddSegmentSheet onClose={closeSheet} />;
    case "colors":
      return <ColorPresetSheet onClose={closeSheet} />;
    case "options":
      return <SegmentSheet segmentId={sheet.segmentId} onClose={closeSheet} />;
    default:
      return null;
  }
}
