import { throwIfAborted } from "./cancellation";

/** Well under the 50 ms task limit, which leaves room for the step that crosses it. */
const TIME_SLICE_MS = 16;

type TaskScheduler = (task: () => void) => void;

let scheduleTask: TaskScheduler = (task) => setTimeout(task, 0);

// Shared by all slicers, so that short loops in succession do not add up to one long task.
let sliceStartMs = 0;
let lastStepEndMs = 0;

/** Replaces the timer with which `yieldToEventLoop` resumes. */
export function setTaskScheduler(scheduler: TaskScheduler): void {
  scheduleTask = scheduler;
}

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => scheduleTask(resolve));
}

/**
 * Returns a function for a long loop to await between steps. It yields to the event loop once a
 * time slice has elapsed, and rejects with `CanceledError` once `signal` has aborted.
 */
export function createTimeSlicer(signal?: AbortSignal): () => Promise<void> {
  if (Date.now() - lastStepEndMs >= TIME_SLICE_MS) sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    lastStepEndMs = Date.now();
    throwIfAborted(signal);
  };
}
