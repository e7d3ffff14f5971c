import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { shallow } from "zustand/shallow";
import { Button } from "@/components/button";
import { Chip } from "@/components/chip";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { Sheet } from "@/components/sheet";
import { TextField } from "@/components/text-field";
import type { CanalTrace } from "@/core/study/records/endo";
import { removeRecord } from "@/core/study/review-document";
import { SPACING } from "@/theme/tokens";
import { useSession } from "@/workspace/session/session-context";
import { useUndoableEdit } from "@/workspace/session/use-undoable-edit";
import { CANAL_NAMES } from "../domain/canal-names";
import { saveTrace } from "../store/endo-store";
import { NoteField } from "./note-field";

const MAX_NAME_LENGTH = 40;

interface TraceDetailsSheetProps {
  readonly trace: CanalTrace;
  readonly onClose: () => void;
}

/** Every way of closing it keeps what was typed. An empty name keeps the previous one. */
export function TraceDetailsSheet({ trace, onClose }: TraceDetailsSheetProps): ReactElement {
  const session = useSession();
  const editWithUndo = useUndoableEdit();
  const [name, setName] = useState(trace.name);
  const [note, setNote] = useState(trace.note);

  const saveAndClose = (): void => {
    const editedTrace = { ...trace, name: name.trim() || trace.name, note: note.trim() };
    if (!shallow(editedTrace, trace)) saveTrace(session, editedTrace);
    onClose();
  };
  const deleteTrace = (): void => {
    saveAndClose();
    editWithUndo("Trace deleted", (document) => removeRecord(document, "canalTraces", trace.id));
  };

  return (
    <Sheet
      title="Canal trace"
      onClose={saveAndClose}
      footer={<Button label="Done" onPress={saveAndClose} />}
    >
      <TextField
        label="Name"
        placeholder={trace.name}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <View role="radiogroup" aria-label="Common canal names" style={styles.names}>
        {CANAL_NAMES.map((canalName) => (
          <Chip
            key={canalName}
            role="radio"
            label={canalName}
            isSelected={canalName === name}
            onPress={() => setName(canalName)}
          />
        ))}
      </View>
      <NoteField note={note} onChange={setNote} />
      <ListGroup>
        <ListRow title="Delete trace" icon={Trash} isDestructive onPress={deleteTrace} />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
