import { useState } from "react";
import { v4 as createUuid } from "uuid";
import { useStore } from "zustand";
import { useServices } from "@/components/services-context";
import { useShowToast } from "@/components/toast";
import { useJob, type JobState } from "@/components/use-job";
import { quoteName } from "@/core/format/names";
import { acceptAllSegments, countUnacceptedSegments } from "@/core/study/states/accepted-work";
import type { StateIdentity } from "@/core/study/states/encode-state";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { saveSession } from "./session-states";
import { describeSaveError } from "./state-text";
import { getStatesStore, type CurrentState } from "./states-store";
import { useStateListing } from "./use-state-listing";

export interface SaveForm {
  readonly jobState: JobState;
  readonly currentState: CurrentState | null;
  /** The name of a new state while the name field is empty. */
  readonly defaultName: string;
  readonly name: string;
  readonly setName: (name: string) => void;
  readonly unacceptedCount: number;
  /** True while a save waits for the answer to `resolveUnaccepted`. */
  readonly isAskingAboutUnaccepted: boolean;
  readonly resolveUnaccepted: (answer: "accept" | "omit" | "cancel") => void;
  /** Updates the state `identity`, or saves a new one when it is null. */
  readonly requestSave: (identity: StateIdentity | null) => void;
}

function createDefaultName(existingNames: readonly string[]): string {
  let stateNumber = existingNames.length + 1;
  while (existingNames.includes(`State ${stateNumber}`)) stateNumber++;
  return `State ${stateNumber}`;
}

export function useSaveForm(onSaved: () => void): SaveForm {
  const services = useServices();
  const session = useSession();
  const showToast = useShowToast();
  const job = useJob();
  const { listing } = useStateListing(session.study.id);
  const statesStore = getStatesStore(session);
  const { currentState, newStateName: name } = useStore(statesStore);
  const setName = (newStateName: string): void => statesStore.setState({ newStateName });
  const unacceptedCount = useStudyStore(({ document }) => countUnacceptedSegments(document));
  const [pendingIdentity, setPendingIdentity] = useState<StateIdentity | null>(null);
  const defaultName = createDefaultName(
    typeof listing === "string" ? [] : listing.states.map((state) => state.name),
  );

  const startSave = (identity: StateIdentity): Promise<void> =>
    // A save continues after its form has closed, which aborts `signal`.
    job.start(async ({ signal }) => {
      try {
        await saveSession(services, session, identity);
      } catch (error) {
        if (signal.aborted) showToast({ tone: "danger", message: describeSaveError(error) });
        throw error;
      }
      setName("");
      showToast({ tone: "success", message: `Saved ${quoteName(identity.name)}` });
      if (!signal.aborted) onSaved();
    });

  return {
    jobState: job.state,
    currentState,
    defaultName,
    name,
    setName,
    unacceptedCount,
    isAskingAboutUnaccepted: pendingIdentity !== null,
    resolveUnaccepted(answer) {
      setPendingIdentity(null);
      if (answer === "cancel" || !pendingIdentity) return;
      if (answer === "accept") session.editDocument(acceptAllSegments);
      void startSave(pendingIdentity);
    },
    requestSave(existingIdentity) {
      const identity = existingIdentity ?? { id: createUuid(), name: name.trim() || defaultName };
      if (unacceptedCount > 0) setPendingIdentity(identity);
      else void startSave(identity);
    },
  };
}
