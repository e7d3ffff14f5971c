import { test } from "@playwright/test";
import { writeDicomSeries } from "@test/builders/dicom-series";
import {
  createJawSlice,
  createStreakedJawSlice,
  JAW_PIXEL_MM,
  JAW_SIZE,
} from "@test/builders/streaked-jaw";

const SLICE_COUNT = 15;

/** Writes a series whose three middle slices have two fillings. Returns its directory. */
export function writeStreakedPhantom(): string {
  const [clean, streaked] = [createJawSlice(), createStreakedJawSlice()];
  const hasMetal = (slice: number): boolean => Math.abs(slice - (SLICE_COUNT - 1) / 2) <= 1;
  return writeDicomSeries(test.info().outputPath("streaked-jaw"), {
    dims: [JAW_SIZE, JAW_SIZE, SLICE_COUNT],
    spacingMm: [JAW_PIXEL_MM, JAW_PIXEL_MM, JAW_PIXEL_MM],
    getValue: (column, row, slice) => (hasMetal(slice) ? streaked : clean)[row * JAW_SIZE + column],
  });
}
