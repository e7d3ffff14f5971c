import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Bar } from "react-native-progress";
import { useColors } from "@/theme/color-scheme";
import { SPACING } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Button } from "./button";

const BAR_HEIGHT_PT = 8;

interface ProgressStateProps {
  readonly stage: string;
  /** From 0 to 1. */
  readonly fraction: number;
  readonly onCancel?: () => void;
}

/** One row: the stage, the percentage and a bar, with Cancel beside them. */
export function ProgressState({ stage, fraction, onCancel }: ProgressStateProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={stage}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.caption}>
          <AppText variant="bodyStrong" style={styles.stage}>
            {stage}
          </AppText>
          <AppText variant="value" color="accent">{`${percent}%`}</AppText>
        </View>
        <Bar
          progress={fraction}
          animated={false}
          width={null}
          height={BAR_HEIGHT_PT}
          borderWidth={0}
          borderRadius={BAR_HEIGHT_PT / 2}
          color={colors.accent}
          unfilledColor={colors.border}
        />
      </View>
      {onCancel && <Button label="Cancel" variant="secondary" size="medium" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "stretch", flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.sm },
  caption: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
  stage: { flex: 1 },
});
