import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING } from "@/theme/tokens";
import type { ArticleSection } from "../domain/article";

export function ArticleSectionView({ heading, text, steps = [] }: ArticleSection): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {heading}
      </AppText>
      {steps.map((step, stepIndex) => (
        <View key={step} style={styles.step}>
          <View style={[styles.stepNumber, { backgroundColor: colors.accentSurface }]}>
            <AppText variant="smallLabel" color="accent" isCompact>
              {stepIndex + 1}
            </AppText>
          </View>
          <AppText style={styles.stepText}>{step}</AppText>
        </View>
      ))}
      {text !== undefined && <AppText selectable>{text}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.xs },
  step: { flexDirection: "row", gap: 10 },
  stepNumber: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  stepText: { flex: 1 },
});
