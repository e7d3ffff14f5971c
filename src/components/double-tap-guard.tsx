import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { createStore, useStore, type StoreApi } from "zustand";
import { SIZES } from "@/theme/tokens";

/** Android's `ViewConfiguration.getDoubleTapTimeout`. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

interface Tap {
  readonly controlId: string;
  readonly pageX: number;
  readonly pageY: number;
}

type PressHandler = (event: GestureResponderEvent) => void;

const RecentTapContext = createContext<StoreApi<Tap | null> | null>(null);

/**
 * Covers the point of each guarded press with an invisible view for a moment. Otherwise the second
 * tap of a double tap would reach what the first one put there: Cancel, a scrim, or a pane's brush.
 */
export function DoubleTapGuard({ children }: { readonly children: ReactNode }): ReactElement {
  const [recentTapStore] = useState(() => createStore<Tap | null>(() => null));
  const recentTap = useStore(recentTapStore);

  useEffect(() => {
    if (!recentTap) return undefined;
    const timer = setTimeout(() => recentTapStore.setState(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [recentTapStore, recentTap]);

  return (
    <RecentTapContext value={recentTapStore}>
      {children}
      {recentTap && (
        <View
          collapsable={false}
          style={[styles.touchBlocker, { left: recentTap.pageX, top: recentTap.pageY }]}
        />
      )}
    </RecentTapContext>
  );
}

/** Returns a handler that calls `onPress` once for a double tap. */
export function useGuardedPress(onPress: PressHandler | null | undefined): PressHandler {
  const recentTapStore = useContext(RecentTapContext);
  const controlId = useId();
  return (event) => {
    // While JavaScript is busy, the second tap lands before the blocking view is mounted.
    if (recentTapStore?.getState()?.controlId === controlId) return;
    const { pageX, pageY } = event.nativeEvent;
    // A press by a screen reader or a keyboard has no position.
    if (pageX > 0) recentTapStore?.setState({ controlId, pageX, pageY });
    onPress?.(event);
  };
}

const styles = StyleSheet.create({
  touchBlocker: {
    position: "absolute",
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    marginLeft: -SIZES.touchTarget / 2,
    marginTop: -SIZES.touchTarget / 2,
    // On Android, gesture handlers receive touches through a fully transparent view.
    backgroundColor: "#00000001",
  },
});
