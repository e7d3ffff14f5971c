import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { useColors } from "@/theme/color-scheme";

const ARCH_PATH = "M20 138C22 70 42 28 80 28S138 70 140 138";

/** The app's mark: a graduated dental arch crossed by a section line. */
export function LaminaMark({ sizePt }: { readonly sizePt: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={sizePt} height={sizePt} viewBox="0 0 160 160" fill="none">
        <Path d={ARCH_PATH} stroke={colors.accentSurface} strokeWidth={34} strokeLinecap="round" />
        <Path
          d={ARCH_PATH}
          stroke={colors.accent}
          strokeOpacity={0.4}
          strokeWidth={16}
          strokeDasharray={[1.4, 12.2]}
        />
        <Path d={ARCH_PATH} stroke={colors.accent} strokeWidth={3} strokeLinecap="round" />
        <Path d="M108 84L154 72" stroke={colors.accent} strokeWidth={4} strokeLinecap="round" />
        <Circle
          cx={132}
          cy={78}
          r={7.5}
          fill={colors.surface}
          stroke={colors.accent}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}
