import fc from "fast-check";
import {
  computeDistance,
  computeDot,
  normalizeVector,
  rotateVector,
  subtractVectors,
  type Vec3,
} from "@/core/geometry/vector";
import { convertPatientToVoxel, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { hasVoxel } from "@/core/mask/mask";
import { CanceledError } from "@/core/tasks/cancellation";
import { createBoxMask, createMask, createMaskGrid, createVoxelMask } from "@test/builders/mask";
import { exportTriangles, listRadii } from "@test/export-triangles";
import {
  computeAreaVector,
  computeBoundsMm,
  computeEnclosedVolumeMm3,
  countFaultyEdges,
  type StlTriangle,
} from "@test/inspect-stl";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { planStlSurface } from "../plan-stl";
import { planSurface } from "../plan-surface";
import { writeStl } from "../write-stl";

/** A cube of this many voxels a side, at this index, straddles the seams of blocks and chunks. */
const NOISE_SIZE = 6;
const NOISE_START = 28;
const SPHERE_CENTER: Vec3 = [24.3, 23.6, 24.1];

const getRoot = setUpGpuRoot();

function createSphereMask(radius: number) {
  return createMask((voxelIndex) => computeDistance(voxelIndex, SPHERE_CENTER) <= radius);
}

function computeMean(values: readonly number[]) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

describe("random masks on random grids", () => {
  const spacing = fc.constantFrom(0.1, 0.3, 0.45);
  const grids = fc
    .record({
      spacingMm: fc.tuple(spacing, spacing, spacing),
      angleRad: fc.integer({ min: 0, max: 6 }),
    })
    .map(({ spacingMm, angleRad }): VoxelGrid => {
      const axis = normalizeVector([1, 2, 3]);
      const orientation = [
        ...rotateVector([1, 0, 0], axis, angleRad),
        ...rotateVector([0, -1, 0], axis, angleRad),
      ] as const;
      return { dims: [34, 34, 34], spacingMm, originMm: [-20, 35, 4], orientation };
    });
  const voxelLists = fc
    .uniqueArray(fc.nat(NOISE_SIZE ** 3 - 1), { minLength: 1, maxLength: 170, size: "max" })
    .map((indices) =>
      indices.map((index): Vec3 => {
        const [x, y, z] = [0, 1, 2].map(
          (axis) => Math.floor(index / NOISE_SIZE ** axis) % NOISE_SIZE,
        );
        return [NOISE_START + x, NOISE_START + y, NOISE_START + z];
      }),
    );
  const samples = fc
    .sample(fc.tuple(voxelLists, grids), { seed: 6, numRuns: 16 })
    .map(([voxels, grid]) => ({
      mask: createVoxelMask(voxels, grid),
      volumeMm3: voxels.length * grid.spacingMm[0] * grid.spacingMm[1] * grid.spacingMm[2],
      smooth: [] as StlTriangle[],
      exact: [] as StlTriangle[],
    }));
  const styles = ["smooth", "exact"] as const;

  beforeAll(async () => {
    for (const sample of samples) {
      for (const style of styles)
        sample[style] = await exportTriangles(getRoot(), { mask: sample.mask, style });
    }
  });

  test.each(styles)("%s surfaces are closed and consistently wound", (style) => {
    for (const sample of samples) expect(countFaultyEdges(sample[style]).unmatched).toBe(0);
  });

  test("smooth surfaces are manifold", () => {
    for (const sample of samples) expect(countFaultyEdges(sample.smooth).nonManifold).toBe(0);
  });

  test.each([
    ["smooth", 0.02],
    ["exact", 0.0001],
  ] as const)("%s surfaces enclose the voxels' volume within %f", (style, tolerance) => {
    for (const sample of samples) {
      const relativeError = computeEnclosedVolumeMm3(sample[style]) / sample.volumeMm3 - 1;
      expect(Math.abs(relativeError)).toBeLessThan(tolerance);
    }
  });

  test.each(styles)("%s triangles have an area and the normal of their winding", (style) => {
    for (const sample of samples) {
      const cosines = sample[style].map((triangle) =>
        computeDot(triangle.normal, normalizeVector(computeAreaVector(triangle))),
      );
      expect(Math.min(...cosines)).toBeCloseTo(1, 5);
    }
  });

  test("smooth vertices lie between a voxel of the mask and a neighbor outside it", () => {
    for (const { mask, smooth } of samples) {
      const strayCorners = smooth
        .flatMap(({ corners }) => corners)
        .filter((corner) => {
          const [x, y, z] = convertPatientToVoxel(mask.grid, corner);
          return (
            hasVoxel(mask, [x - 0.49, y - 0.49, z - 0.49]) ===
            hasVoxel(mask, [x + 0.49, y + 0.49, z + 0.49])
          );
        });
      expect(strayCorners).toEqual([]);
    }
  });
});

describe("mask surfaces", () => {
  test("places an exact voxel at its patient position", async () => {
    const grid = createMaskGrid({
      originMm: [10, 20, 30],
      spacingMm: [0.5, 1, 2],
      orientation: [-1, 0, 0, 0, 1, 0],
    });

    const triangles = await exportTriangles(getRoot(), {
      mask: createVoxelMask([[2, 3, 4]], grid),
      style: "exact",
    });

    expect(computeBoundsMm(triangles)).toEqual({ min: [8.75, 22.5, 21], max: [9.25, 23.5, 23] });
  });

  test.each([1, 2])("keeps a sphere's radius within 0.1 voxel at stride %i", async (stride) => {
    const triangles = await exportTriangles(getRoot(), { mask: createSphereMask(12), stride });

    const errors = listRadii(triangles, SPHERE_CENTER).map((radius) => Math.abs(radius - 12));
    expect(computeMean(errors)).toBeLessThan(0.1);
  });

  test("leaves no staircase on a sphere", async () => {
    const triangles = await exportTriangles(getRoot(), { mask: createSphereMask(12) });

    const cosines = triangles.map(({ normal, corners }) =>
      computeDot(normal, normalizeVector(subtractVectors(corners[0], SPHERE_CENTER))),
    );
    // Voxel faces average 0.67, and marching cubes without smoothing about 0.92.
    expect(computeMean(cosines)).toBeGreaterThan(0.98);
  });

  test("keeps a canal one voxel wide that leaves a large chamber", async () => {
    const mask = createMask(([x, y, z]) => z < 12 || (x === 20 && y === 20));

    const triangles = await exportTriangles(getRoot(), { mask });

    const canal = triangles.filter(({ corners }) => corners[0][2] > 20);
    const { min, max } = computeBoundsMm(canal);
    expect(max[0] - min[0]).toBeGreaterThan(1);
  });

  test.each([
    ["smooth", 1],
    ["smooth", 3],
    ["smooth", 6],
    ["exact", 3],
  ] as const)(
    "keeps the volume of a reduced %s canal %i voxels wide within 2%%",
    async (style, width) => {
      const mask = createBoxMask([9, 9, 3], [9 + width, 9 + width, 33]);

      const triangles = await exportTriangles(getRoot(), { mask, style, stride: 2 });

      expect(Math.abs(computeEnclosedVolumeMm3(triangles) / (30 * width ** 2) - 1)).toBeLessThan(
        0.02,
      );
    },
  );

  test("reduces a surface that is thick enough", async () => {
    const request = { mask: createSphereMask(5), style: "smooth", stride: 2 } as const;

    expect((await planStlSurface(getRoot(), request)).request.stride).toBe(2);
  });

  test("closes a reduced surface at the edge of the grid", async () => {
    const mask = createBoxMask([0, 0, 0], [70, 5, 5], createMaskGrid({ dims: [70, 5, 5] }));

    const triangles = await exportTriangles(getRoot(), { mask, stride: 2 });

    expect(countFaultyEdges(triangles)).toEqual({ unmatched: 0, nonManifold: 0 });
  });

  test("joins the batches of a surface that has more chunks than one batch", async () => {
    const mask = createMask(
      ([, y, z]) => y === 30 && z === 30,
      createMaskGrid({ dims: [1100, 31, 31] }),
    );

    const triangles = await exportTriangles(getRoot(), { mask });

    // Marching cubes gives a line of n voxels 8 triangles between neighbors and 4 at each end.
    expect([triangles.length, countFaultyEdges(triangles).unmatched]).toEqual([8 * 1100, 0]);
  });

  test("writes no triangle for an empty mask", async () => {
    expect(await exportTriangles(getRoot(), { mask: createVoxelMask([]) })).toEqual([]);
  });

  test("stops writing when canceled", async () => {
    const controller = new AbortController();
    const plan = await planSurface(getRoot(), {
      mask: createSphereMask(4),
      style: "exact",
      stride: 1,
    });
    const writer = { append: () => Promise.resolve(controller.abort()) };

    await expect(writeStl(getRoot(), plan, writer, controller)).rejects.toBeInstanceOf(
      CanceledError,
    );
  });
});
