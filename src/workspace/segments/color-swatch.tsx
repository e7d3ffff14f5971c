import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { OPACITY } from "@/theme/tokens";

interface ColorSwatchProps {
  readonly color: string;
  readonly isDimmed?: boolean;
}

export function ColorSwatch({ color, isDimmed = false }: ColorSwatchProps): ReactElement {
  return <View style={[styles.swatch, { backgroundColor: color }, isDimmed && styles.dimmed]} />;
}

const styles = StyleSheet.create({
  swatch: { width: 20, height: 20, borderRadius: 6 },
  dimmed: { opacity: OPACITY.disabled },
});
