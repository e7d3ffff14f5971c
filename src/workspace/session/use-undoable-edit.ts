import { useShowToast } from "@/components/toast";
import type { ReviewDocument } from "@/core/study/review-document";
import { useSession } from "./session-context";

type UndoableEdit = (message: string, update: (document: ReviewDocument) => ReviewDocument) => void;

/** Returns a function that makes a destructive edit and offers to undo it, but no later edit. */
export function useUndoableEdit(): UndoableEdit {
  const { store, editDocument, undo } = useSession();
  const showToast = useShowToast();
  return (message, update) => {
    editDocument(update);
    const editedDocument = store.getState().document;
    const undoEdit = (): void => {
      if (store.getState().document === editedDocument) undo();
    };
    showToast({ message, action: { label: "Undo", onPress: undoEdit } });
  };
}
