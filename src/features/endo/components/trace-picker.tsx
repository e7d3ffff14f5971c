import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";
import { Sheet } from "@/components/sheet";
import { getTraceColor } from "@/core/endo/trace-shapes";
import type { CanalTrace } from "@/core/study/records/endo";
import { TraceCard } from "./trace-card";
import { TraceList, type TraceListProps } from "./trace-list";

/** Shows the selected trace, and the others in a sheet. */
export function TracePicker({ traces, selectedTrace, onSelect }: TraceListProps): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);
  const selectAndClose = (trace: CanalTrace): void => {
    onSelect(trace);
    setIsListOpen(false);
  };
  return (
    <>
      <TraceCard
        trace={selectedTrace}
        color={getTraceColor(traces.indexOf(selectedTrace))}
        icon={ChevronDown}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <Sheet title="Canal traces" onClose={() => setIsListOpen(false)}>
          <TraceList traces={traces} selectedTrace={selectedTrace} onSelect={selectAndClose} />
        </Sheet>
      )}
    </>
  );
}
