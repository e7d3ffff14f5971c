import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Card } from "./card";
import { Divider } from "./divider";
import { SectionHeading } from "./section-heading";

interface ListGroupProps {
  readonly title?: string;
  readonly footnote?: string;
  readonly children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionHeading title={title} />}
      <Card style={styles.card}>
        {rows.map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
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
