import { useEffect, useRef, useState } from "react";
import { useStableCallback } from "@/components/use-stable-callback";
import type { Vec2 } from "@/core/geometry/vector";
import type { Viewport, ViewSize } from "@/core/geometry/viewport";
import { applyPinch, getPaneTransform, setPaneTransform } from "@/core/scene/pane-transform";
import type { Scene, ViewContent } from "@/core/scene/scene";
import type { PaneTransform } from "@/core/study/records/view-state";
import { PointerController } from "@/workspace/gestures/pointer-controller";
import type { PointerTool } from "@/workspace/gestures/pointer-tool";
import type { PaneTouchEvent } from "@/workspace/gestures/touch-interpreter";
import { useSession } from "@/workspace/session/session-context";
import type { PaneStore } from "./pane-store";

/** A second finger cancels the first one's drag even when it lands on a neighboring pane. */
const mountedControllers = new Set<PointerController>();

export interface PaneTouchOptions<Content extends ViewContent> {
  /** The key of the pane's zoom and pan in the view state. */
  readonly paneId: string;
  /** Called outside React, at most once a frame. */
  readonly buildContent: (scene: Scene, size: ViewSize) => Content;
  readonly tool?: PointerTool<Content>;
  /** Called when the pane is touched or maximized. */
  readonly onActivate?: () => void;
}

/** Returns a stable handler that gives one finger to the pane's tool, and two to zoom and pan. */
export function usePaneTouches<Content extends ViewContent>(
  paneStore: PaneStore<Content>,
  { paneId, buildContent, tool, onActivate }: PaneTouchOptions<Content>,
  onDoubleTap: (() => void) | undefined,
): (event: PaneTouchEvent) => void {
  const { store, updateView } = useSession();
  const pinchStartRef = useRef<{ transform: PaneTransform; viewport: Viewport } | null>(null);
  const handleDoubleTap = useStableCallback(() => onDoubleTap?.());
  const [controller] = useState(
    () =>
      new PointerController({
        onFeedback: (feedback) => paneStore.setState({ feedback }),
        onDoubleTap: handleDoubleTap,
      }),
  );
  useEffect(() => {
    mountedControllers.add(controller);
    return () => {
      mountedControllers.delete(controller);
      controller.cancelTouch();
    };
  }, [controller]);

  const startTouch = (positionPt: Vec2, content: Content): void => {
    const touchedController = [...mountedControllers].find((other) => other.hasTouch());
    if (touchedController) {
      touchedController.cancelTouch();
      return;
    }
    const { viewport } = content.spec;
    controller.startTouch(positionPt, viewport, (pointer) => tool?.(pointer, content) ?? null);
    onActivate?.();
  };

  const startPinch = (size: ViewSize): void => {
    controller.cancelTouch();
    onActivate?.();
    // The image on screen can be a frame behind the transform, so the viewport is built again.
    const scene = store.getState();
    const { viewport } = buildContent(scene, size).spec;
    pinchStartRef.current = { transform: getPaneTransform(scene.view, paneId), viewport };
  };

  return useStableCallback((event: PaneTouchEvent): void => {
    const { content } = paneStore.getState();
    if (!content) return;
    const { viewport } = content.spec;
    switch (event.type) {
      case "down":
        startTouch(event.positionPt, content);
        break;
      case "move":
        controller.moveTouch(event.positionPt, viewport);
        break;
      case "up":
        controller.endTouch(event.positionPt, viewport);
        break;
      case "cancel":
        controller.cancelTouch();
        break;
      case "pinchStart":
        startPinch(viewport.size);
        break;
      case "pinch": {
        const start = pinchStartRef.current;
        if (!start) return;
        const transform = applyPinch(start.transform, start.viewport, event.pinch);
        updateView(({ view }) => setPaneTransform(view, paneId, transform));
      }
    }
  });
}
