import Download from "lucide-react-native/icons/download";
import Pencil from "lucide-react-native/icons/pencil";
import Save from "lucide-react-native/icons/save";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { Banner } from "@/components/banner";
import { Dialog } from "@/components/dialog";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { PromptDialog } from "@/components/prompt-dialog";
import { useServices } from "@/components/services-context";
import { Sheet } from "@/components/sheet";
import { useJob } from "@/components/use-job";
import { quoteName } from "@/core/format/names";
import type { ShareService } from "@/core/services";
import type { Study } from "@/core/study/records/study";
import { exportStateArchive } from "@/core/study/states/state-archive";
import type { StateManifest } from "@/core/study/states/state-files";
import { renameState } from "@/core/study/states/state-repository";
import { DeleteStateDialog } from "./delete-state-dialog";
import { STATE_ACTION_FAILURE_MESSAGE } from "./state-text";

/** `name` is the state's new name, or null when the state was deleted. */
export type StateChangeListener = (stateId: string, name: string | null) => void;

interface StateMenuProps {
  readonly study: Study;
  readonly state: StateManifest;
  readonly onUpdate?: (state: StateManifest) => void;
  readonly onChange: StateChangeListener;
  readonly onClose: () => void;
}

export function StateMenu({
  study,
  state,
  onUpdate,
  onChange,
  onClose,
}: StateMenuProps): ReactElement {
  const services = useServices();
  const job = useJob();
  const [step, setStep] = useState<"menu" | "update" | "rename" | "delete">("menu");
  const isBusy = job.state.status === "running";
  const errorMessage = job.state.status === "failed" ? STATE_ACTION_FAILURE_MESSAGE : undefined;

  const submitName = (name: string): Promise<void> =>
    job.start(async () => {
      await renameState(services.files, study.id, { id: state.id, name });
      onChange(state.id, name);
      onClose();
    });

  const sendFile = (method: keyof ShareService): Promise<void> =>
    job.start(async () => {
      await services.share[method](await exportStateArchive(services, study.id, state.id));
      onClose();
    });

  switch (step) {
    case "update":
      return (
        <Dialog
          title={`Update ${quoteName(state.name)}?`}
          message="What it holds now is replaced with your current views and work."
          actions={[
            {
              label: "Update state",
              onPress: () => {
                onClose();
                onUpdate?.(state);
              },
            },
          ]}
          onClose={onClose}
        />
      );
    case "rename":
      return (
        <PromptDialog
          title="Rename state"
          fieldLabel="State name"
          initialText={state.name}
          submitLabel="Rename"
          isBusy={isBusy}
          errorMessage={errorMessage}
          onSubmit={submitName}
          onClose={onClose}
        />
      );
    case "delete":
      return (
        <DeleteStateDialog
          title={`Delete ${quoteName(state.name)}?`}
          studyId={study.id}
          stateId={state.id}
          onDeleted={() => onChange(state.id, null)}
          onClose={onClose}
        />
      );
    case "menu":
      return (
        <Sheet title={state.name} onClose={onClose}>
          {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
          <ListGroup footnote="A state file holds no images. It opens on any device that has the same study.">
            {onUpdate && (
              <ListRow
                icon={Save}
                title="Update with current work"
                onPress={() => setStep("update")}
              />
            )}
            <ListRow icon={Pencil} title="Rename" onPress={() => setStep("rename")} />
            <ListRow
              icon={Share}
              title="Share as a file"
              isDisabled={isBusy}
              onPress={() => sendFile("shareFile")}
            />
            <ListRow
              icon={Download}
              title="Save as a file"
              isDisabled={isBusy}
              onPress={() => sendFile("saveFile")}
            />
            <ListRow icon={Trash} title="Delete" isDestructive onPress={() => setStep("delete")} />
          </ListGroup>
        </Sheet>
      );
  }
}
