import type { ReactElement } from "react";
import { PromptDialog } from "@/components/prompt-dialog";
import { useServices } from "@/components/services-context";
import { useJob } from "@/components/use-job";
import { saveStudy } from "@/core/study/library/study-repository";
import type { Study } from "@/core/study/records/study";

interface RenameStudyDialogProps {
  readonly study: Study;
  readonly onRenamed: () => void;
  readonly onClose: () => void;
}

const FAILURE_MESSAGE = "The name couldn’t be saved. Free up some storage and try again.";

export function RenameStudyDialog({
  study,
  onRenamed,
  onClose,
}: RenameStudyDialogProps): ReactElement {
  const { files } = useServices();
  const { state, start } = useJob();
  return (
    <PromptDialog
      title="Rename study"
      message="This name is stored on the device and appears in exports."
      fieldLabel="Study name"
      initialText={study.label}
      isBusy={state.status === "running"}
      errorMessage={state.status === "failed" ? FAILURE_MESSAGE : undefined}
      onSubmit={(label) => void start(() => saveStudy(files, { ...study, label }).then(onRenamed))}
      onClose={onClose}
    />
  );
}
