import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ToolRow } from "@/workspace/frame/tool-row";

/** Gives one control the height of the tool rows that replace it, so that the panes never resize. */
export function FullWidthRow({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <ToolRow>
      <View style={styles.fill}>{children}</View>
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
