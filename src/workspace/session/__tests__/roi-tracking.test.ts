import { describeValue } from "@/core/measurement/annotation-text";
import { createRenderer } from "@/core/rendering/renderer";
import { upsertRecord } from "@/core/study/review-document";
import { createAnnotation } from "@test/builders/phantom-scene";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { waitForState } from "@test/wait-for-state";
import { createStudySession } from "../study-session";

const getRoot = setUpGpuRoot();
const roi = createAnnotation("ellipse", [
  [0, 0],
  [4, 4],
]);

afterEach(() => jest.restoreAllMocks());

async function createSessionWithFailedRoi() {
  const renderer = createRenderer(
    await createPhantomVolume(getRoot(), ([x]) => (x < -8 ? 100 : 900)),
  );
  const session = createStudySession(renderer, 1, new AbortController().signal);
  jest.spyOn(getRoot(), "createBuffer").mockImplementationOnce(() => {
    throw new Error("Allocation failed");
  });
  session.editDocument((document) => upsertRecord(document, "annotations", roi));
  await waitForState(session.store, ({ roiStatistics }) => roiStatistics.has(roi.pointsMm));
  return session;
}

test("an ROI says that its statistics failed", async () => {
  const { store } = await createSessionWithFailedRoi();

  expect(describeValue(store.getState(), roi).details).toContain("Mean and SD failed");
});

test("the next edit retries a failed ROI", async () => {
  const { store, editDocument } = await createSessionWithFailedRoi();

  editDocument((document) => upsertRecord(document, "annotations", { ...roi, text: "Graft" }));
  await waitForState(store, ({ roiStatistics }) => roiStatistics.get(roi.pointsMm) !== "failed");

  expect(describeValue(store.getState(), roi).details).toContain("Mean 900.0, SD 0.0");
});
