/**
 * Returns how much each vertical profile differs from the mean of its two neighbors. That is large
 * along a row of teeth, and small along bone however dense it is.
 */
export function computeWallTexture(profiles: readonly Float32Array[]): Float32Array[] {
  return profiles.map((profile, row) => {
    const previous = profiles[Math.max(row - 1, 0)];
    const next = profiles[Math.min(row + 1, profiles.length - 1)];
    return profile.map((density, index) => Math.abs(density - (previous[index] + next[index]) / 2));
  });
}
