import { createStore, type StoreApi } from "zustand";
import type { ViewContent } from "@/core/scene/scene";
import type { PointerFeedback } from "@/workspace/gestures/pointer-controller";
import type { FrameStatus } from "./frame-loop";

/** What changes with every frame of one pane. Only its overlays subscribe to it. */
interface PaneState<Content extends ViewContent> {
  /** The content whose image is on screen. */
  readonly content: Content | null;
  readonly status: FrameStatus;
  readonly feedback: PointerFeedback | null;
}

export type PaneStore<Content extends ViewContent> = StoreApi<PaneState<Content>>;

export function createPaneStore<Content extends ViewContent>(): PaneStore<Content> {
  return createStore<PaneState<Content>>(() => ({
    content: null,
    status: "loading",
    feedback: null,
  }));
}
