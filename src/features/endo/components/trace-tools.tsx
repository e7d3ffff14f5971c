import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { ToolButton } from "@/components/tool-button";
import type { EndoTooth } from "@/core/study/records/endo";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useSession } from "@/workspace/session/session-context";
import { removePoint } from "../domain/trace-edits";
import { saveTrace, selectTracePoint, type TraceSelection } from "../store/endo-store";
import { TraceDetailsSheet } from "./trace-details-sheet";

interface TraceToolsProps {
  readonly tooth: EndoTooth;
  readonly selection: TraceSelection | undefined;
  readonly onAddTrace: () => void;
}

export function TraceTools({ tooth, selection, onAddTrace }: TraceToolsProps): ReactElement {
  const session = useSession();
  const [isEditing, setIsEditing] = useState(false);
  const pointCount = selection?.trace.pointsMm.length ?? 0;
  const pointIndex = selection?.pointIndex ?? -1;

  const selectPoint = (index: number): void => {
    if (selection) selectTracePoint(session, tooth, { ...selection, pointIndex: index });
  };
  const deletePoint = (): void => {
    if (selection) saveTrace(session, removePoint(selection.trace, pointIndex));
  };

  return (
    <ToolRow>
      <ToolButton
        icon={ChevronLeft}
        label="Previous"
        isDisabled={pointIndex <= 0}
        onPress={() => selectPoint(pointIndex - 1)}
      />
      <ToolButton
        icon={ChevronRight}
        label="Next"
        isDisabled={pointIndex >= pointCount - 1}
        onPress={() => selectPoint(pointIndex + 1)}
      />
      <ToolButton
        icon={CircleMinus}
        label="Delete point"
        isDisabled={pointCount === 0}
        onPress={deletePoint}
      />
      <ToolButton
        icon={Pencil}
        label="Details"
        isDisabled={!selection}
        onPress={() => setIsEditing(true)}
      />
      <ToolButton
        icon={Plus}
        label="New trace"
        isDisabled={pointCount === 0}
        onPress={onAddTrace}
      />
      {isEditing && selection && (
        <TraceDetailsSheet trace={selection.trace} onClose={() => setIsEditing(false)} />
      )}
    </ToolRow>
  );
}
