import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { MAX_BAR_FONT_SCALE, RADII, SPACING, TONES, type Tone } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Icon, type IconComponent } from "./icon";
import { TONE_ICONS } from "./tone-icons";

/** At the default text size. With less room, `trailing` moves under the message. */
const MIN_MESSAGE_WIDTH_PT = 100;

interface BannerProps {
  readonly message: string;
  readonly tone?: Tone;
  readonly icon?: IconComponent;
  /** For a strip across the screen: square corners and limited font scaling. */
  readonly isFullBleed?: boolean;
  readonly trailing?: ReactNode;
}

export function Banner({
  message,
  tone = "accent",
  icon = TONE_ICONS[tone],
  isFullBleed = false,
  trailing,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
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
      <View style={[styles.content, { flexBasis: MIN_MESSAGE_WIDTH_PT * fontScale }]}>
        <Icon icon={icon} size={17} color={foreground} />
        <AppText
          variant="caption"
          color={foreground}
          maxFontSizeMultiplier={isFullBleed ? MAX_BAR_FONT_SCALE : undefined}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  rounded: { borderRadius: RADII.field, paddingVertical: 10 },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  message: { flex: 1 },
});
