import type { ReactElement } from "react";
import { TextField } from "@/components/text-field";

const MAX_NOTE_LENGTH = 2000;

interface NoteFieldProps {
  readonly note: string;
  readonly onChange: (note: string) => void;
}

export function NoteField({ note, onChange }: NoteFieldProps): ReactElement {
  return (
    <TextField
      label="Note"
      multiline
      maxLength={MAX_NOTE_LENGTH}
      value={note}
      onChangeText={onChange}
    />
  );
}
