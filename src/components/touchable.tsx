import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { OPACITY, SIZES } from "@/theme/tokens";
import { useGuardedPress } from "./double-tap-guard";
import { useTipAnchor } from "./tip-anchor";

interface TouchableProps extends Omit<PressableProps, "style" | "disabled"> {
  readonly isDisabled?: boolean;
  /** Counts both taps of a double tap, as a switch, a radio button or a tab always does. */
  readonly isRepeatable?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a 44 pt target, and pressed and disabled looks. */
export function Touchable({
  role = "button",
  isDisabled = false,
  isRepeatable = role !== "button",
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const tipAnchorRef = useTipAnchor(pressableProps["aria-label"]);
  const guardedPress = useGuardedPress(onPress);
  return (
    <Pressable
      ref={tipAnchorRef}
      role={role}
      disabled={isDisabled}
      onPress={isRepeatable ? onPress : guardedPress}
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
