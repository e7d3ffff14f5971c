import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { OPACITY, SIZES } from "@/theme/tokens";
import { useTipAnchor } from "./tip-anchor";

interface TouchableProps extends Omit<PressableProps, "style" | "disabled"> {
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a 44 pt target, and pressed and disabled looks. */
export function Touchable({
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const tipAnchorRef = useTipAnchor(pressableProps["aria-label"]);
  return (
    <Pressable
      ref={tipAnchorRef}
      role="button"
      disabled={isDisabled}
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
