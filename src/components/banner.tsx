import Info from "lucide-react-native/icons/info";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING, TONES, type Tone } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Icon, type IconComponent } from "./icon";

interface BannerProps {
  readonly message: string;
  readonly tone?: Tone;
  readonly icon?: IconComponent;
  /** Square corners, for a strip across the screen. */
  readonly isFullBleed?: boolean;
  readonly trailing?: ReactNode;
}

export function Banner({
  message,
  tone = "accent",
  icon = Info,
  isFullBleed = false,
  trailing,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={[
        styles.banner,
        !isFullBleed && styles.rounded,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} size={17} color={foreground} />
      <AppText variant="caption" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  rounded: { borderRadius: RADII.field, paddingVertical: 10 },
  message: { flex: 1 },
});
