import { createOrthogonalPlane } from "@/core/geometry/slice-plane";
import { createRenderer } from "@/core/rendering/renderer";
import { CanceledError } from "@/core/tasks/cancellation";
import { createSliceStackVolume } from "@test/builders/phantom-volume";
import {
  computeDistanceToFillingMm,
  createJawSlice,
  createStreakedJawSlice,
  isInUnrestoredTooth,
  JAW_PIXEL_MM,
  JAW_SIZE,
} from "@test/builders/streaked-jaw";
import { createTestViewport, inspectView } from "@test/inspect-view";
import { readEnhancedValues } from "@test/read-enhanced-values";
import { setUpGpuRoot } from "@test/shared-gpu-root";

type Region = (x: number, y: number) => boolean;

const getRoot = setUpGpuRoot();
const CLEAN = createJawSlice();
const STREAKED = createStreakedJawSlice();

const isOutsideMetal: Region = (x, y) => computeDistanceToFillingMm(x, y) > JAW_PIXEL_MM;
const isBesideMetal: Region = (x, y) =>
  isOutsideMetal(x, y) && computeDistanceToFillingMm(x, y) <= 2;

async function createStackRenderer(slices: Float32Array[]) {
  return createRenderer(await createSliceStackVolume(getRoot(), slices, JAW_SIZE, JAW_PIXEL_MM));
}

function repeatSlice(slice: Float32Array, count: number) {
  return Array.from({ length: count }, () => slice);
}

function selectPixels(values: ArrayLike<number>, isInRegion: Region) {
  return Array.from(values).filter((_, index) =>
    isInRegion(index % JAW_SIZE, Math.floor(index / JAW_SIZE)),
  );
}

function computeError(values: ArrayLike<number>, isInRegion: Region) {
  return Math.hypot(
    ...selectPixels(
      CLEAN.map((truth, index) => values[index] - truth),
      isInRegion,
    ),
  );
}

/** How much darker each pixel is than both pixels two away, on the line where that is most. */
function listValleyDepths(values: ArrayLike<number>) {
  const offsets = [1, JAW_SIZE - 1, JAW_SIZE, JAW_SIZE + 1].map((step) => 2 * step);
  return Array.from(values, (value, index) =>
    Math.max(
      0,
      ...offsets.map(
        (offset) =>
          Math.min(values[index - offset] ?? value, values[index + offset] ?? value) - value,
      ),
    ),
  );
}

describe("a corrected slice", () => {
  let corrected: Int16Array;
  let neighbor: Int16Array;

  beforeAll(async () => {
    const renderer = await createStackRenderer([STREAKED, ...repeatSlice(CLEAN, 5)]);
    [corrected, neighbor] = await readEnhancedValues(renderer, { metalReductionStrength: 1 });
  });

  test("has at least 40% less error outside the metal", () => {
    expect(computeError(corrected, isOutsideMetal)).toBeLessThan(
      0.6 * computeError(STREAKED, isOutsideMetal),
    );
  });

  test.each([
    ["within 2 mm of the metal", isBesideMetal],
    ["in a neighboring tooth", isInUnrestoredTooth],
  ])("has less error %s", (_, region) => {
    expect(computeError(corrected, region)).toBeLessThan(computeError(STREAKED, region));
  });

  test("has nothing darkened below soft tissue", () => {
    const darkenedValues = corrected.filter((value, index) => value < STREAKED[index]);

    expect(Math.min(...darkenedValues)).toBeGreaterThan(-100);
  });

  test("has a deeper valley than the scan at under 0.25% of its pixels", () => {
    const originalDepths = listValleyDepths(STREAKED);

    const increases = listValleyDepths(corrected).map(
      (depth, index) => depth - originalDepths[index],
    );

    // The soft tissue itself varies by 40.
    expect(
      selectPixels(increases, isOutsideMetal).filter((depth) => depth > 40).length,
    ).toBeLessThan(0.0025 * JAW_SIZE ** 2);
  });

  test("keeps the metal as it was", () => {
    const isInMetal: Region = (x, y) => computeDistanceToFillingMm(x, y) < -JAW_PIXEL_MM / 2;

    expect(selectPixels(corrected, isInMetal)).toEqual(selectPixels(STREAKED, isInMetal));
  });

  test("leaves the next slice, which has no metal, unchanged", () => {
    expect([...neighbor]).toEqual([...CLEAN]);
  });
});

test("air beside a crown that is barely metal stays air", async () => {
  const slice = CLEAN.map((_, index) => {
    const [x, y] = [index % JAW_SIZE, Math.floor(index / JAW_SIZE)];
    if (Math.hypot(x - 26, y - 30) < 1.5) return 6500;
    return [26, 35].some((toothX) => Math.hypot(x - toothX, y - 30) < 4) ? 3800 : -1000;
  });
  const renderer = await createStackRenderer([slice, ...repeatSlice(CLEAN, 5)]);

  const [corrected] = await readEnhancedValues(renderer, { metalReductionStrength: 1 });

  const isFarFromTeeth: Region = (x, y) =>
    [26, 35].every((toothX) => Math.hypot(x - toothX, y - 30) > 6);
  expect(Math.max(...selectPixels(corrected, isFarFromTeeth))).toBeLessThan(-950);
});

test("a coronal view shows the correction", async () => {
  const renderer = await createStackRenderer([STREAKED, ...repeatSlice(CLEAN, 5)]);
  const darkStreakMm = [24 * JAW_PIXEL_MM, 25 * JAW_PIXEL_MM, 0] as const;
  const readLevel = async (metalReductionStrength: number) => {
    const view = await inspectView(renderer, {
      kind: "slice",
      viewport: createTestViewport(createOrthogonalPlane("coronal", darkStreakMm), 1, 0.1),
      window: { center: 0, width: 2000, isInverted: false },
      slab: { thicknessMm: 0, mode: "average" },
      enhancement: { superResolutionStrength: 0, metalReductionStrength },
    });
    return view.getRow(0)[0];
  };

  expect(await readLevel(0)).toBeLessThan(30);
  expect(await readLevel(1)).toBeGreaterThan(90);
});

test.each([
  ["a scan without metal has none", repeatSlice(CLEAN, 4), 0],
  [
    "thin enamel that clips is not metal",
    repeatSlice(
      CLEAN.map((value) => (value > 300 && value < 1100 ? 3000 : value)),
      4,
    ),
    0,
  ],
  [
    "thick metal that clips is metal",
    [
      ...repeatSlice(
        STREAKED.map((value) => Math.min(value, 3000)),
        2,
      ),
      ...repeatSlice(CLEAN, 8),
    ],
    1,
  ],
])("%s", async (_, slices, expectedSliceCount) => {
  const { metalReducer } = await createStackRenderer(slices);

  expect(await metalReducer.correctSlices()).toBe(expectedSliceCount);
});

test("a canceled correction resumes where it stopped", async () => {
  const { metalReducer } = await createStackRenderer([
    ...repeatSlice(STREAKED, 2),
    ...repeatSlice(CLEAN, 8),
  ]);
  const controller = new AbortController();
  const canceledRun = metalReducer.correctSlices({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(canceledRun).rejects.toThrow(CanceledError);
  const onProgress = jest.fn();

  await metalReducer.correctSlices({ onProgress });

  expect(onProgress.mock.calls).toEqual([[1]]);
});
