import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from "react";
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/theme/color-scheme";
import { SPACING } from "@/theme/tokens";
import { useGuardedPress } from "./double-tap-guard";
import { OverlayPortal } from "./overlay-host";

interface ModalLayerProps {
  /** Called for Android's back button and the screen reader's escape gesture. */
  readonly onClose: () => void;
  readonly onScrimPress?: () => void;
  readonly contentStyle: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Dims the screen and keeps `children` above the keyboard. */
export function ModalLayer({
  onClose,
  onScrimPress,
  contentStyle,
  children,
}: ModalLayerProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const handleScrimPress = useGuardedPress(onScrimPress);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <OverlayPortal>
      <View onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleScrimPress}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
          <View style={[styles.passThrough, { paddingTop: insets.top + SPACING.lg }, contentStyle]}>
            {children}
          </View>
        </KeyboardAvoidingView>
      </View>
    </OverlayPortal>
  );
}

const styles = StyleSheet.create({
  passThrough: { flex: 1, pointerEvents: "box-none" },
});
