import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { SectionHeading } from "@/components/section-heading";
import { Sheet } from "@/components/sheet";
import { quoteName } from "@/core/format/names";
import { EMPTY_DOCUMENT } from "@/core/study/review-document";
import { SPACING } from "@/theme/tokens";
import { useSession } from "@/workspace/session/session-context";
import { OpenStateFileRow } from "./open-state-file-row";
import { SaveFormFields } from "./save-form-fields";
import { SavedStateRows } from "./saved-state-rows";
import type { StateChangeListener } from "./state-menu";
import { getStatesStore } from "./states-store";
import { useSaveForm } from "./use-save-form";

interface SaveStateSheetProps {
  readonly onRestore: (stateId: string) => void;
  readonly onClose: () => void;
}

export function SaveStateSheet({ onRestore, onClose }: SaveStateSheetProps): ReactElement {
  const session = useSession();
  const form = useSaveForm(onClose);
  const { currentState } = form;
  const isBusy = form.jobState.status === "running";

  const handleStateChange: StateChangeListener = (stateId, name) => {
    if (stateId !== currentState?.id) return;
    getStatesStore(session).setState({
      currentState: name === null ? null : { ...currentState, name },
    });
    if (name === null) session.markSaved(EMPTY_DOCUMENT);
  };

  return (
    <Sheet title="Save State" onClose={onClose}>
      {currentState && (
        <Button
          label={`Update ${quoteName(currentState.name)}`}
          isBusy={isBusy}
          onPress={() => form.requestSave(currentState)}
        />
      )}
      <SaveFormFields form={form} hasNameField />
      <Button
        label="Save new state"
        variant={currentState ? "secondary" : "primary"}
        isBusy={isBusy}
        onPress={() => form.requestSave(null)}
      />
      <View style={styles.restoreSection}>
        <SectionHeading title="Restore" />
        <Card style={styles.restoreCard}>
          <OpenStateFileRow study={session.study} onImported={onRestore} />
          <SavedStateRows
            study={session.study}
            onRestore={onRestore}
            onUpdate={form.requestSave}
            onChange={handleStateChange}
            hasLeadingDivider
          />
        </Card>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  restoreSection: { gap: SPACING.sm, marginTop: SPACING.sm },
  restoreCard: { paddingVertical: 0 },
});
