import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { RADII, type ColorName } from "@/theme/tokens";
import { Icon, type IconComponent } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonProps {
  readonly icon: IconComponent;
  /** Read by screen readers. */
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorName;
  readonly iconSize?: number;
  /** When defined, the button is a switch. */
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  /** For a button that is tapped in quick succession, such as Undo. */
  readonly isRepeatable?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "text",
  iconSize = 22,
  isSelected,
  isDisabled,
  isRepeatable,
  style,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.button, isSelected && { backgroundColor: colors.accentSurface }, style]}
    >
      <Icon icon={icon} size={iconSize} color={isSelected ? "accent" : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADII.field },
});
