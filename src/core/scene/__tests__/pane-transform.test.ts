import { convertScreenToPatient } from "@/core/geometry/viewport";
import type { PaneTransform } from "@/core/study/records/view-state";
import { createPhantomScene } from "@test/builders/phantom-scene";
import { matchVector } from "@test/match-vector";
import { getOrthogonalSlice } from "../orthogonal-slice";
import { applyPinch, createViewport, setPaneTransform } from "../pane-transform";

const scene = createPhantomScene();

function createAxialViewport(transform: PaneTransform) {
  const view = setPaneTransform(scene.view, "axial", transform);
  return createViewport(view, getOrthogonalSlice(scene, "axial"), { widthPt: 200, heightPt: 200 });
}

test("an unzoomed pane fits the longer side of the study", () => {
  expect(createAxialViewport({ zoom: 1, panMm: [0, 0] }).mmPerPt).toBeCloseTo(60 / 200);
});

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
