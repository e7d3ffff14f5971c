import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/theme/color-scheme";
import { SIZES, SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { useKeyboardLayout } from "./use-keyboard-layout";

interface PageProps {
  /** A `StackHeader`. */
  readonly header?: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  readonly footer?: ReactNode;
  /** Pass false when `children` scrolls by itself; give that list `pageContentStyle`. */
  readonly isScrollable?: boolean;
  /** For content that forms two columns where the window has room for them. */
  readonly isWide?: boolean;
  readonly children: ReactNode;
}

/** The frame of every screen outside a study: safe areas, a centered column and scrolling. */
export function Page({
  header,
  footer,
  isScrollable = true,
  isWide = false,
  children,
}: PageProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { hasTwoColumns } = useWindowLayout();
  const { scrollViewRef, hasRoomForFooter } = useKeyboardLayout();
  const isFooterShown = Boolean(footer) && hasRoomForFooter;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottomInsetPt = isFooterShown ? 0 : insets.bottom;
  // Scrolling content passes under the home bar and comes to rest above it.
  const bodyInsets = { paddingTop: insets.top, paddingBottom: isScrollable ? 0 : bottomInsetPt };
  const contentStyle = [
    isWide && hasTwoColumns ? widePageContentStyle : pageContentStyle,
    { paddingBottom: SPACING.xl + bottomInsetPt },
  ];
  const footerColors = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, sideInsets, bodyInsets]}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {isFooterShown && (
        <View style={[styles.footer, footerColors, sideInsets, { paddingBottom: insets.bottom }]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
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
  wide: { maxWidth: SIZES.maxTwoColumnWidth },
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  footer: { borderTopWidth: 1 },
  footerContent: { gap: SPACING.md, paddingVertical: SPACING.md },
});

export const pageContentStyle = [styles.column, styles.content];
export const widePageContentStyle = [...pageContentStyle, styles.wide];
