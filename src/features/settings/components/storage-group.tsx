import { useFocusEffect } from "@react-navigation/native";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Library from "lucide-react-native/icons/library";
import { useCallback, useState, type ReactElement } from "react";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { useServices } from "@/components/services-context";
import { formatByteCount } from "@/core/format/quantities";
import { measureDirectory } from "@/core/study/library/storage-usage";

const PENDING_TEXT = "Calculating…";

function describeByteCount(byteCount: Promise<number>): Promise<string> {
  return byteCount.then(formatByteCount, () => "Unavailable");
}

export function StorageGroup(): ReactElement {
  const { files } = useServices();
  const [usedText, setUsedText] = useState(PENDING_TEXT);
  const [freeText, setFreeText] = useState(PENDING_TEXT);

  useFocusEffect(
    useCallback(() => {
      void describeByteCount(measureDirectory(files, files.dataDirectory)).then(setUsedText);
      void describeByteCount(files.getFreeByteCount()).then(setFreeText);
    }, [files]),
  );

  return (
    <ListGroup
      title="Storage"
      footnote="To free space, remove a study in the Library. Its source files are never deleted."
    >
      <ListRow icon={Library} title="Studies and states" value={usedText} />
      <ListRow icon={HardDrive} title="Free on this device" value={freeText} />
    </ListGroup>
  );
}
