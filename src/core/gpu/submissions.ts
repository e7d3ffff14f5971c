import type { TgpuRoot } from "typegpu";
import { throwIfAborted } from "@/core/tasks/cancellation";
import type { JobOptions } from "@/core/tasks/job-options";

interface Batching {
  readonly itemCount: number;
  readonly batchSize: number;
}

let pendingResume: Promise<void> | null = null;

/** Holds the jobs of every device before their next submission, until the result is called. */
export function pauseSubmissions(): () => void {
  let resolveResume: (() => void) | undefined;
  pendingResume = new Promise((resolve) => {
    resolveResume = resolve;
  });
  return () => {
    pendingResume = null;
    resolveResume?.();
  };
}

/** A job on a lost device is not held, so that it fails and frees its memory. */
export async function waitUntilResumed({ device }: TgpuRoot): Promise<void> {
  if (pendingResume) await Promise.race([pendingResume, device.lost]);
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
    await waitUntilResumed(root);
    throwIfAborted(signal);
    const count = Math.min(batchSize, itemCount - startIndex);
    await processBatch(startIndex, count);
    onProgress?.((startIndex + count) / itemCount);
  }
  // The caller's next step may submit outside a batch.
  await waitUntilResumed(root);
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
