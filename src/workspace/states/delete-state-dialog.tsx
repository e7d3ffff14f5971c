import type { ReactElement } from "react";
import { Banner } from "@/components/banner";
import { Dialog } from "@/components/dialog";
import { useServices } from "@/components/services-context";
import { useJob } from "@/components/use-job";
import { removeState } from "@/core/study/states/state-repository";
import { STATE_ACTION_FAILURE_MESSAGE } from "./state-text";

interface DeleteStateDialogProps {
  readonly title: string;
  readonly studyId: string;
  readonly stateId: string;
  readonly onDeleted: () => void;
  readonly onClose: () => void;
}

export function DeleteStateDialog({
  title,
  studyId,
  stateId,
  onDeleted,
  onClose,
}: DeleteStateDialogProps): ReactElement {
  const { files } = useServices();
  const { state, start } = useJob();
  const isBusy = state.status === "running";

  const deleteState = (): Promise<void> =>
    start(async () => {
      await removeState(files, studyId, stateId);
      onDeleted();
      onClose();
    });

  return (
    <Dialog
      title={title}
      message="Its measurements, arches and segments are deleted for good. The study stays."
      actions={[{ label: "Delete state", variant: "danger", isBusy, onPress: deleteState }]}
      onClose={onClose}
    >
      {state.status === "failed" && <Banner tone="danger" message={STATE_ACTION_FAILURE_MESSAGE} />}
    </Dialog>
  );
}
