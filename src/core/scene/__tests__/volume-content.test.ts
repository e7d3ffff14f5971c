import { getPlaneNormal } from "@/core/geometry/slice-plane";
import type { CameraAngles } from "@/core/study/records/view-state";
import { changeView, createPhantomScene } from "@test/builders/phantom-scene";
import { matchVector } from "@test/match-vector";
import { computeCameraAngles, setCameraAngles, STANDARD_VIEWS } from "../camera";
import { buildVolumeContent } from "../volume-content";

function buildSpec(angles: CameraAngles) {
  const scene = changeView(createPhantomScene(), { isCutAway: true });
  const turned = changeView(scene, setCameraAngles(scene.view, "volume", angles));
  return buildVolumeContent(turned, { widthPt: 200, heightPt: 200 }).spec;
}

test("each standard view looks at the side that it names", () => {
  const directions = STANDARD_VIEWS.map(({ name, angles }) => [
    name,
    getPlaneNormal(buildSpec(angles).viewport.plane),
  ]);

  expect(Object.fromEntries(directions)).toEqual({
    Front: matchVector([0, 1, 0]),
    Back: matchVector([0, -1, 0]),
    "Patient right": matchVector([1, 0, 0]),
    "Patient left": matchVector([-1, 0, 0]),
    Top: matchVector([0, 0, -1]),
    Bottom: matchVector([0, 0, 1]),
  });
});

test("a camera's angles are recovered from its plane", () => {
  const { plane } = buildSpec({ azimuthDeg: 200, elevationDeg: -35 }).viewport;

  expect(computeCameraAngles(plane)).toEqual({
    azimuthDeg: expect.closeTo(-160),
    elevationDeg: expect.closeTo(-35),
  });
});

test.each([
  [20, [0, 1, 0]],
  [-70, [1, 0, 0]],
  [170, [0, -1, 0]],
])("at azimuth %i the cut-away removes the side nearest to the camera", (azimuthDeg, expected) => {
  const { cutPlane } = buildSpec({ azimuthDeg, elevationDeg: 10 });

  expect(cutPlane && getPlaneNormal(cutPlane)).toEqual(matchVector(expected));
});
