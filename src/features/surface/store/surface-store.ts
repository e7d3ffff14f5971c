import { getSurfaceRegion } from "@/core/scene/surface-content";
import type { SurfaceView } from "@/core/study/records/surface-view";
import { defineSessionStore, type StudySession } from "@/workspace/session/study-session";
import type { StudyStoreState } from "@/workspace/session/study-store";

export const getSurfaceStore = defineSessionStore(() => ({
  isCropping: false,
  /** True while a finger moves the threshold or the crop box. The result waits until it lifts. */
  isAdjusting: false,
}));

export function getThresholdIntensity(state: StudyStoreState): number {
  return getSurfaceRegion(state, state.renderer.volume.levels).intensity;
}

export function updateSurface(session: StudySession, change: Partial<SurfaceView>): void {
  session.updateView(({ view }) => ({ surface: { ...view.surface, ...change } }));
}

/** Applies a part of a drag, which ends with `finishAdjustment`. */
export function adjustSurface(session: StudySession, change: Partial<SurfaceView>): void {
  getSurfaceStore(session).setState({ isAdjusting: true });
  updateSurface(session, change);
}

export function finishAdjustment(session: StudySession): void {
  getSurfaceStore(session).setState({ isAdjusting: false });
}
