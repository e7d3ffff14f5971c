import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING } from "@/theme/tokens";

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderWidth: 1, borderRadius: RADII.card },
});
