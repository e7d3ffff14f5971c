import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING, TONES, type Tone } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Icon, type IconComponent } from "./icon";

interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone;
  readonly icon?: IconComponent;
}

export function Badge({ label, tone = "accent", icon }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={13} color={foreground} />}
        <AppText
          variant="smallLabel"
          color={foreground}
          isCompact
          adjustsFontSizeToFit
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", maxWidth: "100%" },
  label: { flexShrink: 1 },
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
