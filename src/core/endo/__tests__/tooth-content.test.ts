import { computeSignedDistanceMm } from "@/core/geometry/slice-plane";
import { convertPatientToVoxel } from "@/core/geometry/voxel-grid";
import { filterAnnotationsOnPlane } from "@/core/measurement/annotation-plane";
import { PLANE_KINDS } from "@/core/scene/plane-axes";
import { revealAnnotation } from "@/core/scene/reveal-annotation";
import type { CanalTrace } from "@/core/study/records/endo";
import type { EndoView } from "@/core/study/records/endo-view";
import { createEndoTooth, LOWER_RIGHT_FRAME } from "@test/builders/endo";
import { changeView, createAnnotation, createPhantomScene } from "@test/builders/phantom-scene";
import { matchVector } from "@test/match-vector";
import { createAcceptedSegment } from "@test/builders/review";
import { describeTooth, formatTraceLength } from "../endo-text";
import { buildToothSurface, getToothSlice } from "../tooth-content";
import { moveFocusToDepth } from "../tooth-planes";

const tooth = createEndoTooth();
const trace: CanalTrace = {
  id: "trace",
  toothId: tooth.id,
  name: "MB1",
  note: "",
  pointsMm: [
    [0, 0, 0],
    [3, 4, 0],
    [3, 9, -12],
  ],
};

function createToothScene(change: Partial<EndoView> = {}) {
  const { study } = createPhantomScene();
  const segments = [
    createAcceptedSegment(study, { id: "own", toothId: tooth.id }),
    createAcceptedSegment(study),
  ];
  const scene = createPhantomScene({ teeth: [tooth], canalTraces: [trace], segments });
  return changeView(scene, { endo: { ...scene.view.endo, toothId: tooth.id, ...change } });
}

test("shows a lower right molar's mesial side, which is anterior, on the right", () => {
  expect(getToothSlice(createToothScene(), tooth, "sagittal")).toMatchObject({
    title: "Mesiodistal",
    plane: { rightAxis: matchVector([0, -1, 0]), downAxis: matchVector([0, 0, -1]) },
    edgeLabels: { left: "Dis", right: "Mes" },
  });
});

test("shows a lower right molar's buccal side, the patient's right, on the left", () => {
  expect(getToothSlice(createToothScene(), tooth, "coronal")).toMatchObject({
    title: "Buccolingual",
    plane: { rightAxis: matchVector([1, 0, 0]) },
    edgeLabels: { left: "Buc", right: "Lin" },
  });
});

test("shows an upper left molar with its roots up and its palatal side on the right", () => {
  const frame = { ...LOWER_RIGHT_FRAME, apicalAxis: [0, 0, 1], archAxis: [0, 1, 0] } as const;
  const upperLeftTooth = createEndoTooth({ frame, jaw: "upper", side: "left" });

  expect(getToothSlice(createToothScene(), upperLeftTooth, "coronal")).toMatchObject({
    plane: { rightAxis: matchVector([-1, 0, 0]), downAxis: matchVector([0, 0, -1]) },
    edgeLabels: { left: "Buc", right: "Pal" },
  });
});

test("labels patient directions when the tooth's side is unknown", () => {
  const { edgeLabels } = getToothSlice(
    createToothScene(),
    { ...tooth, side: undefined },
    "coronal",
  );

  expect(edgeLabels).toMatchObject({ left: "R", right: "L" });
});

test("renames the mesiodistal pane once it has turned to the buccolingual plane", () => {
  expect(getToothSlice(createToothScene({ rotationDeg: -90 }), tooth, "sagittal")).toMatchObject({
    title: "Buccolingual",
    edgeLabels: { left: "Buc", right: "Lin" },
  });
});

test.each(PLANE_KINDS)("keeps the rotated %s plane on the focus", (kind) => {
  const scene = createToothScene({ rotationDeg: 33, focusOffsetMm: [1, 2, -3] });

  expect(computeSignedDistanceMm(getToothSlice(scene, tooth, kind).plane, [1, 2, -3])).toBeCloseTo(
    0,
  );
});

test("reaches the apex at a depth of the tooth's length", () => {
  expect(moveFocusToDepth(LOWER_RIGHT_FRAME, [1, 2, 3], 20)).toEqual(matchVector([1, 2, -10]));
});

test("cuts through voxel centers when not aligned", () => {
  const scene = createToothScene({ isAligned: false, focusOffsetMm: [0, 0, 0.4] });

  const { plane } = getToothSlice(scene, tooth, "axial");

  expect(convertPatientToVoxel(scene.study, plane.originMm)[2]).toBeCloseTo(50);
});

test.each([
  [true, ["own"]],
  [false, []],
])("with areMasksVisible %s, shows the masks %j", (areMasksVisible, expectedIds) => {
  const { masks } = getToothSlice(createToothScene({ areMasksVisible }), tooth, "axial");

  expect(masks?.map(({ id }) => id)).toEqual(expectedIds);
});

test("shows the tooth's traces in 3D", () => {
  const { spec } = buildToothSurface(createToothScene(), tooth, { widthPt: 100, heightPt: 100 });

  expect(spec.tubes).toMatchObject([{ pointsMm: trace.pointsMm }]);
});

test.each(PLANE_KINDS)("reveals a measurement made on the rotated %s plane", (kind) => {
  const { plane, source } = getToothSlice(
    createToothScene({ rotationDeg: 70, focusOffsetMm: [1, 2, -3] }),
    tooth,
    kind,
  );
  const annotation = createAnnotation("note", [[1, 1]], { ...source, slicePlane: plane });
  const scene = createToothScene({ toothId: null });

  const view = revealAnnotation(scene, annotation);

  const shownPlane = getToothSlice({ ...scene, view }, tooth, view.endo.activePlane).plane;
  expect(filterAnnotationsOnPlane([annotation], shownPlane, scene.study)).toEqual([annotation]);
});

test("sums a trace's steps in three dimensions", () => {
  expect(formatTraceLength(trace, 1)).toMatch(/^18\.0\smm$/);
});

test("gives no length to a trace of one point", () => {
  expect(formatTraceLength({ ...trace, pointsMm: [[0, 0, 0]] }, 1)).toBe("Not traced");
});

test.each([
  ["Tooth 46 · Lower right", { toothNumber: "46" }],
  ["Tooth · Lower jaw", { side: undefined }],
  ["Tooth", { jaw: undefined, side: undefined }],
])("describes a tooth as %s", (expectedText, overrides) => {
  expect(describeTooth(createEndoTooth(overrides))).toBe(expectedText);
});
