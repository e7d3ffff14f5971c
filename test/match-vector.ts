/** Matches a vector whose components are each within 0.0000005 of `expected`'s. */
export function matchVector(expected: readonly number[]): unknown[] {
  return expected.map((component) => expect.closeTo(component, 6));
}
