import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FONT_FAMILIES } from "@/theme/tokens";
import { AppText } from "./app-text";

export function SectionHeading({ title }: { readonly title: string }): ReactElement {
  return (
    <AppText role="heading" variant="smallLabel" color="textSecondary" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {
    fontFamily: FONT_FAMILIES.displaySemiBold,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
});
