import { getPlaneNormal } from "@/core/geometry/slice-plane";
import { computeDot } from "@/core/geometry/vector";
import { createPhantomScene } from "@test/builders/phantom-scene";
import { createCompleteReview } from "@test/builders/review";
import { createDefaultOptions, type ExportOptions } from "../export-options";
import { planVideo, type VideoPlan } from "../video-plan";

const { arches } = createCompleteReview(createPhantomScene().study).document;
const scene = {
  ...createPhantomScene({ arches }),
  levels: { air: 0, softTissue: 1, bone: 2, enamel: 3 },
};

function createPlan(options: Partial<ExportOptions>) {
  return planVideo(scene, {
    ...createDefaultOptions(scene, { sourceScreen: "Slices" }),
    ...options,
  });
}

function listSteps({ frameCount, getStepIndex }: VideoPlan) {
  return Array.from({ length: frameCount }, (_, frameIndex) => getStepIndex(frameIndex));
}

function getPlane(plan: VideoPlan, stepIndex: number) {
  const [figure] = plan.listRows(stepIndex).slice(-1)[0].figures;
  return figure({ widthPt: 100, heightPt: 100 }).spec.viewport.plane;
}

test("holds each slice of a short range equally long", () => {
  expect(listSteps(createPlan({ sweepRange: [4, 6], durationSeconds: 0.2 }))).toEqual([
    4, 4, 5, 5, 6, 6,
  ]);
});

test("sweeps a reversed range backward", () => {
  expect(listSteps(createPlan({ sweepRange: [6, 4], durationSeconds: 0.1 }))).toEqual([6, 5, 4]);
});

test("keeps both ends of a range that has more slices than frames", () => {
  expect(listSteps(createPlan({ durationSeconds: 0.1 }))).toEqual([0, 50, 99]);
});

test("an axial sweep runs from the lowest slice to the highest", () => {
  const plan = createPlan({ videoView: "axial" });

  expect(plan.stepRange.map((stepIndex) => getPlane(plan, stepIndex).originMm[2])).toEqual([
    -24.75, 24.75,
  ]);
});

test("a sweep of sections runs from the patient's right to the left", () => {
  const plan = createPlan({ videoView: "sections" });

  expect(
    plan.stepRange.map((stepIndex) => Math.sign(getPlane(plan, stepIndex).originMm[0])),
  ).toEqual([-1, 1]);
});

test("a spin looks from the opposite side halfway through", () => {
  const plan = createPlan({ videoView: "volume", durationSeconds: 2 });

  const [first, middle] = [0, 30].map((frameIndex) =>
    getPlaneNormal(getPlane(plan, plan.getStepIndex(frameIndex))),
  );

  expect(computeDot(first, middle)).toBeLessThan(-0.98);
});
