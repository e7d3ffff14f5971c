import Bookmark from "lucide-react-native/icons/bookmark";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/icon-button";
import { ListRow } from "@/components/list-row";
import type { StateManifest } from "@/core/study/states/state-files";
import { SPACING } from "@/theme/tokens";
import { describeState } from "./state-text";

interface SavedStateRowProps {
  readonly state: StateManifest;
  readonly onRestore: () => void;
  readonly onOpenMenu: () => void;
}

export function SavedStateRow({ state, onRestore, onOpenMenu }: SavedStateRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          icon={Bookmark}
          title={state.name}
          subtitle={describeState(state)}
          onPress={onRestore}
        />
      </View>
      <IconButton
        icon={Ellipsis}
        iconSize={20}
        color="textSecondary"
        label={`Options for ${state.name}`}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.sm },
  summary: { flex: 1 },
});
