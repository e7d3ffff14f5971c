import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { Button, type ButtonProps } from "./button";

interface ButtonGroupProps {
  /** The first is primary and the rest are secondary, unless they name a variant. */
  readonly buttons: readonly ButtonProps[];
  readonly size?: ButtonProps["size"];
  /** Makes it a row in any window. */
  readonly isRow?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** A stack of buttons. In a short window it is a row, with the first button at the right. */
export function ButtonGroup({
  buttons,
  size = "large",
  isRow = false,
  style,
}: ButtonGroupProps): ReactElement {
  const isHorizontal = useWindowLayout().isShort || isRow;
  const gap = size === "large" ? SPACING.md : SPACING.sm;
  return (
    <View style={[styles.group, { gap }, isHorizontal && styles.row, style]}>
      {buttons.map((button, buttonIndex) => (
        <Button
          key={button.label}
          variant={buttonIndex === 0 ? "primary" : "secondary"}
          size={size}
          style={isHorizontal && styles.rowButton}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { alignSelf: "stretch" },
  row: { flexDirection: "row-reverse", flexWrap: "wrap", justifyContent: "center" },
  rowButton: { flexGrow: 1, flexShrink: 1, minWidth: 120 },
});
