import FolderSync from "lucide-react-native/icons/folder-sync";
import Info from "lucide-react-native/icons/info";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { Sheet } from "@/components/sheet";
import type { Study } from "@/core/study/records/study";
import { OpenStateFileRow } from "@/workspace/states/open-state-file-row";
import { useNeedsSource } from "../hooks/use-needs-source";
import type { StudyHandlers } from "./study-card";

interface StudyMenuSheetProps extends StudyHandlers {
  readonly study: Study;
  readonly onReselectSource: () => void;
  readonly onClose: () => void;
}

export function StudyMenuSheet({
  study,
  onOpen,
  onAction,
  onReselectSource,
  onClose,
}: StudyMenuSheetProps): ReactElement {
  const needsSource = useNeedsSource(study);
  return (
    <Sheet title={study.label} onClose={onClose}>
      <ListGroup>
        {needsSource && (
          <ListRow
            icon={FolderSync}
            title="Reselect source"
            subtitle="Show Lamina where the original scan is"
            onPress={onReselectSource}
          />
        )}
        <ListRow
          icon={Info}
          title="Study details"
          onPress={() => onAction({ kind: "details", study })}
        />
        <ListRow icon={Pencil} title="Rename" onPress={() => onAction({ kind: "rename", study })} />
        <OpenStateFileRow study={study} onImported={(stateId) => onOpen(study, stateId)} />
        <ListRow
          icon={Trash}
          title="Remove from Library"
          isDestructive
          onPress={() => onAction({ kind: "remove", study })}
        />
      </ListGroup>
    </Sheet>
  );
}
