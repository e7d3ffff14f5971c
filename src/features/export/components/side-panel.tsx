import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useKeyboardLayout } from "@/components/use-keyboard-layout";
import { useColors } from "@/theme/color-scheme";
import { SPACING } from "@/theme/tokens";

const WIDTH_PT = 350;

interface SidePanelProps {
  /** Stays in view under the scrolling content. */
  readonly footer: ReactNode;
  readonly children: ReactNode;
}

export function SidePanel({ footer, children }: SidePanelProps): ReactElement {
  const colors = useColors();
  const { scrollViewRef, hasRoomForFooter } = useKeyboardLayout();
  return (
    <View style={styles.panel}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {hasRoomForFooter && (
        <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: WIDTH_PT },
  content: { gap: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.md, paddingTop: SPACING.md, borderTopWidth: 1 },
});
