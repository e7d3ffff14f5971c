import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/theme/color-scheme";
import { SPACING } from "@/theme/tokens";
import { ListSheet, panelColumnStyle } from "./list-sheet";
import { useStudyLayout } from "./use-study-layout";

const PHONE_PANEL_WIDTH_PT = 320;
const TABLET_PANEL_WIDTH_PT = 336;
/** Of the window's height. Taller controls scroll. */
const MAX_BOTTOM_PANEL_FRACTION = 0.42;

export interface ControlPanelProps {
  readonly controls: ReactNode;
  /** Stays at the fixed end of the panel while `controls` scroll or change height. */
  readonly modeControl?: ReactNode;
  /** Plain rows, which the frame scrolls: in a draggable sheet, or in the side panel. */
  readonly list?: ReactNode;
  /** At the top of the side panel, edge to edge. Not shown in portrait. */
  readonly panelHeader?: ReactNode;
}

/** Both layouts share one element tree, so that `controls` keep their state when the device turns. */
export function ControlPanel({
  controls,
  modeControl,
  list,
  panelHeader,
}: ControlPanelProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { hasSidePanel, isTablet } = useStudyLayout();
  const sideStyle = {
    width: (isTablet ? TABLET_PANEL_WIDTH_PT : PHONE_PANEL_WIDTH_PT) + insets.right,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    borderLeftWidth: 1,
    borderColor: colors.border,
  };
  const bottomStyle = { maxHeight: height * MAX_BOTTOM_PANEL_FRACTION };
  const backgroundColor = hasSidePanel || list ? colors.surface : colors.background;
  return (
    <>
      {list && !hasSidePanel ? <ListSheet>{list}</ListSheet> : null}
      <View style={[hasSidePanel ? sideStyle : bottomStyle, { backgroundColor }]}>
        {hasSidePanel && panelHeader}
        {modeControl && hasSidePanel ? (
          <View style={[panelColumnStyle, styles.sideMode]}>{modeControl}</View>
        ) : null}
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            panelColumnStyle,
            hasSidePanel ? styles.side : styles.bottom,
            Boolean(modeControl) && styles.besideMode,
          ]}
        >
          {controls}
          {list && hasSidePanel ? <View>{list}</View> : null}
        </ScrollView>
        {modeControl && !hasSidePanel ? (
          <View style={[panelColumnStyle, styles.bottomMode]}>{modeControl}</View>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  side: { gap: SPACING.sm, paddingVertical: SPACING.md },
  bottom: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  besideMode: { paddingTop: SPACING.xs, paddingBottom: SPACING.xs },
  sideMode: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  bottomMode: { paddingBottom: SPACING.sm },
});
