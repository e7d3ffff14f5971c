import type { SeriesOptions } from "@test/builders/dicom-series";
import { createSeriesDirectory, scanPath } from "@test/import-fixtures";

async function scanSeries(options: SeriesOptions) {
  return (await scanPath(createSeriesDirectory(options))).series[0];
}

function scanPositions(zTexts: readonly string[]) {
  return scanSeries({
    dims: [8, 6, zTexts.length],
    getSliceAttributes: (index) => ({ ImagePositionPatient: ["0", "0", zTexts[index]] }),
  });
}

test("orders slices by position, not by file name or InstanceNumber", async () => {
  const { frames } = await scanPositions(["0.400", "0.000", "0.600", "0.200"]);

  expect(frames.map((frame) => frame.instance.dataSet.InstanceNumber)).toEqual([
    "2",
    "4",
    "1",
    "3",
  ]);
});

test("orders slices along the normal when it points to the feet", async () => {
  const series = await scanSeries({
    orientation: [1, 0, 0, 0, -1, 0],
    getSliceAttributes: (index) => ({ ImagePositionPatient: [0, 0, index] }),
  });

  expect(series).toMatchObject({ grid: { originMm: [0, 0, 3] } });
});

test("takes the step from positions, not from SliceThickness", async () => {
  const series = await scanSeries({ attributes: { SliceThickness: 1, SpacingBetweenSlices: 2 } });

  expect(series).toMatchObject({ grid: { spacingMm: [0.2, 0.2, 0.2] } });
});

test("reads PixelSpacing as row spacing first", async () => {
  const series = await scanSeries({ attributes: { PixelSpacing: ["0.5", "0.25"] } });

  expect(series).toMatchObject({ grid: { spacingMm: [0.25, 0.5, 0.2] } });
});

test.each([
  ["gaps within 1% of the step", ["0.0000", "1.0090", "2.0000"]],
  ["0.125 mm steps rounded to two decimals", ["0.00", "0.13", "0.25", "0.38", "0.50"]],
  ["positions rounded to five digits", ["99.875", "100.00", "100.13", "100.25"]],
])("accepts %s", async (_, zTexts) => {
  expect(await scanPositions(zTexts)).toMatchObject({ outcome: "accept" });
});

test.each([
  ["gaps 2% from the step", ["0.0000", "1.0200", "2.0000"], undefined],
  ["rounding above 10% of the step", ["0.0", "0.3", "0.5", "0.8", "1.0"], undefined],
  ["a step that changes midway", "0.0 1.0 2.0 3.0 4.0 5.1 6.2 7.3 8.4".split(" "), undefined],
  ["a missing slice", ["0.000", "0.200", "0.600"], "missing-slices"],
  ["two images at one position", ["0.000", "0.200", "0.200"], "repeated-slices"],
])("rejects %s", async (_, zTexts, variant) => {
  const series = await scanPositions(zTexts);

  expect(series).toHaveProperty("refusal", { reason: "irregular-spacing", variant });
});

test("rejects a tilted stack", async () => {
  const series = await scanSeries({
    getSliceAttributes: (index) => ({ ImagePositionPatient: [0, index * 0.05, index * 0.2] }),
  });

  expect(series).toHaveProperty("refusal", { reason: "sheared-stack" });
});

test.each([
  ["no PixelSpacing", { PixelSpacing: undefined }],
  ["a zero PixelSpacing", { PixelSpacing: [0, 0] }],
  ["no position", { ImagePositionPatient: undefined }],
  ["parallel orientation vectors", { ImageOrientationPatient: [1, 0, 0, 1, 0, 0] }],
])("never defaults the geometry of a series with %s", async (_, attributes) => {
  expect(await scanSeries({ attributes })).toHaveProperty("refusal", {
    reason: "missing-geometry",
  });
});

test("opens a lone slice with its declared thickness", async () => {
  const series = await scanSeries({ dims: [8, 6, 1], attributes: { SliceThickness: 1.5 } });

  expect(series).toMatchObject({ grid: { spacingMm: [0.2, 0.2, 1.5] } });
});

test("rejects a lone slice that declares no extent", async () => {
  const series = await scanSeries({ dims: [8, 6, 1], attributes: { SliceThickness: undefined } });

  expect(series).toHaveProperty("refusal.variant", "no-slice-extent");
});

test("accepts position and orientation directly in a per-frame item", async () => {
  const series = await scanSeries({
    isMultiFrame: true,
    attributes: { SharedFunctionalGroupsSequence: undefined, PixelSpacing: [0.16, 0.16] },
    getSliceAttributes: (index) => ({
      PlanePositionSequence: undefined,
      ImagePositionPatient: [0, 0, index * 0.5],
      ImageOrientationPatient: [1, 0, 0, 0, 1, 0],
    }),
  });

  expect(series).toMatchObject({ grid: { dims: [8, 6, 4], spacingMm: [0.16, 0.16, 0.5] } });
});

test("rejects a multi-frame file with one position", async () => {
  const series = await scanSeries({
    isMultiFrame: true,
    attributes: { PerFrameFunctionalGroupsSequence: undefined, ImagePositionPatient: [0, 0, 0] },
  });

  expect(series).toHaveProperty("refusal.variant", "single-position");
});
