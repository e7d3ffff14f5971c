import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Badge } from "@/components/badge";
import { Thumbnail } from "@/components/thumbnail";
import { formatDimensions, formatVoxelSize } from "@/core/format/grid-size";
import type { Study } from "@/core/study/records/study";
import { SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { formatScanDate } from "../domain/study-text";
import { useNeedsSource } from "../hooks/use-needs-source";
import { useStudyThumbnail } from "../hooks/use-study-thumbnail";

export function StudySummary({ study }: { readonly study: Study }): ReactElement {
  const thumbnailUri = useStudyThumbnail(study);
  const needsSource = useNeedsSource(study);
  const { isNarrow } = useWindowLayout();
  const isReduced = study.downsampleFactor > 1;
  return (
    <View style={[styles.summary, !isNarrow && styles.row]}>
      <Thumbnail uri={thumbnailUri} />
      <View style={!isNarrow && styles.fill}>
        <AppText variant="heading">{study.label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatScanDate(study)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {`${formatDimensions(study.dims)} · ${formatVoxelSize(study.spacingMm)}`}
        </AppText>
        {(needsSource || isReduced || study.isSynthetic) && (
          <View style={styles.badges}>
            {study.isSynthetic && <Badge label="Synthetic" />}
            {isReduced && <Badge label="Reduced resolution" tone="warning" />}
            {needsSource && <Badge label="Reselect source" tone="warning" icon={TriangleAlert} />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingVertical: SPACING.md },
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: 6 },
});
