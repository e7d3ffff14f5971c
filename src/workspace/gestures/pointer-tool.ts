import type { Vec2, Vec3 } from "@/core/geometry/vector";
import type { Viewport } from "@/core/geometry/viewport";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import type { ViewContent } from "@/core/scene/scene";

/** One finger on a pane, in terms of the image that the pane shows. */
export interface PanePointer {
  readonly positionPt: Vec2;
  /** On the viewport's plane. */
  readonly pointMm: Vec3;
  readonly viewport: Viewport;
  /** True until the finger has moved too far for a tap. */
  readonly isTap: boolean;
}

/** Follows one touch. Exactly one of `onEnd` and `onCancel` is called. */
export interface PointerDrag {
  readonly onMove?: (pointer: PanePointer) => void;
  readonly onEnd?: (pointer: PanePointer) => void;
  /** A second finger landed, the system took the touch, or the pane unmounted. */
  readonly onCancel?: () => void;
  /** Drawn over the pane while the finger is down, such as a brush cursor. */
  readonly buildShapes?: (pointer: PanePointer) => readonly OverlayShape[];
  readonly hasLoupe?: boolean;
  /** The grabbed handle. Later pointers keep its offset from the finger, so it does not jump. */
  readonly handlePt?: Vec2;
  readonly maximizesOnDoubleTap?: boolean;
}

/** A one-finger mode, called when a finger lands. Null leaves the touch to the pane's default. */
export type PointerTool<Content extends ViewContent = ViewContent> = (
  pointer: PanePointer,
  content: Content,
) => PointerDrag | null;
