import { saveStudy } from "@/core/study/library/study-repository";
import { upsertRecord } from "@/core/study/review-document";
import { writePhantomStudy } from "@test/builders/phantom-volume";
import { createDistanceRecord } from "@test/builders/review";
import { trackGpu } from "@test/services/gpu-tracker";
import { createNodeServices } from "@test/services/node-services";
import { waitForState } from "@test/wait-for-state";
import { openSession, recoverDevice } from "../open-session";
import { hasUnsavedEdits } from "../study-store";

let controller: AbortController;

async function openPhantomSession() {
  const services = createNodeServices();
  const study = await writePhantomStudy(services.files, ([x]) => 100 * x, { dims: [8, 8, 8] });
  await saveStudy(services.files, study);
  controller = new AbortController();
  const jobOptions = { signal: controller.signal, onProgress: jest.fn() };
  const session = await openSession(services, { studyId: study.id, decimalCount: 1 }, jobOptions);
  session.editDocument((document) =>
    upsertRecord(document, "annotations", createDistanceRecord(5)),
  );
  return { services, session, device: session.store.getState().renderer.volume.root.device };
}

afterEach(() => controller.abort());

test("a lost device is replaced, with the document and the view intact", async () => {
  const { session, device } = await openPhantomSession();
  const { renderer, document, view } = session.store.getState();

  device.destroy();
  const state = await waitForState(session.store, (current) => current.renderer !== renderer);

  expect([state.gpuStatus, state.document, state.view]).toEqual(["ready", document, view]);
});

test("a failed recovery keeps the unsaved edits", async () => {
  const { services, session, device } = await openPhantomSession();
  services.files.injectFault({ operation: "openReader", code: "failed" });

  device.destroy();
  const state = await waitForState(session.store, ({ gpuStatus }) => gpuStatus === "failed");

  expect(hasUnsavedEdits(state)).toBe(true);
});

test("two retries of a failed recovery request one device", async () => {
  const { services, session, device } = await openPhantomSession();
  services.files.injectFault({ operation: "openReader", code: "failed" });
  device.destroy();
  await waitForState(session.store, ({ gpuStatus }) => gpuStatus === "failed");
  services.files.clearFaults();
  const { gpu, countResources } = trackGpu(services.gpu);

  await Promise.all([1, 2].map(() => recoverDevice({ ...services, gpu }, session)));

  expect(countResources().deviceCount).toBe(1);
});

test("closing the session frees its device", async () => {
  const { device } = await openPhantomSession();

  controller.abort();

  expect((await device.lost).reason).toBe("destroyed");
});

test("canceling a drag keeps the edit of a job that finished during it", async () => {
  const { session } = await openPhantomSession();
  const jobResult = createDistanceRecord(9);
  session.previewDocument((document) => ({ ...document }));

  session.editDocument((document) => upsertRecord(document, "annotations", jobResult));
  session.cancelPreview();

  expect(session.store.getState().document.annotations).toContain(jobResult);
});
