import { createBoxMask, createMaskGrid } from "@test/builders/mask";
import { countVoxels } from "@/core/geometry/voxel-grid";
import { createTiles } from "../tiling";

test("a tile has a margin of 8 voxels and sides that are multiples of 8", async () => {
  const tiles = await createTiles(createMaskGrid({ dims: [1, 17, 40] }));

  expect(tiles).toMatchObject([{ dims: [24, 40, 56], originMm: [-8, -8, -8] }]);
});

test("the cores of neighboring tiles meet exactly", async () => {
  const tiles = await createTiles(createMaskGrid({ dims: [200, 8, 8] }));

  const coreRanges = tiles.map(({ originMm, dims }) => [
    originMm[0] + 8,
    originMm[0] + dims[0] - 8,
  ]);

  expect(coreRanges).toEqual([
    [0, 72],
    [72, 144],
    [144, 216],
  ]);
});

test("the size of a tile is bounded for a large grid", async () => {
  const tiles = await createTiles(createMaskGrid({ dims: [440, 440, 440] }));

  expect(Math.max(...tiles.map(countVoxels))).toBeLessThanOrEqual(104 ** 3);
});

test("a region is covered by the smallest tile around it", async () => {
  const grid = createMaskGrid({ dims: [200, 80, 80] });
  const mask = createBoxMask([100, 20, 30], [110, 24, 50], grid);

  const tiles = await createTiles(grid, { mask, marginMm: 2 });

  expect(tiles).toMatchObject([{ dims: [32, 24, 40], originMm: [90, 10, 20] }]);
});

test("a region's margin reaches into the neighboring cell", async () => {
  const grid = createMaskGrid({ dims: [200, 8, 8] });
  const mask = createBoxMask([60, 0, 0], [71, 8, 8], grid);

  const tiles = await createTiles(grid, { mask, marginMm: 3 });

  expect(tiles.map(({ originMm }) => originMm[0] + 8)).toEqual([57, 72]);
});
