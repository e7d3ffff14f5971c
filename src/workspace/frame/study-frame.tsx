import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/theme/color-scheme";
import { SPACING } from "@/theme/tokens";
import { BottomPanel } from "./bottom-panel";
import { useStudyLayout } from "./use-study-layout";

const PHONE_PANEL_WIDTH_PT = 304;
const TABLET_PANEL_WIDTH_PT = 328;

interface StudyFrameProps {
  /** Above the panes. */
  readonly banner?: ReactNode;
  readonly controls: ReactNode;
  /** Plain rows, which the frame scrolls: in a draggable sheet, or in the side panel. */
  readonly list?: ReactNode;
  /** At the top of the side panel, edge to edge. Not shown in portrait. */
  readonly panelHeader?: ReactNode;
  /** The panes. */
  readonly children: ReactNode;
}

/** Lays out a study screen: its controls are under its panes, or beside them in landscape. */
export function StudyFrame({
  banner,
  controls,
  list,
  panelHeader,
  children,
}: StudyFrameProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { hasSidePanel, isTablet } = useStudyLayout();
  const sidePanelStyle = {
    width: (isTablet ? TABLET_PANEL_WIDTH_PT : PHONE_PANEL_WIDTH_PT) + insets.right,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };
  return (
    <View style={[styles.fill, hasSidePanel && styles.row, { backgroundColor: colors.background }]}>
      <View style={[styles.fill, hasSidePanel && { paddingBottom: insets.bottom }]}>
        {banner}
        <View style={styles.fill}>{children}</View>
      </View>
      {hasSidePanel ? (
        <View style={[styles.sidePanel, sidePanelStyle]}>
          {panelHeader}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.controls}>
            {controls}
            {list ? <View>{list}</View> : null}
          </ScrollView>
        </View>
      ) : (
        <BottomPanel list={list}>{controls}</BottomPanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  sidePanel: { borderLeftWidth: 1 },
  controls: { gap: SPACING.sm, padding: SPACING.md },
});
