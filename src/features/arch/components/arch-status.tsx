import Check from "lucide-react-native/icons/check";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import type { Arch } from "@/core/study/records/arch";
import { removeRecord } from "@/core/study/review-document";
import { useColors } from "@/theme/color-scheme";
import { SPACING } from "@/theme/tokens";
import { useSession } from "@/workspace/session/session-context";
import { useUndoableEdit } from "@/workspace/session/use-undoable-edit";
import { saveArch } from "../domain/arch-edits";
import { useArchView } from "../hooks/use-arch";

interface ArchStatusProps {
  readonly arch: Arch;
  /** For the narrow space under the axial pane. */
  readonly isStacked?: boolean;
}

function ProposedStatus({ arch, isStacked }: ArchStatusProps): ReactElement {
  const { editDocument } = useSession();
  const isAdjustable = useArchView("mode") === "navigate";
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <View style={[styles.row, !isStacked && styles.fill]}>
        <Badge label="Proposed" tone="warning" />
        {isStacked && isAdjustable && (
          <AppText
            variant="caption"
            color="textSecondary"
            isCompact
            numberOfLines={2}
            style={styles.hint}
          >
            Drag to adjust
          </AppText>
        )}
      </View>
      <Button
        label="Accept arch"
        icon={Check}
        size="medium"
        isCompact
        onPress={() =>
          editDocument((document) => saveArch(document, { ...arch, isProposed: false }))
        }
        style={isStacked && styles.narrowButton}
      />
    </View>
  );
}

function AcceptedStatus({ arch }: ArchStatusProps): ReactElement {
  const editUndoably = useUndoableEdit();
  const hasProposal = useArchView("proposals")?.some(({ jaw }) => jaw === arch.jaw);
  const removeArch = (): void =>
    editUndoably(hasProposal ? "Arch reset to the proposal" : "Arch deleted", (document) =>
      removeRecord(document, "arches", arch.id),
    );
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <Badge label={arch.source === "auto" ? "Accepted" : "Drawn"} tone="success" icon={Check} />
      </View>
      <IconButton
        icon={hasProposal ? RotateCcw : Trash}
        iconSize={18}
        color="textSecondary"
        label={hasProposal ? "Reset to the proposal" : "Delete arch"}
        onPress={removeArch}
      />
    </View>
  );
}

export function ArchStatus(props: ArchStatusProps): ReactElement {
  const colors = useColors();
  return (
    <View style={props.isStacked && [styles.card, { backgroundColor: colors.background }]}>
      {props.arch.isProposed ? <ProposedStatus {...props} /> : <AcceptedStatus {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 1, paddingHorizontal: SPACING.sm },
  stack: { gap: SPACING.xs + 2, paddingVertical: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  fill: { flex: 1 },
  hint: { flex: 1, lineHeight: 14 },
  narrowButton: { paddingHorizontal: SPACING.sm },
});
