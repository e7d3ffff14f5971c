import { computeLength } from "@/core/geometry/vector";
import { computeThresholdMask } from "@/core/mask/threshold-mask";
import type { VoxelBox } from "@/core/rendering/view-spec";
import type { Study } from "@/core/study/records/study";
import { listMaskVoxels } from "@test/builders/mask";
import { createPhantomVolume, type Phantom } from "@test/builders/phantom-volume";
import { exportTriangles, listRadii } from "@test/export-triangles";
import { computeBoundsMm, computeEnclosedVolumeMm3 } from "@test/inspect-stl";
import { setUpGpuRoot } from "@test/shared-gpu-root";

const getRoot = setUpGpuRoot();

async function exportThreshold(phantom: Phantom, study: Partial<Study> = {}, cropBox?: VoxelBox) {
  const volume = await createPhantomVolume(getRoot(), phantom, study);
  const mask = await computeThresholdMask(volume, { minIntensity: 1000, cropBox });
  return exportTriangles(getRoot(), { mask, threshold: { volume, intensity: 1000 } });
}

test("interpolates a sphere's radius within 0.1 voxel", async () => {
  const triangles = await exportThreshold(
    (pointMm) => 1000 + 100 * (10.3 - computeLength(pointMm)),
  );

  const errors = listRadii(triangles, [0, 0, 0]).map((radius) => Math.abs(radius - 10.3));
  expect(Math.max(...errors)).toBeLessThan(0.1);
});

test("keeps the volume of a line of voxels that barely reach the threshold within 2%", async () => {
  const triangles = await exportThreshold(([x, y, z]) => (x === 0.5 && y === 0.5 ? 1010 : 2 * z));

  expect(Math.abs(computeEnclosedVolumeMm3(triangles) / 32 - 1)).toBeLessThan(0.02);
});

test("closes on the outer faces of the scan", async () => {
  const triangles = await exportThreshold(([x]) => 2000 + 2 * x);

  expect(computeBoundsMm(triangles)).toEqual({ min: [-16, -16, -16], max: [16, 16, 16] });
});

test("closes on the faces of the crop box", async () => {
  const triangles = await exportThreshold(
    ([x]) => 2000 + 2 * x,
    {},
    { start: [1, 2, 3], end: [20, 21, 22] },
  );

  expect(computeBoundsMm(triangles)).toEqual({ min: [-15, -14, -13], max: [4, 5, 6] });
});

test("makes no surface of padding above the threshold", async () => {
  const triangles = await exportThreshold(([x]) => (x > 0 ? 30000 : 2000 + 2 * x), {
    paddingValue: 30000,
  });

  expect(computeBoundsMm(triangles).max[0]).toBe(0);
});

test("selects both ends of an intensity range", async () => {
  const volume = await createPhantomVolume(getRoot(), ([x]) => x, {
    dims: [40, 1, 1],
    originMm: [0, 0, 0],
  });

  const mask = await computeThresholdMask(volume, { minIntensity: 31, maxIntensity: 32 });

  expect(listMaskVoxels(mask)).toEqual([
    [31, 0, 0],
    [32, 0, 0],
  ]);
});
