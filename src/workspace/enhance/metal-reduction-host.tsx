import { useEffect } from "react";
import type { Vec3 } from "@/core/geometry/vector";
import type { Renderer } from "@/core/rendering/renderer";
import { useSession, useStudyStore } from "../session/session-context";
import type { StudySession } from "../session/study-session";
import { changeEnhancement, getMetalReductionStore } from "./enhance-store";

/** Redrawing the panes after every corrected slice would slow the correction down. */
const REDRAW_INTERVAL_MS = 500;

async function runMetalReduction(
  session: StudySession,
  { metalReducer }: Renderer,
  signal: AbortSignal,
): Promise<void> {
  const { store } = session;
  const jobStore = getMetalReductionStore(session);
  let redrawnAtMs = 0;
  const reportProgress = (fraction: number): void => {
    if (Date.now() - redrawnAtMs < REDRAW_INTERVAL_MS && fraction < 1) return;
    redrawnAtMs = Date.now();
    jobStore.setState({ fraction });
    store.setState(({ correctionRevision }) => ({ correctionRevision: correctionRevision + 1 }));
  };

  jobStore.setState({ status: "running", fraction: 0 });
  const getFocusMm = (): Vec3 => store.getState().view.crosshairMm;
  const status = await metalReducer
    .correctSlices({ signal, onProgress: reportProgress, getFocusMm })
    .then(
      (metalSliceCount) => (metalSliceCount > 0 ? "idle" : "absent"),
      () => "failed" as const,
    );
  // After a device loss the job starts again with the next renderer.
  if (signal.aborted || store.getState().gpuStatus !== "ready") return;
  jobStore.setState({ status });
  if (status !== "idle") changeEnhancement(session, { metalReductionStrength: 0 });
}

/** Computes the correction while it is turned on, whichever screen shows and whoever turned it on. */
export function MetalReductionHost(): null {
  const session = useSession();
  const renderer = useStudyStore((state) => state.renderer);
  const isOn = useStudyStore(({ view }) => view.enhancement.metalReductionStrength > 0);
  useEffect(() => {
    if (!isOn) return undefined;
    const controller = new AbortController();
    void runMetalReduction(session, renderer, controller.signal);
    return () => controller.abort();
  }, [session, renderer, isOn]);
  return null;
}
