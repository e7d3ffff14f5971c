import { useState, type ReactElement } from "react";
import { Dialog } from "./dialog";
import { DiscardTextDialog } from "./discard-text-dialog";
import { TextField } from "./text-field";

export const MAX_NAME_LENGTH = 80;
const MAX_NOTE_LENGTH = 4000;

interface PromptDialogProps {
  readonly title: string;
  readonly message?: string;
  readonly fieldLabel: string;
  readonly initialText?: string;
  readonly submitLabel?: string;
  readonly isMultiline?: boolean;
  readonly isEmptyAllowed?: boolean;
  readonly isBusy?: boolean;
  readonly errorMessage?: string;
  /** Receives the trimmed text. The caller closes the dialog. */
  readonly onSubmit: (text: string) => void;
  readonly onClose: () => void;
}

/** Asks for a name or a note. Closing it with an edited note asks first. */
export function PromptDialog({
  title,
  message,
  fieldLabel,
  initialText = "",
  submitLabel = "Save",
  isMultiline = false,
  isEmptyAllowed = false,
  isBusy = false,
  errorMessage,
  onSubmit,
  onClose,
}: PromptDialogProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasEditedNote = isMultiline && text.trim() !== initialText.trim();
  const canSubmit = !isBusy && (isEmptyAllowed || text.trim() !== "");
  const submitText = (): void => {
    if (canSubmit) onSubmit(text.trim());
  };
  return (
    <Dialog
      title={title}
      message={message}
      onClose={hasEditedNote ? () => setIsConfirmingDiscard(true) : onClose}
      actions={[{ label: submitLabel, isDisabled: !canSubmit, isBusy, onPress: submitText }]}
    >
      <TextField
        label={fieldLabel}
        defaultValue={initialText}
        onChangeText={setText}
        onSubmitEditing={isMultiline ? undefined : submitText}
        multiline={isMultiline}
        maxLength={isMultiline ? MAX_NOTE_LENGTH : MAX_NAME_LENGTH}
        errorMessage={errorMessage}
        selectTextOnFocus={!isMultiline}
        autoFocus
      />
      {isConfirmingDiscard && (
        <DiscardTextDialog
          title="Discard what you typed?"
          onDiscard={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Dialog>
  );
}
