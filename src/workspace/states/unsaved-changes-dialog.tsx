import type { ReactElement } from "react";
import { Dialog } from "@/components/dialog";
import { quoteName } from "@/core/format/names";
import { SaveFormFields } from "./save-form-fields";
import { useSaveForm } from "./use-save-form";

interface UnsavedChangesDialogProps {
  readonly title: string;
  /** The state that is restored next. Save never overwrites it. */
  readonly restoredStateId?: string;
  readonly onSaved: () => void;
  readonly onDiscard: () => void;
  readonly onCancel: () => void;
}

export function UnsavedChangesDialog({
  title,
  restoredStateId,
  onSaved,
  onDiscard,
  onCancel,
}: UnsavedChangesDialogProps): ReactElement {
  const form = useSaveForm(onSaved);
  const updatedState = form.currentState?.id === restoredStateId ? null : form.currentState;
  const isBusy = form.jobState.status === "running";
  return (
    <Dialog
      title={title}
      message={
        updatedState
          ? `You have unsaved changes. Saving updates ${quoteName(updatedState.name)}.`
          : "You have unsaved changes."
      }
      actions={[
        { label: "Save", isBusy, onPress: () => form.requestSave(updatedState) },
        { label: "Discard", variant: "danger", isDisabled: isBusy, onPress: onDiscard },
      ]}
      onClose={onCancel}
    >
      <SaveFormFields form={form} hasNameField={!updatedState} />
    </Dialog>
  );
}
