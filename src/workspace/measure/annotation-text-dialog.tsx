import type { ReactElement } from "react";
import { PromptDialog } from "@/components/prompt-dialog";
import type { Annotation } from "@/core/study/records/annotation";
import { useSession } from "@/workspace/session/session-context";
import { promptForText, saveAnnotation, setDraft } from "./measure-store";

export function AnnotationTextDialog({
  annotation,
}: {
  readonly annotation: Annotation;
}): ReactElement {
  const session = useSession();
  const isNote = annotation.kind === "note";
  const closeDialog = (): void => {
    promptForText(session, null);
    setDraft(session, null);
  };
  const saveText = (text: string): void => {
    if (text !== annotation.text) saveAnnotation(session, { ...annotation, text });
    closeDialog();
  };
  return (
    <PromptDialog
      title={isNote ? "Note" : "Rename measurement"}
      fieldLabel={isNote ? "Text" : "Name"}
      initialText={annotation.text}
      isMultiline={isNote}
      isEmptyAllowed={!isNote}
      onSubmit={saveText}
      onClose={closeDialog}
    />
  );
}
