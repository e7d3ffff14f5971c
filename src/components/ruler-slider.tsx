import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { clampValue } from "@/core/geometry/scalar";
import { useColors } from "@/theme/color-scheme";
import { OPACITY, SPACING } from "@/theme/tokens";
import { AppText } from "./app-text";
import { RULER_HEIGHT_PT, TICK_SPACING_PT } from "./ruler-paths";
import { RulerScale } from "./ruler-scale";
import { useTipAnchor } from "./tip-anchor";
import { useRulerGesture } from "./use-ruler-gesture";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const NO_MARKS: readonly number[] = [];
/** Removes binary rounding noise, so that three steps of 0.1 report 0.3. */
const VALUE_DECIMAL_COUNT = 9;

interface RulerSliderProps {
  readonly label: string;
  readonly value: number;
  /** The value as shown and spoken, with its unit. */
  readonly valueText: string;
  readonly minimum: number;
  readonly maximum: number;
  readonly step: number;
  readonly onChange: (value: number) => void;
  /** Called once, after the last `onChange`, when the scale comes to rest. */
  readonly onSettle?: (value: number) => void;
  /** The drag distance of one step. */
  readonly ptPerStep?: number;
  readonly markerColor?: string;
  /** Values to mark on the scale. */
  readonly marks?: readonly number[];
  readonly isDisabled?: boolean;
}

/** A graduated scale that slides under a fixed marker. */
export function RulerSlider({
  label,
  value,
  valueText,
  minimum,
  maximum,
  step,
  onChange,
  onSettle,
  ptPerStep = TICK_SPACING_PT,
  markerColor,
  marks = NO_MARKS,
  isDisabled = false,
}: RulerSliderProps): ReactElement {
  const colors = useColors();
  const tipAnchorRef = useTipAnchor(label);
  const [widthPt, setWidthPt] = useState(0);
  const stepCount = Math.floor(Number(((maximum - minimum) / step).toFixed(VALUE_DECIMAL_COUNT)));
  const stepIndex = clampValue(Math.round((value - minimum) / step), 0, stepCount);
  const getStepValue = (index: number): number =>
    Number((minimum + index * step).toFixed(VALUE_DECIMAL_COUNT));
  const markPositionsPt = useMemo(
    () => marks.map((mark) => ((mark - minimum) / step) * ptPerStep),
    [marks, minimum, step, ptPerStep],
  );

  const changeStepIndex = (index: number): void => {
    if (getStepValue(index) !== value) onChange(getStepValue(index));
  };
  const settleOnStep = (index: number): void => onSettle?.(getStepValue(index));
  const { gesture, positionPt } = useRulerGesture({
    stepIndex,
    stepCount,
    ptPerStep,
    widthPt,
    isEnabled: !isDisabled,
    onStepIndexChange: changeStepIndex,
    onSettle: settleOnStep,
  });

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const nextIndex = clampValue(
      stepIndex + (nativeEvent.actionName === "increment" ? 1 : -1),
      0,
      stepCount,
    );
    changeStepIndex(nextIndex);
    settleOnStep(nextIndex);
  };

  return (
    <View
      ref={tipAnchorRef}
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={isDisabled ? undefined : handleAccessibilityAction}
      aria-label={label}
      aria-disabled={isDisabled}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex}
      aria-valuetext={valueText}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <AppText variant="caption" color="textSecondary" isCompact style={styles.label}>
        {label}
      </AppText>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={(event) => setWidthPt(event.nativeEvent.layout.width)}
          style={styles.track}
        >
          <RulerScale
            positionPt={positionPt}
            scaleLengthPt={stepCount * ptPerStep}
            widthPt={widthPt}
            markPositionsPt={markPositionsPt}
            markerColor={markerColor ?? colors.text}
          />
        </View>
      </GestureDetector>
      <AppText variant="value" align="right" isCompact style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  disabled: { opacity: OPACITY.disabled },
  label: { minWidth: 58 },
  track: { flex: 1, height: RULER_HEIGHT_PT, overflow: "hidden" },
  value: { minWidth: 80 },
});
