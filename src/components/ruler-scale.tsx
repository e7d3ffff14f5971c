import { memo, useId, type ReactElement } from "react";
import Animated, { useAnimatedProps, type SharedValue } from "react-native-reanimated";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import { useColors } from "@/theme/color-scheme";
import { buildMarkPath, buildTickPath, RULER_HEIGHT_PT } from "./ruler-paths";

const MARKER_WIDTH_PT = 3;
const MARKER_HEIGHT_PT = 32;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface RulerScaleProps {
  readonly positionPt: SharedValue<number>;
  readonly scaleLengthPt: number;
  readonly widthPt: number;
  readonly markPositionsPt: readonly number[];
  readonly markerColor: string;
}

/** The graduated scale, which fades toward both ends, under its fixed marker. */
export const RulerScale = memo(function RulerScale({
  positionPt,
  scaleLengthPt,
  widthPt,
  markPositionsPt,
  markerColor,
}: RulerScaleProps): ReactElement {
  const { textSecondary } = useColors();
  const gradientId = useId();
  const tickProps = useAnimatedProps(() => ({
    d: buildTickPath(positionPt.get(), scaleLengthPt, widthPt),
  }));
  const markProps = useAnimatedProps(() => ({
    d: buildMarkPath(positionPt.get(), markPositionsPt, widthPt),
  }));
  return (
    <Svg width={widthPt} height={RULER_HEIGHT_PT}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={widthPt}
          y2={0}
        >
          <Stop offset={0} stopColor={textSecondary} stopOpacity={0} />
          <Stop offset={0.3} stopColor={textSecondary} stopOpacity={0.85} />
          <Stop offset={0.7} stopColor={textSecondary} stopOpacity={0.85} />
          <Stop offset={1} stopColor={textSecondary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <AnimatedPath
        animatedProps={tickProps}
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={1}
      />
      <Rect
        x={(widthPt - MARKER_WIDTH_PT) / 2}
        y={(RULER_HEIGHT_PT - MARKER_HEIGHT_PT) / 2}
        width={MARKER_WIDTH_PT}
        height={MARKER_HEIGHT_PT}
        rx={MARKER_WIDTH_PT / 2}
        fill={markerColor}
      />
      <AnimatedPath animatedProps={markProps} fill={OVERLAY_COLORS.measurement} />
    </Svg>
  );
});
