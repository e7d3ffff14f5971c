/** Operations on 32-bit words. */

export function countSetBits(word: number): number {
  const pairCounts = word - ((word >>> 1) & 0x55555555);
  const nibbleCounts = (pairCounts & 0x33333333) + ((pairCounts >>> 2) & 0x33333333);
  return Math.imul((nibbleCounts + (nibbleCounts >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** `word` must not be 0. */
export function findHighestBit(word: number): number {
  return 31 - Math.clz32(word);
}

/** `word` must not be 0. */
export function findLowestBit(word: number): number {
  return findHighestBit(word & -word);
}
