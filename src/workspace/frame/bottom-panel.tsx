import { useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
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

/** Heights as fractions of the window's. */
const COLLAPSED_LIST_FRACTION = 0.155;
const EXPANDED_LIST_FRACTION = 0.42;
const MAX_CONTROLS_FRACTION = 0.42;
const DRAG_THRESHOLD_PT = 6;
const SETTLE_DURATION_MS = 180;

interface BottomPanelProps {
  readonly list: ReactNode;
  readonly children: ReactNode;
}

/** The controls under the panes. Its list expands over the panes, which keep their size. */
export function BottomPanel({ list, children }: BottomPanelProps): ReactElement {
  const colors = useColors();
  const { height: windowHeightPt } = useWindowDimensions();
  const [listHeightPt, setListHeightPt] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedHeightPt = Math.min(listHeightPt, windowHeightPt * COLLAPSED_LIST_FRACTION);
  const expandedHeightPt = Math.min(listHeightPt, windowHeightPt * EXPANDED_LIST_FRACTION);
  const travelPt = list ? expandedHeightPt - collapsedHeightPt : 0;

  const expandedFraction = useSharedValue(0);
  const risePt = useDerivedValue(() => expandedFraction.get() * travelPt);
  const panelStyle = useAnimatedStyle(() => ({ marginTop: -risePt.get() }));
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
    <Animated.View
      style={[list ? [styles.sheet, { backgroundColor: colors.surface }] : null, panelStyle]}
    >
      {travelPt > 0 && (
        <GestureDetector gesture={dragGesture}>
          <Touchable
            aria-label={isExpanded ? "Collapse list" : "Expand list"}
            onPress={() => settleList(!isExpanded)}
            style={styles.handleTarget}
          >
            <View style={[styles.handle, { backgroundColor: colors.textSecondary }]} />
          </Touchable>
        </GestureDetector>
      )}
      {list ? (
        <Animated.View style={listStyle}>
          <ScrollView
            onContentSizeChange={(_, heightPt) => setListHeightPt(heightPt)}
            contentContainerStyle={styles.column}
          >
            {list}
          </ScrollView>
        </Animated.View>
      ) : null}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: windowHeightPt * MAX_CONTROLS_FRACTION }}
        contentContainerStyle={[styles.column, styles.controls]}
      >
        {children}
      </ScrollView>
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
  handleTarget: {
    zIndex: 1,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: 120,
    marginTop: -SPACING.xl,
    marginBottom: -SPACING.md,
  },
  handle: { width: 36, height: 4, borderRadius: RADII.pill },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZES.maxContentWidth,
    paddingHorizontal: SPACING.md,
  },
  controls: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
