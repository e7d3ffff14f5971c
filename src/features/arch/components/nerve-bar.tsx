import List from "lucide-react-native/icons/list";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { getCurrentSection } from "@/core/arch/section";
import { SECTION_PANE_ID } from "@/core/arch/section-content";
import type { Arch } from "@/core/study/records/arch";
import type { NervePoint } from "@/core/study/records/nerve-trace";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { useUndoableEdit } from "@/workspace/session/use-undoable-edit";
import { formatConfirmation, formatPointCounts } from "../domain/arch-text";
import {
  findUnconfirmedPoint,
  listNervePoints,
  listSectionPoints,
  replaceNervePoint,
} from "../domain/nerve-edits";
import { revealNervePoint } from "../store/arch-actions";
import { NerveSheet } from "./nerve-sheet";

/** Counts the traced points, and leads through the unconfirmed ones section by section. */
export function NerveBar({ arch }: { readonly arch: Arch }): ReactElement {
  const session = useSession();
  const editUndoably = useUndoableEdit();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const document = useStudyStore((state) => state.previewBase ?? state.document);
  const sectionPoint = useStudyStore(({ view }) => {
    const isSectionVisible =
      view.maximizedPaneId === null || view.maximizedPaneId === SECTION_PANE_ID;
    const points = isSectionVisible
      ? listSectionPoints(document, getCurrentSection(view.arch, arch).plane)
      : [];
    return findUnconfirmedPoint(points) ?? points.at(0);
  });
  const traces = document.nerveTraces;
  const hasUnconfirmedPoint = findUnconfirmedPoint(listNervePoints(document)) !== undefined;

  const checkNextPoint = (): void => {
    const point = findUnconfirmedPoint(listNervePoints(session.store.getState().document));
    if (point) revealNervePoint(session, arch, point);
  };
  const confirmPoint = (point: NervePoint): void => {
    session.editDocument((current) =>
      replaceNervePoint(current, point, { ...point, isConfirmed: true }),
    );
    checkNextPoint();
  };
  const deletePoint = (): void => {
    if (sectionPoint)
      editUndoably("Point deleted", (current) => replaceNervePoint(current, sectionPoint, null));
  };

  return (
    <ToolRow>
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="bodyStrong" isCompact adjustsFontSizeToFit>
          {traces.length > 0 ? formatPointCounts(traces) : "Tap along the canal"}
        </AppText>
        <AppText
          variant="caption"
          color={hasUnconfirmedPoint ? "warning" : "textSecondary"}
          adjustsFontSizeToFit
          isCompact
        >
          {traces.length > 0
            ? formatConfirmation(traces)
            : "On the panorama, or section by section"}
        </AppText>
      </View>
      {sectionPoint?.isConfirmed === false ? (
        <Button
          label="Confirm"
          size="medium"
          isCompact
          onPress={() => confirmPoint(sectionPoint)}
        />
      ) : (
        hasUnconfirmedPoint && (
          <Button
            label="Check"
            variant="secondary"
            size="medium"
            isCompact
            onPress={checkNextPoint}
          />
        )
      )}
      {traces.length > 0 && (
        <>
          <IconButton
            icon={Trash}
            iconSize={20}
            label="Delete point"
            isDisabled={!sectionPoint}
            onPress={deletePoint}
          />
          <IconButton
            icon={List}
            iconSize={20}
            label="Nerve traces"
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      )}
      {isSheetOpen && <NerveSheet arch={arch} onClose={() => setIsSheetOpen(false)} />}
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
