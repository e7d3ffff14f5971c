import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { ListRow } from "@/components/list-row";
import type { UnreadableState } from "@/core/study/states/state-repository";
import { SPACING } from "@/theme/tokens";
import { DeleteStateDialog } from "./delete-state-dialog";

const TEXTS: Record<UnreadableState["reason"], { title: string; subtitle: string }> = {
  damaged: { title: "Damaged state", subtitle: "It can’t be opened. The study is not affected." },
  "newer-version": {
    title: "State from a newer version",
    subtitle: "Update Lamina to open it. It has not been changed.",
  },
};

interface UnreadableStateRowProps {
  readonly studyId: string;
  readonly state: UnreadableState;
  readonly onDeleted: () => void;
}

/** A damaged state can be deleted. One from a newer version cannot, since an update opens it. */
export function UnreadableStateRow({
  studyId,
  state,
  onDeleted,
}: UnreadableStateRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        {...TEXTS[state.reason]}
        leading={<Icon icon={TriangleAlert} color="warning" />}
        trailing={
          state.reason === "damaged" && (
            <IconButton
              icon={Trash}
              iconSize={20}
              color="danger"
              label="Delete damaged state"
              onPress={() => setIsConfirming(true)}
              style={styles.deleteButton}
            />
          )
        }
      />
      {isConfirming && (
        <DeleteStateDialog
          title="Delete this damaged state?"
          studyId={studyId}
          stateId={state.id}
          onDeleted={onDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginRight: -SPACING.sm },
});
