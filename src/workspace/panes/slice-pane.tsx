import type { ReactElement } from "react";
import type { Scene } from "@/core/scene/scene";
import {
  buildSliceContent,
  type SliceContent,
  type SliceDefinition,
} from "@/core/scene/slice-content";
import { startScrollDrag } from "@/workspace/gestures/scroll-drag";
import { Pane, type PaneProps } from "./pane";

export interface SlicePaneProps extends Omit<PaneProps<SliceContent>, "buildContent"> {
  readonly getSlice: (scene: Scene) => SliceDefinition;
  /** Receives the steps of a drag that `tool` declined; positive is up or to the right. */
  readonly onScroll?: (stepCount: number) => void;
}

/** Shows any slice plane with the masks, nerve rings and annotations that lie on it. */
export function SlicePane({
  getSlice,
  tool,
  onScroll,
  ...paneProps
}: SlicePaneProps): ReactElement {
  return (
    <Pane
      {...paneProps}
      buildContent={(scene, size) => buildSliceContent(scene, getSlice(scene), size)}
      tool={(pointer, content) =>
        tool?.(pointer, content) ?? startScrollDrag(pointer, (stepCount) => onScroll?.(stepCount))
      }
    />
  );
}
