import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { Study } from "@/core/study/records/study";
import {
  createPhantomStudy,
  createPhantomVolume,
  writePhantomStudy,
  type Phantom,
} from "@test/builders/phantom-volume";
import { createNodeServices } from "@test/services/node-services";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { createVolume, loadVolume } from "../gpu-volume";
import { resizeGrid } from "../reduce-grid";
import { resampleVolume } from "../resample-volume";
import { PATIENT_GRID } from "../voxel-transform";

const getRoot = setUpGpuRoot();

const RAMP: Phantom = ([x, y, z]) => 2 * x + 20 * y + 200 * z;
const PADDED_CYLINDER: Phantom = ([x, y, z]) => (Math.hypot(x, y) > 15 ? -30000 : 40 * x + 2 * z);

test.each<[string, number, Partial<Study>, number]>([
  ["signed 16-bit", -32767, {}, -32767],
  ["unsigned 16-bit", 65533, { signed: false }, 65533],
  ["signed 12-bit with clear high bits", 0x0801, { bitsStored: 12 }, -2047],
  ["unsigned 12-bit with set high bits", 0xf801, { bitsStored: 12, signed: false }, 2049],
  ["signed 8-bit", -100, { bitsAllocated: 8, bitsStored: 8 }, -100],
  ["inverted", 40000, { signed: false, hasInvertedPolarity: true }, -40000],
])("a %s voxel has its exact intensity", async (_, storedValue, format, expected) => {
  const volume = await createPhantomVolume(getRoot(), () => storedValue, {
    dims: [3, 3, 3],
    ...format,
  });

  expect([...(await resampleVolume(volume, PATIENT_GRID))]).toEqual([expected]);
});

test("the histogram excludes undeclared padding around a cylinder", async () => {
  const { paddingIntensity, histogram } = await createPhantomVolume(getRoot(), PADDED_CYLINDER);

  expect(paddingIntensity).toBe(-30000);
  expect(histogram.minIntensity).toBeGreaterThanOrEqual(40 * -14.5 + 2 * -15.5);
});

test("a volume file of the wrong size is refused", async () => {
  const { files } = createNodeServices();
  const study = await writePhantomStudy(files, RAMP, { dims: [4, 4, 4] });

  const loading = loadVolume(getRoot(), files, { ...study, dims: [4, 4, 5] });

  await expect(loading).rejects.toMatchObject({ code: "invalid-data" });
});

describe("resampling", () => {
  test("an oblique grid reads a flipped study at its own patient points", async () => {
    const volume = await createPhantomVolume(getRoot(), RAMP, { orientation: [-1, 0, 0, 0, 1, 0] });
    const grid: VoxelGrid = {
      dims: [2, 1, 2],
      spacingMm: [1, 1, 0.5],
      originMm: [1, 2, 3],
      orientation: [0.6, 0.8, 0, -0.8, 0.6, 0],
    };

    const values = await resampleVolume(volume, grid);

    expect([...values]).toEqual([642, 659.2, 742, 759.2].map((value) => expect.closeTo(value, 2)));
  });

  test("a coarse grid averages detail that it cannot hold", async () => {
    const volume = await createPhantomVolume(getRoot(), ([x]) => (x % 4 === 0 ? 400 : 0), {
      dims: [8, 1, 1],
      originMm: [0, 0, 0],
    });

    const values = await resampleVolume(volume, resizeGrid(volume.study, [2, 1, 1]));

    // The mean is 100; a sample at each coarse voxel's center would be 0.
    expect(Math.max(...values.map((value) => Math.abs(value - 100)))).toBeLessThan(15);
  });

  test("padding and points outside the study read as air", async () => {
    const volume = await createPhantomVolume(getRoot(), PADDED_CYLINDER);

    const values = await resampleVolume(volume, {
      ...PATIENT_GRID,
      dims: [2, 1, 1],
      originMm: [15.5, 15.5, 0.5],
    });

    expect([...values]).toEqual([volume.levels.air, volume.levels.air]);
  });
});

test("a volume that uploads in several batches keeps its slices in order", async () => {
  const sliceLength = 1024 * 1024;
  const sliceValues = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
  const study = createPhantomStudy({ dims: [1024, 1024, 11], originMm: [0, 0, 0] });
  const voxels = new Int16Array(sliceLength * sliceValues.length);
  sliceValues.forEach((value, index) => voxels.fill(value, index * sliceLength));
  const read = async (byteOffset: number, byteLength: number) =>
    voxels.buffer.slice(byteOffset, byteOffset + byteLength);

  const volume = await createVolume(getRoot(), { byteLength: voxels.byteLength, read }, study);

  const firstColumn = await resampleVolume(volume, { ...PATIENT_GRID, dims: [1, 1, 11] });
  expect([...firstColumn]).toEqual(sliceValues);
});
