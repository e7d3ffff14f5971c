import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING } from "@/theme/tokens";

interface PageDotsProps {
  readonly pageIndex: number;
  readonly pageCount: number;
}

export function PageDots({ pageIndex, pageCount }: PageDotsProps): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, dotIndex) => (
        <View
          key={dotIndex}
          style={[
            styles.dot,
            dotIndex === pageIndex
              ? { width: SPACING.xxl, backgroundColor: colors.accent }
              : { backgroundColor: colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: "row", justifyContent: "center", gap: SPACING.sm, padding: SPACING.lg },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
});
