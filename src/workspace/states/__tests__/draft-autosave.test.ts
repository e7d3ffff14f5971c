import { createScene } from "@/core/scene/scene";
import { upsertRecord } from "@/core/study/review-document";
import { hasDraft, loadDraft } from "@/core/study/states/recovery-draft";
import { createStudyActions, createStudyStore } from "@/workspace/session/study-store";
import { writePhantomStudy } from "@test/builders/phantom-volume";
import { createAcceptedSegment, createDistanceRecord, createReview } from "@test/builders/review";
import { createNodeServices } from "@test/services/node-services";
import { startDraftAutosave } from "../draft-autosave";

const annotation = createDistanceRecord(10);
const addAnnotation = (document) => upsertRecord(document, "annotations", annotation);
let services, study, store, actions, autosave, onError;

beforeEach(async () => {
  services = createNodeServices();
  study = await writePhantomStudy(services.files, () => 0, { dims: [16, 16, 16] });
  store = createStudyStore(createScene(study, createReview().view.window, 1), null);
  actions = createStudyActions(store);
  onError = jest.fn();
  autosave = startDraftAutosave(services, { study, store }, onError);
});

afterEach(() => autosave.stop());

test("writes the draft by itself within a second of an edit", async () => {
  jest.useFakeTimers();
  actions.editDocument(addAnnotation);
  jest.advanceTimersByTime(1000);
  jest.useRealTimers();

  expect((await loadDraft(services, study)).document.annotations).toEqual([annotation]);
});

test("keeps a proposal that was not accepted", async () => {
  const proposal = createAcceptedSegment(study, { status: "proposed", acceptedMask: null });
  actions.editDocument((document) => upsertRecord(document, "segments", proposal));

  await autosave.stop();

  expect((await loadDraft(services, study)).document.segments).toMatchObject([
    { id: proposal.id, status: "proposed" },
  ]);
});

test("removes the draft once the work is saved", async () => {
  actions.editDocument(addAnnotation);
  await autosave.flush();

  actions.markSaved(store.getState().document);
  await autosave.flush();

  expect(await hasDraft(services.files, study)).toBe(false);
});

test("leaves out a drag in progress", async () => {
  actions.previewDocument(addAnnotation);

  await autosave.flush();

  expect(await hasDraft(services.files, study)).toBe(false);
});

test("reports a draft that could not be written", async () => {
  services.files.injectFault({ operation: "commit" });
  actions.editDocument(addAnnotation);

  await autosave.flush();

  expect(onError).toHaveBeenCalledTimes(1);
});
