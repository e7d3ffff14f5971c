/** The last parameter of every long job. */
export interface JobOptions {
  readonly signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
}

/** Returns options for a stage that covers `startFraction` to `endFraction` of a job's progress. */
export function createStageOptions(
  { signal, onProgress }: JobOptions,
  startFraction: number,
  endFraction: number,
): JobOptions {
  return {
    signal,
    onProgress: (fraction) =>
      onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  };
}
