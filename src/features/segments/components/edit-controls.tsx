import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { Segment } from "@/core/study/records/segment";
import { BrushModeButtons } from "@/workspace/brush/brush-mode-buttons";
import { BrushSlider } from "@/workspace/brush/brush-slider";
import type { BrushMode } from "@/workspace/brush/brush-store";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { PlaneControls } from "@/workspace/segments/plane-controls";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { getSegmentBrushStore } from "../store/segments-store";
import { ReviewButtons } from "./review-buttons";
import { SLICE_CELL_ID } from "./segment-panes";

export function EditControls({ segment }: { readonly segment: Segment }): ReactElement {
  const session = useSession();
  const { isTablet, isShort } = useStudyLayout();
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
      <PlaneControls
        kind={planeKind}
        onChange={(segmentsPlane) => session.updateView({ segmentsPlane })}
      />
      {(mode !== "navigate" || isTablet) && (
        <BrushSlider brushStore={brushStore} isDisabled={mode === "navigate"} />
      )}
      <ToolRow>
        <BrushModeButtons mode={mode} onChange={changeMode} />
        <ReviewButtons segment={segment} />
      </ToolRow>
    </>
  );
}
