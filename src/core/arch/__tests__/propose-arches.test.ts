import { convertToRadians } from "@/core/geometry/scalar";
import { convertPlaneToPatient } from "@/core/geometry/slice-plane";
import { computeDistance, computeLength, rotateVector, type Vec3 } from "@/core/geometry/vector";
import type { Arch } from "@/core/study/records/arch";
import type { Study } from "@/core/study/records/study";
import { CanceledError } from "@/core/tasks/cancellation";
import {
  getJawPointMm,
  JAW_PHANTOM_SHAPE,
  locateOnJaw,
  OVERJET_MM,
  sampleJawPhantom,
} from "@test/builders/jaw-phantom";
import { createPhantomVolume, type Phantom } from "@test/builders/phantom-volume";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { convertArchToPatient, getArchCurve } from "../arch-curve";
import { proposeArches } from "../proposal/propose-arches";

const getRoot = setUpGpuRoot();

async function proposeFor(phantom: Phantom, overrides: Partial<Study> = JAW_PHANTOM_SHAPE) {
  return proposeArches(await createPhantomVolume(getRoot(), phantom, overrides));
}

/** Returns the greatest distance from the middle of the phantom's teeth, for each arch. */
function listMaxErrorsMm(arches: Arch[], convertToPhantom = (pointMm: Vec3) => pointMm) {
  return arches.map((arch) => {
    const { plane, pointsMm } = getArchCurve(arch);
    const errorsMm = pointsMm
      .map((pointMm) => locateOnJaw(convertToPhantom(convertPlaneToPatient(plane, pointMm))))
      .filter(({ arcPosMm }) => Math.abs(arcPosMm) < 50)
      .map(({ buccalMm }) => Math.abs(buccalMm - (arch.jaw === "upper" ? OVERJET_MM : 0)));
    return Math.max(...errorsMm);
  });
}

function getMidlineMm(arch: Arch) {
  return convertArchToPatient(getArchCurve(arch), { arcPosMm: 0, buccalMm: 0, heightMm: 0 });
}

/** A spongy ridge with a dense palatal wall, under a palate that starts 7 mm above its crest. */
function sampleToothlessUpperJaw(pointMm: Vec3) {
  const [, , z] = pointMm;
  const { arcPosMm, buccalMm } = locateOnJaw(pointMm);
  const offsetMm = buccalMm - OVERJET_MM;
  if (z < 0 || offsetMm > 8 || Math.abs(arcPosMm) > 58) return sampleJawPhantom(pointMm);
  if (z < 10 || z > 22 || offsetMm > 5) return 0;
  if (offsetMm < -5) return z > 17 ? 1200 : 0;
  return offsetMm < -2 ? 1200 : 500;
}

function expectBothArchesOnTeeth(errorsMm: number[]) {
  expect(errorsMm).toHaveLength(2);
  expect(Math.max(...errorsMm)).toBeLessThan(1.5);
}

describe("on a level head", () => {
  let arches: Arch[];
  beforeAll(async () => {
    arches = await proposeFor(sampleJawPhantom);
  });

  test("each arch runs through its own teeth", () => {
    expectBothArchesOnTeeth(listMaxErrorsMm(arches));
  });

  test("each arch is at the necks of its teeth", () => {
    const heightErrorsMm = arches.flatMap(({ jaw, pointsMm }) =>
      pointsMm.map(([, , z]) => Math.abs(z - (jaw === "upper" ? 8 : -8))),
    );

    expect(Math.max(...heightErrorsMm)).toBeLessThan(3.5);
  });

  test("the lower arch runs through both rami", () => {
    const { startMm, endMm } = getArchCurve(arches[1]);

    expect(Math.min(-startMm, endMm)).toBeGreaterThan(85);
  });
});

describe.each<Vec3>([
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
])("on a head turned 15 degrees about (%d, %d, %d)", (...axis) => {
  const convertToPhantom = (pointMm: Vec3) => rotateVector(pointMm, axis, convertToRadians(15));
  let arches: Arch[];
  beforeAll(async () => {
    arches = await proposeFor((pointMm) => sampleJawPhantom(convertToPhantom(pointMm)));
  });

  test("each arch runs through its own teeth", () => {
    expectBothArchesOnTeeth(listMaxErrorsMm(arches, convertToPhantom));
  });

  test("each midline is between the central incisors", () => {
    const errorsMm = arches.map((arch) => Math.abs(convertToPhantom(getMidlineMm(arch))[0]));

    expect(Math.max(...errorsMm)).toBeLessThan(1);
  });
});

test.each<[string, Phantom]>([
  ["a narrow gray scale", (pointMm) => 80 + sampleJawPhantom(pointMm) / 15],
  [
    "a metal piercing",
    (pointMm) =>
      computeDistance(pointMm, getJawPointMm(10, 12, -6)) < 3 ? 30000 : sampleJawPhantom(pointMm),
  ],
  [
    "missing left molars",
    (pointMm) =>
      locateOnJaw(pointMm).arcPosMm > 27 && Math.abs(pointMm[2]) < 13 && pointMm[1] < 8
        ? 0
        : sampleJawPhantom(pointMm),
  ],
])("copes with %s", async (_, phantom) => {
  expectBothArchesOnTeeth(listMaxErrorsMm(await proposeFor(phantom)));
});

test("follows the middle of a toothless upper ridge", async () => {
  const [upperErrorMm] = listMaxErrorsMm(
    (await proposeFor(sampleToothlessUpperJaw)).filter(({ jaw }) => jaw === "upper"),
  );

  expect(upperErrorMm).toBeLessThan(1.5);
});

test("proposes only the right side in a small field around the right molars", async () => {
  const arches = await proposeFor(sampleJawPhantom, {
    dims: [44, 40, 50],
    originMm: [-44, -36, -28],
  });

  // The field starts 14 mm from the midline. The maxilla ends at 54 mm, and the ramus leaves at 68.
  expect(arches.map(getArchCurve)).toMatchObject(
    [-40, -54].map((startMm) => ({
      arcOrigin: "mesialEnd",
      startMm: expect.closeTo(startMm, -1),
      endMm: 0,
    })),
  );
});

test.each<[string, Phantom]>([
  ["an empty scan", () => 0],
  ["a ball", (pointMm) => (computeLength(pointMm) < 22 ? 1200 : 0)],
  ["a plate of bone", ([x, y]) => (Math.abs(x - 0.3 * y) < 4 ? 1200 : 0)],
  [
    "a stack of vertebrae with joints at their sides",
    ([x, y, z]) => {
      const isJoint = (z + 60) % 12 < 3 || Math.abs(Math.abs(x) - 11) < 1.5;
      return Math.abs(x) < 24 && Math.abs(y - x ** 2 / 60) < 6 && !isJoint ? 1200 : 0;
    },
  ],
])("declines %s", async (_, phantom) => {
  expect(await proposeFor(phantom, { dims: [60, 60, 60] })).toEqual([]);
});

test("rejects once it is canceled", async () => {
  const volume = await createPhantomVolume(getRoot(), sampleJawPhantom, JAW_PHANTOM_SHAPE);
  const controller = new AbortController();

  const search = proposeArches(volume, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(search).rejects.toThrow(CanceledError);
});
