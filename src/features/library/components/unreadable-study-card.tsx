import FileX from "lucide-react-native/icons/file-x";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import type { UnreadableStudy } from "@/core/study/library/study-repository";
import { SPACING } from "@/theme/tokens";
import type { StudyHandlers } from "./study-card";

interface UnreadableStudyCardProps extends Pick<StudyHandlers, "onAction"> {
  readonly study: UnreadableStudy;
}

const TEXTS: Record<UnreadableStudy["reason"], { title: string; subtitle: string }> = {
  damaged: {
    title: "Damaged study",
    subtitle: "Its record can’t be read. Open the scan again to get its saved states back.",
  },
  "newer-version": {
    title: "Study from a newer version",
    subtitle: "Update Lamina to open it. It has not been changed.",
  },
};

export function UnreadableStudyCard({ study, onAction }: UnreadableStudyCardProps): ReactElement {
  const { title, subtitle } = TEXTS[study.reason];
  const requestRemoval = (): void =>
    onAction({ kind: "remove", study: { id: study.id, label: title, sources: [] } });
  return (
    <ListGroup>
      <ListRow
        leading={<Icon icon={FileX} color="warning" />}
        title={title}
        subtitle={subtitle}
        trailing={
          <IconButton
            icon={Trash}
            label={`Remove ${title.toLowerCase()}`}
            color="danger"
            iconSize={20}
            onPress={requestRemoval}
            style={styles.removeButton}
          />
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -SPACING.sm },
});
