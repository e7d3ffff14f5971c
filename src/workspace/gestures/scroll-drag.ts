import { subtractVectors2 } from "@/core/geometry/vector2";
import type { PanePointer, PointerDrag } from "./pointer-tool";

const DRAG_DISTANCE_PER_STEP_PT = 5;

/** Reports whole steps, positive for a drag up or to the right. */
export function startScrollDrag(
  start: PanePointer,
  onScroll: (stepCount: number) => void,
): PointerDrag {
  let isVertical: boolean | undefined;
  let reportedStepCount = 0;
  const scrollToStep = (stepCount: number): void => {
    if (stepCount !== reportedStepCount) onScroll(stepCount - reportedStepCount);
    reportedStepCount = stepCount;
  };
  return {
    maximizesOnDoubleTap: true,
    onMove: ({ positionPt, isTap }) => {
      if (isTap) return;
      const [rightPt, downPt] = subtractVectors2(positionPt, start.positionPt);
      isVertical ??= Math.abs(downPt) >= Math.abs(rightPt);
      scrollToStep(Math.trunc((isVertical ? -downPt : rightPt) / DRAG_DISTANCE_PER_STEP_PT));
    },
    onCancel: () => scrollToStep(0),
  };
}
