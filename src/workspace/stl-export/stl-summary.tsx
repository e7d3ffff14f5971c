import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { formatByteCount } from "@/core/format/quantities";
import { computeExportByteLength, type NamedPlan } from "@/core/mesh/export-stl";
import { SPACING } from "@/theme/tokens";

/** The triangle count, size and format of the file that `surfaces` make. */
export function StlSummary({
  surfaces,
}: {
  readonly surfaces: readonly NamedPlan[];
}): ReactElement {
  const triangleCount = surfaces.reduce((sum, { plan }) => sum + plan.triangleCount, 0);
  const figures = [
    { label: "Triangles", value: triangleCount.toLocaleString("en-US") },
    { label: "File size", value: formatByteCount(computeExportByteLength(surfaces)) },
    { label: "Format", value: surfaces.length > 1 ? `ZIP of ${surfaces.length}` : "STL, mm" },
  ];
  return (
    <View aria-live="polite" style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible>
          <AppText variant="caption" color="textSecondary" isCompact>
            {label}
          </AppText>
          <AppText variant="heading" isCompact>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
});
