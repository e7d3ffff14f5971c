import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from "react";
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/theme/color-scheme";
import { SPACING } from "@/theme/tokens";
import { useGuardedPress } from "./double-tap-guard";
import { OverlayPortal } from "./overlay-host";

interface ModalLayerProps {
  /** Announced by screen readers. */
  readonly title: string;
  /** At the bottom, `children` reaches the screen's edge and pads that inset itself. */
  readonly placement: "center" | "bottom";
  /** Called for Android's back button and the screen reader's escape gesture. */
  readonly onClose: () => void;
  readonly onScrimPress?: () => void;
  readonly children: ReactNode;
}

/** Dims the screen and keeps `children` inside the safe area and above the keyboard. */
export function ModalLayer(props: ModalLayerProps): ReactElement {
  // A keyboard that is already open would cover this layer, which mounts too late to avoid it.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <OverlayPortal>
      <ModalContent {...props} />
    </OverlayPortal>
  );
}

function useAndroidBackButton(onPress: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onPress();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);
}

function ModalContent({
  title,
  placement,
  onClose,
  onScrimPress,
  children,
}: ModalLayerProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useAndroidBackButton(onClose);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  // People tap outside a field to hide the keyboard, which must not discard what they typed.
  const handleScrimPress = useGuardedPress(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onScrimPress?.();
  });
  const insetStyle = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginRight: insets.right,
    marginBottom: placement === "center" ? insets.bottom : 0,
  };

  return (
    <View onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={handleScrimPress}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <View style={[styles.passThrough, styles[placement], insetStyle]}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  passThrough: { flex: 1, pointerEvents: "box-none" },
  center: { alignItems: "center", justifyContent: "center", padding: SPACING.lg },
  bottom: { alignItems: "center", justifyContent: "flex-end", paddingTop: SPACING.lg },
});
