import type { Enhancement } from "@/core/rendering/view-spec";
import { defineSessionStore, type StudySession } from "../session/study-session";

interface MetalReductionState {
  /** "absent" (no metal) and "failed" both turn Metal Artifact Reduction off. */
  readonly status: "idle" | "running" | "absent" | "failed";
  readonly fraction: number;
}

export const getMetalReductionStore = defineSessionStore<MetalReductionState>(() => ({
  status: "idle",
  fraction: 0,
}));

/** Also leaves Show Original, so that the change is seen. */
export function changeEnhancement(session: StudySession, change: Partial<Enhancement>): void {
  session.updateView(({ view }) => ({ enhancement: { ...view.enhancement, ...change } }));
  session.store.setState({ isShowingOriginal: false });
}
