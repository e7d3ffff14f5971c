import { readFileSync } from "node:fs";
import { join } from "node:path";
import { unzipSync } from "fflate";
import { translatePoint, type Vec3 } from "@/core/geometry/vector";
import { writeDicomSeries } from "./dicom-series";

/** The sample study's geometry, from training/phantom/sample_study.py. */
const SAMPLE = {
  columnCount: 280,
  rowCount: 232,
  spacingMm: 0.4,
  originMm: [-55.8, -14.2, -41.3],
} as const;
const SAMPLE_PATH = join(__dirname, "../../assets/sample/sample-study.zip");

/** Writes `dims` voxels of the sample study, from voxel index `start`, as a DICOM series. */
export function writeSampleCrop(outputDirectory: string, start: Vec3, dims: Vec3): string {
  const { columnCount, rowCount, spacingMm, originMm } = SAMPLE;
  const pixelByteLength = columnCount * rowCount * Int16Array.BYTES_PER_ELEMENT;
  const slices = Object.values(unzipSync(readFileSync(SAMPLE_PATH))).map(
    (fileBytes) => new Int16Array(fileBytes.slice(-pixelByteLength).buffer),
  );
  const [startColumn, startRow, startSlice] = start;
  return writeDicomSeries(outputDirectory, {
    dims,
    spacingMm: [spacingMm, spacingMm, spacingMm],
    originMm: translatePoint(originMm, start, spacingMm),
    isMultiFrame: true,
    getValue: (column, row, slice) =>
      slices[startSlice + slice][(startRow + row) * columnCount + startColumn + column],
  });
}
