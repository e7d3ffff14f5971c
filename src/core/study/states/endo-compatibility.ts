/** A state from an older app loses its Endo layers. Later format changes migrate instead. */
const MIN_ENDO_APP_VERSION = "1.0.0";

function parseVersion(version: string): number[] {
  const parts = version.split(".");
  return [0, 1, 2].map((partIndex) => Number.parseInt(parts[partIndex], 10) || 0);
}

export function isEndoCompatible(appVersion: string): boolean {
  const minimumParts = parseVersion(MIN_ENDO_APP_VERSION);
  const differences = parseVersion(appVersion).map(
    (part, partIndex) => part - minimumParts[partIndex],
  );
  return (differences.find((difference) => difference !== 0) ?? 0) >= 0;
}
