/**
 * A damaged first or last slice leaves no gap in the stack, and may have no header to name its
 * series. It is recognized by its path, which continues the numbering of the series' files.
 */
import type { Frame } from "./frame";
import { getInputPath, type InputFile } from "./input-file";
import { isVolume, rejectFrames, type Series } from "./series";

interface NumberedPath {
  /** The path without its last run of digits. */
  readonly template: string;
  /** NaN when the path has no digit. */
  readonly number: number;
}

/** At most nine digits, so that the end of a UID is still an exact number. */
const LAST_DIGITS_PATTERN = /\d{1,9}(?=\D*$)/;

function parseNumberedPath(file: InputFile): NumberedPath {
  const path = getInputPath(file);
  return {
    template: path.replace(LAST_DIGITS_PATTERN, "#"),
    number: Number(LAST_DIGITS_PATTERN.exec(path)?.[0]),
  };
}

/** Returns the path that follows those of `innerFrame` and `endFrame`. */
function extrapolatePath(innerFrame: Frame, endFrame: Frame): NumberedPath {
  const inner = parseNumberedPath(innerFrame.instance.file);
  const end = parseNumberedPath(endFrame.instance.file);
  return { template: end.template, number: end.number + (end.number - inner.number) };
}

/** Rejects each volume in `seriesList` whose first or last slice is one of `damagedFiles`. */
export function rejectShortenedVolumes(
  seriesList: readonly Series[],
  damagedFiles: readonly InputFile[],
): Series[] {
  const damagedPaths = damagedFiles.map(parseNumberedPath);
  const isDamaged = ({ template, number }: NumberedPath): boolean =>
    damagedPaths.some((path) => path.number === number && path.template === template);

  return seriesList.map((series) => {
    if (!isVolume(series)) return series;
    const { frames } = series;
    const outerPaths = [
      extrapolatePath(frames[1], frames[0]),
      extrapolatePath(frames[frames.length - 2], frames[frames.length - 1]),
    ];
    return outerPaths.some(isDamaged) ? rejectFrames(frames, { reason: "truncated-file" }) : series;
  });
}
