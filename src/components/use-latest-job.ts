import { useEffect, useMemo, useState } from "react";
import type { JobOptions } from "@/core/tasks/job-options";

type LatestJobState<Value> =
  | { readonly status: "idle" }
  | { readonly status: "running"; readonly fraction: number }
  | { readonly status: "ready"; readonly value: Value }
  | { readonly status: "failed"; readonly error: unknown };

export interface LatestJob<Value> {
  readonly state: LatestJobState<Value>;
  readonly retry: () => void;
}

/**
 * Runs the memoized `runJob` whenever it changes, and cancels the run before it. The state never
 * holds the result of an earlier `runJob`. With null, the state is idle.
 */
export function useLatestJob<Value>(
  runJob: ((options: Required<JobOptions>) => Promise<Value>) | null,
): LatestJob<Value> {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const run = useMemo(() => ({ runJob, attemptIndex }), [runJob, attemptIndex]);
  const [report, setReport] = useState<{ run: typeof run; state: LatestJobState<Value> }>();

  useEffect(() => {
    const controller = new AbortController();
    const reportState = (state: LatestJobState<Value>): void => {
      if (!controller.signal.aborted) setReport({ run, state });
    };
    const onProgress = (fraction: number): void => reportState({ status: "running", fraction });
    run.runJob?.({ signal: controller.signal, onProgress }).then(
      (value) => reportState({ status: "ready", value }),
      (error: unknown) => reportState({ status: "failed", error }),
    );
    return () => controller.abort();
  }, [run]);

  const initialState: LatestJobState<Value> = runJob
    ? { status: "running", fraction: 0 }
    : { status: "idle" };
  return {
    state: report?.run === run ? report.state : initialState,
    retry: () => setAttemptIndex(attemptIndex + 1),
  };
}
