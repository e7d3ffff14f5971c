import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { SectionHeading } from "@/components/section-heading";
import { SPACING } from "@/theme/tokens";

interface OptionGroupProps {
  readonly title: string;
  readonly footnote?: string;
  readonly children: ReactNode;
}

/** A `ListGroup` without the card, for controls that are not rows. */
export function OptionGroup({ title, footnote, children }: OptionGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <SectionHeading title={title} />
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
