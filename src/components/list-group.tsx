import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Card } from "./card";
import { DividedRows } from "./divided-rows";
import { SectionHeading } from "./section-heading";

interface ListGroupProps {
  readonly title?: string;
  readonly footnote?: string;
  readonly children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionHeading title={title} />}
      <Card style={styles.card}>
        <DividedRows>{children}</DividedRows>
      </Card>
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
  card: { paddingVertical: 0, paddingHorizontal: 14 },
});
