import type { StateManifest } from "@/core/study/states/state-files";
import { defineSessionStore } from "@/workspace/session/study-session";

export type CurrentState = Pick<StateManifest, "id" | "name" | "savedAt">;

interface StatesStoreState {
  /** The state that was last saved or restored, which Save updates by default. */
  readonly currentState: CurrentState | null;
  readonly isSheetOpen: boolean;
  /** What was typed as the name of the next new state. It outlives the sheet. */
  readonly newStateName: string;
}

export const getStatesStore = defineSessionStore<StatesStoreState>(() => ({
  currentState: null,
  isSheetOpen: false,
  newStateName: "",
}));
