import type { TgpuRoot } from "typegpu";
import { createOrthogonalPlane } from "@/core/geometry/slice-plane";
import type { Vec2, Vec3 } from "@/core/geometry/vector";
import { createGpuRoot } from "@/core/gpu/gpu-root";
import type { Study } from "@/core/study/records/study";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { createAnnotation, OBLIQUE_PLANE } from "@test/builders/phantom-scene";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { getDawnGpu } from "@test/services/dawn";
import { computeRoiStatistics } from "../roi-statistics";

/** Voxel centers are at multiples of the spacing, from -5 to 5, -10 to 10 and -10 to 10 mm. */
const GRID: Partial<Study> = { dims: [41, 41, 21], spacingMm: [0.25, 0.5, 1] };
const WHOLE_SLICE_MM: Vec2[] = [
  [-99, -99],
  [99, -99],
  [99, 99],
  [-99, 99],
];

/** Covers the signed 16-bit range, with a different value in neighboring voxels. */
function getNoiseValue([x, y, z]: Vec3) {
  return (((4 * x + 20) * 7919 + (2 * y + 20) ** 2 * 613 + (z + 10) * 20011) % 65536) - 32768;
}

function listMultiples(step: number, limit: number) {
  return Array.from({ length: (2 * limit) / step + 1 }, (_, index) => index * step - limit);
}

function listVoxelValues(isSelected: (pointMm: Vec3) => boolean) {
  const centersMm = listMultiples(0.25, 5).flatMap((x) =>
    listMultiples(0.5, 10).flatMap((y) => listMultiples(1, 10).map((z): Vec3 => [x, y, z])),
  );
  return centersMm.filter(isSelected).map(getNoiseValue);
}

function matchStatistics(values: number[]) {
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  const variance = values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length;
  return { voxelCount: values.length, mean, standardDeviation: expect.closeTo(variance ** 0.5, 8) };
}

let root: TgpuRoot;
let volume: GpuVolume;

beforeAll(async () => {
  root = await createGpuRoot(getDawnGpu());
  volume = await createPhantomVolume(root, getNoiseValue, GRID);
});

afterAll(() => root.device.destroy());

test("an axial ellipse holds the voxels whose centers are inside it", async () => {
  const roi = createAnnotation("ellipse", [
    [-2.1, -5.2],
    [4.1, 7.2],
  ]);

  const statistics = await computeRoiStatistics(volume, roi);

  const values = listVoxelValues(
    ([x, y, z]) => z === 0 && Math.hypot((x - 1) / 3.1, (y - 1) / 6.2) < 1,
  );
  expect(statistics).toEqual(matchStatistics(values));
});

test("a concave sagittal polygon leaves out its notch", async () => {
  const outlineMm: Vec2[] = [
    [-6.2, -4.5],
    [6.2, -4.5],
    [6.2, 4.5],
    [2.2, 4.5],
    [2.2, 0.5],
    [-2.2, 0.5],
    [-2.2, 4.5],
    [-6.2, 4.5],
  ];
  const slicePlane = createOrthogonalPlane("sagittal", [1.25, 0, 0]);

  const statistics = await computeRoiStatistics(
    volume,
    createAnnotation("polygon", outlineMm, { slicePlane }),
  );

  const values = listVoxelValues(
    ([x, y, z]) =>
      x === 1.25 && Math.abs(y) <= 6 && Math.abs(z) <= 4 && (Math.abs(y) > 2 || z >= 0),
  );
  expect(statistics).toEqual(matchStatistics(values));
});

test("an oblique ellipse holds the source voxels nearest to its plane, uninterpolated", async () => {
  const slicePlane = { ...OBLIQUE_PLANE, originMm: [0, 0, 0.013] as const };
  const roi = createAnnotation(
    "ellipse",
    [
      [-3.3, -4.1],
      [3.3, 4.1],
    ],
    { slicePlane },
  );

  const statistics = await computeRoiStatistics(volume, roi);

  // The plane's normal is (-2, -3, 6) / 7.
  const values = listVoxelValues(([x, y, z]) => {
    const heightMm = (2 * x + 3 * y) / 6;
    const rightMm = (6 * x + 2 * y + 3 * heightMm) / 7;
    const downMm = (-3 * x + 6 * y + 2 * heightMm) / 7;
    return Math.abs(z - heightMm - 0.013) < 0.5 && Math.hypot(rightMm / 3.3, downMm / 4.1) < 1;
  });
  expect(statistics).toEqual(matchStatistics(values));
});

test("an ROI that extends past the study holds only the voxels of the slice", async () => {
  const statistics = await computeRoiStatistics(
    volume,
    createAnnotation("polygon", WHOLE_SLICE_MM),
  );

  expect(statistics).toEqual(matchStatistics(listVoxelValues(([, , z]) => z === 0)));
});

test("an ROI outside the study has no statistics", async () => {
  const roi = createAnnotation("ellipse", [
    [20, 0],
    [30, 5],
  ]);

  expect(await computeRoiStatistics(volume, roi)).toBeNull();
});

test.each<[string, Partial<Study>]>([
  ["an unsigned study", {}],
  ["a study with inverted polarity", { hasInvertedPolarity: true }],
  ["a rescaled study", { rescaleSlope: 2, rescaleIntercept: -1000 }],
])("reports the stored values of %s", async (_, overrides) => {
  const study = { dims: [4, 4, 3] as const, signed: false, ...overrides };
  const brightVolume = await createPhantomVolume(root, ([x]) => (x < 0 ? 65533 : 65535), study);

  const statistics = await computeRoiStatistics(
    brightVolume,
    createAnnotation("polygon", WHOLE_SLICE_MM),
  );

  expect(statistics).toEqual({ voxelCount: 16, mean: 65534, standardDeviation: 1 });
});
