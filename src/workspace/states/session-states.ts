import type { Services } from "@/core/services";
import { selectAcceptedWork } from "@/core/study/states/accepted-work";
import type { DecodedState } from "@/core/study/states/decode-state";
import type { StateIdentity } from "@/core/study/states/encode-state";
import { loadDraft, removeDraft } from "@/core/study/states/recovery-draft";
import { loadState, saveState } from "@/core/study/states/state-repository";
import { throwIfAborted } from "@/core/tasks/cancellation";
import type { StudySession } from "@/workspace/session/study-session";
import { hasUnsavedEdits } from "@/workspace/session/study-store";
import { getStatesStore } from "./states-store";

/** Segments that are not accepted stay in the session, which then still has unsaved edits. */
export async function saveSession(
  services: Services,
  session: StudySession,
  identity: StateIdentity,
): Promise<void> {
  const { document, view } = session.store.getState();
  const acceptedDocument = selectAcceptedWork(document);
  const manifest = await saveState(services, session.study, identity, {
    document: acceptedDocument,
    view,
  });
  session.markSaved(acceptedDocument);
  if (!hasUnsavedEdits(session.store.getState())) {
    // Otherwise a kill right after the save would offer an older draft. Autosave retries a failure.
    await Promise.allSettled([removeDraft(services.files, session.study)]);
  }
  getStatesStore(session).setState({ currentState: manifest });
}

export async function restoreSession(
  services: Services,
  session: StudySession,
  stateId: string,
  signal?: AbortSignal,
): Promise<DecodedState> {
  const state = await loadState(services, session.study, stateId);
  throwIfAborted(signal);
  session.restoreReview(state.document, state.view);
  session.markSaved(state.document);
  // Updating a state whose Endo layers were dropped would delete them from storage.
  getStatesStore(session).setState({
    currentState: state.hasDroppedEndoLayers ? null : state.manifest,
  });
  return state;
}

export async function recoverSession(services: Services, session: StudySession): Promise<void> {
  const draft = await loadDraft(services, session.study);
  session.restoreReview(draft.document, draft.view);
}
