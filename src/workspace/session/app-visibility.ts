import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** iOS fails GPU work that an app submits in the background. */
export function isAppInForeground(): boolean {
  return AppState.currentState !== "background";
}

export function subscribeToAppState(listener: () => void): () => void {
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
