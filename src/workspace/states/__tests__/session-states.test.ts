import { randomUUID } from "node:crypto";
import { createScene } from "@/core/scene/scene";
import { hasDraft, saveDraft } from "@/core/study/states/recovery-draft";
import { createStudyActions, createStudyStore } from "@/workspace/session/study-store";
import { writePhantomStudy } from "@test/builders/phantom-volume";
import { createAcceptedSegment, createReview } from "@test/builders/review";
import { createNodeServices } from "@test/services/node-services";
import { saveSession } from "../session-states";

test.each([
  ["removes the recovery draft when all work is saved", {}, false],
  [
    "keeps the recovery draft of a proposal that it leaves out",
    { status: "proposed", acceptedMask: null },
    true,
  ],
])("a save %s", async (_, segmentFields, expectedHasDraft) => {
  const services = createNodeServices();
  const study = await writePhantomStudy(services.files, () => 0, { dims: [16, 16, 16] });
  const review = createReview({ segments: [createAcceptedSegment(study, segmentFields)] });
  const store = createStudyStore(createScene(study, review.view.window, 1), null);
  const session = { study, store, ...createStudyActions(store) };
  session.editDocument(() => review.document);
  await saveDraft(services, study, review);

  await saveSession(services, session, { id: randomUUID(), name: "State" });

  expect(await hasDraft(services.files, study)).toBe(expectedHasDraft);
});
