import { convertToRadians } from "@/core/geometry/scalar";
import { rotateVector, type Vec3 } from "@/core/geometry/vector";
import { convertPatientToVoxel } from "@/core/geometry/voxel-grid";
import { createGpuRoot } from "@/core/gpu/gpu-root";
import { hasVoxel, isMaskEmpty } from "@/core/mask/mask";
import { subtractMasks } from "@/core/mask/mask-operations";
import { CanceledError } from "@/core/tasks/cancellation";
import { loadVolume, type GpuVolume } from "@/core/volume/gpu-volume";
import { writeSampleMolar } from "@test/builders/sample-molar";
import { importPath } from "@test/import-path";
import { createNodeServices, createTemporaryDirectory } from "@test/services/node-services";
import { createToothRunner, type ToothProposal } from "../tooth-runner";

/** From the phantom's labels. */
const POINTS_MM = {
  crown: [-23.5, 26.6, -3],
  chamber: [-24.6, 26.6, -7.3],
  mesialRoot: [-25.1, 23.9, -16],
  distalRoot: [-27, 30, -16],
  neighbor: [-26.4, 37, -4],
  antagonist: [-25.4, 26.3, 4],
  bone: [-28, 28, -31],
  air: [-41, 10.6, -10.5],
} satisfies Record<string, Vec3>;

const services = createNodeServices();
const runner = createToothRunner(services);
let volume: GpuVolume;

beforeAll(async () => {
  const study = await importPath(services, writeSampleMolar(createTemporaryDirectory()));
  volume = await loadVolume(await createGpuRoot(services.gpu), services.files, study);
});

afterAll(() => volume.root.device.destroy());

describe("a target in the crown of a lower molar", () => {
  let proposal: ToothProposal;
  const isInMask = (label: "tooth" | "pulp", pointName: keyof typeof POINTS_MM) =>
    hasVoxel(proposal.masks[label], convertPatientToVoxel(volume.study, POINTS_MM[pointName]));

  beforeAll(async () => {
    const result = await runner.run({ volume, pointMm: POINTS_MM.crown }, jest.fn());
    if (!result) throw new Error("The model found no tooth at POINTS_MM.crown");
    proposal = result;
  });

  test.each(["crown", "mesialRoot", "distalRoot"] as const)("includes its %s", (pointName) => {
    expect(isInMask("tooth", pointName)).toBe(true);
  });

  test.each(["neighbor", "antagonist"] as const)("leaves out its %s", (pointName) => {
    expect(isInMask("tooth", pointName)).toBe(false);
  });

  test("finds the pulp chamber", () => {
    expect(isInMask("pulp", "chamber")).toBe(true);
  });

  test("keeps the pulp inside the tooth", async () => {
    expect(isMaskEmpty(await subtractMasks(proposal.masks.pulp, proposal.masks.tooth))).toBe(true);
  });

  test("assigns it to the lower jaw", () => {
    expect(proposal.position.jaw).toBe("lower");
  });

  test("names no side in a field of view without the midline", () => {
    expect(proposal.position.side).toBeUndefined();
  });
});

test("outlines the crown and both roots of a molar that lies on its side", async () => {
  const tipForward = (vector: Vec3) => rotateVector(vector, [1, 0, 0], convertToRadians(80));
  const study = {
    ...volume.study,
    originMm: tipForward(volume.study.originMm),
    orientation: [1, 0, 0, ...tipForward([0, 1, 0])] as const,
  };

  const proposal = await runner.run(
    { volume: { ...volume, study }, pointMm: tipForward(POINTS_MM.crown) },
    jest.fn(),
  );

  const isInTooth = (pointMm: Vec3) =>
    proposal !== null &&
    hasVoxel(proposal.masks.tooth, convertPatientToVoxel(study, tipForward(pointMm)));
  expect([POINTS_MM.crown, POINTS_MM.mesialRoot, POINTS_MM.distalRoot].map(isInTooth)).toEqual([
    true,
    true,
    true,
  ]);
});

test.each(["bone", "air"] as const)("finds no tooth at a target in %s", async (pointName) => {
  expect(await runner.run({ volume, pointMm: POINTS_MM[pointName] }, jest.fn())).toBeNull();
});

test("rejects a run that is canceled once the model has loaded", async () => {
  const run = runner.run({ volume, pointMm: POINTS_MM.crown }, () => runner.cancel());

  await expect(run).rejects.toBeInstanceOf(CanceledError);
});
