import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { useMemoryBudget } from "@/components/use-memory-budget";
import { estimateMemoryBytes, MAX_TEXTURE_DIMENSION } from "@/core/dicom/importing/memory-estimate";
import { formatDimensions, formatVoxelSize } from "@/core/format/grid-size";
import { formatByteCount, formatCount } from "@/core/format/quantities";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING } from "@/theme/tokens";

export function SeriesStatistics({ grid }: { readonly grid: VoxelGrid }): ReactElement {
  const colors = useColors();
  const memoryBudgetBytes = useMemoryBudget();
  const memoryBytes = estimateMemoryBytes(grid);
  const budgetPercent = Math.ceil((memoryBytes / memoryBudgetBytes) * 100);
  const limitText =
    Math.max(...grid.dims) > MAX_TEXTURE_DIMENSION
      ? `Graphics memory holds up to ${formatCount(MAX_TEXTURE_DIMENSION, "voxel")} a side.`
      : `Needs ${budgetPercent}% of the ${formatByteCount(memoryBudgetBytes)} of memory allowed in Settings.`;
  const statistics = [
    { label: "Voxels", value: formatDimensions(grid.dims) },
    { label: "Spacing", value: formatVoxelSize(grid.spacingMm) },
    { label: "Memory", value: formatByteCount(memoryBytes) },
  ];
  return (
    <View style={styles.container}>
      <View style={styles.tiles}>
        {statistics.map(({ label, value }) => (
          <View key={label} style={[styles.tile, { backgroundColor: colors.background }]}>
            <AppText variant="value">{value}</AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {limitText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  tile: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
});
