import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/tokens";

interface SliderRowProps {
  readonly button: ReactNode;
  readonly children: ReactNode;
}

/** A slider with a button after it. The markers of stacked rows line up. */
export function SliderRow({ button, children }: SliderRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.slider}>{children}</View>
      <View>{button}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  slider: { flex: 1 },
});
