import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  /** A selected checkbox shows a check mark. */
  readonly role?: "checkbox" | "radio" | "button";
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  role = "checkbox",
  isSelected = false,
  isDisabled,
}: ChipProps): ReactElement {
  const colors = useColors();
  const pillColors = isSelected
    ? {
        backgroundColor: colors.accentSurface,
        borderColor: role === "radio" ? colors.accent : colors.accentSurface,
      }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, pillColors]}>
        {isSelected && role === "checkbox" && <Icon icon={Check} size={14} color="accent" />}
        <AppText variant="label" color={isSelected ? "accent" : "textSecondary"} isCompact>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  pill: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
