import { convertPlaneToPatient, type OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import type { Vec2 } from "@/core/geometry/vector";
import { convertPatientToScreen, convertScreenToPatient } from "@/core/geometry/viewport";
import { getOrthogonalSlice } from "@/core/scene/orthogonal-slice";
import { createViewport, setPaneTransform } from "@/core/scene/pane-transform";
import type { AnnotationKind } from "@/core/study/records/annotation";
import { createAnnotation, createPhantomScene, OBLIQUE_PLANE } from "@test/builders/phantom-scene";
import { measureAnnotation } from "../annotation-value";

const PLANE_NAMES = ["axial", "coronal", "sagittal", "oblique"] as const;
const VIEWS = PLANE_NAMES.flatMap((planeName) =>
  [0.5, 1, 7.3].map((zoom) => ({ planeName, zoom })),
);

/** Measures a figure from the float32 screen positions at which a pane shows its points. */
function measureOnScreen(
  { planeName, zoom }: { planeName: OrthogonalPlaneKind | "oblique"; zoom: number },
  kind: AnnotationKind,
  figureMm: Vec2[],
) {
  const scene = createPhantomScene();
  const slice =
    planeName === "oblique"
      ? { ...getOrthogonalSlice(scene, "axial"), plane: OBLIQUE_PLANE }
      : getOrthogonalSlice(scene, planeName);
  const view = setPaneTransform(scene.view, slice.paneId, { zoom, panMm: [3.1, -1.7] });
  const viewport = createViewport(view, slice, { widthPt: 195, heightPt: 283 });
  const pointsMm = figureMm.map((pointMm) => {
    const [x, y] = convertPatientToScreen(viewport, convertPlaneToPatient(slice.plane, pointMm));
    return convertScreenToPatient(viewport, [Math.fround(x), Math.fround(y)]);
  });
  return measureAnnotation(createAnnotation(kind, [], { slicePlane: slice.plane, pointsMm }));
}

describe.each(VIEWS)("on the $planeName plane at zoom $zoom", (view) => {
  test("the hypotenuse of legs of 5 and 12 mm is 13 mm", () => {
    const value = measureOnScreen(view, "distance", [
      [-2, 1],
      [3, 13],
    ]);

    expect(value).toEqual({ kind: "length", lengthMm: expect.closeTo(13, 3) });
  });

  test("a corner of an equilateral triangle is 60°", () => {
    const value = measureOnScreen(view, "angle", [
      [10, 0],
      [0, 0],
      [5, 5 * Math.sqrt(3)],
    ]);

    expect(value).toEqual({ kind: "angle", angleDeg: expect.closeTo(60, 3) });
  });

  test("an ellipse with radii of 5 and 3 mm covers 15π mm²", () => {
    const value = measureOnScreen(view, "ellipse", [
      [6, -2],
      [-4, 4],
    ]);

    expect(value).toEqual({ kind: "area", areaMm2: expect.closeTo(47.1239, 3) });
  });

  test("a 10 mm square with a 25 mm² notch covers 75 mm²", () => {
    const value = measureOnScreen(view, "polygon", [
      [0, 0],
      [10, 0],
      [10, 10],
      [5, 5],
      [0, 10],
    ]);

    expect(value).toEqual({ kind: "area", areaMm2: expect.closeTo(75, 3) });
  });
});

test.each<[string, AnnotationKind, Vec2[]]>([
  [
    "zero-length",
    "distance",
    [
      [1, 1],
      [1, 1],
    ],
  ],
  [
    "zero-length-leg",
    "angle",
    [
      [5, 0],
      [0, 0],
      [0, 0],
    ],
  ],
  [
    "zero-area",
    "ellipse",
    [
      [0, 0],
      [8, 0],
    ],
  ],
  [
    "zero-area",
    "polygon",
    [
      [0, 0],
      [1, 1],
      [2, 2],
    ],
  ],
  [
    "self-intersecting",
    "polygon",
    [
      [0, 0],
      [4, 4],
      [4, 0],
      [0, 6],
    ],
  ],
  [
    "self-intersecting",
    "polygon",
    [
      [0, 0],
      [4, 0],
      [0, 4],
      [6, 4],
    ],
  ],
])("reports %s in place of the value of a degenerate %s", (reason, kind, pointsMm) => {
  expect(measureAnnotation(createAnnotation(kind, pointsMm))).toEqual({ kind: "invalid", reason });
});

test("a straight angle is 180°", () => {
  const angle = createAnnotation("angle", [
    [-3, -3],
    [0, 0],
    [7, 7],
  ]);

  expect(measureAnnotation(angle)).toEqual({ kind: "angle", angleDeg: 180 });
});
