/** Operations on one-dimensional signals. */

/** Returns the multiples of `step` from `-limit` to `limit`. */
export function listMultiples(step: number, limit: number): number[] {
  const halfCount = Math.round(limit / step);
  return Array.from({ length: 2 * halfCount + 1 }, (_, index) => (index - halfCount) * step);
}

/** A moving average over `2 * radius + 1` values. The end values repeat beyond the ends. */
export function blurProfile(values: ArrayLike<number>, radius: number): Float32Array {
  const lastIndex = values.length - 1;
  const blurred = new Float32Array(values.length);
  let sum = radius * values[0];
  for (let index = 0; index < radius; index++) sum += values[Math.min(index, lastIndex)];
  for (let index = 0; index <= lastIndex; index++) {
    sum += values[index + radius < lastIndex ? index + radius : lastIndex];
    blurred[index] = sum / (2 * radius + 1);
    sum -= values[index > radius ? index - radius : 0];
  }
  return blurred;
}

/** Returns how much each value differs from the mean of those `lag` before and after it. */
export function computeTexture(values: ArrayLike<number>, lag: number): Float32Array {
  const lastIndex = values.length - 1;
  const textures = new Float32Array(values.length);
  for (let index = 0; index <= lastIndex; index++) {
    const previous = values[index > lag ? index - lag : 0];
    const next = values[index + lag < lastIndex ? index + lag : lastIndex];
    textures[index] = Math.abs(values[index] - (previous + next) / 2);
  }
  return textures;
}

export function findPeakIndex(values: ArrayLike<number>): number {
  let peakIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[peakIndex]) peakIndex = index;
  }
  return peakIndex;
}

/** `values` is not empty. */
export function computeMedian(values: readonly number[]): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)];
}

/** Returns the start and the exclusive end of the run that exceeds `threshold` by the most in total. */
export function findStrongestRun(values: readonly number[], threshold: number): [number, number] {
  let best = { start: 0, end: 0, sum: 0 };
  let run = best;
  values.forEach((value, index) => {
    const previous = run.sum > 0 ? run : { start: index, sum: 0 };
    run = { start: previous.start, end: index + 1, sum: previous.sum + value - threshold };
    if (run.sum > best.sum) best = run;
  });
  return [best.start, best.end];
}
