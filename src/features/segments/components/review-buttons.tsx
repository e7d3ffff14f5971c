import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/button";
import type { Segment } from "@/core/study/records/segment";
import { acceptSegment, canAcceptSegment } from "@/core/study/segments/segment-review";
import { SPACING } from "@/theme/tokens";
import { useSession } from "@/workspace/session/session-context";
import { useUndoableEdit } from "@/workspace/session/use-undoable-edit";
import { SegmentExportButton } from "@/workspace/stl-export/segment-export-button";
import { discardSegment } from "../domain/segment-edits";
import { useSegments } from "../hooks/use-segments";
import { saveSegment } from "../store/segments-store";

/** The next step for the selected segment: discard or accept it, and then export. */
export function ReviewButtons({ segment }: { readonly segment: Segment }): ReactElement {
  const session = useSession();
  const editWithUndo = useUndoableEdit();
  const { segments } = useSegments();

  function discardWork(): void {
    const message = `${segment.name}: ${segment.status === "proposed" ? "proposal" : "edits"} discarded`;
    editWithUndo(message, (document) => discardSegment(document, segment));
  }

  if (segment.status === "accepted") {
    return (
      <View style={styles.row}>
        <SegmentExportButton segments={segments} style={styles.button} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Button
        label="Discard"
        variant="secondary"
        size="medium"
        isCompact
        onPress={discardWork}
        style={styles.button}
      />
      <Button
        label="Accept"
        size="medium"
        isCompact
        isDisabled={!canAcceptSegment(segment)}
        onPress={() => saveSegment(session, acceptSegment(segment))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: "row", gap: 6 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
