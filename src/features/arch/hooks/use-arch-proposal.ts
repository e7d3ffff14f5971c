import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useJob, type Job } from "@/components/use-job";
import { proposeArches } from "@/core/arch/proposal/propose-arches";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { showProposals } from "../store/arch-actions";

/** Searches for the arches when the screen first opens. `reset` repeats a failed or canceled search. */
export function useArchProposal(): Job {
  const session = useSession();
  const job = useJob();
  const { start } = job;
  const isFocused = useIsFocused();
  const isNeeded = useStudyStore(
    ({ view, gpuStatus }) => view.arch.proposals === null && gpuStatus === "ready",
  );
  const isDue = isFocused && isNeeded && job.state.status === "idle";
  useEffect(() => {
    if (!isDue) return;
    void start(async (options) => {
      showProposals(
        session,
        await proposeArches(session.store.getState().renderer.volume, options),
      );
    });
  }, [isDue, session, start]);
  return job;
}
