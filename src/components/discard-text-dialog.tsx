import type { ReactElement } from "react";
import { Dialog } from "./dialog";

interface DiscardTextDialogProps {
  readonly title: string;
  readonly onDiscard: () => void;
  readonly onClose: () => void;
}

/** Asks before typed text is lost. */
export function DiscardTextDialog({
  title,
  onDiscard,
  onClose,
}: DiscardTextDialogProps): ReactElement {
  return (
    <Dialog
      title={title}
      actions={[{ label: "Discard", variant: "danger", onPress: onDiscard }]}
      closeLabel="Keep writing"
      onClose={onClose}
    />
  );
}
