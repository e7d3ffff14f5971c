/** Returns the ends of the shortest interval that holds `share` (0 to under 1) of the values. */
export function findShortestInterval(
  sortedValues: readonly number[],
  share: number,
): [number, number] {
  const span = Math.floor(sortedValues.length * share);
  const widths = sortedValues.slice(span).map((value, index) => value - sortedValues[index]);
  const start = widths.indexOf(Math.min(...widths));
  return [sortedValues[start], sortedValues[start + span]];
}
