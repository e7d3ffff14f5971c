import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Badge } from "@/components/badge";
import { IconButton } from "@/components/icon-button";
import { Touchable } from "@/components/touchable";
import { computeMaskVolumeMm3 } from "@/core/mask/mask-statistics";
import type { Segment } from "@/core/study/records/segment";
import { useColors } from "@/theme/color-scheme";
import { OPACITY, RADII, SPACING } from "@/theme/tokens";
import { STATUS_BADGES } from "@/workspace/segments/status-badges";
import { describeVolume } from "../domain/segment-text";

interface SegmentRowProps {
  readonly segment: Segment;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
  readonly onToggleVisibility: () => void;
  readonly onOpenOptions: () => void;
}

export function SegmentRow({
  segment: { name, color, mask, status, isVisible },
  isSelected,
  onSelect,
  onToggleVisibility,
  onOpenOptions,
}: SegmentRowProps): ReactElement {
  const colors = useColors();
  const volumeText = describeVolume(computeMaskVolumeMm3(mask));
  return (
    <View
      style={[
        styles.row,
        isSelected && { backgroundColor: colors.surfaceMuted, borderColor: colors.border },
      ]}
    >
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${name}, ${volumeText}, ${STATUS_BADGES[status].label}`}
        onPress={onSelect}
        style={styles.summary}
      >
        <View style={[styles.swatch, { backgroundColor: color }, !isVisible && styles.hidden]} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {volumeText}
          </AppText>
        </View>
        <Badge {...STATUS_BADGES[status]} />
      </Touchable>
      <IconButton
        icon={isVisible ? Eye : EyeOff}
        label={`${isVisible ? "Hide" : "Show"} ${name}`}
        color="textSecondary"
        iconSize={20}
        onPress={onToggleVisibility}
      />
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${name}`}
        color="textSecondary"
        iconSize={20}
        onPress={onOpenOptions}
      />
    </View>
  );
}

export function MissingStructuresRow({
  names,
}: {
  readonly names: readonly string[];
}): ReactElement {
  const text = names.join(", ");
  const colors = useColors();
  return (
    <View accessible aria-label={`Not found: ${text}`} style={[styles.row, styles.missingRow]}>
      <View style={styles.summary}>
        <View style={[styles.swatch, styles.emptySwatch, { borderColor: colors.textSecondary }]} />
        <AppText variant="bodyStrong" color="textSecondary" style={styles.text}>
          {text}
        </AppText>
        <Badge label="Not found" tone="neutral" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADII.field,
  },
  missingRow: { paddingVertical: SPACING.sm, paddingRight: SPACING.md },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    paddingVertical: 2,
  },
  swatch: { width: 20, height: 20, marginRight: 10, borderRadius: 6 },
  emptySwatch: { borderWidth: 1, borderStyle: "dashed" },
  hidden: { opacity: OPACITY.disabled },
  text: { flex: 1 },
});
