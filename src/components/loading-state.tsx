import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { SPACING } from "@/theme/tokens";
import { AppText } from "./app-text";

export function LoadingState({ message }: { readonly message: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={message} size="large" color={colors.accent} />
      <AppText aria-hidden color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
