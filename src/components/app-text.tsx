import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { useColors } from "@/theme/color-scheme";
import {
  MAX_BAR_FONT_SCALE,
  MAX_FONT_SCALES,
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from "@/theme/tokens";

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly align?: "left" | "center" | "right";
  /** For text in a fixed-height bar: one line, with limited font scaling. */
  readonly isCompact?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  isCompact = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      numberOfLines={isCompact ? 1 : undefined}
      maxFontSizeMultiplier={isCompact ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALES[variant]}
      // With a fixed line height, iOS's `adjustsFontSizeToFit` can otherwise shrink text to 4 pt.
      minimumFontScale={1 / MAX_BAR_FONT_SCALE}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
