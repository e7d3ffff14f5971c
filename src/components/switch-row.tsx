import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useColors } from "@/theme/color-scheme";
import { COLORS, RADII } from "@/theme/tokens";
import { ListRow, type ListRowProps } from "./list-row";

const THUMB_SIZE_PT = 22;
const THUMB_TRAVEL_PT = 18;
const TRACK_PADDING_PT = 3;
const TOGGLE_DURATION_MS = 140;

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "isDisabled"> {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL_PT : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.border }]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE_PT + THUMB_TRAVEL_PT + 2 * TRACK_PADDING_PT,
    padding: TRACK_PADDING_PT,
    borderRadius: RADII.pill,
  },
  thumb: {
    width: THUMB_SIZE_PT,
    height: THUMB_SIZE_PT,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.light.surface,
  },
});
