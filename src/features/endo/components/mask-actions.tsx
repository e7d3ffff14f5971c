import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { getFocusMm } from "@/core/endo/tooth-planes";
import { listToothSegments } from "@/core/endo/tooth-records";
import type { EndoTooth } from "@/core/study/records/endo";
import { SPACING } from "@/theme/tokens";
import { STATUS_BADGES } from "@/workspace/segments/status-badges";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { useUndoableEdit } from "@/workspace/session/use-undoable-edit";
import { SegmentExportButton } from "@/workspace/stl-export/segment-export-button";
import { acceptToothMasks, areToothMasksEmpty, discardToothMasks } from "../domain/mask-review";
import { useMaskStatus } from "../hooks/use-tooth-records";

function ExportButton({ tooth }: { readonly tooth: EndoTooth }): ReactElement {
  const segments = useStudyStore(useShallow(({ document }) => listToothSegments(document, tooth)));
  return <SegmentExportButton segments={segments} style={styles.action} />;
}

function ReviewButtons({ tooth }: { readonly tooth: EndoTooth }): ReactElement {
  const { editDocument } = useSession();
  const editWithUndo = useUndoableEdit();
  const isEmpty = useStudyStore(({ document }) => areToothMasksEmpty(document, tooth));
  const discardMessage =
    useMaskStatus(tooth) === "proposed" ? "Proposal discarded" : "Edits discarded";
  return (
    <>
      <Button
        label="Discard"
        variant="secondary"
        size="medium"
        isCompact
        onPress={() =>
          editWithUndo(discardMessage, (document) => discardToothMasks(document, tooth))
        }
        style={styles.action}
      />
      <Button
        label="Accept"
        isDisabled={isEmpty}
        size="medium"
        isCompact
        onPress={() => editDocument((document) => acceptToothMasks(document, tooth))}
        style={styles.action}
      />
    </>
  );
}

interface MaskActionsProps {
  readonly tooth: EndoTooth;
  readonly onRunModel: (tooth: EndoTooth) => void;
}

/** The next step for a tooth's masks: propose, review or export them. */
export function MaskActions({ tooth, onRunModel }: MaskActionsProps): ReactElement {
  const { store } = useSession();
  const status = useMaskStatus(tooth);
  // Until the model has found the tooth, the user can move the focus to correct the target.
  const runModel = (): void =>
    onRunModel(
      tooth.frame ? tooth : { ...tooth, targetMm: getFocusMm(tooth, store.getState().view.endo) },
    );

  if (!status)
    return <Button label="Find tooth" icon={Sparkles} size="medium" isCompact onPress={runModel} />;
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <Badge {...STATUS_BADGES[status]} />
      </View>
      {status === "accepted" ? <ExportButton tooth={tooth} /> : <ReviewButtons tooth={tooth} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  status: { minWidth: 76, flexDirection: "row", justifyContent: "center" },
  action: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
