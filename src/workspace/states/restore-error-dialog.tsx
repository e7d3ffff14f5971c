import type { ReactElement } from "react";
import { Dialog } from "@/components/dialog";
import { describeRestoreError } from "./state-text";

interface RestoreErrorDialogProps {
  readonly error: unknown;
  readonly onClose: () => void;
}

export function RestoreErrorDialog({ error, onClose }: RestoreErrorDialogProps): ReactElement {
  return (
    <Dialog
      title="Can’t open this state"
      message={describeRestoreError(error)}
      closeLabel="OK"
      onClose={onClose}
    />
  );
}
