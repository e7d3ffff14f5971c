import type { ReactElement } from "react";
import { EnhanceControls } from "@/workspace/enhance/enhance-controls";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { MeasureControls } from "@/workspace/measure/measure-controls";
import { RecentAnnotations } from "@/workspace/measure/recent-annotations";
import { useStudyStore } from "@/workspace/session/session-context";
import { NavigateControls } from "./navigate-controls";
import { ActivePaneSlider } from "./view-sliders";
import { WindowControls } from "./window-controls";

export function SlicesControls(): ReactElement {
  const { hasSidePanel, isShortPortrait } = useStudyLayout();
  const mode = useStudyStore(({ view }) => view.mode);
  // Enhance alone fills a short panel; a drag on a pane still scrolls its slices.
  const hasRoomForSlider = mode !== "enhance" || !isShortPortrait;
  return (
    <>
      {mode === "navigate" ? <NavigateControls /> : hasRoomForSlider && <ActivePaneSlider />}
      {mode === "window" && <WindowControls />}
      {mode === "measure" && <MeasureControls />}
      {mode === "measure" && hasSidePanel && <RecentAnnotations />}
      {mode === "enhance" && <EnhanceControls />}
    </>
  );
}
