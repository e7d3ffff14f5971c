import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";

interface ColumnsProps {
  readonly left: ReactNode;
  readonly right: ReactNode;
}

/** Two columns of a wide `Page`. Where only one fits, `right` follows `left`. */
export function Columns({ left, right }: ColumnsProps): ReactElement {
  const { hasTwoColumns } = useWindowLayout();
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <View style={hasTwoColumns ? styles.row : styles.stack}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.lg },
  row: { flexDirection: "row", gap: SPACING.xl },
  column: { flex: 1 },
});
