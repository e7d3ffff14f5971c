import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { Arch } from "@/core/study/records/arch";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { MeasureControls } from "@/workspace/measure/measure-controls";
import { useSession } from "@/workspace/session/session-context";
import { useArch, useArchView, useSelectedPointIndex } from "../hooks/use-arch";
import { getArchStore } from "../store/arch-store";
import { AxialHeightSlider, PanoramaThicknessSlider, SectionSlider } from "./arch-sliders";
import { ArchStatus } from "./arch-status";
import { DrawControls } from "./draw-controls";
import { DrawingList } from "./drawing-list";
import { JawControl } from "./jaw-control";
import { ModeRow } from "./mode-row";
import { NerveBar } from "./nerve-bar";
import { PaneOptions } from "./pane-options";
import { PointBar } from "./point-bar";
import { SettingSlider } from "./setting-slider";
import { SliderRow } from "./slider-row";

/** Returns the row of the current mode or selection, or null when there is none. */
function useModeBar(arch: Arch | undefined): ReactElement | null {
  const mode = useArchView("mode");
  const pointIndex = useSelectedPointIndex(arch);
  if (mode === "measure") return <MeasureControls />;
  if (arch && mode === "nerve") return <NerveBar arch={arch} />;
  return arch && pointIndex >= 0 ? <PointBar arch={arch} pointIndex={pointIndex} /> : null;
}

function BottomControls({ hasStatus }: { readonly hasStatus: boolean }): ReactElement {
  const arch = useArch();
  const modeBar = useModeBar(arch);
  return (
    <>
      {arch && hasStatus && <ArchStatus arch={arch} />}
      {arch ? <SectionSlider arch={arch} /> : <AxialHeightSlider />}
      {modeBar}
      {arch && !modeBar && (
        <SliderRow>
          <PanoramaThicknessSlider arch={arch} />
        </SliderRow>
      )}
      <ModeRow hasJawControl />
    </>
  );
}

function SidePanelControls(): ReactElement {
  const { isTablet } = useStudyLayout();
  const arch = useArch();
  const modeBar = useModeBar(arch);
  const viewSliders = arch && (
    <>
      <PanoramaThicknessSlider arch={arch} />
      <SettingSlider name="intervalMm" />
    </>
  );
  const positionSlider = arch ? <SectionSlider arch={arch} /> : <AxialHeightSlider />;
  // A phone's panel shows five rows, so what the mode needs comes first.
  if (!isTablet) {
    return (
      <>
        <ModeRow hasJawControl />
        {modeBar}
        {positionSlider}
        {arch && <ArchStatus arch={arch} />}
        {viewSliders}
        <DrawingList />
      </>
    );
  }
  return (
    <>
      <ToolRow>
        <JawControl />
      </ToolRow>
      {arch && <ArchStatus arch={arch} />}
      {positionSlider}
      {viewSliders}
      <ModeRow hasJawControl={false} />
      {modeBar}
      <DrawingList />
    </>
  );
}

export function ArchControls({ hasStatus }: { readonly hasStatus: boolean }): ReactElement {
  const { hasSidePanel } = useStudyLayout();
  const arch = useArch();
  const isDrawing = useArchView("mode") === "draw";
  const openPanel = useStore(getArchStore(useSession()), (state) => state.openPanel);
  if (isDrawing) return <DrawControls />;
  if (arch && openPanel) return <PaneOptions panel={openPanel} arch={arch} />;
  return hasSidePanel ? <SidePanelControls /> : <BottomControls hasStatus={hasStatus} />;
}
