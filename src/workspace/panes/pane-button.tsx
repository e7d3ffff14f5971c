import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconComponent } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import { SIZES, SPACING } from "@/theme/tokens";

interface PaneButtonProps {
  readonly corner: "topRight" | "belowTopRight" | "bottomLeft" | "bottomRight";
  readonly icon: IconComponent;
  readonly label: string;
  readonly onPress: () => void;
}

/** A small button in a corner of a pane, with a full-size touch target. */
export function PaneButton({ corner, icon, label, onPress }: PaneButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.target, styles[corner]]}>
      <View style={styles.background}>
        <Icon icon={icon} size={15} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // On Android, Gesture Handler passes a touch through a view that has no background.
  target: { position: "absolute", padding: SPACING.xs, backgroundColor: "#00000001" },
  topRight: { top: 0, right: 0, alignItems: "flex-end", justifyContent: "flex-start" },
  belowTopRight: { top: SIZES.touchTarget, right: 0, alignItems: "flex-end" },
  bottomLeft: { bottom: 0, left: 0, alignItems: "flex-start", justifyContent: "flex-end" },
  bottomRight: { bottom: 0, right: 0, alignItems: "flex-end", justifyContent: "flex-end" },
  background: {
    padding: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: OVERLAY_COLORS.labelBackground,
  },
});
