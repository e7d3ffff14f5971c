import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { hasUnsavedEdits } from "@/workspace/session/study-store";
import { UnsavedChangesDialog } from "./unsaved-changes-dialog";

/** Asks before any navigation, by button, swipe or Android back, closes a study with unsaved edits. */
export function LeaveGuard(): ReactElement | null {
  const navigation = useNavigation();
  const session = useSession();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(useStudyStore(hasUnsavedEdits), ({ data }) => {
    // "Open in Lamina" can arrive while Export or Help covers this screen and its dialog.
    if (!navigation.isFocused())
      navigation.dispatch(StackActions.popTo("Study", {}, { merge: true }));
    setPendingAction(data.action);
  });

  if (!pendingAction) return null;
  const leaveStudy = (): void => {
    setPendingAction(null);
    navigation.dispatch(pendingAction);
  };
  const discardAndLeave = (): void => {
    // With no unsaved edits left, closing the study removes the recovery draft.
    session.markSaved(session.store.getState().document);
    leaveStudy();
  };
  return (
    <UnsavedChangesDialog
      title="Save before leaving?"
      onSaved={leaveStudy}
      onDiscard={discardAndLeave}
      onCancel={() => setPendingAction(null)}
    />
  );
}
