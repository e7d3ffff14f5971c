import Box from "lucide-react-native/icons/box";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/button";
import type { Segment } from "@/core/study/records/segment";
import { acceptSegment, canAcceptSegment } from "@/core/study/segments/segment-review";
import { SPACING } from "@/theme/tokens";
import { useSession } from "@/workspace/session/session-context";
import { useUndoableEdit } from "@/workspace/session/use-undoable-edit";
import { SegmentExportSheet } from "@/workspace/stl-export/segment-export-sheet";
import { discardSegment } from "../domain/segment-edits";
import { useSegments } from "../hooks/use-segments";
import { saveSegment } from "../store/segments-store";

/** The next step for the selected segment: discard or accept it, and then export. */
export function ReviewButtons({ segment }: { readonly segment: Segment }): ReactElement {
  const session = useSession();
  const editWithUndo = useUndoableEdit();
  const { segments } = useSegments();
  const [isExporting, setIsExporting] = useState(false);

  function discardWork(): void {
    const message = `${segment.name}: ${segment.status === "proposed" ? "proposal" : "edits"} discarded`;
    editWithUndo(message, (document) => discardSegment(document, segment));
  }

  if (segment.status === "accepted") {
    return (
      <View style={styles.row}>
        <Button
          label="Export STL"
          icon={Box}
          size="medium"
          isCompact
          onPress={() => setIsExporting(true)}
          style={styles.button}
        />
        {isExporting && (
          <SegmentExportSheet segments={segments} onClose={() => setIsExporting(false)} />
        )}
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
