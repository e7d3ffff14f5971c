import Eraser from "lucide-react-native/icons/eraser";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { shallow } from "zustand/shallow";
import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { SegmentedControl } from "@/components/segmented-control";
import { Sheet } from "@/components/sheet";
import { TextField } from "@/components/text-field";
import type { EndoTooth } from "@/core/study/records/endo";
import { useSession } from "@/workspace/session/session-context";
import { useUndoableEdit } from "@/workspace/session/use-undoable-edit";
import { removeToothMasks } from "../domain/mask-review";
import { removeTooth, saveTooth } from "../domain/tooth-edits";
import { completeQuadrant, hasNumberConflict } from "../domain/tooth-number";
import { useMaskStatus } from "../hooks/use-tooth-records";
import { NoteField } from "./note-field";

const MAX_TOOTH_NUMBER_LENGTH = 4;
const JAWS = [
  { value: "upper", label: "Upper" },
  { value: "lower", label: "Lower" },
] as const;
const SIDES = [
  { value: "right", label: "Patient’s right" },
  { value: "left", label: "Patient’s left" },
] as const;

interface ToothDetailsSheetProps {
  readonly tooth: EndoTooth;
  readonly onClose: () => void;
}

/** Every way of closing it keeps what was typed. */
export function ToothDetailsSheet({ tooth, onClose }: ToothDetailsSheetProps): ReactElement {
  const { editDocument } = useSession();
  const editWithUndo = useUndoableEdit();
  const hasMasks = useMaskStatus(tooth) !== undefined;
  const [changes, setChanges] = useState<Partial<EndoTooth>>({});
  const draft = completeQuadrant({ ...tooth, ...changes });

  const saveAndClose = (): void => {
    const editedTooth = {
      ...draft,
      toothNumber: draft.toothNumber.trim(),
      note: draft.note.trim(),
    };
    if (!shallow(editedTooth, tooth)) editDocument((document) => saveTooth(document, editedTooth));
    onClose();
  };
  const removeMasks = (): void => {
    saveAndClose();
    editWithUndo("Masks removed", (document) => removeToothMasks(document, tooth));
  };
  const deleteTooth = (): void => {
    saveAndClose();
    editWithUndo("Tooth deleted", (document) => removeTooth(document, tooth));
  };

  return (
    <Sheet
      title="Tooth details"
      onClose={saveAndClose}
      footer={<Button label="Done" onPress={saveAndClose} />}
    >
      <TextField
        label="Tooth number (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_TOOTH_NUMBER_LENGTH}
        value={draft.toothNumber}
        onChangeText={(toothNumber) => setChanges({ ...changes, toothNumber })}
      />
      {hasNumberConflict(draft) && (
        <Banner
          tone="warning"
          message="This number belongs to another jaw or side. Check it against the scan."
        />
      )}
      <NoteField note={draft.note} onChange={(note) => setChanges({ ...changes, note })} />
      <SegmentedControl
        label="Jaw"
        options={JAWS}
        value={draft.jaw ?? null}
        onChange={(jaw) => setChanges({ ...changes, jaw })}
      />
      <SegmentedControl
        label="Side"
        options={SIDES}
        value={draft.side ?? null}
        onChange={(side) => setChanges({ ...changes, side })}
      />
      <AppText variant="caption" color="textSecondary">
        The jaw and side set the mesial and buccal labels. Check them against the scan.
      </AppText>
      <ListGroup>
        {hasMasks && (
          <ListRow title="Remove masks" icon={Eraser} isDestructive onPress={removeMasks} />
        )}
        <ListRow title="Delete tooth" icon={Trash} isDestructive onPress={deleteTooth} />
      </ListGroup>
    </Sheet>
  );
}
