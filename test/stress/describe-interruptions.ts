import { readFileSync } from "node:fs";
import { act, screen, waitFor } from "@testing-library/react-native";
import { getGridCenterMm } from "@/core/geometry/voxel-grid";
import { saveDraft } from "@/core/study/states/recovery-draft";
import { createDistanceRecord, createReview } from "../builders/review";
import { createSeriesDirectory } from "../import-fixtures";
import { listStoredFiles } from "../stored-files";
import { countAppStateListeners, rotateToLandscape, setAppState } from "./device-state";
import { createGatedServices, type GatedServices } from "./gated-services";
import { addStudy, launchApp, pressControl, waitUntilIdle } from "./launch-app";
import { LONG_JOBS, type LongJob } from "./long-jobs";
import type { Step } from "./steps";

/** The jobs that `npm test` has time for. */
const DEFAULT_JOB_NAMES = ["ZIP import", "segmentation", "save"];
const UNSAVED_MEASUREMENT = createDistanceRecord(5);

let services: GatedServices;

async function runSteps(steps: readonly Step[] = []): Promise<void> {
  for (const runStep of steps) await runStep(services);
}

async function startAndHoldJob(job: LongJob): Promise<void> {
  services = createGatedServices();
  const study = await addStudy(services);
  const { document, view } = createReview({ annotations: [UNSAVED_MEASUREMENT] });
  const draft = { document, view: { ...view, crosshairMm: getGridCenterMm(study) } };
  if (job.origin === "study") await saveDraft(services, study, draft);
  await launchApp(services);
  if (job.origin === "study") {
    await pressControl("button", /^Study 1/);
    await pressControl("button", "Recover");
  }
  await runSteps(job.setup);
  await waitUntilIdle(services);
  services.gate.hold(job.heldOperation);
  await job.start(services);
  await waitFor(() => expect(services.gate.isHolding()).toBe(true));
}

function releaseJob(): Promise<void> {
  services.gate.release();
  return waitUntilIdle(services);
}

/** Closes the app, and checks that it lost no work and leaked nothing. */
async function expectCleanExit({ origin }: LongJob): Promise<void> {
  await screen.unmount();
  await waitFor(() => {
    const paths = listStoredFiles(services.files);
    expect({
      hasMeasurement: paths.some((path) => readFileSync(path).includes(UNSAVED_MEASUREMENT.id)),
      temporaryPaths: paths.filter((path) => path.endsWith(".tmp")),
      cachedPaths: paths.filter((path) => path.startsWith(services.files.cacheDirectory)),
      openHandles: [...services.openHandles],
      deviceCount: services.gpuTracker.countResources().deviceCount,
      listenerCount: countAppStateListeners(),
    }).toEqual({
      hasMeasurement: origin === "study",
      temporaryPaths: [],
      cachedPaths: services.recorded.sharedFiles.map(({ path }) => path),
      openHandles: [],
      deviceCount: 0,
      listenerCount: 0,
    });
  });
}

function defineTests(job: LongJob): void {
  async function expectResult(recoverySteps?: readonly Step[]): Promise<void> {
    await runSteps(recoverySteps);
    await job.waitForResult(services);
    await expectCleanExit(job);
  }

  beforeEach(() => startAndHoldJob(job));
  afterEach(() => services.gate.release());

  test("completes after a GPU loss", async () => {
    await act(() => services.gpuTracker.destroyDevices());
    await releaseJob();
    await waitFor(() =>
      expect(screen.queryAllByText("Restoring the view", { hidden: true })).toEqual([]),
    );

    await expectResult(job.afterGpuLoss);
  });

  test("submits no GPU work in the background, and then completes", async () => {
    await setAppState("background");
    const submissionCount = services.countSubmissions();

    await releaseJob();

    expect(services.countSubmissions()).toBe(submissionCount);
    await setAppState("active");
    await expectResult();
  });

  test("completes through a rotation", async () => {
    await rotateToLandscape();
    await releaseJob();

    await expectResult();
  });

  test("completes once a full disk has space again", async () => {
    services.files.injectFault({ operation: "append", code: "disk-full" });
    await releaseJob();
    const [expectMessage, ...retrySteps] = job.afterFullDisk ?? [];
    await expectMessage?.(services);
    services.files.clearFaults();

    await expectResult(retrySteps);
  });

  for (const [actionName, steps] of [
    ["Cancel and a restart", job.cancel],
    ["leaving its screen", job.leaveScreen],
  ] as const) {
    if (!steps) continue;
    test(`completes after ${actionName}`, async () => {
      await steps[0](services);
      await releaseJob();

      await expectResult(steps.slice(1));
    });
  }

  if (job.origin !== "study") return;
  // "Open in Lamina" closes a study from any screen, sheet or dialog.
  test("loses nothing when its study closes", async () => {
    await act(() => services.sources.emitOpenedFile(createSeriesDirectory()));
    await screen.findByText(/^(Save before leaving\?|Open series)$/);
    if (screen.queryByText("Save before leaving?")) await pressControl("button", "Save");
    await waitUntilIdle(services);

    await releaseJob();

    await screen.findByText("Open series");
    await expectCleanExit(job);
  });
}

/** Starts each job in the whole app, holds it midway, and applies every interruption in turn. */
export function describeInterruptions(suiteName: "default" | "stress"): void {
  const jobEntries = Object.entries(LONG_JOBS).filter(
    ([jobName]) => DEFAULT_JOB_NAMES.includes(jobName) === (suiteName === "default"),
  );
  describe.each(jobEntries)("%s", (_, job) => defineTests(job));
}
