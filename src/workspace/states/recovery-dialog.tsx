import type { ReactElement } from "react";
import { Banner } from "@/components/banner";
import { Dialog } from "@/components/dialog";
import { useServices } from "@/components/services-context";
import { useAppNavigation } from "@/components/use-app-navigation";
import { useJob } from "@/components/use-job";
import { removeDraft } from "@/core/study/states/recovery-draft";
import { useSession } from "@/workspace/session/session-context";
import { recoverSession } from "./session-states";
import { describeRestoreError } from "./state-text";

interface RecoveryDialogProps {
  readonly onRecovered: () => void;
  readonly onDiscarded: () => void;
}

export function RecoveryDialog({ onRecovered, onDiscarded }: RecoveryDialogProps): ReactElement {
  const services = useServices();
  const session = useSession();
  const navigation = useAppNavigation();
  const { state, start } = useJob();
  const isBusy = state.status === "running";
  return (
    <Dialog
      title="Recover unsaved work?"
      message="This study was closed with changes that were not saved. Lamina kept a copy of them."
      actions={[
        {
          label: "Recover",
          isBusy,
          onPress: () => start(() => recoverSession(services, session).then(onRecovered)),
        },
        {
          label: "Discard",
          variant: "danger",
          isDisabled: isBusy,
          onPress: () => start(() => removeDraft(services.files, session.study).then(onDiscarded)),
        },
      ]}
      closeLabel="Decide later"
      onClose={() => navigation.goBack()}
    >
      {state.status === "failed" && (
        <Banner tone="danger" message={describeRestoreError(state.error)} />
      )}
    </Dialog>
  );
}
