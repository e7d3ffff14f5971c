import Paintbrush from "lucide-react-native/icons/paintbrush";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/button";
import { SegmentedControl } from "@/components/segmented-control";
import { useSetting } from "@/components/settings-context";
import type { EndoTooth } from "@/core/study/records/endo";
import { SPACING } from "@/theme/tokens";
import { BrushModeButtons } from "@/workspace/brush/brush-mode-buttons";
import { BrushSlider } from "@/workspace/brush/brush-slider";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { addEmptyMasks, TOOTH_LAYERS } from "../domain/mask-review";
import { useMaskStatus } from "../hooks/use-tooth-records";
import { getEndoStore, getToothBrushStore } from "../store/endo-store";

const LAYER_OPTIONS = TOOTH_LAYERS.map(({ label, name }) => ({ value: label, label: name }));

export function BrushControls({ tooth }: { readonly tooth: EndoTooth }): ReactElement {
  const session = useSession();
  const presetName = useSetting("segmentColorPreset");
  const endoStore = getEndoStore(session);
  const brushStore = getToothBrushStore(session);
  const brushLabel = useStore(endoStore, (state) => state.brushLabel);
  const brushMode = useStore(brushStore, ({ mode }) => mode);
  const areMasksHidden = useStudyStore(({ view }) => !view.endo.areMasksVisible);
  const hasMasks = useMaskStatus(tooth) !== undefined;

  if (!hasMasks) {
    const addMasks = (): void =>
      session.editDocument((document) => addEmptyMasks(document, tooth, session.study, presetName));
    return (
      <Button
        label="Paint by hand"
        icon={Paintbrush}
        variant="secondary"
        size="medium"
        isCompact
        onPress={addMasks}
      />
    );
  }
  return (
    <>
      <ToolRow>
        <SegmentedControl
          label="Mask to edit"
          options={LAYER_OPTIONS}
          value={brushLabel}
          onChange={(label) => endoStore.setState({ brushLabel: label })}
          style={styles.layers}
        />
        <BrushModeButtons
          modes={["paint", "erase"]}
          mode={brushMode}
          isDisabled={areMasksHidden}
          onChange={(mode) => brushStore.setState({ mode })}
        />
      </ToolRow>
      <BrushSlider brushStore={brushStore} isDisabled={areMasksHidden} />
    </>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, marginRight: SPACING.sm },
});
