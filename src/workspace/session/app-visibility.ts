import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { pauseSubmissions } from "@/core/gpu/submissions";

/** iOS fails GPU work that an app submits in the background. */
function isAppInForeground(): boolean {
  return AppState.currentState !== "background";
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppInForeground);
}

export function waitForForeground(): Promise<void> {
  if (isAppInForeground()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = subscribeToAppState(() => {
      if (!isAppInForeground()) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Holds every GPU job while the app is in the background. Returns unsubscribe. */
export function pauseGpuJobsInBackground(): () => void {
  let resumeJobs: (() => void) | undefined;
  const unsubscribe = subscribeToAppState(() => {
    if (isAppInForeground()) {
      resumeJobs?.();
      resumeJobs = undefined;
    } else {
      resumeJobs ??= pauseSubmissions();
    }
  });
  return () => {
    unsubscribe();
    resumeJobs?.();
  };
}
