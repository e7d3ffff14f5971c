import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { useSetting } from "@/components/settings-context";
import { ANATOMY_LABELS } from "@/core/inference/anatomy/anatomy-proposal";
import { SEGMENT_COLOR_PRESETS } from "@/core/settings/segment-colors";
import { SPACING } from "@/theme/tokens";
import { ColorSwatch } from "@/workspace/segments/color-swatch";
import { ANATOMY_NAMES } from "../domain/segment-text";

/** The structures that the model proposes, in the colors that they will have. */
export function StructureLegend(): ReactElement {
  const { colors } = SEGMENT_COLOR_PRESETS[useSetting("segmentColorPreset")];
  return (
    <View style={styles.legend}>
      {ANATOMY_LABELS.map((label) => (
        <View key={label} style={styles.item}>
          <ColorSwatch color={colors[label]} />
          <AppText color="textSecondary">{ANATOMY_NAMES[label]}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.md, marginTop: SPACING.lg },
  item: { minWidth: "50%", flexDirection: "row", alignItems: "center", gap: 10 },
});
