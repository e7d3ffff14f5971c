import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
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
import { showDetails } from "../store/endo-store";
import { ChoiceRow } from "./choice-row";

function describeWork(document: ReviewDocument, tooth: EndoTooth): string {
  const status = getMaskStatus(document, tooth);
  const traceCount = listToothTraces(document, tooth).length;
  return `${status ? `Masks ${status}` : "No masks"} · ${formatCount(traceCount, "trace")}`;
}

export function ToothListSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const session = useSession();
  const document = useStudyStore((state) => state.document);
  const openToothId = useStudyStore(({ view }) => view.endo.toothId);

  const chooseTooth = (toothId: string | null): void => {
    if (toothId !== openToothId) session.updateView(({ view }) => openTooth(view, toothId));
    onClose();
  };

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
            onEdit={() => showDetails(session, tooth)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
