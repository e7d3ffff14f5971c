import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/button";
import { ListGroup } from "@/components/list-group";
import { Sheet } from "@/components/sheet";
import { describeTooth } from "@/core/endo/endo-text";
import { listToothTraces } from "@/core/endo/tooth-records";
import { openTooth } from "@/core/endo/tooth-view";
import { formatCount } from "@/core/format/quantities";
import type { EndoTooth } from "@/core/study/records/endo";
import type { ReviewDocument } from "@/core/study/review-document";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { getMaskStatus } from "../domain/mask-review";
import { ChoiceRow } from "./choice-row";
import { ToothDetailsSheet } from "./tooth-details-sheet";

function describeWork(document: ReviewDocument, tooth: EndoTooth): string {
  const status = getMaskStatus(document, tooth);
  const traceCount = listToothTraces(document, tooth).length;
  return `${status ? `Masks ${status}` : "No masks"} · ${formatCount(traceCount, "trace")}`;
}

export function ToothListSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { updateView } = useSession();
  const document = useStudyStore((state) => state.document);
  const openToothId = useStudyStore(({ view }) => view.endo.toothId);
  const [editedToothId, setEditedToothId] = useState<string | null>(null);
  const editedTooth = document.teeth.find(({ id }) => id === editedToothId);

  const chooseTooth = (toothId: string | null): void => {
    if (toothId !== openToothId) updateView(({ view }) => openTooth(view, toothId));
    onClose();
  };

  if (editedTooth) return <ToothDetailsSheet tooth={editedTooth} onClose={onClose} />;
  return (
    <Sheet
      title="Teeth"
      onClose={onClose}
      footer={<Button label="Add a tooth" icon={Plus} onPress={() => chooseTooth(null)} />}
    >
      <ListGroup>
        {document.teeth.map((tooth) => (
          <ChoiceRow
            key={tooth.id}
            title={describeTooth(tooth)}
            subtitle={describeWork(document, tooth)}
            isSelected={tooth.id === openToothId}
            onPress={() => chooseTooth(tooth.id)}
            onEdit={() => setEditedToothId(tooth.id)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
