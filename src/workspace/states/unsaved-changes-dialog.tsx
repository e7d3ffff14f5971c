import type { ReactElement } from "react";
import { Dialog } from "@/components/dialog";
import { SaveFormFields } from "./save-form-fields";
import { useSaveForm } from "./use-save-form";

interface UnsavedChangesDialogProps {
  readonly title: string;
  readonly onSaved: () => void;
  readonly onDiscard: () => void;
  readonly onCancel: () => void;
}

export function UnsavedChangesDialog({
  title,
  onSaved,
  onDiscard,
  onCancel,
}: UnsavedChangesDialogProps): ReactElement {
  const form = useSaveForm(onSaved);
  const { currentState } = form;
  const isBusy = form.jobState.status === "running";
  return (
    <Dialog
      title={title}
      message={
        currentState
          ? `You have unsaved changes. Saving updates “${currentState.name}”.`
          : "You have unsaved changes."
      }
      actions={[
        { label: "Save", isBusy, onPress: () => form.requestSave(currentState) },
        { label: "Discard", variant: "danger", isDisabled: isBusy, onPress: onDiscard },
      ]}
      onClose={onCancel}
    >
      <SaveFormFields form={form} hasNameField={!currentState} />
    </Dialog>
  );
}
