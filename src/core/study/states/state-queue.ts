let lastOperation: Promise<unknown> = Promise.resolve();

/**
 * Runs operations on state directories one at a time, in call order. A save outlives its sheet and
 * its study, and it ends by removing files that an overlapping save or restore may need.
 */
export function enqueueStateOperation<Result>(
  runOperation: () => Promise<Result>,
): Promise<Result> {
  const operation = lastOperation.then(runOperation);
  // Holding the result would keep a restored state's masks in memory.
  lastOperation = Promise.allSettled([operation]).then(() => undefined);
  return operation;
}
