import { createAnatomyProposal } from "@test/builders/anatomy-proposal";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { createAcceptedSegment } from "@test/builders/review";
import { createFakeModelRunner } from "@test/fakes/fake-model-runner";
import { getDawnGpu } from "@test/services/dawn";
import { createGpuRoot } from "@/core/gpu/gpu-root";
import type { AnatomyRunner } from "@/core/inference/anatomy/anatomy-runner";
import { createRenderer, type Renderer } from "@/core/rendering/renderer";
import type { Segment } from "@/core/study/records/segment";
import { CanceledError } from "@/core/tasks/cancellation";
import { yieldToEventLoop } from "@/core/tasks/time-slicer";
import { createStudySession, type StudySession } from "@/workspace/session/study-session";
import { proposeSegments, saveSegment } from "../segments-store";

let renderer: Renderer;
let session: StudySession;
let priorSegment: Segment;

beforeAll(async () => {
  renderer = createRenderer(
    await createPhantomVolume(await createGpuRoot(getDawnGpu()), ([x]) => x),
  );
});
beforeEach(() => {
  session = createStudySession(renderer, 1, new AbortController().signal);
  priorSegment = createAcceptedSegment(session.study);
  saveSegment(session, priorSegment);
});
afterAll(() => renderer.volume.root.device.destroy());

const getSegments = () => session.store.getState().document.segments;

function runModel(runner: AnatomyRunner, { signal } = new AbortController()): Promise<void> {
  const options = { presetName: "natural", isReplacingReviewed: true } as const;
  return proposeSegments(session, runner, options, { signal, onProgress: jest.fn() });
}

test("a run replaces the prior masks", async () => {
  const proposal = createAnatomyProposal(session.study);

  await runModel(createFakeModelRunner(proposal));

  expect(getSegments()[0].mask).toBe(proposal.masks.lowerJaw);
});

test("one undo takes back a whole run", async () => {
  await runModel(createFakeModelRunner(createAnatomyProposal(session.study)));

  session.undo();

  expect(getSegments()).toEqual([priorSegment]);
});

test.each([
  ["failure", "failed"],
  ["out-of-memory", "out-of-memory"],
] as const)("a run that ends in %s keeps the prior masks", async (outcome, code) => {
  const run = runModel(createFakeModelRunner(createAnatomyProposal(session.study), outcome));

  await expect(run).rejects.toMatchObject({ code });
  expect(getSegments()).toEqual([priorSegment]);
});

test("a result that arrives after cancel keeps the prior masks", async () => {
  const runner = createFakeModelRunner(createAnatomyProposal(session.study), "delayed");
  const controller = new AbortController();
  const run = runModel(runner, controller);
  await yieldToEventLoop();

  controller.abort();
  runner.finish();

  await expect(run).rejects.toBeInstanceOf(CanceledError);
  expect(getSegments()).toEqual([priorSegment]);
});

test("work that is restored during a run is not replaced", async () => {
  const runner = createFakeModelRunner(createAnatomyProposal(session.study), "delayed");
  const { document, view } = session.store.getState();
  const restoredSegment = createAcceptedSegment(session.study);
  const run = runModel(runner);

  session.restoreReview({ ...document, segments: [restoredSegment] }, view);
  runner.finish();
  await run;

  expect(getSegments()).toContain(restoredSegment);
});
