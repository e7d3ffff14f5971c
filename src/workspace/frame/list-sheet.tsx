import { useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Touchable } from "@/components/touchable";
import { clampValue } from "@/core/geometry/scalar";
import { useColors } from "@/theme/color-scheme";
import { RADII, SIZES, SPACING } from "@/theme/tokens";

/** Of the window's height. */
const COLLAPSED_FRACTION = 0.155;
const EXPANDED_FRACTION = 0.42;
const DRAG_THRESHOLD_PT = 6;
const SETTLE_DURATION_MS = 180;

export const panelColumnStyle: ViewStyle = {
  alignSelf: "center",
  width: "100%",
  maxWidth: SIZES.maxContentWidth,
  paddingHorizontal: SPACING.md,
};

/** A list above the controls. It expands over the panes, which keep their size. */
export function ListSheet({ children }: { readonly children: ReactNode }): ReactElement {
  const colors = useColors();
  const { height: windowHeightPt } = useWindowDimensions();
  const [listHeightPt, setListHeightPt] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedHeightPt = Math.min(listHeightPt, windowHeightPt * COLLAPSED_FRACTION);
  const travelPt = Math.min(listHeightPt, windowHeightPt * EXPANDED_FRACTION) - collapsedHeightPt;

  const expandedFraction = useSharedValue(0);
  const risePt = useDerivedValue(() => expandedFraction.get() * travelPt);
  const sheetStyle = useAnimatedStyle(() => ({ marginTop: -risePt.get() }));
  const listStyle = useAnimatedStyle(() => ({ height: collapsedHeightPt + risePt.get() }));

  const settleList = (shouldExpand: boolean): void => {
    "worklet";
    expandedFraction.set(withTiming(shouldExpand ? 1 : 0, { duration: SETTLE_DURATION_MS }));
    scheduleOnRN(setIsExpanded, shouldExpand);
  };
  const dragGesture = usePanGesture({
    activeOffsetY: [-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT],
    onUpdate: ({ changeY }) => {
      "worklet";
      expandedFraction.set(clampValue(expandedFraction.get() - changeY / travelPt, 0, 1));
    },
    onDeactivate: ({ translationY }) => {
      "worklet";
      settleList(translationY < 0);
    },
  });

  return (
    <Animated.View style={[styles.sheet, { backgroundColor: colors.surface }, sheetStyle]}>
      {travelPt > 0 && (
        <View style={styles.handleSlot}>
          <GestureDetector gesture={dragGesture}>
            <Touchable
              aria-label={isExpanded ? "Collapse list" : "Expand list"}
              onPress={() => settleList(!isExpanded)}
              style={styles.handleTarget}
            >
              <View style={[styles.handle, { backgroundColor: colors.textSecondary }]} />
            </Touchable>
          </GestureDetector>
        </View>
      )}
      <Animated.View style={listStyle}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(_, heightPt) => setListHeightPt(heightPt)}
          contentContainerStyle={panelColumnStyle}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  // The 44 pt target overlaps its neighbors, so that it takes little height from the panes.
  handleSlot: { zIndex: 1, alignSelf: "center", marginTop: -SPACING.xl, marginBottom: -SPACING.md },
  handleTarget: { alignItems: "center", justifyContent: "center", width: 120 },
  handle: { width: 36, height: 4, borderRadius: RADII.pill },
});
