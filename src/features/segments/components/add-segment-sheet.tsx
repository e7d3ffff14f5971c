import Paintbrush from "lucide-react-native/icons/paintbrush";
import Spline from "lucide-react-native/icons/spline";
import { useState, type ReactElement } from "react";
import { Banner } from "@/components/banner";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { PromptDialog } from "@/components/prompt-dialog";
import { useSetting } from "@/components/settings-context";
import { Sheet } from "@/components/sheet";
import { useJob } from "@/components/use-job";
import type { NerveTrace } from "@/core/study/records/nerve-trace";
import type { Segment } from "@/core/study/records/segment";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import {
  createCustomSegment,
  createTracedSegment,
  isTraceConfirmed,
} from "../domain/create-segment";
import { CANAL_NAMES } from "../domain/segment-text";
import { getSegmentBrushStore, saveSegment, selectSegment } from "../store/segments-store";

export function AddSegmentSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const session = useSession();
  const presetName = useSetting("segmentColorPreset");
  const nerveTraces = useStudyStore((state) => state.document.nerveTraces);
  const conversion = useJob();
  const [isNaming, setIsNaming] = useState(false);

  function addSegment(segment: Segment): void {
    saveSegment(session, segment);
    selectSegment(session, segment);
    onClose();
  }

  function addEmptySegment(name: string): void {
    addSegment(createCustomSegment(session.study, name, presetName));
    getSegmentBrushStore(session).setState({ mode: "paint" });
  }

  function convertTrace(trace: NerveTrace): void {
    void conversion.start(() =>
      createTracedSegment(session.study, trace, presetName).then(addSegment),
    );
  }

  if (isNaming) {
    return (
      <PromptDialog
        title="New segment"
        fieldLabel="Name"
        submitLabel="Add"
        onSubmit={addEmptySegment}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Add a segment" onClose={onClose}>
      {conversion.state.status === "failed" && (
        <Banner
          tone="danger"
          message="The canal couldn’t be added. Nothing was changed. Try again."
        />
      )}
      <ListGroup footnote="A nerve that you traced and confirmed in Arch can become a canal segment.">
        <ListRow
          icon={Paintbrush}
          title="Empty segment"
          subtitle="Paint it on the slices"
          onPress={() => setIsNaming(true)}
        />
        {nerveTraces.map((trace) => (
          <ListRow
            key={trace.id}
            icon={Spline}
            title={`${CANAL_NAMES[trace.side]} from trace`}
            subtitle={
              isTraceConfirmed(trace)
                ? "A tube with the trace’s diameter"
                : "Confirm every point in Arch first"
            }
            isDisabled={!isTraceConfirmed(trace)}
            onPress={() => convertTrace(trace)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
