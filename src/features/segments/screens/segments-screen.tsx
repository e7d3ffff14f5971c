import type { ReactElement } from "react";
import { ANATOMY_LABELS } from "@/core/inference/anatomy/anatomy-proposal";
import { FieldOfViewError } from "@/core/inference/anatomy/anatomy-runner";
import { useBrushTool } from "@/workspace/brush/use-brush-tool";
import { StudyFrame } from "@/workspace/frame/study-frame";
import { describeModelFailure, ModelRunNotice } from "@/workspace/segments/model-run-notice";
import { useSession } from "@/workspace/session/session-context";
import { EditControls } from "../components/edit-controls";
import { ListActions } from "../components/list-actions";
import { ProposalProgress } from "../components/proposal-progress";
import { SegmentList } from "../components/segment-list";
import { SegmentPanes } from "../components/segment-panes";
import { SegmentsSheets } from "../components/segments-sheets";
import { StartPanel } from "../components/start-panel";
import { useProposal } from "../hooks/use-proposal";
import { useSegments } from "../hooks/use-segments";
import { getSegmentBrushStore } from "../store/segments-store";

function describeFailure(error: unknown): string {
  return error instanceof FieldOfViewError
    ? "This scan covers far more than a head, which the model cannot read. You can still paint your own segments."
    : describeModelFailure(error);
}

export function SegmentsScreen(): ReactElement {
  const { selectedSegment, missingNames } = useSegments();
  const { job, requestRun, confirmationDialog } = useProposal();
  const editableSegment = job.state.status === "running" ? undefined : selectedSegment;
  const tool = useBrushTool(getSegmentBrushStore(useSession()), editableSegment?.id);

  function renderControls(): ReactElement {
    if (job.state.status === "running") {
      return <ProposalProgress fraction={job.state.fraction} onCancel={job.cancel} />;
    }
    if (editableSegment) return <EditControls segment={editableSegment} />;
    return (
      <StartPanel
        hasFoundNothing={missingNames.length === ANATOMY_LABELS.length}
        onRun={requestRun}
      />
    );
  }

  const list = editableSegment && (
    <>
      <SegmentList />
      <ListActions onRun={requestRun} />
    </>
  );
  return (
    <StudyFrame
      banner={<ModelRunNotice job={job} describeFailure={describeFailure} isFullBleed />}
      list={list}
      controls={renderControls()}
    >
      <SegmentPanes hasSegments={selectedSegment !== undefined} tool={tool} />
      <SegmentsSheets />
      {confirmationDialog}
    </StudyFrame>
  );
}
