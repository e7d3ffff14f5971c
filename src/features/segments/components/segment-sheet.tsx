import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useEffect, useState, type ReactElement } from "react";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { PromptDialog } from "@/components/prompt-dialog";
import { RulerSlider } from "@/components/ruler-slider";
import { Sheet } from "@/components/sheet";
import type { Segment } from "@/core/study/records/segment";
import { removeRecord, upsertRecord } from "@/core/study/review-document";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { useUndoableEdit } from "@/workspace/session/use-undoable-edit";
import { saveSegment } from "../store/segments-store";
import { ColorPicker } from "./color-picker";
import { KeepLargestRow } from "./keep-largest-row";

interface SegmentSheetProps {
  readonly segmentId: string;
  readonly onClose: () => void;
}

function OpacitySlider({ segment }: { readonly segment: Segment }): ReactElement {
  const { previewDocument, commitPreview } = useSession();
  const percent = Math.round(segment.opacity * 100);
  // The sheet can close while the scale is still moving.
  useEffect(() => commitPreview, [commitPreview]);
  return (
    <RulerSlider
      label="Opacity"
      value={percent}
      valueText={`${percent}%`}
      minimum={10}
      maximum={100}
      step={5}
      onChange={(value) =>
        previewDocument((document) =>
          upsertRecord(document, "segments", { ...segment, opacity: value / 100 }),
        )
      }
      onSettle={commitPreview}
    />
  );
}

export function SegmentSheet({ segmentId, onClose }: SegmentSheetProps): ReactElement | null {
  const session = useSession();
  const editWithUndo = useUndoableEdit();
  const segment = useStudyStore(({ document }) =>
    document.segments.find(({ id }) => id === segmentId),
  );
  const [isRenaming, setIsRenaming] = useState(false);
  if (!segment) return null;

  const renameSegment = (name: string): void => {
    saveSegment(session, { ...segment, name });
    setIsRenaming(false);
  };

  const deleteSegment = (): void => {
    onClose();
    editWithUndo(`Deleted ${segment.name}`, (document) =>
      removeRecord(document, "segments", segmentId),
    );
  };

  if (isRenaming) {
    return (
      <PromptDialog
        title="Rename segment"
        fieldLabel="Name"
        initialText={segment.name}
        onSubmit={renameSegment}
        onClose={() => setIsRenaming(false)}
      />
    );
  }
  return (
    <Sheet title={segment.name} onClose={onClose}>
      <ColorPicker
        value={segment.color}
        onChange={(color) => saveSegment(session, { ...segment, color })}
      />
      <OpacitySlider segment={segment} />
      <ListGroup>
        <KeepLargestRow segment={segment} onDone={onClose} />
        <ListRow icon={Pencil} title="Rename" onPress={() => setIsRenaming(true)} />
        <ListRow icon={Trash} title="Delete segment" isDestructive onPress={deleteSegment} />
      </ListGroup>
    </Sheet>
  );
}
