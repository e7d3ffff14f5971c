import Bookmark from "lucide-react-native/icons/bookmark";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Fragment, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "@/components/divider";
import { IconButton } from "@/components/icon-button";
import { ListRow } from "@/components/list-row";
import type { Study } from "@/core/study/records/study";
import type { StateManifest } from "@/core/study/states/state-files";
import { SPACING } from "@/theme/tokens";
import { StateMenu, type StateChangeListener } from "./state-menu";
import { describeState } from "./state-text";
import { UnreadableStateRow } from "./unreadable-state-row";
import { useStateListing } from "./use-state-listing";

interface SavedStateRowsProps {
  readonly study: Study;
  readonly onRestore: (stateId: string) => void;
  /** Inside the study, offers to overwrite a state with the current work. */
  readonly onUpdate?: (state: StateManifest) => void;
  readonly onChange?: StateChangeListener;
}

/** A study's saved states, each under a divider, with a menu to rename, share and delete it. */
export function SavedStateRows({
  study,
  onRestore,
  onUpdate,
  onChange,
}: SavedStateRowsProps): ReactElement | null {
  const { listing, reloadListing } = useStateListing(study.id);
  const [menuState, setMenuState] = useState<StateManifest | null>(null);

  if (listing === "loading") return null;
  if (listing === "failed") {
    return (
      <ListRow
        icon={TriangleAlert}
        title="Saved states could not be read"
        subtitle="Tap to try again."
        onPress={reloadListing}
      />
    );
  }
  if (listing.states.length + listing.unreadableStates.length === 0) return null;
  return (
    <View>
      {listing.states.map((state) => (
        <Fragment key={state.id}>
          <Divider />
          <View style={styles.row}>
            <View style={styles.summary}>
              <ListRow
                icon={Bookmark}
                title={state.name}
                subtitle={describeState(state)}
                onPress={() => onRestore(state.id)}
              />
            </View>
            <IconButton
              icon={Ellipsis}
              iconSize={20}
              color="textSecondary"
              label={`Options for ${state.name}`}
              onPress={() => setMenuState(state)}
            />
          </View>
        </Fragment>
      ))}
      {listing.unreadableStates.map((state) => (
        <Fragment key={state.id}>
          <Divider />
          <UnreadableStateRow studyId={study.id} state={state} onDeleted={reloadListing} />
        </Fragment>
      ))}
      {menuState && (
        <StateMenu
          study={study}
          state={menuState}
          onUpdate={onUpdate}
          onChange={(stateId, name) => {
            reloadListing();
            onChange?.(stateId, name);
          }}
          onClose={() => setMenuState(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.sm },
  summary: { flex: 1 },
});
