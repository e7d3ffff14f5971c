import { createOrthogonalPlane } from "@/core/geometry/slice-plane";
import type { Annotation } from "@/core/study/records/annotation";
import { createAnnotation, createPhantomScene, OBLIQUE_PLANE } from "@test/builders/phantom-scene";
import { describeAnnotation } from "../annotation-text";

const scene = createPhantomScene();

function createDistance(overrides: Partial<Annotation> = {}) {
  return createAnnotation(
    "distance",
    [
      [0, 0],
      [12.344, 0],
    ],
    overrides,
  );
}

test.each([
  [1, "12.3 mm"],
  [2, "12.34 mm"],
])("formats a length with %i decimals", (decimalCount, expectedValue) => {
  expect(describeAnnotation({ ...scene, decimalCount }, createDistance()).value).toBe(
    expectedValue,
  );
});

test.each([
  [1, []],
  [1.5, ["Projection, 1.5 mm slab"]],
])("a slab of %d mm has the notices %j", (thicknessMm, expectedDetails) => {
  const distance = createDistance({ slab: { thicknessMm, mode: "maximum" } });

  expect(describeAnnotation(scene, distance).details).toEqual(expectedDetails);
});

test("labels ROI statistics as gray values", () => {
  const roi = createAnnotation("ellipse", [
    [0, 0],
    [4, 4],
  ]);
  const roiStatistics = new Map([
    [roi.pointsMm, { voxelCount: 9, mean: 812.34, standardDeviation: 40 }],
  ]);

  const { details } = describeAnnotation({ ...scene, roiStatistics }, roi);

  expect(details).toEqual(["Mean 812.3, SD 40.0", "gray value (not HU)"]);
});

test.each<[string, Partial<Annotation>]>([
  ["Axial 1", { slicePlane: createOrthogonalPlane("axial", [0, 0, -24.75]) }],
  ["Oblique axial", { slicePlane: OBLIQUE_PLANE }],
  [
    "Lower right · 24 mm from midline",
    { plane: "cross", section: { jaw: "lower", arcPosMm: -24 } },
  ],
  ["Upper left · 3 mm from midline", { plane: "cross", section: { jaw: "upper", arcPosMm: 3 } }],
])("names the location %s", (expectedLocation, overrides) => {
  expect(describeAnnotation(scene, createDistance(overrides)).location).toBe(expectedLocation);
});
