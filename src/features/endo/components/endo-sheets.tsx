import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { getEndoStore, showSheet } from "../store/endo-store";
import { ToothDetailsSheet } from "./tooth-details-sheet";
import { ToothListSheet } from "./tooth-list-sheet";
import { TraceDetailsSheet } from "./trace-details-sheet";

/** The screen renders these, so that typed text survives when turning the device remounts a button. */
export function EndoSheets(): ReactElement | null {
  const session = useSession();
  const sheet = useStore(getEndoStore(session), (state) => state.sheet);
  const recordId = sheet?.kind === "details" ? sheet.toothOrTraceId : null;
  const tooth = useStudyStore(({ document }) => document.teeth.find(({ id }) => id === recordId));
  const trace = useStudyStore(({ document }) =>
    document.canalTraces.find(({ id }) => id === recordId),
  );
  const closeSheet = (): void => showSheet(session, null);
  if (tooth) return <ToothDetailsSheet tooth={tooth} onClose={closeSheet} />;
  if (trace) return <TraceDetailsSheet trace={trace} onClose={closeSheet} />;
  return sheet?.kind === "teeth" ? <ToothListSheet onClose={closeSheet} /> : null;
}
