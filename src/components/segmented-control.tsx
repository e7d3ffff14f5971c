import { useState, type ReactElement } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useColors } from "@/theme/color-scheme";
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Icon, type IconComponent } from "./icon";
import { useTipAnchor } from "./tip-anchor";
import { Touchable } from "./touchable";

/** In a narrower segment the icon is dropped, so that the label stays whole. */
const MIN_ICON_SEGMENT_WIDTH_PT = 88;
const THUMB_INSET_PT = 3;

export interface SegmentedOption<Value> {
  readonly value: Value;
  readonly label: string;
  readonly icon?: IconComponent;
  readonly isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly SegmentedOption<Value>[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const tipAnchorRef = useTipAnchor(label);
  const { width: windowWidthPt, fontScale } = useWindowDimensions();
  const [widthPt, setWidthPt] = useState(windowWidthPt);
  const areIconsShown =
    widthPt / options.length >= MIN_ICON_SEGMENT_WIDTH_PT * Math.min(fontScale, MAX_BAR_FONT_SCALE);
  return (
    <View
      ref={tipAnchorRef}
      role="radiogroup"
      aria-label={label}
      onLayout={(event) => setWidthPt(event.nativeEvent.layout.width)}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "onAccent" : "textSecondary";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            isDisabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                fontScale > 1 && styles.unpadded,
                { backgroundColor: isSelected ? colors.accent : colors.surfaceMuted },
              ]}
            >
              {option.icon && areIconsShown && <Icon icon={option.icon} size={16} color={color} />}
              <AppText
                variant="label"
                color={color}
                isCompact
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADII.field },
  segment: { flexGrow: 1, flexShrink: 1, padding: THUMB_INSET_PT },
  thumb: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field - THUMB_INSET_PT,
  },
  unpadded: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
