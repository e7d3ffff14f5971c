import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactElement } from "react";
import { IconButton } from "@/components/icon-button";
import { ListRow } from "@/components/list-row";
import type { UnreadableState } from "@/core/study/states/state-repository";
import { DeleteStateDialog } from "./delete-state-dialog";
import { UNREADABLE_STATE_MESSAGES } from "./state-text";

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
        icon={TriangleAlert}
        title="State can’t be opened"
        subtitle={UNREADABLE_STATE_MESSAGES[state.reason]}
        trailing={
          state.reason === "damaged" && (
            <IconButton
              icon={Trash}
              iconSize={20}
              color="danger"
              label="Delete damaged state"
              onPress={() => setIsConfirming(true)}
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
