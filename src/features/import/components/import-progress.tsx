import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { LaminaMark } from "@/components/lamina-mark";
import { ProgressState } from "@/components/progress-state";
import { SPACING } from "@/theme/tokens";

export function ImportProgress(props: ComponentProps<typeof ProgressState>): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.mark}>
        <LaminaMark sizePt={120} />
      </View>
      <ProgressState {...props} />
      <AppText variant="caption" color="textSecondary" align="center">
        Everything stays on this device.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: SPACING.xl },
  mark: { alignSelf: "center" },
});
