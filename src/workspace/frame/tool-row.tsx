import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/**
 * A row of controls. All have one height, so that swapping rows never resizes the panes, unless
 * large text wraps a label.
 */
export function ToolRow({ children }: { readonly children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 3, minHeight: 50 },
});
