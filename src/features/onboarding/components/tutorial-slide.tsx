import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Illustration } from "@/components/illustrations/illustration";
import { SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import type { TutorialPage } from "../domain/tutorial-pages";

interface TutorialSlideProps {
  readonly page: TutorialPage;
  readonly widthPt: number;
  readonly isCurrent: boolean;
}

export function TutorialSlide({ page, widthPt, isCurrent }: TutorialSlideProps): ReactElement {
  const { isShort, isTablet, hasLargeText } = useWindowLayout();
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      tabIndex={isCurrent ? 0 : -1}
      style={{ width: widthPt }}
      contentContainerStyle={[styles.slide, isShort && styles.sideBySide]}
    >
      {(isTablet || !hasLargeText) && (
        <Illustration
          name={page.illustration}
          style={isShort ? styles.smallIllustration : styles.illustration}
        />
      )}
      <View style={[styles.text, (isTablet || hasLargeText) && styles.wideText]}>
        <AppText role="heading" variant={isTablet ? "largeTitle" : "title"} align="center">
          {page.title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {page.message}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  slide: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xxl,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xl,
  },
  sideBySide: { flexDirection: "row" },
  illustration: { maxWidth: 560 },
  smallIllustration: { width: 280 },
  text: { maxWidth: 340, flexShrink: 1, gap: SPACING.sm },
  wideText: { maxWidth: 560 },
});
