import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/theme/color-scheme";
import { SIZES, SPACING } from "@/theme/tokens";

interface PageProps {
  /** A `StackHeader`. A page without one is a tab, whose tab bar covers the bottom inset. */
  readonly header?: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  readonly footer?: ReactNode;
  /** Pass false when `children` scrolls by itself; give that list `pageContentStyle`. */
  readonly isScrollable?: boolean;
  readonly children: ReactNode;
}

/** The frame of every screen outside a study: safe areas, a centered column and scrolling. */
export function Page({ header, footer, isScrollable = true, children }: PageProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.fill,
          sideInsets,
          { paddingTop: insets.top, paddingBottom: header && !footer ? insets.bottom : 0 },
        ]}
      >
        {header}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={pageContentStyle}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            sideInsets,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              paddingBottom: insets.bottom,
            },
          ]}
        >
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: "100%",
    maxWidth: SIZES.maxContentWidth,
    alignSelf: "center",
    paddingHorizontal: SPACING.xl,
  },
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  footer: { borderTopWidth: 1 },
  footerContent: { gap: SPACING.md, paddingVertical: SPACING.md },
});

export const pageContentStyle = [styles.column, styles.content];
