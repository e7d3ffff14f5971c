import { createBoxMask, createMaskGrid, createVoxelMask } from "@test/builders/mask";
import { isMaskEmpty } from "../mask";
import { intersectMasks, subtractMasks, uniteMasks } from "../mask-operations";
import { computeMaskBounds, computeMaskVolumeMm3 } from "../mask-statistics";
import { resampleMask } from "../resample-mask";

function createRod(startX: number, endX: number) {
  return createBoxMask([startX, 0, 0], [endX, 2, 2]);
}

test.each([
  [uniteMasks, 2, 38],
  [intersectMasks, 10, 20],
  [subtractMasks, 2, 10],
])("%p of two overlapping rods spans %i to %i", async (combineMasks, startX, endX) => {
  expect(await combineMasks(createRod(2, 20), createRod(10, 38))).toEqual(createRod(startX, endX));
});

test("subtracting a mask from itself leaves no block", async () => {
  expect(isMaskEmpty(await subtractMasks(createRod(2, 38), createRod(2, 38)))).toBe(true);
});

test("measures the volume of anisotropic voxels", () => {
  const mask = createBoxMask([0, 0, 0], [40, 2, 3], createMaskGrid({ spacingMm: [0.25, 0.5, 2] }));

  expect(computeMaskVolumeMm3(mask)).toBe(60);
});

test("finds bounds across blocks", () => {
  const mask = createVoxelMask([
    [31, 2, 39],
    [33, 35, 7],
  ]);

  expect(computeMaskBounds(mask)).toEqual({ start: [31, 2, 7], end: [34, 36, 40] });
});

describe("resampling", () => {
  const fullGrid = createMaskGrid();
  const previewGrid = createMaskGrid({
    dims: [20, 20, 20],
    spacingMm: [2, 2, 2],
    originMm: [0.5, 0.5, 0.5],
  });
  const fullMask = createBoxMask([4, 6, 0], [40, 10, 34], fullGrid);
  const previewMask = createBoxMask([2, 3, 0], [20, 5, 17], previewGrid);

  test("keeps a shape in place on a finer grid", async () => {
    expect(await resampleMask(previewMask, fullGrid)).toEqual(fullMask);
  });

  test("keeps a shape in place on a coarser grid", async () => {
    expect(await resampleMask(fullMask, previewGrid)).toEqual(previewMask);
  });

  test("returns the same mask for its own grid", async () => {
    expect(await resampleMask(fullMask, fullGrid)).toBe(fullMask);
  });

  test("rejects a grid of another orientation", async () => {
    const grid = createMaskGrid({ orientation: [-1, 0, 0, 0, 1, 0] });

    await expect(resampleMask(fullMask, grid)).rejects.toThrow(RangeError);
  });
});
