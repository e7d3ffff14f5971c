import { createModelRunner, type ModelRunner } from "@/core/inference/model-runner";
import { ServiceError } from "@/core/services";

type FakeOutcome = "success" | "delayed" | "failure" | "out-of-memory";

interface FakeModelRunner<Proposal> extends ModelRunner<unknown, Proposal> {
  /** Lets a "delayed" run return its proposal. */
  finish(): void;
}

/** Every run reports a progress of 0.5 and then ends as `outcome` says. */
export function createFakeModelRunner<Proposal>(
  proposal: Proposal,
  outcome: FakeOutcome = "success",
): FakeModelRunner<Proposal> {
  let resolveDelay: (() => void) | undefined;
  const delay = new Promise<void>((resolve) => {
    resolveDelay = resolve;
  });
  const runner = createModelRunner<unknown, Proposal>(async (_target, { onProgress }) => {
    onProgress(0.5);
    if (outcome === "failure") throw new ServiceError("failed", "Inference failed");
    if (outcome === "out-of-memory") throw new ServiceError("out-of-memory", "Allocation failed");
    if (outcome === "delayed") await delay;
    return proposal;
  });
  return { ...runner, finish: () => resolveDelay?.() };
}
