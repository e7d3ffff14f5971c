import { throwIfAborted } from "./cancellation";

/** Well under the 50 ms task limit, which leaves room for the step that crosses it. */
const TIME_SLICE_MS = 16;

type TaskScheduler = (task: () => void) => void;

let scheduleTask: TaskScheduler = (task) => setTimeout(task, 0);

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
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    throwIfAborted(signal);
  };
}
