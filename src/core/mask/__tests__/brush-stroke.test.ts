import fc from "fast-check";
import { clampValue } from "@/core/geometry/scalar";
import {
  computeDistance,
  computeDot,
  interpolatePoints,
  normalizeVector,
  subtractVectors,
  type Vec3,
} from "@/core/geometry/vector";
import { createBoxMask, createMask, createMaskGrid, listMaskVoxels } from "@test/builders/mask";
import { applyBrushStroke, createTubeMask, type BrushStroke } from "../brush-stroke";
import { createEmptyMask, hasVoxel, isMaskEmpty } from "../mask";
import { computeMaskBounds, countMaskVoxels } from "../mask-statistics";

const EMPTY_MASK = createEmptyMask(createMaskGrid());
const DAB: BrushStroke = {
  startMm: [30, 30, 30],
  endMm: [30, 30, 30],
  radiusMm: 2.1,
  operation: "paint",
};

function computeSegmentDistance(point: Vec3, start: Vec3, end: Vec3) {
  const path = subtractVectors(end, start);
  const fraction = computeDot(subtractVectors(point, start), path) / (computeDot(path, path) || 1);
  return computeDistance(point, interpolatePoints(start, end, clampValue(fraction, 0, 1)));
}

test("paints exactly the voxels within the radius of the path, in mm", () => {
  const grid = createMaskGrid({ dims: [40, 12, 8], spacingMm: [0.25, 0.5, 1] });
  const coordinate = fc.integer({ min: -2, max: 10 }).map((value) => value + 0.13);
  const point = fc.tuple(coordinate, coordinate, coordinate);

  fc.assert(
    fc.property(point, point, (startMm, endMm) => {
      const mask = applyBrushStroke(createEmptyMask(grid), { ...DAB, startMm, endMm });

      const expectedMask = createMask(
        ([x, y, z]) => computeSegmentDistance([x / 4, y / 2, z], startMm, endMm) <= DAB.radiusMm,
        grid,
      );
      expect(mask.blocks).toEqual(expectedMask.blocks);
    }),
    {
      seed: 7,
      numRuns: 60,
      examples: [
        [
          [1.13, 2.13, 3.13],
          [8.13, 2.13, 3.13],
        ],
        [
          [8.13, 2.13, 3.13],
          [1.13, 2.13, 3.13],
        ],
      ],
    },
  );
});

test("paints the same voxels when a stroke is marked as a continuation", () => {
  const coordinate = fc.integer({ min: 54, max: 70 }).map((value) => value / 2);
  const point = fc.tuple(coordinate, coordinate, coordinate);

  fc.assert(
    fc.property(point, point, (startMm, endMm) => {
      const stroke = { ...DAB, radiusMm: 5, startMm, endMm };
      const startMask = applyBrushStroke(EMPTY_MASK, { ...stroke, endMm: startMm });

      const mask = applyBrushStroke(startMask, { ...stroke, isContinuation: true });

      expect(countMaskVoxels(mask)).toBe(countMaskVoxels(applyBrushStroke(EMPTY_MASK, stroke)));
    }),
    { seed: 7, numRuns: 60 },
  );
});

test.each<[Vec3]>([[[1, 0, 0]], [[0, -1, 0]], [[0, 0, 1]]])(
  "paints one layer with a disc facing %j",
  (discNormal) => {
    // 13 lattice points lie within 2.1 of the origin of a plane.
    expect(countMaskVoxels(applyBrushStroke(EMPTY_MASK, { ...DAB, discNormal }))).toBe(13);
  },
);

test("leaves no hole in an oblique disc", () => {
  const mask = applyBrushStroke(EMPTY_MASK, {
    ...DAB,
    radiusMm: 6,
    discNormal: normalizeVector([1, 2, 3]),
  });

  const planePoints = Array.from({ length: 40 }, (_, index): Vec3 => [
    30 + index / 10,
    30 - index / 20,
    30,
  ]);
  expect(planePoints.filter((point) => !hasVoxel(mask, point))).toEqual([]);
});

test("leaves no gap in a fast stroke with a radius under one voxel", () => {
  const stroke = { ...DAB, startMm: [1.4, 2.5, 3], endMm: [38, 27, 3], radiusMm: 0.1 } as const;

  const mask = applyBrushStroke(EMPTY_MASK, stroke);

  const pathPoints = Array.from({ length: 200 }, (_, index) =>
    interpolatePoints(stroke.startMm, stroke.endMm, index / 199),
  );
  expect(pathPoints.filter((point) => !hasVoxel(mask, point))).toEqual([]);
});

test("paints only inside the limit mask", () => {
  const limitMask = createBoxMask([32, 0, 0], [40, 40, 40]);

  expect(listMaskVoxels(applyBrushStroke(EMPTY_MASK, { ...DAB, limitMask }))).toEqual([
    [32, 30, 30],
  ]);
});

test("drops the blocks that erasing empties", () => {
  const mask = applyBrushStroke(EMPTY_MASK, DAB);

  expect(isMaskEmpty(applyBrushStroke(mask, { ...DAB, operation: "erase" }))).toBe(true);
});

test("leaves the source mask unchanged", () => {
  const mask = createBoxMask([28, 28, 28], [34, 34, 34]);

  applyBrushStroke(mask, { ...DAB, operation: "erase" });

  expect(mask).toEqual(createBoxMask([28, 28, 28], [34, 34, 34]));
});

test("shares the blocks that a stroke does not change", () => {
  const mask = createBoxMask([0, 0, 0], [2, 2, 2]);

  const editedMask = applyBrushStroke(mask, { ...DAB, startMm: [36, 36, 36], endMm: [36, 36, 36] });

  expect(editedMask.blocks.get(0)).toBe(mask.blocks.get(0));
});

test("returns the same mask when no voxel changes", () => {
  expect(applyBrushStroke(EMPTY_MASK, { ...DAB, operation: "erase" })).toBe(EMPTY_MASK);
});

test("follows every segment of a tube", async () => {
  const mask = await createTubeMask(
    createMaskGrid(),
    [
      [5, 5, 5],
      [35, 5, 5],
      [35, 20, 5],
    ],
    1.2,
  );

  expect(computeMaskBounds(mask)).toEqual({ start: [4, 4, 4], end: [37, 22, 7] });
});
