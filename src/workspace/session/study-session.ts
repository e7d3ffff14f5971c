import { createStore, type StoreApi } from "zustand";
import type { Renderer } from "@/core/rendering/renderer";
import { createScene } from "@/core/scene/scene";
import type { Study } from "@/core/study/records/study";
import { getPresetWindow } from "@/core/volume/window-presets";
import { trackRoiStatistics } from "./roi-tracking";
import {
  createStudyActions,
  createStudyStore,
  type StudyActions,
  type StudyStore,
} from "./study-store";

/** An open study. The value and its functions keep their identity until the study closes. */
export interface StudySession extends StudyActions {
  readonly study: Study;
  readonly store: StudyStore;
  /** Aborts when the study closes. */
  readonly signal: AbortSignal;
}

export function createStudySession(
  renderer: Renderer,
  decimalCount: number,
  signal: AbortSignal,
): StudySession {
  const { study, levels } = renderer.volume;
  const scene = createScene(study, getPresetWindow(levels, "auto"), decimalCount);
  const store = createStudyStore(scene, renderer);
  trackRoiStatistics(store, signal);
  return { study, store, signal, ...createStudyActions(store) };
}

/**
 * Returns a getter for a store that lasts as long as a session and is never saved, such as a
 * screen's selection or running job. Panes rebuild their content when it changes.
 */
export function defineSessionStore<State>(
  createInitialState: (session: StudySession) => State,
): (session: StudySession) => StoreApi<State> {
  const stores = new WeakMap<StudySession, StoreApi<State>>();
  return (session) => {
    const existingStore = stores.get(session);
    if (existingStore) return existingStore;
    const store = createStore<State>(() => createInitialState(session));
    // Panes subscribe only to the study store; an empty update notifies them.
    store.subscribe(() => session.store.setState({}));
    stores.set(session, store);
    return store;
  };
}
