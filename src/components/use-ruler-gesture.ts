import { useEffect } from "react";
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from "react-native-gesture-handler";
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clampValue } from "@/core/geometry/scalar";
import { useStableCallback } from "./use-stable-callback";

const DRAG_THRESHOLD_PT = 4;
/** A slower release stops where it is, so that a careful drag lands on its step. */
const MIN_FLING_VELOCITY_PT_PER_S = 350;
const DECELERATION = 0.995;

interface RulerGestureOptions {
  readonly stepIndex: number;
  readonly stepCount: number;
  readonly ptPerStep: number;
  readonly widthPt: number;
  readonly isEnabled: boolean;
  readonly onStepIndexChange: (stepIndex: number) => void;
  readonly onSettle: (stepIndex: number) => void;
}

interface RulerGesture {
  readonly gesture: ComposedGesture;
  /** The point of the scale that is under the marker. */
  readonly positionPt: SharedValue<number>;
}

/** A drag slides the scale with momentum and snaps to a step; a tap beside the marker moves one step. */
export function useRulerGesture(options: RulerGestureOptions): RulerGesture {
  const { stepIndex, stepCount, ptPerStep, widthPt, isEnabled } = options;
  const scaleLengthPt = stepCount * ptPerStep;
  const positionPt = useSharedValue(stepIndex * ptPerStep);
  const isMoving = useSharedValue(false);
  const onStepIndexChange = useStableCallback(options.onStepIndexChange);
  const onSettle = useStableCallback(options.onSettle);
  const onTap = useStableCallback((xPt: number) => {
    const tappedIndex = clampValue(stepIndex + Math.sign(xPt - widthPt / 2), 0, stepCount);
    onStepIndexChange(tappedIndex);
    onSettle(tappedIndex);
  });

  useEffect(() => {
    if (!isMoving.get()) positionPt.set(stepIndex * ptPerStep);
  }, [isMoving, positionPt, stepIndex, ptPerStep]);

  useAnimatedReaction(
    () => Math.round(positionPt.get() / ptPerStep),
    (currentIndex, previousIndex) => {
      if (isMoving.get() && currentIndex !== previousIndex)
        scheduleOnRN(onStepIndexChange, currentIndex);
    },
  );

  const snapToStep = (): void => {
    "worklet";
    const nearestIndex = Math.round(positionPt.get() / ptPerStep);
    isMoving.set(false);
    positionPt.set(nearestIndex * ptPerStep);
    scheduleOnRN(onStepIndexChange, nearestIndex);
    scheduleOnRN(onSettle, nearestIndex);
  };

  const panGesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: [-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT],
    onBegin: () => {
      "worklet";
      if (!isMoving.get()) return;
      cancelAnimation(positionPt);
      snapToStep();
    },
    onUpdate: ({ changeX }) => {
      "worklet";
      isMoving.set(true);
      positionPt.set(clampValue(positionPt.get() - changeX, 0, scaleLengthPt));
    },
    onDeactivate: ({ velocityX }) => {
      "worklet";
      if (Math.abs(velocityX) < MIN_FLING_VELOCITY_PT_PER_S) {
        snapToStep();
        return;
      }
      positionPt.set(
        withDecay(
          { velocity: -velocityX, deceleration: DECELERATION, clamp: [0, scaleLengthPt] },
          (isFinished) => {
            "worklet";
            if (isFinished) snapToStep();
          },
        ),
      );
    },
  });

  const tapGesture = useTapGesture({
    enabled: isEnabled,
    onActivate: ({ x }) => {
      "worklet";
      scheduleOnRN(onTap, x);
    },
  });

  return { gesture: useCompetingGestures(panGesture, tapGesture), positionPt };
}
