/**
 * A damaged first or last slice leaves no gap in the stack, and may have no header to name its
 * series. It is recognized by what is left of its header, and by its path.
 */
import type { DataSet } from "../parsing/data-set";
import { describeFileNaming } from "./file-naming";
import { getInputByteLength, getInputPath, type InputFile } from "./input-file";
import type { Series } from "./series";

/** A file that gave no image, and that is not known to be something else. */
export interface UnreadFile {
  readonly file: InputFile;
  /** False when its content is only unknown, which is also how an overwritten slice looks. */
  readonly isDamaged: boolean;
  /** The header of a DICOM file, as far as it goes. */
  readonly dataSet?: DataSet;
}

/** Whether a volume has lost a slice: "possible" when the file could as well be another series'. */
type SliceLoss = "none" | "possible" | "probable";

const FILE_SIZE_TOLERANCE = 0.02;

function listSuspectFiles(volume: Series, unreadFiles: readonly UnreadFile[]): UnreadFile[] {
  const byteLengths = volume.frames.map(({ instance }) => getInputByteLength(instance.file));
  const minByteLength = Math.min(...byteLengths) * (1 - FILE_SIZE_TOLERANCE);
  const maxByteLength = Math.max(...byteLengths) * (1 + FILE_SIZE_TOLERANCE);
  return unreadFiles.filter(({ file, isDamaged, dataSet }) => {
    // A file can end inside its UID.
    if (isDamaged) return volume.seriesInstanceUid.startsWith(dataSet?.SeriesInstanceUID ?? "");
    const byteLength = getInputByteLength(file);
    return byteLength >= minByteLength && byteLength <= maxByteLength;
  });
}

/** `volume` is one of `seriesList`. */
export function assessSliceLoss(
  volume: Series,
  seriesList: readonly Series[],
  unreadFiles: readonly UnreadFile[],
): SliceLoss {
  const suspectFiles = listSuspectFiles(volume, unreadFiles);
  const files = new Set(volume.frames.map(({ instance }) => instance.file));
  if (suspectFiles.length === 0 || files.size === 1) return "none";

  const { isSequential, fitsEndSlice, isSimilar } = describeFileNaming(
    [...files].map(getInputPath),
  );
  const hasOwnNaming =
    isSequential ||
    seriesList.every(
      (series) => series === volume || !fitsEndSlice(getInputPath(series.frames[0].instance.file)),
    );
  const isEndSlice = ({ file, dataSet }: UnreadFile): boolean =>
    fitsEndSlice(getInputPath(file)) &&
    (hasOwnNaming || dataSet?.SeriesInstanceUID === volume.seriesInstanceUid);
  if (suspectFiles.some(isEndSlice)) return "probable";
  return suspectFiles.some(({ file }) => isSimilar(getInputPath(file))) ? "possible" : "none";
}
