import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { SegmentedControl } from "@/components/segmented-control";
import { SPACING } from "@/theme/tokens";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useSession } from "@/workspace/session/session-context";
import { useArchView, useDrawnArch, useSelectedPointIndex } from "../hooks/use-arch";
import { selectMode, updateSection } from "../store/arch-actions";
import { getArchStore } from "../store/arch-store";
import { AxialHeightSlider } from "./arch-sliders";
import { PointBar } from "./point-bar";

const DRAWING_PLANES = [
  { value: "bite", label: "Parallel to bite" },
  { value: "scan", label: "As scanned" },
] as const;

function DrawingBar(): ReactElement {
  const archStore = getArchStore(useSession());
  const arch = useDrawnArch();
  const pointIndex = useSelectedPointIndex(arch);
  const hasFirstPoint = useStore(archStore, ({ draftArch }) => draftArch !== null);
  const followsBitePlane = useStore(archStore, (state) => state.followsBitePlane);
  const isBitePlaneKnown = (useArchView("proposals") ?? []).length > 0;
  if (arch && pointIndex >= 0) return <PointBar arch={arch} pointIndex={pointIndex} />;
  return (
    <ToolRow>
      {isBitePlaneKnown && !hasFirstPoint ? (
        <SegmentedControl
          label="Drawing plane"
          options={DRAWING_PLANES}
          value={followsBitePlane ? "bite" : "scan"}
          onChange={(plane) => archStore.setState({ followsBitePlane: plane === "bite" })}
          style={styles.fill}
        />
      ) : (
        <AppText color="textSecondary" align="center" isCompact style={styles.fill}>
          {hasFirstPoint ? "Tap the next point along the teeth" : "Tap either end of the arch"}
        </AppText>
      )}
    </ToolRow>
  );
}

export function DrawControls(): ReactElement {
  const session = useSession();
  const arch = useDrawnArch();
  const finishDrawing = (): void => {
    selectMode(session, "navigate");
    updateSection(session, { axialOffsetMm: 0 });
  };
  const cancelDrawing = (): void => {
    const { archesBeforeDrawing } = getArchStore(session).getState();
    if (arch) session.editDocument((document) => ({ ...document, arches: archesBeforeDrawing }));
    finishDrawing();
  };
  return (
    <>
      <AxialHeightSlider />
      <DrawingBar />
      <ToolRow>
        <Button
          label="Cancel"
          variant="secondary"
          size="medium"
          isCompact
          onPress={cancelDrawing}
          style={styles.cancel}
        />
        <Button
          label="Done"
          size="medium"
          isCompact
          isDisabled={!arch}
          onPress={finishDrawing}
          style={styles.fill}
        />
      </ToolRow>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cancel: { flex: 1, marginRight: SPACING.xs },
});
