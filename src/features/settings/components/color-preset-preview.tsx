import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import { SEGMENT_COLOR_PRESETS, type SegmentColorPresetName } from "@/core/settings/segment-colors";

const TOOTH_OFFSETS_PT = [27, 35.5, 44, 52.5];

/** A side view of both jaws in a preset's colors, on black as in a pane. */
export function ColorPresetPreview({
  presetName,
}: {
  readonly presetName: SegmentColorPresetName;
}): ReactElement {
  const { colors } = SEGMENT_COLOR_PRESETS[presetName];
  return (
    <View aria-hidden>
      <Svg width={72} height={52}>
        <Rect width={72} height={52} rx={10} fill={OVERLAY_COLORS.paneBackground} />
        <Path d="M27 6H58Q62 6 62 10V17H25V8Q25 6 27 6Z" fill={colors.upperJaw} />
        <Path
          d="M8 9Q10 5 13 9Q16 14 20 9L22 26Q23 31 28 31H61Q60 37 63 42Q63 47 56 47L20 44Q11 42 10 34Z"
          fill={colors.lowerJaw}
        />
        <Path
          d="M15 21Q17 39 32 40T52 40"
          stroke={colors.canal}
          strokeWidth={2.6}
          strokeLinecap="round"
          fill="none"
        />
        {TOOTH_OFFSETS_PT.map((xPt) => (
          <G key={xPt}>
            <Rect x={xPt} y={14} width={7.5} height={9.5} rx={3} fill={colors.upperTeeth} />
            <Rect x={xPt} y={24.5} width={7.5} height={9.5} rx={3} fill={colors.lowerTeeth} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
