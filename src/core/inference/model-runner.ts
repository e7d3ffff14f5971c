import { CanceledError, throwIfAborted } from "@/core/tasks/cancellation";
import type { JobOptions } from "@/core/tasks/job-options";

/** Runs one on-device model. A run resolves with a whole proposal or rejects; none is partial. */
export interface ModelRunner<Target, Proposal> {
  /** Cancels any run in progress. `onProgress` receives the completed fraction, from 0 to 1. */
  run(target: Target, onProgress: (fraction: number) => void): Promise<Proposal>;
  /** Rejects the run in progress with `CanceledError` at once. */
  cancel(): void;
}

/** Pre-processing, inference and post-processing. It frees what it allocates, however it ends. */
export type ModelPipeline<Target, Proposal> = (
  target: Target,
  options: Required<JobOptions>,
) => Promise<Proposal>;

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(new CanceledError()));
  });
}

export function createModelRunner<Target, Proposal>(
  runPipeline: ModelPipeline<Target, Proposal>,
): ModelRunner<Target, Proposal> {
  let controller = new AbortController();
  let previousPipeline: Promise<unknown> = Promise.resolve();

  return {
    run(target, onProgress) {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      const reportProgress = (fraction: number): void => {
        if (!signal.aborted) onProgress(fraction);
      };
      // A canceled pipeline may still hold its memory, so the next one starts after it settles.
      const pipeline = Promise.allSettled([previousPipeline]).then(() => {
        throwIfAborted(signal);
        return runPipeline(target, { signal, onProgress: reportProgress });
      });
      previousPipeline = pipeline;
      return Promise.race([pipeline, rejectOnAbort(signal)]);
    },
    cancel() {
      controller.abort();
    },
  };
}
