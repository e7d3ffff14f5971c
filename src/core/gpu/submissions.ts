import type { TgpuRoot } from "typegpu";
import { throwIfAborted } from "@/core/tasks/cancellation";
import type { JobOptions } from "@/core/tasks/job-options";

interface Batching {
  readonly itemCount: number;
  readonly batchSize: number;
}

const pendingResumes = new WeakMap<TgpuRoot, Promise<void>>();

/** Holds every batched job before its next batch, until the returned function is called. */
export function pauseSubmissions(root: TgpuRoot): () => void {
  let resolveResume: (() => void) | undefined;
  pendingResumes.set(
    root,
    new Promise((resolve) => {
      resolveResume = resolve;
    }),
  );
  return () => resolveResume?.();
}

/**
 * Splits a long job into short submissions and waits for each, so that the GPU watchdog never
 * fires, frames are drawn in between, and the job can be canceled.
 */
export async function submitInBatches(
  root: TgpuRoot,
  { itemCount, batchSize }: Batching,
  submitBatch: (startIndex: number, count: number) => void | Promise<void>,
  { signal, onProgress }: JobOptions = {},
): Promise<void> {
  for (let startIndex = 0; startIndex < itemCount; startIndex += batchSize) {
    await pendingResumes.get(root);
    throwIfAborted(signal);
    const count = Math.min(batchSize, itemCount - startIndex);
    await submitBatch(startIndex, count);
    await root.device.queue.onSubmittedWorkDone();
    onProgress?.((startIndex + count) / itemCount);
  }
  throwIfAborted(signal);
}
