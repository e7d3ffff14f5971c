import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY, type ColorName, type TextVariant } from "@/theme/tokens";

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
      {...(isCompact && { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE })}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
