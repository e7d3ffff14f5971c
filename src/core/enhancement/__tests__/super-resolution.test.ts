import { createRenderer } from "@/core/rendering/renderer";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { readEnhancedValues } from "@test/read-enhanced-values";
import { setUpGpuRoot } from "@test/shared-gpu-root";

const getRoot = setUpGpuRoot();

/** The centers of the enhanced pixels of a row, from -7.75 to 7.75 mm. */
const POSITIONS_MM = Array.from({ length: 32 }, (_, index) => index / 2 - 7.75);

async function upscaleProfile(getValue: (xMm: number) => number, strength = 1) {
  const volume = await createPhantomVolume(getRoot(), ([x]) => getValue(x), { dims: [16, 8, 1] });
  const [values] = await readEnhancedValues(createRenderer(volume), {
    superResolutionStrength: strength,
  });
  return [...values.subarray(0, POSITIONS_MM.length)];
}

function createBlurredEdge(edgeMm: number) {
  return (xMm: number) => 1000 + 2000 / (1 + Math.exp(-3 * (xMm - edgeMm)));
}

function findSteepestStep(profile: number[]) {
  return Math.max(...profile.slice(1).map((value, index) => value - profile[index]));
}

test("restores a pattern that blur weakened by 24% to within 10%", async () => {
  // At a period of 4 mm, a Gaussian of 0.4 mm and the mean of two 0.5 mm pixels leave 0.758.
  const computeWave = (xMm: number) => 1000 * Math.sin((Math.PI * xMm) / 2);

  const profile = await upscaleProfile((xMm) => 0.758 * computeWave(xMm - 0.5));

  const errors = POSITIONS_MM.map((xMm, index) =>
    Math.abs(profile[index] - computeWave(xMm - 0.5)),
  );
  expect(Math.max(...errors.slice(8, -8))).toBeLessThan(100);
});

test.each([0, 0.2, 0.5, 0.7])("moves an edge at %d mm by under 0.1 voxel", async (edgeMm) => {
  const profile = await upscaleProfile(createBlurredEdge(edgeMm));

  const index = profile.findIndex((value) => value >= 2000);
  const overshoot = (profile[index] - 2000) / (profile[index] - profile[index - 1]);
  expect(Math.abs(POSITIONS_MM[index] - overshoot / 2 - edgeMm)).toBeLessThan(0.1);
});

test("draws no dark halo beside metal", async () => {
  const profile = await upscaleProfile((xMm) => (xMm > 0 ? 20000 : 1000));

  expect(Math.min(...profile)).toBe(1000);
});

test("a higher strength makes an edge steeper", async () => {
  const weakProfile = await upscaleProfile(createBlurredEdge(0), 0.3);

  const strongProfile = await upscaleProfile(createBlurredEdge(0), 1);

  expect(findSteepestStep(strongProfile)).toBeGreaterThan(1.15 * findSteepestStep(weakProfile));
});
