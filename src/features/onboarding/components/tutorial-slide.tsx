import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Illustration } from "@/components/illustrations/illustration";
import { SPACING } from "@/theme/tokens";
import type { TutorialPage } from "../domain/tutorial-pages";

/** In a shorter window the text goes beside the illustration. */
const MIN_STACKED_HEIGHT_PT = 520;

interface TutorialSlideProps {
  readonly page: TutorialPage;
  readonly widthPt: number;
  readonly isCurrent: boolean;
}

export function TutorialSlide({ page, widthPt, isCurrent }: TutorialSlideProps): ReactElement {
  const isSideBySide = useWindowDimensions().height < MIN_STACKED_HEIGHT_PT;
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      style={{ width: widthPt }}
      contentContainerStyle={[styles.slide, isSideBySide && styles.sideBySide]}
    >
      <Illustration
        name={page.illustration}
        style={isSideBySide ? styles.smallIllustration : styles.illustration}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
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
  },
  sideBySide: { flexDirection: "row" },
  illustration: { maxWidth: 560 },
  smallIllustration: { width: 280 },
  text: { maxWidth: 340, flexShrink: 1, gap: SPACING.sm },
});
