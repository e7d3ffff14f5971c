import FileArchive from "lucide-react-native/icons/file-archive";
import FolderOpen from "lucide-react-native/icons/folder-open";
import type { ReactElement } from "react";
import { ListGroup } from "./list-group";
import { ListRow } from "./list-row";
import { Sheet } from "./sheet";

interface SourceSheetProps {
  readonly onPickDirectory: () => void;
  readonly onPickFiles: () => void;
  readonly onClose: () => void;
}

/** The system picks either files or a directory, so this asks which. */
export function SourceSheet({
  onPickDirectory,
  onPickFiles,
  onClose,
}: SourceSheetProps): ReactElement {
  return (
    <Sheet title="Where is the scan?" onClose={onClose}>
      <ListGroup footnote="Lamina makes its own copy. Your files are never changed or uploaded.">
        <ListRow
          icon={FolderOpen}
          title="Choose a folder"
          subtitle="A scan folder, or a whole disc or drive"
          hasChevron
          onPress={onPickDirectory}
        />
        <ListRow
          icon={FileArchive}
          title="Choose files"
          subtitle="A ZIP from the imaging center, or DICOM files"
          hasChevron
          onPress={onPickFiles}
        />
      </ListGroup>
    </Sheet>
  );
}
