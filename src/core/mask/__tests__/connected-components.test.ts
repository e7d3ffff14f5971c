import type { Vec3 } from "@/core/geometry/vector";
import { CanceledError } from "@/core/tasks/cancellation";
import { createMask, createMaskGrid, createVoxelMask } from "@test/builders/mask";
import { filterComponents, splitComponents } from "../connected-components";
import { countMaskVoxels } from "../mask-statistics";

/** Three separate rods of 3, 36 and 10 voxels, each voxel 0.5 mm³. */
const RODS = createMask(
  ([x, y, z]) => z === 0 && x < ([3, 0, 36, 0, 10][y] ?? 0),
  createMaskGrid({ spacingMm: [0.5, 1, 1] }),
);

test("keeps the largest component", async () => {
  expect(countMaskVoxels(await filterComponents(RODS, { maxComponentCount: 1 }))).toBe(36);
});

test("removes the components under a volume", async () => {
  expect(countMaskVoxels(await filterComponents(RODS, { minVolumeMm3: 5 }))).toBe(46);
});

test("splits components, largest first", async () => {
  expect((await splitComponents(RODS, {})).map(countMaskVoxels)).toEqual([36, 10, 3]);
});

test("joins two branches that meet in a later slice", async () => {
  const mask = createMask(([x, y, z]) => y === 3 && (z === 39 || x === 0 || x === 39));

  expect(await filterComponents(mask, { maxComponentCount: 1 })).toBe(mask);
});

test.each<[Vec3, number]>([
  [[32, 31, 31], 1],
  [[30, 32, 31], 1],
  [[32, 31, 32], 1],
  [[31, 30, 32], 1],
  [[31, 32, 32], 1],
  [[32, 32, 32], 2],
  [[31, 31, 33], 2],
])("voxel (31, 31, 31) and voxel %j form %i component(s)", async (voxelIndex, expectedCount) => {
  expect(await splitComponents(createVoxelMask([[31, 31, 31], voxelIndex]), {})).toHaveLength(
    expectedCount,
  );
});

test("rejects when canceled", async () => {
  await expect(filterComponents(RODS, {}, { signal: AbortSignal.abort() })).rejects.toBeInstanceOf(
    CanceledError,
  );
});
