import { createPhantomVolume } from "@test/builders/phantom-volume";
import { createNodeServices } from "@test/services/node-services";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { clampValue } from "@/core/geometry/scalar";
import { computeCentroid, computeDistance, type Vec3 } from "@/core/geometry/vector";
import type { InferenceServices } from "@/core/inference/model-session";
import { splitComponents } from "@/core/mask/connected-components";
import { isMaskEmpty } from "@/core/mask/mask";
import { computeMaskVolumeMm3 } from "@/core/mask/mask-statistics";
import { ServiceError, type Tensor } from "@/core/services";
import type { Study } from "@/core/study/records/study";
import { createAnatomyRunner, FieldOfViewError } from "../anatomy-runner";
import { listRunMidpointsMm } from "../mask-points";

const BALL_CENTER_MM: Vec3 = [5, -3, 2];
const BALL_RADIUS_MM = 8;

const getRoot = setUpGpuRoot();

/** Bone with an edge that is blurred over 2 mm, in textured soft tissue, with air on one side. */
function createBoneVolume(getDepthMm: (pointMm: Vec3) => number, overrides: Partial<Study>) {
  function getIntensity(pointMm: Vec3): number {
    const [x, y, z] = pointMm;
    const density = x < -10 ? -1 : clampValue(0.5 + getDepthMm(pointMm) / 2, 0, 1);
    return 1000 * density + 15 * Math.sin(7 * x + 11 * y + 13 * z);
  }
  return createPhantomVolume(getRoot(), getIntensity, overrides);
}

function createBallVolume(overrides: Partial<Study> = {}) {
  return createBoneVolume(
    (pointMm) => BALL_RADIUS_MM - computeDistance(pointMm, BALL_CENTER_MM),
    overrides,
  );
}

/** A network that returns its input as the probability of one channel. */
function copyToChannel({ shape, values }: Tensor, channelIndex: number): Tensor {
  const probabilities = new Float32Array(4 * values.length);
  values.forEach((value, index) => (probabilities[4 * index + channelIndex] = value));
  return { shape: [1, ...shape.slice(2), 4], values: probabilities };
}

function createServices(
  runNetwork = (input: Tensor, _modelPath: string) => copyToChannel(input, 0),
) {
  const openPaths = new Set<string>();
  const services: InferenceServices = {
    getAssetPath: (assetName) => Promise.resolve(assetName),
    createInferenceSession(modelPath) {
      openPaths.add(modelPath);
      return Promise.resolve({
        run: (input) => Promise.resolve(runNetwork(input, modelPath)),
        release: () => Promise.resolve(void openPaths.delete(modelPath)),
      });
    },
  };
  return { ...services, openPaths };
}

test.each<[string, Partial<Study>]>([
  ["an axial study", {}],
  ["a study with reversed columns", { orientation: [-1, 0, 0, 0, 1, 0] }],
  [
    "an oblique, anisotropic study",
    { orientation: [0.8, 0.6, 0, -0.6, 0.8, 0], spacingMm: [1, 1, 1.4] },
  ],
])("a mask lies where the structure is in %s", async (_name, overrides) => {
  const volume = await createBallVolume(overrides);

  const { masks } = await createAnatomyRunner(
    createServices((input) => copyToChannel(input, 2)),
  ).run(volume, jest.fn());

  const centroidMm = computeCentroid(await listRunMidpointsMm(masks.upperTeeth, 0.1));
  expect(computeDistance(centroidMm, BALL_CENTER_MM)).toBeLessThan(0.2);
});

test("a structure that spans several tiles keeps its volume", async () => {
  const volume = await createBoneVolume(
    ([x, y, z]) => 6 - Math.hypot(x, y, z - clampValue(z, -35, 35)),
    {
      dims: [40, 40, 130],
      spacingMm: [0.7, 0.7, 0.7],
    },
  );

  const { masks } = await createAnatomyRunner(
    createServices((input) => copyToChannel(input, 1)),
  ).run(volume, jest.fn());

  const expectedMm3 = Math.PI * 6 ** 2 * 70 + (4 / 3) * Math.PI * 6 ** 3;
  expect(computeMaskVolumeMm3(masks.upperJaw) / expectedMm3).toBeCloseTo(1, 1);
});

test("a small part between two large ones is removed", async () => {
  const volume = await createBoneVolume(
    ([x, y, z]) => Math.max(6 - Math.hypot(x, y, Math.abs(z) - 13), 3 - Math.hypot(x, y, z)),
    { dims: [32, 24, 44] },
  );

  const { masks } = await createAnatomyRunner(
    createServices((input) => copyToChannel(input, 1)),
  ).run(volume, jest.fn());

  expect(await splitComponents(masks.upperJaw, {})).toHaveLength(2);
});

test("a structure on which the locator and the jaws network disagree is not found", async () => {
  const services = createServices((input, modelPath) =>
    copyToChannel(input, modelPath.includes("locator") ? 0 : 1),
  );

  const { masks } = await createAnatomyRunner(services).run(await createBallVolume(), jest.fn());

  expect(Object.values(masks).every(isMaskEmpty)).toBe(true);
});

test("progress never decreases and ends at 1", async () => {
  const fractions: number[] = [];

  await createAnatomyRunner(createServices()).run(await createBallVolume(), (fraction) =>
    fractions.push(fraction),
  );

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test("a failed run releases its session", async () => {
  const services = createServices(() => {
    throw new ServiceError("out-of-memory", "Allocation failed");
  });

  const run = createAnatomyRunner(services).run(await createBallVolume(), jest.fn());

  await expect(run).rejects.toMatchObject({ code: "out-of-memory" });
  expect(services.openPaths.size).toBe(0);
});

test("refuses a study that is a meter wide", async () => {
  const volume = await createBallVolume({ spacingMm: [32, 1, 1] });

  const run = createAnatomyRunner(createServices()).run(volume, jest.fn());

  await expect(run).rejects.toBeInstanceOf(FieldOfViewError);
});

test("the bundled models find no canal in a solid ball", async () => {
  const { masks } = await createAnatomyRunner(createNodeServices()).run(
    await createBallVolume(),
    jest.fn(),
  );

  expect(isMaskEmpty(masks.canal)).toBe(true);
});
