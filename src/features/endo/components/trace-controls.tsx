import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { EndoTooth } from "@/core/study/records/endo";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { useSession } from "@/workspace/session/session-context";
import { useToothTraces } from "../hooks/use-tooth-records";
import { getEndoStore, getTraceSelection, selectTracePoint } from "../store/endo-store";
import { EmptyTraceCard } from "./trace-card";
import { TraceList } from "./trace-list";
import { TraceNameRow } from "./trace-name-row";
import { TracePicker } from "./trace-picker";
import { TraceTools } from "./trace-tools";

export function TraceControls({ tooth }: { readonly tooth: EndoTooth }): ReactElement {
  const session = useSession();
  const { hasSidePanel, isTablet } = useStudyLayout();
  const traces = useToothTraces(tooth);
  const selection = getTraceSelection(useStore(getEndoStore(session)), traces);
  const TraceChooser = hasSidePanel && isTablet ? TraceList : TracePicker;

  return (
    <>
      {selection ? (
        <TraceChooser
          traces={traces}
          selectedTrace={selection.trace}
          onSelect={(trace) => selectTracePoint(session, tooth, { trace, pointIndex: 0 })}
        />
      ) : (
        <EmptyTraceCard />
      )}
      {selection && selection.trace.pointsMm.length > 0 ? (
        <TraceTools tooth={tooth} selection={selection} />
      ) : (
        <TraceNameRow tooth={tooth} trace={selection?.trace} />
      )}
    </>
  );
}
