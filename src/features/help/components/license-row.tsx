import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/card";
import { Divider } from "@/components/divider";
import { ListRow } from "@/components/list-row";
import type { LicenseEntry } from "../domain/license-catalog";

interface LicenseRowProps {
  readonly entry: LicenseEntry;
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly onPress: () => void;
}

/** The rows of a section join into one card, which a virtualized list cannot draw around them. */
export function LicenseRow({ entry, isFirst, isLast, onPress }: LicenseRowProps): ReactElement {
  return (
    <Card style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider />}
      <ListRow
        title={entry.name}
        subtitle={`${entry.credit} · ${entry.license}`}
        hasChevron
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
