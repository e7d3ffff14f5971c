import Maximize2 from "lucide-react-native/icons/maximize-2";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import type { HeaderExtent } from "@/core/overlay/orientation-labels";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import { RADII, SIZES, SPACING } from "@/theme/tokens";
import { PaneButton } from "./pane-button";
import type { MaximizeControl } from "./use-maximize";

interface PaneHeaderProps {
  readonly title: string;
  readonly color: string;
  readonly badges: readonly string[];
  readonly maximizeControl: MaximizeControl | null;
  readonly onExtentChange: (change: Partial<HeaderExtent>) => void;
}

export function PaneHeader({
  title,
  color,
  badges,
  maximizeControl,
  onExtentChange,
}: PaneHeaderProps): ReactElement {
  return (
    <>
      <View
        onLayout={({ nativeEvent: { layout } }) => onExtentChange({ bottomPt: layout.height })}
        style={[styles.labels, maximizeControl && styles.labelsBesideButton]}
      >
        <View
          aria-hidden
          onLayout={({ nativeEvent: { layout } }) =>
            onExtentChange({ titleRightPt: layout.x + layout.width })
          }
          style={styles.pill}
        >
          <AppText variant="smallLabel" isCompact numberOfLines={2} style={{ color }}>
            {title}
          </AppText>
        </View>
        <View style={styles.badges}>
          {badges.map((badge) => (
            <View key={badge} style={[styles.pill, styles.badge]}>
              <AppText variant="smallLabel" color="warning" isCompact style={styles.badgeText}>
                {badge}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      {maximizeControl && (
        <PaneButton
          corner="topRight"
          icon={maximizeControl.isMaximized ? Minimize2 : Maximize2}
          label={maximizeControl.isMaximized ? "Show all panes" : `Maximize ${title}`}
          onPress={maximizeControl.toggleMaximized}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  labels: { alignItems: "flex-start", gap: 2, padding: SPACING.xs + 1, pointerEvents: "none" },
  labelsBesideButton: { paddingRight: SIZES.touchTarget - SPACING.md },
  pill: {
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm - 1,
    paddingVertical: 2,
    borderRadius: RADII.field - 3,
    backgroundColor: OVERLAY_COLORS.labelBackground,
  },
  badges: { alignSelf: "stretch", flexDirection: "row", flexWrap: "wrap", gap: 2 },
  // Two badges fit in one row of a 160 pt pane.
  badge: { paddingHorizontal: SPACING.xs },
  badgeText: { fontSize: 10, lineHeight: 12 },
});
