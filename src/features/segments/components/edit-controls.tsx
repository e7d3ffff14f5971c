import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Divider } from "@/components/divider";
import type { Segment } from "@/core/study/records/segment";
import { SPACING } from "@/theme/tokens";
import { BrushModeButtons } from "@/workspace/brush/brush-mode-buttons";
import { BrushSlider } from "@/workspace/brush/brush-slider";
import type { BrushMode } from "@/workspace/brush/brush-store";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { PlaneControls } from "@/workspace/segments/plane-controls";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { getSegmentBrushStore } from "../store/segments-store";
import { ReviewButtons } from "./review-buttons";
import { SLICE_CELL_ID } from "./segment-panes";

export function EditControls({ segment }: { readonly segment: Segment }): ReactElement {
  const session = useSession();
  const { hasSidePanel, isTablet, isShort } = useStudyLayout();
  const brushStore = getSegmentBrushStore(session);
  const mode = useStore(brushStore, (brush) => brush.mode);
  const planeKind = useStudyStore(({ view }) => view.segmentsPlane);

  function changeMode(nextMode: BrushMode): void {
    brushStore.setState({ mode: nextMode });
    // Beside the 3D pane, the slice of a short window is too small to paint on.
    if (isShort) {
      session.updateView({ maximizedPaneId: nextMode === "navigate" ? null : SLICE_CELL_ID });
    }
  }

  return (
    <>
      {!hasSidePanel && <Divider />}
      <PlaneControls
        kind={planeKind}
        onChange={(segmentsPlane) => session.updateView({ segmentsPlane })}
      />
      {(mode !== "navigate" || isTablet) && (
        <BrushSlider brushStore={brushStore} isDisabled={mode === "navigate"} />
      )}
      <View style={styles.actions}>
        <BrushModeButtons mode={mode} onChange={changeMode} />
        <ReviewButtons segment={segment} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Large text moves the review buttons to a row of their own.
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: 2 },
});
