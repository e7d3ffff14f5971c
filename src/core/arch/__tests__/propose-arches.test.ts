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
import { getArchCurve } from "../arch-curve";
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

test.each<Vec3>([
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
])("follows a head turned 15 degrees about (%d, %d, %d)", async (...axis) => {
  const convertToPhantom = (pointMm: Vec3) => rotateVector(pointMm, axis, convertToRadians(15));

  const arches = await proposeFor((pointMm) => sampleJawPhantom(convertToPhantom(pointMm)));

  expectBothArchesOnTeeth(listMaxErrorsMm(arches, convertToPhantom));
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
