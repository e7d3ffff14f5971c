import type { ReactElement } from "react";
import { Banner } from "@/components/banner";
import { Dialog } from "@/components/dialog";
import { MAX_NAME_LENGTH } from "@/components/prompt-dialog";
import { TextField } from "@/components/text-field";
import { formatCount } from "@/core/format/quantities";
import { hasCanalWarnings } from "@/core/study/states/accepted-work";
import { useStudyStore } from "@/workspace/session/session-context";
import { describeSaveError } from "./state-text";
import type { SaveForm } from "./use-save-form";

interface SaveFormFieldsProps {
  readonly form: SaveForm;
  readonly hasNameField: boolean;
}

/** The parts of a save that the sheet and the unsaved-changes dialog share. */
export function SaveFormFields({ form, hasNameField }: SaveFormFieldsProps): ReactElement {
  const isCanalIncomplete = useStudyStore(({ document }) => hasCanalWarnings(document));
  return (
    <>
      {form.jobState.status === "failed" && (
        <Banner tone="danger" message={describeSaveError(form.jobState.error)} />
      )}
      {hasNameField && (
        <TextField
          label="Name of the new state"
          placeholder={form.defaultName}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
          value={form.name}
          onChangeText={form.setName}
          onSubmitEditing={() => form.requestSave(null)}
        />
      )}
      {form.isAskingAboutUnaccepted && (
        <Dialog
          title={`${formatCount(form.unacceptedCount, "segment is", "segments are")} not accepted`}
          message="A state stores only accepted segments. Proposals and brush edits that you have not accepted are left out."
          actions={[
            { label: "Accept and save", onPress: () => form.resolveUnaccepted("accept") },
            {
              label: "Save without them",
              variant: "secondary",
              onPress: () => form.resolveUnaccepted("omit"),
            },
          ]}
          onClose={() => form.resolveUnaccepted("cancel")}
        >
          {isCanalIncomplete && (
            <Banner
              tone="warning"
              message="A canal stops early or is bridged. Accepting removes that warning, so check it in Segments first."
            />
          )}
        </Dialog>
      )}
    </>
  );
}
