import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Badge } from "@/components/badge";
import { Banner } from "@/components/banner";
import { Card } from "@/components/card";
import { RadioIndicator } from "@/components/radio-indicator";
import { Thumbnail } from "@/components/thumbnail";
import { Touchable } from "@/components/touchable";
import { useMemoryBudget } from "@/components/use-memory-budget";
import { estimateMemoryBytes, findDownsampleFactor } from "@/core/dicom/importing/memory-estimate";
import { isVolume, type AcceptedSeries } from "@/core/dicom/scanning/series";
import { formatDate } from "@/core/format/dates";
import { formatDimensions, formatVoxelSize } from "@/core/format/grid-size";
import { formatByteCount, formatCount } from "@/core/format/quantities";
import { useColors } from "@/theme/color-scheme";
import { SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { getSeriesTitle } from "../domain/series-list";
import { useSeriesThumbnail } from "../hooks/use-series-thumbnail";
import { SeriesStatistics } from "./series-statistics";

interface SeriesCardProps {
  readonly series: AcceptedSeries;
  readonly isRecommended: boolean;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

function listCaptions(series: AcceptedSeries, isSelected: boolean): string[] {
  const { grid, acquisitionDate } = series;
  const sizes = [
    formatDimensions(grid.dims),
    formatVoxelSize(grid.spacingMm),
    formatByteCount(estimateMemoryBytes(grid)),
  ];
  return [
    series.description === getSeriesTitle(series) ? "" : series.description,
    `${series.isDerived ? "Derived" : "Original"} · ${formatCount(grid.dims[2], "slice")}`,
    acquisitionDate ? `Scanned ${formatDate(acquisitionDate)}` : "No scan date",
    isSelected ? "" : sizes.join(" · "),
  ].filter(Boolean);
}

export function SeriesCard({
  series,
  isRecommended,
  isSelected,
  onSelect,
}: SeriesCardProps): ReactElement {
  const colors = useColors();
  const thumbnailUri = useSeriesThumbnail(series);
  const { isNarrow } = useWindowLayout();
  const fitsInMemory = findDownsampleFactor(series.grid, useMemoryBudget()) === 1;
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Card style={[styles.card, isSelected && [styles.selected, { borderColor: colors.accent }]]}>
        <View style={[styles.summary, !isNarrow && styles.row]}>
          <Thumbnail uri={thumbnailUri} />
          <View style={[styles.text, !isNarrow && styles.fill]}>
            <View>
              <AppText variant="heading">{getSeriesTitle(series)}</AppText>
              {listCaptions(series, isSelected).map((caption) => (
                <AppText key={caption} variant="caption" color="textSecondary">
                  {caption}
                </AppText>
              ))}
            </View>
            {isRecommended && <Badge label="Recommended" />}
          </View>
          <View style={isNarrow && styles.corner}>
            <RadioIndicator isSelected={isSelected} />
          </View>
        </View>
        {!fitsInMemory && <Banner message="Exceeds available memory" tone="warning" />}
        {isSelected && <SeriesStatistics grid={series.grid} />}
        {isSelected && !isVolume(series) && (
          <Banner message="This is a single slice. To see the full scan, choose the whole folder." />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  selected: { borderWidth: 2, padding: SPACING.md - 1 },
  summary: { gap: SPACING.md },
  row: { flexDirection: "row", alignItems: "center" },
  text: { gap: 6 },
  fill: { flex: 1 },
  corner: { position: "absolute", top: 0, right: 0 },
});
