import { createEndoTooth } from "@test/builders/endo";
import { changeView, createPhantomScene } from "@test/builders/phantom-scene";
import { createCompleteReview, createDistanceRecord } from "@test/builders/review";
import { createDefaultOptions } from "../export-options";

const emptyScene = createPhantomScene();

test.each([
  ["Slices", ["axial", "coronal", "sagittal", "volume"]],
  ["Arch", ["panorama", "sections"]],
  ["Segments", ["segments"]],
  ["Endo", ["tooth"]],
  ["Surface", ["surface"]],
] as const)("starts with the views of %s", (sourceScreen, expectedViews) => {
  const scene = createPhantomScene(createCompleteReview(emptyScene.study).document);

  expect(createDefaultOptions(scene, { sourceScreen }).views).toEqual(expectedViews);
});

test.each([
  ["an image without findings", [], "png"],
  ["a report once there is a measurement", [createDistanceRecord(10)], "pdf"],
])("starts with %s", (_title, annotations, expectedType) => {
  const scene = createPhantomScene({ annotations });

  expect(createDefaultOptions(scene, { sourceScreen: "Slices" }).type).toBe(expectedType);
});

test("starts with a maximized pane alone", () => {
  const scene = changeView(emptyScene, { maximizedPaneId: "coronal" });

  expect(createDefaultOptions(scene, { sourceScreen: "Slices" }).views).toEqual(["coronal"]);
});

test("starts with the slices when the screen has nothing of its own to show", () => {
  expect(createDefaultOptions(emptyScene, { sourceScreen: "Endo" }).views).toContain("axial");
});

test("a video from Endo spins the tooth", () => {
  const scene = createPhantomScene({ teeth: [createEndoTooth()] });

  expect(createDefaultOptions(scene, { sourceScreen: "Endo" }).videoView).toBe("tooth");
});

test("leaves out patient details", () => {
  const options = createDefaultOptions(emptyScene, {
    sourceScreen: "Slices",
    isEnhancedDicom: true,
  });

  expect(options).toMatchObject({ type: "dicomEnhanced", includesPatientDetails: false });
});
