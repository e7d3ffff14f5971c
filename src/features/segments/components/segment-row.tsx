import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Badge } from "@/components/badge";
import { IconButton } from "@/components/icon-button";
import { Touchable } from "@/components/touchable";
import { computeMaskVolumeMm3 } from "@/core/mask/mask-statistics";
import type { Segment } from "@/core/study/records/segment";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING, TONES } from "@/theme/tokens";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { ColorSwatch } from "@/workspace/segments/color-swatch";
import { STATUS_BADGES } from "@/workspace/segments/status-badges";
import { useSession } from "@/workspace/session/session-context";
import { describeVolume } from "../domain/segment-text";
import { saveSegment, selectSegment, showSheet } from "../store/segments-store";

/** In a narrower window or a side panel, a badge would wrap the name, so the status is text. */
const MIN_BADGE_WINDOW_WIDTH_PT = 360;

interface SegmentRowProps {
  readonly segment: Segment;
  readonly isSelected: boolean;
}

export function SegmentRow({ segment, isSelected }: SegmentRowProps): ReactElement {
  const { id, name, color, mask, status, isVisible } = segment;
  const session = useSession();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const hasBadge = !useStudyLayout().hasSidePanel && width >= MIN_BADGE_WINDOW_WIDTH_PT * fontScale;
  const badge = STATUS_BADGES[status];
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
        aria-label={`${name}, ${volumeText}, ${badge.label}`}
        onPress={() => selectSegment(session, segment)}
        style={styles.summary}
      >
        <ColorSwatch color={color} isDimmed={!isVisible} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" isCompact numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCompact numberOfLines={2}>
            {hasBadge ? volumeText : `${volumeText} · `}
            {!hasBadge && (
              <AppText variant="caption" color={TONES[badge.tone].foreground} isCompact>
                {badge.label}
              </AppText>
            )}
          </AppText>
        </View>
        {hasBadge && <Badge {...badge} />}
      </Touchable>
      <IconButton
        icon={isVisible ? Eye : EyeOff}
        label={`${isVisible ? "Hide" : "Show"} ${name}`}
        color="textSecondary"
        iconSize={20}
        isRepeatable
        onPress={() => saveSegment(session, { ...segment, isVisible: !isVisible })}
      />
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${name}`}
        color="textSecondary"
        iconSize={20}
        onPress={() => showSheet(session, { kind: "options", segmentId: id })}
      />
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
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: SPACING.md,
    paddingVertical: 2,
  },
  text: { flex: 1 },
});
