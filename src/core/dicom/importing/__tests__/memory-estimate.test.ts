import type { Vec3 } from "@/core/geometry/vector";
import { estimateMemoryBytes, findDownsampleFactor } from "../memory-estimate";

const GEOMETRY = {
  spacingMm: [1, 1, 1],
  originMm: [0, 0, 0],
  orientation: [1, 0, 0, 0, 1, 0],
} as const;

test("estimates three bytes a voxel", () => {
  expect(estimateMemoryBytes({ dims: [100, 100, 100] })).toBe(3_000_000);
});

test.each<[Vec3, number, number | null]>([
  [[100, 100, 100], 3_000_000, 1],
  [[100, 100, 100], 2_999_999, 2],
  [[100, 100, 100], 1000, null],
  [[2049, 10, 10], 1e9, 2],
])("fits %j into %d bytes with factor %p", (dims, memoryBudgetBytes, expectedFactor) => {
  expect(findDownsampleFactor({ ...GEOMETRY, dims }, memoryBudgetBytes)).toBe(expectedFactor);
});
