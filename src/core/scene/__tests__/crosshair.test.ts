import { getPlaneNormal } from "@/core/geometry/slice-plane";
import { computeDot } from "@/core/geometry/vector";
import { convertPatientToScreen } from "@/core/geometry/viewport";
import { changeView, createPhantomScene } from "@test/builders/phantom-scene";
import { matchVector } from "@test/match-vector";
import { moveCrosshair, moveToSlice, setCrosshairAngle, zoomAboutCrosshair } from "../crosshair";
import { getOrthogonalSlice, getSliceIndex } from "../orthogonal-slice";
import { createViewport, setPaneTransform } from "../pane-transform";
import { getCrosshairAngleRad, PLANE_KINDS } from "../plane-axes";
import type { Scene } from "../scene";

const scene = changeView(createPhantomScene(), { crosshairMm: [8.1, -6.15, 4.25] });

function getCrosshairPositionPt(current: Scene) {
  const size = { widthPt: 200, heightPt: 300 };
  const viewport = createViewport(current.view, getOrthogonalSlice(current, "coronal"), size);
  return convertPatientToScreen(viewport, current.view.crosshairMm);
}

test("each pane shows the slice of the voxel under the crosshair", () => {
  const moved = changeView(scene, moveCrosshair(scene, [-19.52, -29.2, -22.3]));

  // Sagittal slices are numbered from the patient's left.
  expect(PLANE_KINDS.map((kind) => getSliceIndex(moved, kind))).toEqual([5, 2, 197]);
});

test("a slice lies on voxel centers when the crosshair is between them", () => {
  const moved = changeView(scene, moveCrosshair(scene, [0, 0, 3.1]));

  expect(getOrthogonalSlice(moved, "axial").plane.originMm[2]).toBeCloseTo(3.25);
});

test("the crosshair stays inside the study", () => {
  expect(moveCrosshair(scene, [500, -500, 0]).crosshairMm).toEqual(matchVector([19.9, -29.85, 0]));
});

test("scrolling stops at the last slice", () => {
  expect(moveToSlice(scene, "axial", 5000).crosshairMm).toEqual(matchVector([8.1, -6.15, 24.75]));
});

test("a zoomed pane centers on a crosshair that left it", () => {
  const zoomed = changeView(scene, setPaneTransform(scene.view, "coronal", { zoom: 8 }));

  const moved = changeView(zoomed, moveCrosshair(zoomed, [15, 0, 4.25], "axial"));

  expect(getCrosshairPositionPt(moved)).toEqual(matchVector([100, 150]));
});

test("a pane that follows the crosshair stops at the edge of the study", () => {
  const zoomed = changeView(scene, setPaneTransform(scene.view, "coronal", { zoom: 2 }));

  const { paneTransforms } = moveCrosshair(zoomed, [19, 0, 0], "axial");

  // The pane shows 20 mm of a study that is 40 mm wide.
  expect(paneTransforms.coronal?.panMm).toEqual(matchVector([10, 0]));
});

test("the zoom slider keeps the crosshair still", () => {
  const zoomed = changeView(scene, zoomAboutCrosshair(scene, "coronal", 3));

  expect(getCrosshairPositionPt(zoomed)).toEqual(matchVector(getCrosshairPositionPt(scene)));
});

describe("rotating the axial crosshair by 30°", () => {
  const rotated = changeView(scene, setCrosshairAngle(scene, "axial", Math.PI / 6));

  test("turns the coronal plane clockwise", () => {
    const { rightAxis } = getOrthogonalSlice(rotated, "coronal").plane;

    expect(rightAxis).toEqual(matchVector([Math.sqrt(3) / 2, 0.5, 0]));
  });

  test("leaves the axial plane as it was", () => {
    expect(getOrthogonalSlice(rotated, "axial").plane).toEqual(
      getOrthogonalSlice(scene, "axial").plane,
    );
  });

  test("keeps the crosshair still in the coronal pane", () => {
    expect(getCrosshairPositionPt(rotated)).toEqual(matchVector(getCrosshairPositionPt(scene)));
  });

  test("keeps the planes perpendicular after a second rotation in another pane", () => {
    const tilted = changeView(rotated, setCrosshairAngle(rotated, "sagittal", 0.4));

    const [a, b, c] = PLANE_KINDS.map((kind) =>
      getPlaneNormal(getOrthogonalSlice(tilted, kind).plane),
    );
    expect([computeDot(a, b), computeDot(b, c), computeDot(a, c)]).toEqual(matchVector([0, 0, 0]));
  });
});

test.each(PLANE_KINDS)("the unrotated %s crosshair has an angle of 0", (kind) => {
  expect(getCrosshairAngleRad(scene.view, kind)).toBeCloseTo(0);
});
