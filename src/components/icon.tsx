import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useColors } from "@/theme/color-scheme";
import type { ColorName } from "@/theme/tokens";

export type IconComponent = LucideIcon;

const STROKE_WIDTH = 1.8;

interface IconProps {
  readonly icon: IconComponent;
  readonly size?: number;
  readonly color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = "text",
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={STROKE_WIDTH} />
    </View>
  );
});
