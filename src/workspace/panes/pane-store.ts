import { createStore, type StoreApi } from "zustand";
import type { HeaderExtent } from "@/core/overlay/orientation-labels";
import type { ViewContent } from "@/core/scene/scene";
import type { PointerFeedback } from "@/workspace/gestures/pointer-controller";
import type { FrameStatus } from "./frame-loop";
import { isSameValue } from "./is-same-value";

/** What changes with every frame of one pane. Only its overlays subscribe to it. */
interface PaneState<Content extends ViewContent> {
  /** The content whose image is on screen. */
  readonly content: Content | null;
  readonly status: FrameStatus;
  readonly feedback: PointerFeedback | null;
  readonly headerExtent: HeaderExtent;
}

export type PaneStore<Content extends ViewContent> = StoreApi<PaneState<Content>>;

export function createPaneStore<Content extends ViewContent>(): PaneStore<Content> {
  return createStore<PaneState<Content>>(() => ({
    content: null,
    status: "loading",
    feedback: null,
    headerExtent: { titleRightPt: 0, bottomPt: 0 },
  }));
}

/** Equal shapes keep their identity, so that the overlays do not re-render. */
export function publishContent<Content extends ViewContent>(
  paneStore: PaneStore<Content>,
  content: Content,
): void {
  const previousShapes = paneStore.getState().content?.shapes ?? [];
  const shapes = content.shapes.map((shape, index) =>
    isSameValue(shape, previousShapes[index]) ? previousShapes[index] : shape,
  );
  paneStore.setState({ content: { ...content, shapes } });
}
