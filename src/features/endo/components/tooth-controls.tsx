import type { ReactElement } from "react";
import type { EndoTooth } from "@/core/study/records/endo";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { MeasureControls } from "@/workspace/measure/measure-controls";
import { RecentAnnotations } from "@/workspace/measure/recent-annotations";
import { ModelRunNotice } from "@/workspace/segments/model-run-notice";
import { useStudyStore } from "@/workspace/session/session-context";
import { describeFailure } from "../domain/run-text";
import type { ToothModel } from "../hooks/use-tooth-model";
import { BrushControls } from "./brush-controls";
import { MaskActions } from "./mask-actions";
import { NotesControls } from "./notes-controls";
import { PlaneSliders } from "./plane-sliders";
import { RunProgress } from "./run-progress";
import { TraceControls } from "./trace-controls";

interface ToothControlsProps {
  readonly tooth: EndoTooth;
  readonly model: ToothModel;
}

export function ToothControls({
  tooth,
  model: { job, runModel },
}: ToothControlsProps): ReactElement {
  const { hasSidePanel, isTablet, isShort } = useStudyLayout();
  const mode = useStudyStore(({ view }) => view.endo.mode);
  const hasRoomForActions = isTablet || mode === "navigate" || (mode === "brush" && !isShort);
  const hasMaskActions = hasRoomForActions || job.state.status === "running";
  return (
    <>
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
      {mode === "measure" && hasSidePanel && <RecentAnnotations />}
    </>
  );
}
