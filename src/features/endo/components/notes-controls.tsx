import type { ReactElement } from "react";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { describeTooth } from "@/core/endo/endo-text";
import type { EndoTooth } from "@/core/study/records/endo";
import { useSession } from "@/workspace/session/session-context";
import { useToothTraces } from "../hooks/use-tooth-records";
import { showDetails } from "../store/endo-store";

/** The notes of a tooth and of each of its traces. */
export function NotesControls({ tooth }: { readonly tooth: EndoTooth }): ReactElement {
  const session = useSession();
  const traces = useToothTraces(tooth);
  return (
    <ListGroup>
      <ListRow
        title={describeTooth(tooth)}
        subtitle={tooth.note || (tooth.toothNumber ? "Add a note" : "Add its number and a note")}
        hasChevron
        onPress={() => showDetails(session, tooth)}
      />
      {traces.map((trace) => (
        <ListRow
          key={trace.id}
          title={trace.name}
          subtitle={trace.note || "Add a note"}
          hasChevron
          onPress={() => showDetails(session, trace)}
        />
      ))}
    </ListGroup>
  );
}
