import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect, Text, type PathProps } from "react-native-svg";
import { measureLabel } from "@/core/overlay/label-metrics";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import {
  DASH_PATTERN_PT,
  formatPathData,
  type LabelShape,
  type OverlayShape,
  type ShapeStyle,
} from "@/core/overlay/overlay-shape";
import { FONT_FAMILIES } from "@/theme/tokens";
import { isSameValue } from "./is-same-value";

function getPaintProps(style: ShapeStyle): PathProps {
  return {
    fill: style.fillColor ?? "none",
    stroke: style.strokeColor,
    strokeWidth: style.strokeWidthPt,
    strokeDasharray: style.isDashed ? DASH_PATTERN_PT : undefined,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  };
}

function Label({ label }: { readonly label: LabelShape }): ReactElement {
  const { widthPt, heightPt, cornerRadiusPt, baselinesPt } = measureLabel(label);
  const [x, y] = label.centerPt;
  return (
    <>
      <Rect
        x={x - widthPt / 2}
        y={y - heightPt / 2}
        width={widthPt}
        height={heightPt}
        rx={cornerRadiusPt}
        fill={OVERLAY_COLORS.labelBackground}
      />
      {label.lines.map((line, index) => (
        <Text
          key={index}
          x={x}
          y={y + baselinesPt[index]}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.displayMedium}
          fontSize={label.fontSizePt}
          fill={label.color}
        >
          {line}
        </Text>
      ))}
    </>
  );
}

const Shape = memo(function Shape({ shape }: { readonly shape: OverlayShape }): ReactElement {
  switch (shape.kind) {
    case "path":
      return <Path d={formatPathData(shape)} {...getPaintProps(shape)} />;
    case "circle": {
      const [x, y] = shape.centerPt;
      return <Circle cx={x} cy={y} r={shape.radiusPt} {...getPaintProps(shape)} />;
    }
    case "label":
      return <Label label={shape} />;
  }
}, isSameValue);

/** Fills its parent and ignores touches. */
export function ShapeOverlay({
  shapes,
}: {
  readonly shapes: readonly OverlayShape[];
}): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        {shapes.map((shape, index) => (
          <Shape key={index} shape={shape} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: "none" },
});
