import MessageSquare from "lucide-react-native/icons/message-square";
import Move from "lucide-react-native/icons/move";
import Paintbrush from "lucide-react-native/icons/paintbrush";
import Route from "lucide-react-native/icons/route";
import Ruler from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { SegmentedControl } from "@/components/segmented-control";
import type { EndoTooth } from "@/core/study/records/endo";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { MeasureControls } from "@/workspace/measure/measure-controls";
import { ModelRunNotice } from "@/workspace/segments/model-run-notice";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { describeFailure } from "../domain/run-text";
import type { ToothModel } from "../hooks/use-tooth-model";
import { updateEndoView } from "../store/endo-store";
import { BrushControls } from "./brush-controls";
import { MaskActions } from "./mask-actions";
import { NotesControls } from "./notes-controls";
import { PlaneSliders } from "./plane-sliders";
import { RunProgress } from "./run-progress";
import { TraceControls } from "./trace-controls";

const MODES = [
  { value: "navigate", label: "Navigate", icon: Move },
  { value: "brush", label: "Brush", icon: Paintbrush },
  { value: "trace", label: "Trace", icon: Route },
  { value: "measure", label: "Measure", icon: Ruler },
  { value: "notes", label: "Notes", icon: MessageSquare },
] as const;

interface ToothControlsProps {
  readonly tooth: EndoTooth;
  readonly model: ToothModel;
}

export function ToothControls({
  tooth,
  model: { job, runModel },
}: ToothControlsProps): ReactElement {
  const session = useSession();
  const { hasSidePanel, isTablet } = useStudyLayout();
  const mode = useStudyStore(({ view }) => view.endo.mode);
  const hasMaskActions = mode === "navigate" || mode === "brush" || job.state.status === "running";
  // It sits at the fixed end of its panel, so that it stays put when the controls change height.
  const modeControl = (
    <SegmentedControl
      label="Mode"
      options={MODES}
      value={mode}
      onChange={(nextMode) => updateEndoView(session, { mode: nextMode })}
    />
  );
  return (
    <>
      {hasSidePanel && modeControl}
      <ModelRunNotice job={job} describeFailure={describeFailure} />
      {hasMaskActions && (
        <RunProgress job={job}>
          <MaskActions tooth={tooth} onRunModel={runModel} />
        </RunProgress>
      )}
      {mode === "brush" && <BrushControls tooth={tooth} />}
      {mode === "trace" && <TraceControls tooth={tooth} />}
      {mode === "measure" && <MeasureControls />}
      {mode === "notes" ? (
        <NotesControls tooth={tooth} />
      ) : (
        <PlaneSliders
          key={tooth.id}
          tooth={tooth}
          isCompact={!isTablet && (mode === "brush" || mode === "trace")}
        />
      )}
      {!hasSidePanel && modeControl}
    </>
  );
}
