import { computeDot, rotateVector, type Vec2, type Vec3 } from "@/core/geometry/vector";
import type { Crop } from "@/core/inference/model-session";
import { PATIENT_GRID } from "@/core/volume/voxel-transform";
import { estimateArchDirection } from "../arch-direction";
import { estimateLongAxis, type ToothSample } from "../long-axis";

/** A 20 mm cone with its apex down, then tilted about x. Its wide end is dense by default. */
function createCone(tiltRad: number, getValue = (heightMm: number) => heightMm): ToothSample[] {
  const offsetsMm = [-4, -3, -2, -1, 0, 1, 2, 3, 4];
  return Array.from({ length: 21 }).flatMap((_, z) =>
    offsetsMm
      .flatMap((x) => offsetsMm.map((y): Vec3 => [x, y, z]))
      .filter(([x, y]) => Math.hypot(x, y) <= z / 5)
      .map((pointMm) => ({
        pointMm: rotateVector(pointMm, [1, 0, 0], tiltRad),
        value: getValue(z),
      })),
  );
}

/** A slice around `toothMm` of a half ring of radius 25 mm that is open toward posterior. */
function createArchSlice([toothX, toothY]: Vec2): Crop {
  const size = 61;
  const originMm: Vec3 = [toothX - 60, toothY - 60, 0];
  const values = Float32Array.from({ length: size * size }, (_, index) => {
    const x = originMm[0] + 2 * (index % size);
    const y = originMm[1] + 2 * Math.floor(index / size);
    return y < 10 && Math.abs(Math.hypot(x, y) - 25) < 4 ? 1 : 0;
  });
  return {
    grid: { ...PATIENT_GRID, dims: [size, size, 1], spacingMm: [2, 2, 2], originMm },
    values,
  };
}

test("points the apical axis at the narrow end of a tilted tooth", () => {
  const { apicalAxis } = estimateLongAxis(createCone(Math.PI / 6));

  expect(computeDot(apicalAxis, [0, 0.5, -Math.sqrt(3) / 2])).toBeCloseTo(1, 4);
});

test("measures the length from crown to apex", () => {
  expect(estimateLongAxis(createCone(Math.PI / 6)).lengthMm).toBeCloseTo(20, 3);
});

test.each([
  ["lower", "down", 0],
  ["upper", "up", Math.PI],
  [undefined, "sideways", 1.4],
])("names the jaw %s when the apex points %s", (expectedJaw, _direction, tiltRad) => {
  expect(estimateLongAxis(createCone(tiltRad)).jaw).toBe(expectedJaw);
});

test("names no jaw when the narrow end is the dense one", () => {
  expect(estimateLongAxis(createCone(0, (heightMm) => -heightMm)).jaw).toBeUndefined();
});

test.each<[string | undefined, Vec2]>([
  ["right", [-24, -7]],
  ["left", [24, -7]],
  [undefined, [3, -25]],
])("names the side %s for a tooth at %j", (expectedSide, toothMm) => {
  expect(estimateArchDirection(createArchSlice(toothMm)).side).toBe(expectedSide);
});

test.each<[Vec2, Vec3]>([
  [
    [-20, -15],
    [0.6, -0.8, 0],
  ],
  [
    [0, -25],
    [1, 0, 0],
  ],
  [
    [20, -15],
    [0.6, 0.8, 0],
  ],
])("follows the arch toward the patient's left at %j", (toothMm, expectedTangent) => {
  const { tangent } = estimateArchDirection(createArchSlice(toothMm));

  expect(computeDot(tangent, expectedTangent)).toBeGreaterThan(0.99);
});
