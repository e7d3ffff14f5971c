import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/theme/color-scheme";
import { ControlPanel, type ControlPanelProps } from "./control-panel";
import { useStudyLayout } from "./use-study-layout";

interface StudyFrameProps extends ControlPanelProps {
  /** Above the panes. */
  readonly banner?: ReactNode;
  /** The panes. */
  readonly children: ReactNode;
}

/** Lays out a study screen: its controls are under its panes, or beside them in landscape. */
export function StudyFrame({ banner, children, ...panelProps }: StudyFrameProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { hasSidePanel } = useStudyLayout();
  return (
    <View style={[styles.fill, hasSidePanel && styles.row, { backgroundColor: colors.background }]}>
      <View style={[styles.fill, hasSidePanel && { paddingBottom: insets.bottom }]}>
        {banner}
        <View style={styles.fill}>{children}</View>
      </View>
      <ControlPanel {...panelProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
});
