import type { ReactElement } from "react";
import { useStore } from "zustand";
import { AppText } from "@/components/app-text";
import { formatTimeOrDate } from "@/core/format/dates";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { hasUnsavedEdits } from "@/workspace/session/study-store";
import { getStatesStore } from "./states-store";

export function SavedStatus(): ReactElement {
  const isUnsaved = useStudyStore(hasUnsavedEdits);
  const currentState = useStore(getStatesStore(useSession()), (state) => state.currentState);
  const savedText = currentState ? `Saved ${formatTimeOrDate(currentState.savedAt)}` : "No changes";
  return (
    <AppText variant="caption" color="textSecondary" isCompact adjustsFontSizeToFit>
      {isUnsaved ? "Unsaved changes" : savedText}
    </AppText>
  );
}
