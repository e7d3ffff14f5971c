/** Runs steps one after another while its caller goes on. A failed step rejects a later call. */
interface BackgroundQueue {
  /** Resolves once the queue has room for another step. */
  addStep(runStep: () => Promise<unknown>): Promise<void>;
  /** Resolves once every step has finished. */
  drain(): Promise<void>;
}

export function createBackgroundQueue(maxPendingCount: number): BackgroundQueue {
  const pendingSteps: Promise<unknown>[] = [];
  let lastStep: Promise<unknown> = Promise.resolve();
  return {
    async addStep(runStep) {
      lastStep = lastStep.then(runStep);
      // Until a later call reports a failure, it must not count as unhandled.
      lastStep.catch(() => undefined);
      if (pendingSteps.push(lastStep) > maxPendingCount) await pendingSteps.shift();
    },
    async drain() {
      await lastStep;
    },
  };
}
