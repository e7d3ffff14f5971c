import { detectClippingIntensity } from "../clipping";
import { createHistogram, getMaxIntensity } from "../histogram";
import type { IntensityCount } from "../intensity-counts";
import { detectPaddingIntensity } from "../padding";
import { estimateTissueLevels, getPresetThreshold } from "../tissue-levels";
import { getPresetWindow } from "../window-presets";

/** Each is [mean, standard deviation, voxel count]. */
const AIR = [-1000, 30, 3e5];
const SOFT_TISSUE = [0, 80, 5e5];
const BONE = [1300, 250, 1e5];
const ENAMEL = [2400, 150, 8e3];
const METAL = [12000, 2000, 3e3];

function createCounts(
  tissues: number[][],
  convertIntensity = (value: number) => value,
): IntensityCount[] {
  const counts = Array.from({ length: 2000 }, (_, bin) => {
    const value = bin * 10 - 1200;
    const densities = tissues.map(
      ([mean, deviation, total]) =>
        ((4 * total) / deviation) * Math.exp(-(((value - mean) / deviation) ** 2) / 2),
    );
    const count = Math.round(densities.reduce((sum, density) => sum + density));
    return { intensity: convertIntensity(value), count, edgeCount: 0 };
  });
  return counts.filter(({ count }) => count > 0);
}

/** `edgeCounts` holds [intensity, count] pairs; a hundred noisy intensities occur once each. */
function createEdgeCounts(...edgeCounts: number[][]): IntensityCount[] {
  const noise = Array.from({ length: 100 }, (_, index) => [100 + index, 1]);
  return [...edgeCounts, ...noise].map(([intensity, edgeCount]) => ({
    intensity,
    count: 1000,
    edgeCount,
  }));
}

describe("padding", () => {
  test.each([
    ["undeclared padding is detected", [[-3024, 300]], null, -3024],
    [
      "detected padding overrides a wrong declaration",
      [
        [-2048, 300],
        [-1000, 20],
      ],
      -1000,
      -2048,
    ],
    [
      "padding can lie above real values",
      [
        [-1000, 5],
        [0, 300],
      ],
      null,
      0,
    ],
    ["declared padding counts when it is on the edges", [[-2000, 10]], -2000, -2000],
    ["a declared value that is only noise is ignored", [], 150, null],
    [
      "coarsely quantized tissue is not padding",
      [
        [0, 300],
        [75, 250],
      ],
      null,
      null,
    ],
  ])("%s", (_, edgeCounts, declaredIntensity, expected) => {
    expect(detectPaddingIntensity(createEdgeCounts(...edgeCounts), declaredIntensity)).toBe(
      expected,
    );
  });
});

describe("tissue levels", () => {
  test.each([
    ["a typical scan", [AIR, SOFT_TISSUE, BONE, ENAMEL]],
    ["a scan that is mostly air", [[-1000, 30, 2e6], SOFT_TISSUE, BONE, ENAMEL]],
    ["a scan without air", [SOFT_TISSUE, BONE, ENAMEL]],
    ["a scan with metal", [AIR, SOFT_TISSUE, BONE, ENAMEL, METAL]],
  ])("the bone threshold of %s lies between soft tissue and bone", (_, tissues) => {
    const threshold = getPresetThreshold(estimateTissueLevels(createCounts(tissues), null), "bone");

    expect(threshold).toBeGreaterThan(400);
    expect(threshold).toBeLessThan(900);
  });

  test("the automatic window follows the scanner's gray scale", () => {
    const tissues = [AIR, SOFT_TISSUE, BONE, ENAMEL];
    const getWindow = (counts: IntensityCount[]) =>
      getPresetWindow(estimateTissueLevels(counts, null), "auto");
    const { center, width } = getWindow(createCounts(tissues));

    const window = getWindow(createCounts(tissues, (value) => 3 * value + 20000));

    expect(window).toMatchObject({
      center: expect.closeTo(3 * center + 20000),
      width: expect.closeTo(3 * width),
    });
  });

  test("a uniform volume has a window of positive width", () => {
    const levels = estimateTissueLevels([{ intensity: 7, count: 100, edgeCount: 0 }], null);

    expect(getPresetWindow(levels, "auto").width).toBeGreaterThan(0);
  });
});

test("metal does not stretch the histogram", () => {
  const counts = createCounts([AIR, SOFT_TISSUE, BONE, ENAMEL, METAL]);

  const histogram = createHistogram(counts, estimateTissueLevels(counts, null));

  expect(getMaxIntensity(histogram)).toBeLessThan(6000);
});

test.each([
  ["a pile at the highest intensity is clipping", 200, 4095],
  ["a tail that thins out is not clipping", 1, null],
])("%s", (_, count, expected) => {
  const counts = [...createCounts([SOFT_TISSUE, BONE]), { intensity: 4095, count, edgeCount: 0 }];

  expect(detectClippingIntensity(counts)).toBe(expected);
});
