import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { ToolButton } from "@/components/tool-button";
import type { EndoTooth } from "@/core/study/records/endo";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useSession } from "@/workspace/session/session-context";
import { removePoint } from "../domain/trace-edits";
import {
  addTrace,
  saveTrace,
  selectTracePoint,
  showDetails,
  type TraceSelection,
} from "../store/endo-store";

interface TraceToolsProps {
  readonly tooth: EndoTooth;
  /** Of a trace that has points. */
  readonly selection: TraceSelection;
}

export function TraceTools({ tooth, selection }: TraceToolsProps): ReactElement {
  const session = useSession();
  const { trace, pointIndex } = selection;
  const selectPoint = (index: number): void =>
    selectTracePoint(session, tooth, { trace, pointIndex: index });
  return (
    <ToolRow>
      <ToolButton
        icon={ChevronLeft}
        label="Previous"
        isRepeatable
        isDisabled={pointIndex === 0}
        onPress={() => selectPoint(pointIndex - 1)}
      />
      <ToolButton
        icon={ChevronRight}
        label="Next"
        isRepeatable
        isDisabled={pointIndex === trace.pointsMm.length - 1}
        onPress={() => selectPoint(pointIndex + 1)}
      />
      <ToolButton
        icon={CircleMinus}
        label="Delete point"
        onPress={() => saveTrace(session, removePoint(trace, pointIndex))}
      />
      <ToolButton icon={Pencil} label="Details" onPress={() => showDetails(session, trace)} />
      <ToolButton icon={Plus} label="New trace" onPress={() => addTrace(session, tooth)} />
    </ToolRow>
  );
}
