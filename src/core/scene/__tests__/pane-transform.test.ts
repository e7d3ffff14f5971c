import { convertScreenToPatient } from "@/core/geometry/viewport";
import type { PaneTransform } from "@/core/study/records/view-state";
import { createPhantomScene } from "@test/builders/phantom-scene";
import { matchVector } from "@test/match-vector";
import { getOrthogonalSlice } from "../orthogonal-slice";
import { applyPinch, createViewport, cropFieldToJaws, setPaneTransform } from "../pane-transform";

const scene = createPhantomScene();

function createAxialViewport(transform: PaneTransform) {
  const view = setPaneTransform(scene.view, "axial", transform);
  return createViewport(view, getOrthogonalSlice(scene, "axial"), { widthPt: 200, heightPt: 200 });
}

test("an unzoomed pane fits the longer side of the study", () => {
  expect(createAxialViewport({ zoom: 1, panMm: [0, 0] }).mmPerPt).toBeCloseTo(60 / 200);
});

test.each([
  { widthPt: 100, heightPt: 200, expectedWidthMm: 96 },
  { widthPt: 150, heightPt: 100, expectedWidthMm: 120 },
  { widthPt: 200, heightPt: 100, expectedWidthMm: 160 },
])(
  "a pane of $widthPt × $heightPt pt spans $expectedWidthMm mm of a cropped 130 × 80 mm field",
  ({ expectedWidthMm, ...size }) => {
    const fieldMm = [130, 80] as const;
    const slice = {
      ...getOrthogonalSlice(scene, "coronal"),
      fieldMm,
      minFieldMm: cropFieldToJaws(fieldMm),
    };

    const { mmPerPt } = createViewport(scene.view, slice, size);

    expect(mmPerPt * size.widthPt).toBeCloseTo(expectedWidthMm);
  },
);

test.each([1, 2.5, 1000])("a pinch by %d keeps the anatomy between the fingers", (scale) => {
  const start: PaneTransform = { zoom: 2, panMm: [4, -3] };
  const startViewport = createAxialViewport(start);

  const pinched = applyPinch(start, startViewport, {
    startFocalPt: [40, 60],
    focalPt: [90, 30],
    scale,
  });

  expect(convertScreenToPatient(createAxialViewport(pinched), [90, 30])).toEqual(
    matchVector(convertScreenToPatient(startViewport, [40, 60])),
  );
});
