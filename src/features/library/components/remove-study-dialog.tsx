import type { ReactElement } from "react";
import { Banner } from "@/components/banner";
import { Dialog } from "@/components/dialog";
import { useServices } from "@/components/services-context";
import { useJob } from "@/components/use-job";
import { quoteName } from "@/core/format/names";
import { releaseUnusedSources } from "@/core/study/library/source-grants";
import { removeStudy } from "@/core/study/library/study-repository";
import type { StudyAction } from "../domain/study-action";

interface RemoveStudyDialogProps {
  readonly study: StudyAction["study"];
  readonly onRemoved: () => void;
  readonly onClose: () => void;
}

export function RemoveStudyDialog({
  study,
  onRemoved,
  onClose,
}: RemoveStudyDialogProps): ReactElement {
  const services = useServices();
  const { state, start } = useJob();

  function confirmRemoval(): void {
    void start(async () => {
      await removeStudy(services.files, study.id);
      onRemoved();
      await releaseUnusedSources(services, study.sources);
    });
  }

  const isBusy = state.status === "running";
  return (
    <Dialog
      title={`Remove ${quoteName(study.label)}?`}
      message="Lamina’s copy and its saved states will be deleted. The original files are not touched."
      actions={[{ label: "Remove", variant: "danger", isBusy, onPress: confirmRemoval }]}
      onClose={onClose}
    >
      {state.status === "failed" && (
        <Banner tone="danger" message="The study couldn’t be removed. Try again." />
      )}
    </Dialog>
  );
}
