import type { StoreApi } from "zustand";

/** Resolves with the first state of `store`, the current one included, that `isExpected` accepts. */
export function waitForState<State>(
  store: StoreApi<State>,
  isExpected: (state: State) => boolean,
): Promise<State> {
  return new Promise((resolve) => {
    const checkState = (state: State): void => {
      if (!isExpected(state)) return;
      unsubscribe();
      resolve(state);
    };
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}
