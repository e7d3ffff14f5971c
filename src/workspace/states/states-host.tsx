import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { Dialog } from "@/components/dialog";
import { LoadingState } from "@/components/loading-state";
import { useServices } from "@/components/services-context";
import { useJob } from "@/components/use-job";
import { hasDraft } from "@/core/study/states/recovery-draft";
import { useSession } from "@/workspace/session/session-context";
import { hasUnsavedEdits } from "@/workspace/session/study-store";
import { LeaveGuard } from "./leave-guard";
import { RecoveryDialog } from "./recovery-dialog";
import { RestoreErrorDialog } from "./restore-error-dialog";
import { SaveStateSheet } from "./save-state-sheet";
import { restoreSession } from "./session-states";
import { getStatesStore } from "./states-store";
import { UnsavedChangesDialog } from "./unsaved-changes-dialog";
import { useDraftAutosave } from "./use-draft-autosave";

const ENDO_DROPPED_NOTICE =
  "This state is from an older version of Lamina, so its Endo teeth and traces were left out. Everything else was restored, and the saved state is unchanged.";

/** Runs saving, restoring and recovery for the open study. `stateId` is the state to open it with. */
export function StatesHost({ stateId }: { readonly stateId?: string }): ReactElement {
  const services = useServices();
  const session = useSession();
  const statesStore = getStatesStore(session);
  const isSheetOpen = useStore(statesStore, (state) => state.isSheetOpen);
  const restoreJob = useJob();
  const [draftStatus, setDraftStatus] = useState<"checking" | "offered" | "resolved">("checking");
  const [pendingStateId, setPendingStateId] = useState<string | null>(null);
  const [hasDroppedEndoLayers, setHasDroppedEndoLayers] = useState(false);
  useDraftAutosave(draftStatus === "resolved");

  const closeSheet = (): void => statesStore.setState({ isSheetOpen: false });

  const restoreState = (restoredStateId: string): void => {
    setPendingStateId(null);
    void restoreJob.start(async ({ signal }) => {
      const state = await restoreSession(services, session, restoredStateId, signal);
      setHasDroppedEndoLayers(state.hasDroppedEndoLayers);
    });
  };

  const requestRestore = (requestedStateId: string): void => {
    closeSheet();
    if (hasUnsavedEdits(session.store.getState())) setPendingStateId(requestedStateId);
    else restoreState(requestedStateId);
  };

  const openWithoutDraft = (): void => {
    setDraftStatus("resolved");
    if (stateId) requestRestore(stateId);
  };

  const handleDraftCheck = useEffectEvent((isDraftOffered: boolean) => {
    if (isDraftOffered) setDraftStatus("offered");
    else openWithoutDraft();
  });
  useEffect(() => {
    // When the check fails, the offer keeps a draft that may exist from being overwritten unseen.
    hasDraft(services.files, session.study).then(
      (isPresent) => handleDraftCheck(isPresent),
      () => handleDraftCheck(true),
    );
  }, [services, session]);

  return (
    <>
      <LeaveGuard />
      {draftStatus === "offered" && (
        <RecoveryDialog
          onRecovered={() => setDraftStatus("resolved")}
          onDiscarded={openWithoutDraft}
        />
      )}
      {isSheetOpen && <SaveStateSheet onRestore={requestRestore} onClose={closeSheet} />}
      {pendingStateId !== null && (
        <UnsavedChangesDialog
          title="Save before restoring?"
          restoredStateId={pendingStateId}
          onSaved={() => restoreState(pendingStateId)}
          onDiscard={() => restoreState(pendingStateId)}
          onCancel={() => setPendingStateId(null)}
        />
      )}
      {restoreJob.state.status === "running" && (
        <Dialog title="Restoring state" onClose={restoreJob.cancel}>
          <LoadingState message="Reading your saved work" />
        </Dialog>
      )}
      {restoreJob.state.status === "failed" && (
        <RestoreErrorDialog error={restoreJob.state.error} onClose={restoreJob.reset} />
      )}
      {hasDroppedEndoLayers && (
        <Dialog
          title="Endo layers left out"
          message={ENDO_DROPPED_NOTICE}
          closeLabel="OK"
          onClose={() => setHasDroppedEndoLayers(false)}
        />
      )}
    </>
  );
}
