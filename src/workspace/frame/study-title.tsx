import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/app-text";
import { estimateWidthEm } from "@/core/overlay/label-metrics";
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from "@/theme/tokens";
import { useSession } from "@/workspace/session/session-context";
import { SavedStatus } from "@/workspace/states/saved-status";

/** The study's label over its saved status. A label too long for a heading is set smaller and wraps. */
export function StudyTitle({ widthPt }: { readonly widthPt: number }): ReactElement {
  const { label } = useSession().study;
  const { fontScale } = useWindowDimensions();
  const fontSizePt = TYPOGRAPHY.heading.fontSize * Math.min(fontScale, MAX_BAR_FONT_SCALE);
  const fitsAsHeading = estimateWidthEm(label) * fontSizePt <= widthPt;
  return (
    <View style={styles.title}>
      <AppText
        role="heading"
        variant={fitsAsHeading ? "heading" : "label"}
        isCompact
        numberOfLines={2}
      >
        {label}
      </AppText>
      <SavedStatus />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
