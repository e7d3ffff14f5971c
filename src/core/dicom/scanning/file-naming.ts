/** What the paths of a series' files suggest about another file. It never orders slices. */
interface FileNaming {
  /** True when the names count up or down with the slices. */
  readonly isSequential: boolean;
  /** True when `path` could name the slice before the first or after the last. */
  readonly fitsEndSlice: (path: string) => boolean;
  /** True when `path` is beside the series' files, with their name pattern or extension. */
  readonly isSimilar: (path: string) => boolean;
}

/** At most nine digits, so that the end of a UID is still an exact number. */
const LAST_NUMBER_PATTERN = /\d{1,9}(?=\D*$)/;
const EXTENSION_PATTERN = /\.[a-z]+$/i;

function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf("/") + 1);
}

function getName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

/** Returns NaN when the name has no digit. */
function parseLastNumber(path: string): number {
  return Number(LAST_NUMBER_PATTERN.exec(getName(path))?.[0]);
}

function followsInSequence(path: string, previousPath: string, step: number): boolean {
  return (
    parseLastNumber(path) === parseLastNumber(previousPath) + step &&
    path.replace(LAST_NUMBER_PATTERN, "") === previousPath.replace(LAST_NUMBER_PATTERN, "")
  );
}

/** Returns what all of `names` start with, short of the digits that it ends in. */
function findCommonPrefix(names: readonly string[]): string {
  let prefix = names[0];
  for (const name of names) {
    while (!name.startsWith(prefix)) prefix = prefix.slice(0, -1);
  }
  return prefix.replace(/\d+$/, "");
}

/** `paths` has the file of each slice, in slice order. */
export function describeFileNaming(paths: readonly string[]): FileNaming {
  const directories = new Set(paths.map(getDirectory));
  const names = paths.map(getName);
  const numbers = paths.map(parseLastNumber);
  const step = numbers[1] - numbers[0];
  const isSequential =
    step !== 0 && numbers.every((number, index) => number === numbers[0] + index * step);
  const prefix = findCommonPrefix(names);
  const extension = EXTENSION_PATTERN.exec(names[0])?.[0];
  const hasNumbers = !numbers.every(Number.isNaN);

  // A name that the series has is a second copy, and a leading dot marks a system's own file.
  const isSibling = (path: string): boolean =>
    directories.has(getDirectory(path)) &&
    EXTENSION_PATTERN.exec(path)?.[0] === extension &&
    !getName(path).startsWith(".") &&
    !names.includes(getName(path));
  const matchesPattern = (path: string): boolean =>
    isSibling(path) &&
    getName(path).startsWith(prefix) &&
    !(hasNumbers && Number.isNaN(parseLastNumber(path)));
  const continuesSequence = (path: string): boolean =>
    followsInSequence(path, paths[0], -step) ||
    followsInSequence(path, paths[paths.length - 1], step);

  return {
    isSequential,
    fitsEndSlice: isSequential ? continuesSequence : matchesPattern,
    isSimilar: extension ? isSibling : matchesPattern,
  };
}
