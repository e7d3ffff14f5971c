import { Fragment, type ReactElement, type ReactNode } from "react";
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
import { FullWidthRow } from "./full-width-row";

const TABLET_SIDE_ROWS = [
  "jaw",
  "status",
  "position",
  "thickness",
  "interval",
  "modes",
  "modeBar",
  "drawings",
] as const;
/** About five rows are in view, so what the mode needs comes first. */
const PHONE_SIDE_ROWS = [
  "jawAndModes",
  "modeBar",
  "position",
  "status",
  "thickness",
  "interval",
  "drawings",
] as const;

type RowName = (typeof TABLET_SIDE_ROWS | typeof PHONE_SIDE_ROWS)[number];

interface ArchControlsProps {
  /** Whether the portrait controls include the arch's status. A side panel always does. */
  readonly hasStatus: boolean;
}

/** Returns the row of the current mode or selection, or null when there is none. */
function useModeBar(arch: Arch | undefined): ReactElement | null {
  const mode = useArchView("mode");
  const pointIndex = useSelectedPointIndex(arch);
  if (mode === "measure") return <MeasureControls />;
  if (arch && mode === "nerve") return <NerveBar arch={arch} />;
  return arch && pointIndex >= 0 ? <PointBar arch={arch} pointIndex={pointIndex} /> : null;
}

function useRowNames(hasModeBar: boolean, hasStatus: boolean): readonly RowName[] {
  const { hasSidePanel, isTablet, isShortPortrait } = useStudyLayout();
  if (hasSidePanel) return isTablet ? TABLET_SIDE_ROWS : PHONE_SIDE_ROWS;
  const middleRow = hasModeBar ? "modeBar" : "thickness";
  if (!hasStatus) return ["position", middleRow, "jawAndModes"];
  // A small phone has room for three rows.
  if (isShortPortrait) return ["position", hasModeBar ? "modeBar" : "status", "jawAndModes"];
  return ["status", "position", middleRow, "jawAndModes"];
}

/** The rows are keyed, so that an open sheet or a half-typed note survives a rotation. */
function ControlRows({ hasStatus }: ArchControlsProps): ReactElement[] {
  const arch = useArch();
  const modeBar = useModeBar(arch);
  const rowNames = useRowNames(modeBar !== null, hasStatus);
  const rows: Record<RowName, ReactNode> = {
    jaw: (
      <ToolRow>
        <JawControl />
      </ToolRow>
    ),
    modes: <ModeRow hasJawControl={false} />,
    jawAndModes: <ModeRow hasJawControl />,
    modeBar,
    status: arch && (
      <FullWidthRow>
        <ArchStatus arch={arch} />
      </FullWidthRow>
    ),
    position: arch ? <SectionSlider arch={arch} /> : <AxialHeightSlider />,
    thickness: arch && (
      <FullWidthRow>
        <PanoramaThicknessSlider arch={arch} />
      </FullWidthRow>
    ),
    interval: arch && <SettingSlider name="intervalMm" />,
    drawings: <DrawingList />,
  };
  return rowNames.map((name) => <Fragment key={name}>{rows[name]}</Fragment>);
}

export function ArchControls({ hasStatus }: ArchControlsProps): ReactElement {
  const arch = useArch();
  const isDrawing = useArchView("mode") === "draw";
  const openPanel = useStore(getArchStore(useSession()), (state) => state.openPanel);
  if (isDrawing) return <DrawControls />;
  if (arch && openPanel) return <PaneOptions panel={openPanel} arch={arch} />;
  return <ControlRows hasStatus={hasStatus} />;
}
