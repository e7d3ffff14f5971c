import type { Histogram } from "@/core/volume/histogram";
import { createInputMapping } from "../gray-levels";

const SOFT_TISSUE_BIN = 50;
const BONE_BIN = 150;

function createHistogram({
  minIntensity = -1000,
  binWidth = 20,
  airCount = 400,
  metalCount = 0,
}): Histogram {
  const counts = new Array<number>(256).fill(0);
  counts[0] = airCount;
  counts[SOFT_TISSUE_BIN] = 500;
  counts[BONE_BIN] = 100;
  counts[255] = metalCount;
  return { minIntensity, binWidth, counts };
}

test.each([
  ["Hounsfield-like values", {}],
  ["8-bit values", { minIntensity: 0, binWidth: 1 }],
  ["a field that is mostly air", { airCount: 5000 }],
  ["metal restorations", { metalCount: 5 }],
])("maps soft tissue to 0 and bone to 1 with %s", (_name, overrides) => {
  const histogram = createHistogram(overrides);

  const { offset, scale } = createInputMapping(histogram);

  const inputs = [SOFT_TISSUE_BIN, BONE_BIN].map(
    (bin) => (histogram.minIntensity + (bin + 0.5) * histogram.binWidth + offset) * scale,
  );
  expect(inputs).toEqual([expect.closeTo(0, 1), expect.closeTo(1, 1)]);
});
