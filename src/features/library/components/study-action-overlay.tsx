import type { ReactElement } from "react";
import { Dialog } from "@/components/dialog";
import type { Study } from "@/core/study/records/study";
import type { StudyAction } from "../domain/study-action";
import { RemoveStudyDialog } from "./remove-study-dialog";
import { RenameStudyDialog } from "./rename-study-dialog";
import type { StudyHandlers } from "./study-card";
import { StudyDetailsSheet } from "./study-details-sheet";
import { StudyMenuSheet } from "./study-menu-sheet";

interface StudyActionOverlayProps extends StudyHandlers {
  readonly action: StudyAction;
  readonly onReselectSource: (study: Study) => void;
  /** Called after a study was renamed or removed. */
  readonly onChanged: () => void;
  readonly onClose: () => void;
}

export function StudyActionOverlay({
  action: { kind, study },
  onOpen,
  onAction,
  onReselectSource,
  onChanged,
  onClose,
}: StudyActionOverlayProps): ReactElement {
  if (kind === "remove") {
    return <RemoveStudyDialog study={study} onRemoved={onChanged} onClose={onClose} />;
  }
  const sheetProps = { study, onClose, onReselectSource: () => onReselectSource(study) };
  switch (kind) {
    case "menu":
      return <StudyMenuSheet {...sheetProps} onOpen={onOpen} onAction={onAction} />;
    case "details":
      return <StudyDetailsSheet {...sheetProps} />;
    case "rename":
      return <RenameStudyDialog study={study} onRenamed={onChanged} onClose={onClose} />;
    case "damaged-copy":
      return (
        <Dialog
          title="This study needs its source"
          message="Lamina’s copy of the scan is missing or damaged. Your saved states are safe. Choose the original scan to restore it."
          actions={[{ label: "Reselect source", onPress: sheetProps.onReselectSource }]}
          onClose={onClose}
        />
      );
  }
}
