import { findPeakIndex } from "./profiles";

const MAX_STEP = 2;

/**
 * Returns one column for each row, so that the sum of their scores, less `stepPenalty` times the
 * square of each step between columns, is greatest (the Viterbi algorithm).
 */
export function findRidgePath(scoreRows: readonly Float32Array[], stepPenalty: number): number[] {
  const columnCount = scoreRows[0].length;
  let totals = new Float32Array(columnCount);
  const sourceRows = scoreRows.map((scores) => {
    const sources = new Uint8Array(columnCount);
    const previousTotals = totals;
    totals = new Float32Array(columnCount).fill(-Infinity);
    for (let column = 0; column < columnCount; column++) {
      const lastSource = Math.min(column + MAX_STEP, columnCount - 1);
      for (let source = Math.max(column - MAX_STEP, 0); source <= lastSource; source++) {
        const total =
          previousTotals[source] + scores[column] - stepPenalty * (column - source) ** 2;
        if (total <= totals[column]) continue;
        totals[column] = total;
        sources[column] = source;
      }
    }
    return sources;
  });
  const path = [findPeakIndex(totals)];
  for (let row = scoreRows.length - 1; row > 0; row--) path.unshift(sourceRows[row][path[0]]);
  return path;
}
