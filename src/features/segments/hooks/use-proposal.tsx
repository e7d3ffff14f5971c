import { useMemo, useState, type ReactNode } from "react";
import { Dialog } from "@/components/dialog";
import { useServices } from "@/components/services-context";
import { useSetting } from "@/components/settings-context";
import { useJob, type Job } from "@/components/use-job";
import { createAnatomyRunner } from "@/core/inference/anatomy/anatomy-runner";
import { useSession } from "@/workspace/session/session-context";
import { listReviewedSegments } from "../domain/segment-edits";
import { proposeSegments } from "../store/segments-store";

interface Proposal {
  readonly job: Job;
  /** Runs the model, after asking when the user has edited or accepted one of its segments. */
  readonly requestRun: () => void;
  readonly confirmationDialog: ReactNode;
}

export function useProposal(): Proposal {
  const session = useSession();
  const services = useServices();
  const presetName = useSetting("segmentColorPreset");
  const runner = useMemo(() => createAnatomyRunner(services), [services]);
  const job = useJob();
  const [reviewedNames, setReviewedNames] = useState<readonly string[]>([]);

  function startRun(isReplacingReviewed: boolean): void {
    setReviewedNames([]);
    void job.start((jobOptions) =>
      proposeSegments(session, runner, { presetName, isReplacingReviewed }, jobOptions),
    );
  }

  function requestRun(): void {
    const reviewedSegments = listReviewedSegments(session.store.getState().document);
    if (reviewedSegments.length === 0) startRun(false);
    else setReviewedNames(reviewedSegments.map(({ name }) => name));
  }

  const confirmationDialog = reviewedNames.length > 0 && (
    <Dialog
      title="Replace your work?"
      message={`You edited or accepted: ${reviewedNames.join(", ")}. A new proposal can replace these or leave them as they are.`}
      actions={[
        { label: "Keep my work", onPress: () => startRun(false) },
        { label: "Replace", variant: "danger", onPress: () => startRun(true) },
      ]}
      onClose={() => setReviewedNames([])}
    />
  );
  return { job, requestRun, confirmationDialog };
}
