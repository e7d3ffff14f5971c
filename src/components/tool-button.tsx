import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Icon, type IconComponent } from "./icon";
import { Touchable } from "./touchable";

const LONG_PRESS_DELAY_MS = 250;

interface ToolButtonProps {
  readonly icon: IconComponent;
  readonly label: string;
  readonly onPress: () => void;
  /** With `onPressOut`, makes a press-and-hold action. */
  readonly onLongPress?: () => void;
  readonly onPressOut?: () => void;
  /** When defined, the button is a switch. */
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  readonly isRepeatable?: boolean;
}

/** An icon over a caption. Tool buttons in a row share its width. */
export function ToolButton({
  icon,
  label,
  onPress,
  onLongPress,
  onPressOut,
  isSelected,
  isDisabled,
  isRepeatable,
}: ToolButtonProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? "accent" : "text";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      onPressOut={onPressOut}
      delayLongPress={LONG_PRESS_DELAY_MS}
      style={[styles.button, isSelected && { backgroundColor: colors.accentSurface }]}
    >
      <Icon icon={icon} size={19} color={color} />
      <AppText variant="smallLabel" color={color} isCompact adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
  },
});
