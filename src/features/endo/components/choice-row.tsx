import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/icon-button";
import { ListRow, type ListRowProps } from "@/components/list-row";
import { RadioIndicator } from "@/components/radio-indicator";
import { SPACING } from "@/theme/tokens";

interface ChoiceRowProps extends Pick<ListRowProps, "title" | "subtitle" | "onPress"> {
  readonly isSelected: boolean;
  readonly onEdit: () => void;
}

/** A radio row with an edit button. */
export function ChoiceRow({ isSelected, onEdit, ...rowProps }: ChoiceRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.choice}>
        <ListRow
          {...rowProps}
          role="radio"
          isChecked={isSelected}
          leading={<RadioIndicator isSelected={isSelected} />}
        />
      </View>
      <IconButton
        icon={Pencil}
        iconSize={18}
        color="textSecondary"
        label={`Edit ${rowProps.title}`}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.md },
  choice: { flex: 1 },
});
