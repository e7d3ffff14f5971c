import { useCallback, useEffect, useRef, useState } from "react";
import { CanceledError } from "@/core/tasks/cancellation";
import type { JobOptions } from "@/core/tasks/job-options";

export type JobState =
  | { readonly status: "idle" | "canceled" }
  | { readonly status: "running"; readonly fraction: number }
  | { readonly status: "failed"; readonly error: unknown };

export interface Job {
  readonly state: JobState;
  /** Never rejects: a failure becomes `state`. A call while the job runs is ignored. */
  readonly start: (runJob: (options: Required<JobOptions>) => Promise<unknown>) => Promise<void>;
  readonly cancel: () => void;
  /** Clears a failed or canceled state. */
  readonly reset: () => void;
}

/** Runs one long job at a time with progress and cancellation, and cancels it on unmount. */
export function useJob(): Job {
  const [state, setState] = useState<JobState>({ status: "idle" });
  const controllerRef = useRef<AbortController | null>(null);

  const cancel = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const reset = useCallback(() => {
    if (!controllerRef.current) setState({ status: "idle" });
  }, []);

  const start = useCallback<Job["start"]>(async (runJob) => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ status: "running", fraction: 0 });
    try {
      await runJob({
        signal: controller.signal,
        onProgress: (fraction) => setState((previous) => applyProgress(previous, fraction)),
      });
      setState({ status: "idle" });
    } catch (error) {
      setState(
        error instanceof CanceledError ? { status: "canceled" } : { status: "failed", error },
      );
    } finally {
      controllerRef.current = null;
    }
  }, []);

  return { state, start, cancel, reset };
}

/** Returns `state` itself unless the whole percentage changed, which limits re-renders. */
function applyProgress(state: JobState, fraction: number): JobState {
  const roundedFraction = Math.round(fraction * 100) / 100;
  if (state.status !== "running" || state.fraction === roundedFraction) return state;
  return { status: "running", fraction: roundedFraction };
}
