import { createGpuRoot, GpuUnavailableError, subscribeToDeviceLoss } from "@/core/gpu/gpu-root";
import { loadRenderer } from "@/core/rendering/load-renderer";
import type { Renderer } from "@/core/rendering/renderer";
import type { Services } from "@/core/services";
import { readStudy } from "@/core/study/library/study-repository";
import type { Study } from "@/core/study/records/study";
import type { JobOptions } from "@/core/tasks/job-options";
import { waitForForeground } from "./app-visibility";
import { takeImportedRenderer } from "./imported-renderer";
import { createStudySession, type StudySession } from "./study-session";

async function openRenderer(
  services: Services,
  study: Study,
  jobOptions: JobOptions,
): Promise<Renderer> {
  const { gpu } = services;
  if (!gpu) throw new GpuUnavailableError();
  await waitForForeground();
  const root = await createGpuRoot(gpu);
  try {
    const format = gpu.getPreferredCanvasFormat();
    return await loadRenderer(root, services, study, { ...jobOptions, format });
  } catch (error) {
    root.device.destroy();
    throw error;
  }
}

/** Frees the session's current GPU device when the session closes, and replaces it when lost. */
function superviseDevice(services: Services, session: StudySession): void {
  const { renderer } = session.store.getState();
  const { root } = renderer.volume;
  const releaseDevice = (): void => {
    unsubscribe();
    session.signal.removeEventListener("abort", releaseDevice);
    renderer.destroy();
    renderer.volume.destroy();
    root.device.destroy();
  };
  const unsubscribe = subscribeToDeviceLoss(root, () => {
    releaseDevice();
    void recoverDevice(services, session);
  });
  session.signal.addEventListener("abort", releaseDevice);
}

/** Loads the study onto a new device. The document and the view are CPU values and are kept. */
export async function recoverDevice(services: Services, session: StudySession): Promise<void> {
  const { store, study, signal } = session;
  if (store.getState().gpuStatus === "recovering") return;
  store.setState({ gpuStatus: "recovering" });
  try {
    const renderer = await openRenderer(services, study, { signal });
    store.setState({ renderer, gpuStatus: "ready" });
    superviseDevice(services, session);
  } catch {
    store.setState({ gpuStatus: "failed" });
  }
}

/** Aborting `jobOptions.signal` cancels the opening, or closes the session once it is open. */
export async function openSession(
  services: Services,
  { studyId, decimalCount }: { readonly studyId: string; readonly decimalCount: number },
  jobOptions: Required<JobOptions>,
): Promise<StudySession> {
  const renderer =
    takeImportedRenderer(studyId) ??
    (await openRenderer(services, await readStudy(services.files, studyId), jobOptions));
  const session = createStudySession(renderer, decimalCount, jobOptions.signal);
  superviseDevice(services, session);
  return session;
}
