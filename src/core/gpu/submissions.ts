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
 * Splits a long job into short batches, so that the GPU watchdog never fires, frames are drawn in
 * between, and the job can be canceled. `processBatch` waits for the GPU, as a read-back does.
 */
export async function processInBatches(
  root: TgpuRoot,
  { itemCount, batchSize }: Batching,
  processBatch: (startIndex: number, count: number) => Promise<void>,
  { signal, onProgress }: JobOptions = {},
): Promise<void> {
  for (let startIndex = 0; startIndex < itemCount; startIndex += batchSize) {
    await pendingResumes.get(root);
    throwIfAborted(signal);
    const count = Math.min(batchSize, itemCount - startIndex);
    await processBatch(startIndex, count);
    onProgress?.((startIndex + count) / itemCount);
  }
  throwIfAborted(signal);
}

/**
 * Like `processInBatches`, for batches that read nothing back: it waits for the GPU after each.
 * On a phone, every such wait takes at least one display refresh.
 */
export function submitInBatches(
  root: TgpuRoot,
  batching: Batching,
  submitBatch: (startIndex: number, count: number) => void | Promise<void>,
  options?: JobOptions,
): Promise<void> {
  const processBatch = async (startIndex: number, count: number): Promise<void> => {
    await submitBatch(startIndex, count);
    await root.device.queue.onSubmittedWorkDone();
  };
  return processInBatches(root, batching, processBatch, options);
}
