import { createMaskGrid } from "@test/builders/mask";
import { countVoxels } from "@/core/geometry/voxel-grid";
import { createTiles } from "../tiling";

test("a tile has a margin of 8 voxels and sides that are multiples of 8", () => {
  const tiles = createTiles(createMaskGrid({ dims: [1, 17, 40] }));

  expect(tiles).toMatchObject([{ dims: [24, 40, 56], originMm: [-8, -8, -8] }]);
});

test("the cores of neighboring tiles meet exactly", () => {
  const tiles = createTiles(createMaskGrid({ dims: [200, 8, 8] }));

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

test("the size of a tile is bounded for a large grid", () => {
  const tiles = createTiles(createMaskGrid({ dims: [440, 440, 440] }));

  expect(Math.max(...tiles.map(countVoxels))).toBeLessThanOrEqual(104 ** 3);
});
