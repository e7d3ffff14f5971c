import {
  usePanGesture,
  type GestureTouchEvent,
  type PanGesture,
} from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Vec2 } from "@/core/geometry/vector";
import { interpretTouches, type PaneTouchEvent, type TouchState } from "./touch-interpreter";

/** Tells one finger from two on the UI thread. `onEvent` must keep its identity. */
export function usePaneGesture(onEvent: (event: PaneTouchEvent) => void): PanGesture {
  const touchState = useSharedValue<TouchState>({ phase: "idle" });

  const handleTouches = (touches: GestureTouchEvent["allTouches"]): void => {
    "worklet";
    const touchesPt = touches.map(({ x, y }): Vec2 => [x, y]);
    const { state, event } = interpretTouches(touchState.get(), touchesPt);
    touchState.set(state);
    scheduleOnRN(onEvent, event);
  };

  return usePanGesture({
    // Activating at once keeps the touch from enclosing scroll views and the back swipe.
    minDistance: 0,
    onTouchesDown: ({ allTouches }) => {
      "worklet";
      handleTouches(allTouches);
    },
    onTouchesMove: ({ allTouches }) => {
      "worklet";
      handleTouches(allTouches);
    },
    onTouchesUp: ({ allTouches, changedTouches }) => {
      "worklet";
      const liftedIds = changedTouches.map(({ id }) => id);
      handleTouches(allTouches.filter(({ id }) => !liftedIds.includes(id)));
    },
    onTouchesCancel: () => {
      "worklet";
      touchState.set({ phase: "idle" });
      scheduleOnRN(onEvent, { type: "cancel" });
    },
  });
}
