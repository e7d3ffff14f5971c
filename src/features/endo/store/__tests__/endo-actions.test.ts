import { findOpenTooth } from "@/core/endo/tooth-records";
import { createOrthogonalPlane, type OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import type { Vec3 } from "@/core/geometry/vector";
import { convertPatientToScreen } from "@/core/geometry/viewport";
import { createGpuRoot } from "@/core/gpu/gpu-root";
import type { ToothRunner } from "@/core/inference/tooth/tooth-runner";
import { createRenderer, type Renderer } from "@/core/rendering/renderer";
import { ServiceError } from "@/core/services";
import { EMPTY_DOCUMENT } from "@/core/study/review-document";
import { CanceledError } from "@/core/tasks/cancellation";
import { createTooth } from "@/features/endo/domain/tooth-edits";
import { createStudySession, type StudySession } from "@/workspace/session/study-session";
import { createToothProposal } from "@test/builders/endo";
import { matchVector } from "@test/match-vector";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { createFakeModelRunner } from "@test/fakes/fake-model-runner";
import { getDawnGpu } from "@test/services/dawn";
import { NoToothError, proposeTooth } from "../propose-tooth";
import { startTraceDrag } from "../trace-drag";

let renderer: Renderer;
let session: StudySession;

beforeAll(async () => {
  renderer = createRenderer(
    await createPhantomVolume(await createGpuRoot(getDawnGpu()), ([x]) => x),
  );
});
beforeEach(() => {
  session = createStudySession(renderer, 1, new AbortController().signal);
});
afterAll(() => renderer.volume.root.device.destroy());

const getDocument = () => session.store.getState().document;

describe("proposeTooth", () => {
  const createRunner = (outcome?: Parameters<typeof createFakeModelRunner>[1]) =>
    createFakeModelRunner(createToothProposal(session.study), outcome);
  const runModel = (runner: ToothRunner, { signal } = new AbortController()) =>
    proposeTooth(
      session,
      runner,
      { tooth: createTooth([0, 0, 0]), presetName: "natural" },
      { signal, onProgress: jest.fn() },
    );

  test("opens the tooth with proposed tooth and pulp masks", async () => {
    await runModel(createRunner());

    const toothId = findOpenTooth(session.store.getState())?.id;
    expect(getDocument().segments).toMatchObject([
      { toothId, label: "tooth", status: "proposed" },
      { toothId, label: "pulp", status: "proposed" },
    ]);
  });

  test("makes one undo step", async () => {
    await runModel(createRunner());

    session.undo();

    expect(getDocument()).toBe(EMPTY_DOCUMENT);
  });

  test("lists a tooth once when it is targeted twice", async () => {
    await runModel(createRunner());
    await runModel(createRunner());

    expect(getDocument().teeth).toHaveLength(1);
  });

  test.each(["failure", "out-of-memory"] as const)("changes nothing on %s", async (outcome) => {
    await expect(runModel(createRunner(outcome))).rejects.toBeInstanceOf(ServiceError);

    expect(getDocument()).toBe(EMPTY_DOCUMENT);
  });

  test("changes nothing when no tooth is found", async () => {
    await expect(runModel(createFakeModelRunner(null))).rejects.toBeInstanceOf(NoToothError);

    expect(getDocument()).toBe(EMPTY_DOCUMENT);
  });

  test("changes nothing when the model finishes after a cancel", async () => {
    const runner = createRunner("delayed");
    const controller = new AbortController();
    const run = runModel(runner, controller);

    controller.abort();
    runner.finish();

    await expect(run).rejects.toBeInstanceOf(CanceledError);
    expect(getDocument()).toBe(EMPTY_DOCUMENT);
  });
});

describe("startTraceDrag", () => {
  const tooth = createTooth([0, 0, 0]);
  const getPointsMm = () => getDocument().canalTraces.flatMap(({ pointsMm }) => pointsMm);

  function pressPane(kind: OrthogonalPlaneKind, startMm: Vec3, endMm = startMm) {
    const viewport = {
      plane: createOrthogonalPlane(kind, startMm),
      size: { widthPt: 200, heightPt: 200 },
      mmPerPt: 0.1,
    };
    const [start, end] = [startMm, endMm].map((pointMm) => ({
      viewport,
      pointMm,
      positionPt: convertPatientToScreen(viewport, pointMm),
      isTap: pointMm === startMm,
    }));
    const drag = startTraceDrag(session, tooth, kind, start);
    drag.onMove?.(end);
    return { release: () => drag.onEnd?.(end), cancel: () => drag.onCancel?.() };
  }

  test("inserts a point between the two that it lies between", () => {
    pressPane("coronal", [0, 0, 0]).release();
    pressPane("coronal", [0, 0, -8]).release();

    pressPane("coronal", [1, 0, -4]).release();

    expect(getPointsMm()).toEqual([
      [0, 0, 0],
      [1, 0, -4],
      [0, 0, -8],
    ]);
  });

  test("adds a point at the same spot of a deeper slice across the root", () => {
    pressPane("axial", [0, 0, 0]).release();

    pressPane("axial", [0, 0, -1]).release();

    expect(getPointsMm()).toEqual([
      [0, 0, 0],
      [0, 0, -1],
    ]);
  });

  test("moves a point that is behind the slice without changing its depth", () => {
    pressPane("coronal", [0, 3, 0]).release();

    pressPane("coronal", [0, 0, 0], [2, 0, 1]).release();

    expect(getPointsMm()).toEqual([matchVector([2, 3, 1])]);
  });

  test("moves the other planes to the placed point", () => {
    pressPane("coronal", [1, 2, 3]).release();

    expect(session.store.getState().view.endo.focusOffsetMm).toEqual([1, 2, 3]);
  });

  test("adds nothing when a second finger cancels the touch", () => {
    pressPane("coronal", [0, 0, 0]).cancel();

    expect(getDocument()).toBe(EMPTY_DOCUMENT);
  });
});
