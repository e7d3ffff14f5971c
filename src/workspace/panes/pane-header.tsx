import Maximize2 from "lucide-react-native/icons/maximize-2";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import type { HeaderExtent } from "@/core/overlay/orientation-labels";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import { MAX_BAR_FONT_SCALE, RADII, SIZES, SPACING } from "@/theme/tokens";
import { PaneButton } from "./pane-button";
import type { MaximizeControl } from "./use-maximize";

/** In a narrower pane, an enlarged title and badges would cover the image. */
const MIN_SCALABLE_WIDTH_PT = 190;

export function getMaxHeaderFontScale(paneWidthPt: number): number {
  return paneWidthPt < MIN_SCALABLE_WIDTH_PT ? 1 : MAX_BAR_FONT_SCALE;
}

interface PaneHeaderProps {
  readonly paneWidthPt: number;
  readonly title: string;
  readonly color: string;
  readonly badges: readonly string[];
  readonly maximizeControl: MaximizeControl | null;
  readonly onExtentChange: (change: Partial<HeaderExtent>) => void;
}

export function PaneHeader({
  paneWidthPt,
  title,
  color,
  badges,
  maximizeControl,
  onExtentChange,
}: PaneHeaderProps): ReactElement {
  const textProps = {
    variant: "smallLabel",
    isCompact: true,
    maxFontSizeMultiplier: getMaxHeaderFontScale(paneWidthPt),
  } as const;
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
          <AppText {...textProps} numberOfLines={2} style={{ color }}>
            {title}
          </AppText>
        </View>
        <View style={styles.badges}>
          {badges.map((badge) => (
            <View key={badge} style={[styles.pill, styles.badge]}>
              <AppText {...textProps} color="warning" style={styles.badgeText}>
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
