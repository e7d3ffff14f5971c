import { markPendingRoisFailed, updateRoiStatistics } from "@/core/measurement/roi-statistics";
import { getCommittedAnnotations, type StudyStore } from "./study-store";

/** Keeps `roiStatistics` up to date with the annotations of `store` until `signal` aborts. */
export function trackRoiStatistics(store: StudyStore, signal: AbortSignal): void {
  let controller = new AbortController();
  const unsubscribe = store.subscribe((state, previousState) => {
    const annotations = getCommittedAnnotations(state);
    const hasSameAnnotations = annotations === getCommittedAnnotations(previousState);
    if (hasSameAnnotations && state.renderer === previousState.renderer) return;
    controller.abort();
    controller = new AbortController();
    const jobOptions = { signal: controller.signal };
    updateRoiStatistics(state.renderer.volume, annotations, state.roiStatistics, jobOptions).then(
      (roiStatistics) => store.setState({ roiStatistics }),
      () => {
        if (jobOptions.signal.aborted) return;
        // The next edit, or the recovery from a device loss, retries them.
        store.setState({ roiStatistics: markPendingRoisFailed(annotations, state.roiStatistics) });
      },
    );
  });
  signal.addEventListener("abort", () => {
    unsubscribe();
    controller.abort();
  });
}
