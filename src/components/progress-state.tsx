import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Bar } from "react-native-progress";
import { useColors } from "@/theme/color-scheme";
import { SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { AppText } from "./app-text";
import { Button } from "./button";

const BAR_HEIGHT_PT = 8;

interface ProgressStateProps {
  readonly stage: string;
  /** From 0 to 1. */
  readonly fraction: number;
  readonly onCancel?: () => void;
}

/** The stage, the percentage and a bar, with Cancel beside them where it fits. */
export function ProgressState({ stage, fraction, onCancel }: ProgressStateProps): ReactElement {
  const colors = useColors();
  const { hasLargeText } = useWindowLayout();
  const percent = Math.round(fraction * 100);
  return (
    <View style={[styles.container, !hasLargeText && styles.row]}>
      <View
        accessible
        role="progressbar"
        aria-label={stage}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.progress, !hasLargeText && styles.fill]}
      >
        <View style={styles.caption}>
          <AppText variant="bodyStrong" style={styles.fill}>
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
  container: { alignSelf: "stretch", gap: SPACING.lg },
  row: { flexDirection: "row", alignItems: "center" },
  progress: { gap: SPACING.sm },
  caption: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
  fill: { flex: 1 },
});
