import { createOrthogonalPlane, type OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import type { Annotation } from "@/core/study/records/annotation";
import {
  changeView,
  createAnnotation,
  createPhantomScene,
  listLabelTexts,
} from "@test/builders/phantom-scene";
import { matchVector } from "@test/match-vector";
import { getViewBadges } from "../appearance";
import { moveToSlice, setCrosshairAngle } from "../crosshair";
import { getAnnotatedSliceIndices, getOrthogonalSlice } from "../orthogonal-slice";
import { revealAnnotation } from "../reveal-annotation";
import type { Scene } from "../scene";
import { buildSliceContent } from "../slice-content";

function buildContent(scene: Scene, kind: OrthogonalPlaneKind = "axial") {
  return buildSliceContent(scene, getOrthogonalSlice(scene, kind), { widthPt: 200, heightPt: 300 });
}

/** On axial slice 60 unless overridden. */
function createDistance(overrides: Partial<Annotation> = {}) {
  const slicePlane = createOrthogonalPlane("axial", [0, 0, 5.25]);
  return createAnnotation(
    "distance",
    [
      [0, 0],
      [7, 0],
    ],
    { slicePlane, ...overrides },
  );
}

test.each([
  [59, false],
  [60, true],
  [61, false],
])("slice %i shows an annotation of slice 60: %s", (sliceIndex, isShown) => {
  const scene = createPhantomScene({ annotations: [createDistance()] });

  const { shapes } = buildContent(changeView(scene, moveToSlice(scene, "axial", sliceIndex)));

  expect(listLabelTexts(shapes).includes("7.0 mm")).toBe(isShown);
});

test("a tilted plane through an annotation does not show it", () => {
  const scene = changeView(createPhantomScene({ annotations: [createDistance()] }), {
    crosshairMm: [0, 0, 5.25],
  });

  const { shapes } = buildContent(changeView(scene, setCrosshairAngle(scene, "sagittal", 0.02)));

  expect(listLabelTexts(shapes)).not.toContain("7.0 mm");
});

test("the slider marks only the annotated slices of its own plane", () => {
  const axial = createDistance();
  const coronal = createDistance({ slicePlane: createOrthogonalPlane("coronal", [0, 0, 0]) });

  const indices = getAnnotatedSliceIndices(
    [axial, coronal],
    axial.slicePlane,
    createPhantomScene().study,
  );

  expect(indices).toEqual([60]);
});

test("orientation labels are drawn over annotations", () => {
  const scene = createPhantomScene({ annotations: [createDistance()] });

  const { shapes } = buildContent(changeView(scene, { crosshairMm: [0, 0, 5.25] }));

  expect(listLabelTexts(shapes).slice(-5)).toEqual(["7.0 mm", "R", "L", "A", "P"]);
});

test("hiding all overlays leaves no shape", () => {
  const scene = createPhantomScene({ annotations: [createDistance()] });

  const { shapes } = buildContent(
    changeView(scene, { crosshairMm: [0, 0, 5.25], areOverlaysHidden: true }),
  );

  expect(shapes).toEqual([]);
});

describe("revealing an annotation", () => {
  const scene = createPhantomScene();
  const rotated = changeView(scene, setCrosshairAngle(scene, "axial", 0.5));
  const oblique = changeView(rotated, setCrosshairAngle(rotated, "sagittal", -0.3));

  test("restores its oblique plane exactly", () => {
    const { plane } = getOrthogonalSlice(
      changeView(oblique, { crosshairMm: [3, 9, -4] }),
      "coronal",
    );

    const view = revealAnnotation(scene, createDistance({ plane: "coronal", slicePlane: plane }));

    expect(getOrthogonalSlice(changeView(scene, view), "coronal").plane).toEqual({
      originMm: matchVector(plane.originMm),
      rightAxis: matchVector(plane.rightAxis),
      downAxis: matchVector(plane.downAxis),
    });
  });

  test("resets a rotation that its plane does not have", () => {
    expect(revealAnnotation(oblique, createDistance()).obliqueAxes).toBeNull();
  });

  test("restores its slab", () => {
    const slab = { thicknessMm: 12, mode: "maximum" } as const;

    expect(revealAnnotation(scene, createDistance({ slab })).slab).toEqual(slab);
  });
});

test.each([
  [false, ["Enhanced"]],
  [true, []],
])(
  "with isShowingOriginal %s, an enhanced view has the badges %j",
  (isShowingOriginal, expected) => {
    const enhancement = { superResolutionStrength: 1, metalReductionStrength: 0 };
    const scene = { ...changeView(createPhantomScene(), { enhancement }), isShowingOriginal };

    expect(getViewBadges(scene.study, buildContent(scene).spec)).toEqual(expected);
  },
);
