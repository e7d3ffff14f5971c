import type { ReviewDocument } from "@/core/study/review-document";

const MAX_UNDO_STEP_COUNT = 100;

export interface DocumentHistory {
  readonly document: ReviewDocument;
  /** Both stacks have their next document last. */
  readonly undoStack: readonly ReviewDocument[];
  readonly redoStack: readonly ReviewDocument[];
  /** The document before the drag or stroke in progress; null when there is none. */
  readonly previewBase: ReviewDocument | null;
}

export function createHistory(document: ReviewDocument): DocumentHistory {
  return { document, undoStack: [], redoStack: [], previewBase: null };
}

/** Shows `document` without recording an undo step. */
export function previewEdit(history: DocumentHistory, document: ReviewDocument): DocumentHistory {
  return { ...history, document, previewBase: history.previewBase ?? history.document };
}

/** Records everything previewed so far as one undo step. */
export function commitEdit(history: DocumentHistory): DocumentHistory {
  const { document, undoStack, previewBase } = history;
  if (previewBase === null || previewBase === document) return { ...history, previewBase: null };
  return {
    ...createHistory(document),
    undoStack: [...undoStack, previewBase].slice(-MAX_UNDO_STEP_COUNT),
  };
}

export function cancelEdit(history: DocumentHistory): DocumentHistory {
  return { ...history, document: history.previewBase ?? history.document, previewBase: null };
}

export function undoEdit(history: DocumentHistory): DocumentHistory {
  const { document, undoStack, redoStack } = commitEdit(history);
  if (undoStack.length === 0) return history;
  return {
    document: undoStack[undoStack.length - 1],
    undoStack: undoStack.slice(0, -1),
    redoStack: [...redoStack, document],
    previewBase: null,
  };
}

export function redoEdit(history: DocumentHistory): DocumentHistory {
  const { document, undoStack, redoStack } = commitEdit(history);
  if (redoStack.length === 0) return history;
  return {
    document: redoStack[redoStack.length - 1],
    undoStack: [...undoStack, document],
    redoStack: redoStack.slice(0, -1),
    previewBase: null,
  };
}
