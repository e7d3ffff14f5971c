import { useState, type ReactElement } from "react";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { describeTooth } from "@/core/endo/endo-text";
import type { EndoTooth } from "@/core/study/records/endo";
import { useToothTraces } from "../hooks/use-tooth-records";
import { ToothDetailsSheet } from "./tooth-details-sheet";
import { TraceDetailsSheet } from "./trace-details-sheet";

/** The notes of a tooth and of each of its traces. */
export function NotesControls({ tooth }: { readonly tooth: EndoTooth }): ReactElement {
  const traces = useToothTraces(tooth);
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedTrace = traces.find(({ id }) => id === editedId);
  const closeSheet = (): void => setEditedId(null);
  return (
    <>
      <ListGroup>
        {[{ ...tooth, name: describeTooth(tooth) }, ...traces].map(({ id, name, note }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={note || "Add a note"}
            hasChevron
            onPress={() => setEditedId(id)}
          />
        ))}
      </ListGroup>
      {editedId === tooth.id && <ToothDetailsSheet tooth={tooth} onClose={closeSheet} />}
      {editedTrace && <TraceDetailsSheet trace={editedTrace} onClose={closeSheet} />}
    </>
  );
}
