import { randomUUID } from "node:crypto";
import { createPhantomStudy } from "@test/builders/phantom-volume";
import { createCompleteReview, createReview } from "@test/builders/review";
import { createNodeServices } from "@test/services/node-services";
import { createSource } from "@test/services/node-sources";
import { exportStateArchive, importStateArchive } from "../state-archive";
import { loadState, saveState } from "../state-repository";

const identity = { id: randomUUID(), name: "State" };
const study = createPhantomStudy({ dims: [16, 16, 16] });
const FAR_POINT_MM = [1e30, 0, 0];
const ZERO_AXES = { rightAxis: [0, 0, 0], downAxis: [0, 0, 0] };

describe("a restored view", () => {
  const review = createReview();
  const defaultView = { ...review.view, crosshairMm: [0, 0, 0] as const };

  async function restoreView(change: object) {
    const services = createNodeServices();
    await saveState(services, study, identity, { ...review, view: { ...defaultView, ...change } });
    return (await loadState(services, study, identity.id)).view;
  }

  test.each([
    ["a distant crosshair", { crosshairMm: FAR_POINT_MM }],
    ["a huge zoom", { paneTransforms: { axial: { zoom: 1e30, panMm: [0, 0] } } }],
    ["a tiny zoom", { paneTransforms: { axial: { zoom: 1e-30, panMm: [0, 0] } } }],
    ["a distant pan", { paneTransforms: { axial: { zoom: 1, panMm: [1e30, 0] } } }],
    ["a huge azimuth", { cameras: { volume: { azimuthDeg: 1e30, elevationDeg: 0 } } }],
    ["zero axes", { obliqueAxes: { axial: ZERO_AXES, coronal: ZERO_AXES, sagittal: ZERO_AXES } }],
    ["a distant section", { arch: { ...defaultView.arch, arcPosMm: 1e30 } }],
    ["a distant tooth focus", { endo: { ...defaultView.endo, focusOffsetMm: FAR_POINT_MM } }],
  ])("resets %s", async (_, change) => {
    expect(await restoreView(change)).toEqual(defaultView);
  });

  test("limits a window to the range of a 32-bit float", async () => {
    const { window } = await restoreView({
      window: { center: 1e300, width: 1e300, isInverted: false },
    });

    expect(Math.fround(window.center + window.width)).toBeLessThan(Infinity);
  });

  test("keeps the largest zoom that a pinch reaches", async () => {
    const paneTransforms = { axial: { zoom: 20, panMm: [40, -40] } };

    expect(await restoreView({ paneTransforms })).toMatchObject({ paneTransforms });
  });
});

test.each([
  ["a distant label", "annotations", { labelPositionMm: FAR_POINT_MM }],
  ["a plane with zero axes", "annotations", { slicePlane: { originMm: [0, 0, 0], ...ZERO_AXES } }],
  ["a distant arch point", "arches", { pointsMm: [[0, 0, 0], FAR_POINT_MM] }],
  ["a huge nerve", "nerveTraces", { diameterMm: 1e30 }],
  ["a distant tooth", "teeth", { targetMm: FAR_POINT_MM }],
  ["a trace of 5,000 points", "canalTraces", { pointsMm: Array(5000).fill([0, 0, 0]) }],
])("a state file with %s is refused", async (_, collectionName, change) => {
  const services = createNodeServices();
  const { document } = createCompleteReview(study);
  const records = {
    ...document,
    [collectionName]: [{ ...document[collectionName][0], ...change }],
  };
  await saveState(services, study, identity, createReview(records));
  const { path } = await exportStateArchive(services, study.id, identity.id);

  await expect(importStateArchive(services, study, createSource(path))).rejects.toMatchObject({
    reason: "damaged",
  });
});
