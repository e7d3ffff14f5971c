import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
// The package's index requires a gradient library that only its bar charts use.
import { LineChart } from "react-native-gifted-charts/dist/LineChart";
import { clampValue } from "@/core/geometry/scalar";
import type { ViewSize } from "@/core/geometry/viewport";
import { getMaxIntensity, type Histogram } from "@/core/volume/histogram";
import { useColors } from "@/theme/color-scheme";
import { SPACING } from "@/theme/tokens";

const RANGE_FILL_ALPHA = "29";

interface HistogramChartProps {
  readonly histogram: Histogram;
  /** The highlighted intensities. */
  readonly rangeStart: number;
  readonly rangeEnd: number;
  readonly heightPt?: number;
}

/** The chart otherwise mounts an empty text view for each bin. */
const renderNoLabel = (): null => null;

const HistogramPlot = memo(function HistogramPlot({
  histogram,
  widthPt,
  heightPt,
}: ViewSize & { readonly histogram: Histogram }): ReactElement {
  const { textSecondary } = useColors();
  const values = histogram.counts.map(Math.log1p);
  return (
    <LineChart
      areaChart
      data={values.map((value) => ({ value, labelComponent: renderNoLabel }))}
      maxValue={Math.max(...values)}
      width={widthPt}
      height={heightPt - SPACING.xs}
      spacing={widthPt / values.length}
      initialSpacing={widthPt / values.length / 2}
      endSpacing={0}
      yAxisLabelWidth={0}
      xAxisLabelsHeight={0}
      thickness={1}
      color={textSecondary}
      startFillColor={textSecondary}
      endFillColor={textSecondary}
      startOpacity={0.35}
      endOpacity={0.35}
      hideAxesAndRules
      hideYAxisText
      hideDataPoints
      disableScroll
    />
  );
});

/** Plots voxel counts on a log scale. Its width spans the histogram's whole intensity range. */
export function HistogramChart({
  histogram,
  rangeStart,
  rangeEnd,
  heightPt = 44,
}: HistogramChartProps): ReactElement {
  const colors = useColors();
  const [widthPt, setWidthPt] = useState(0);
  const intensityRange = getMaxIntensity(histogram) - histogram.minIntensity;
  const [startPt, endPt] = [rangeStart, rangeEnd].map(
    (intensity) =>
      widthPt * clampValue((intensity - histogram.minIntensity) / intensityRange, 0, 1),
  );
  const rangeStyle = {
    left: startPt,
    width: endPt - startPt,
    borderColor: colors.accent,
    backgroundColor: `${colors.accent}${RANGE_FILL_ALPHA}`,
  };
  return (
    <View
      accessible
      role="img"
      aria-label="Gray value histogram"
      onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width)}
      style={[styles.chart, { height: heightPt, backgroundColor: colors.surfaceMuted }]}
    >
      {widthPt > 0 && <HistogramPlot histogram={histogram} widthPt={widthPt} heightPt={heightPt} />}
      <View style={[styles.range, rangeStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    paddingTop: SPACING.xs,
    overflow: "hidden",
    pointerEvents: "none",
    borderRadius: SPACING.sm,
  },
  range: { position: "absolute", top: 0, bottom: 0, borderLeftWidth: 2, borderRightWidth: 2 },
});
