import GripVertical from "lucide-react-native/icons/grip-vertical";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "@/components/icon";
import { useStableCallback } from "@/components/use-stable-callback";
import { clampValue } from "@/core/geometry/scalar";
import { getMaxIntensity, type Histogram } from "@/core/volume/histogram";
import { useColors } from "@/theme/color-scheme";
import { SPACING } from "@/theme/tokens";
import { HistogramChart } from "@/workspace/histogram-chart";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const DRAG_THRESHOLD_PT = 4;
const THUMB_WIDTH_PT = 18;

interface HistogramSliderProps {
  readonly histogram: Histogram;
  readonly intensity: number;
  readonly valueText: string;
  readonly heightPt: number;
  /** `intensity` is neither rounded nor clamped. */
  readonly onChange: (intensity: number) => void;
  /** Called after the last `onChange` of a drag or tap. */
  readonly onSettle: () => void;
  readonly onStep: (direction: 1 | -1) => void;
}

/** The gray value histogram, with a thumb on it that sets the threshold. */
export function HistogramSlider(props: HistogramSliderProps): ReactElement {
  const { histogram, intensity, valueText, heightPt, onChange, onStep } = props;
  const colors = useColors();
  const [widthPt, setWidthPt] = useState(0);
  const { minIntensity } = histogram;
  const maxIntensity = getMaxIntensity(histogram);
  const thumbCenterPt = (widthPt * (intensity - minIntensity)) / (maxIntensity - minIntensity);
  const thumbLeftPt = clampValue(thumbCenterPt, 0, widthPt) - THUMB_WIDTH_PT / 2;

  const onSettle = useStableCallback(props.onSettle);
  const moveThumb = useStableCallback((xPt: number) =>
    onChange(minIntensity + (xPt / widthPt) * (maxIntensity - minIntensity)),
  );
  const panGesture = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT],
    onUpdate: ({ x }) => {
      "worklet";
      scheduleOnRN(moveThumb, x);
    },
    onDeactivate: () => {
      "worklet";
      scheduleOnRN(onSettle);
    },
  });
  const tapGesture = useTapGesture({
    onActivate: ({ x }) => {
      "worklet";
      scheduleOnRN(moveThumb, x);
      scheduleOnRN(onSettle);
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === "increment" ? 1 : -1)
        }
        aria-label="Threshold"
        aria-valuemin={minIntensity}
        aria-valuemax={maxIntensity}
        aria-valuenow={intensity}
        aria-valuetext={valueText}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width)}
        style={styles.track}
      >
        <HistogramChart
          histogram={histogram}
          rangeStart={intensity}
          rangeEnd={maxIntensity}
          heightPt={heightPt}
        />
        <View style={[styles.thumb, { left: thumbLeftPt, backgroundColor: colors.accent }]}>
          <Icon icon={GripVertical} size={14} color="onAccent" />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, justifyContent: "center" },
  thumb: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: THUMB_WIDTH_PT,
    height: 28,
    borderRadius: SPACING.sm,
    pointerEvents: "none",
  },
});
