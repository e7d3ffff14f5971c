import { EMPTY_DOCUMENT, type ReviewDocument } from "@/core/study/review-document";
import { createDistanceRecord } from "@test/builders/review";
import {
  cancelEdit,
  commitEdit,
  createHistory,
  previewEdit,
  redoEdit,
  undoEdit,
  type DocumentHistory,
} from "../document-history";

const [first, second, third] = [1, 2, 3].map((lengthMm) => ({
  ...EMPTY_DOCUMENT,
  annotations: [createDistanceRecord(lengthMm)],
}));

function applyEdit(history: DocumentHistory, document: ReviewDocument) {
  return commitEdit(previewEdit(history, document));
}

const edited = applyEdit(createHistory(first), second);

test("undo returns to the identical document, which clears the unsaved flag", () => {
  expect(undoEdit(edited).document).toBe(first);
});

test("redo repeats an undone edit", () => {
  expect(redoEdit(undoEdit(edited)).document).toBe(second);
});

test("a new edit clears the redo stack", () => {
  expect(applyEdit(undoEdit(edited), third).redoStack).toEqual([]);
});

test("all previews of a drag are one undo step", () => {
  const dragged = commitEdit(previewEdit(previewEdit(createHistory(first), second), third));

  expect(dragged.undoStack).toEqual([first]);
});

test("a canceled drag leaves the history as it was", () => {
  const undone = undoEdit(edited);

  expect(cancelEdit(previewEdit(undone, third))).toEqual(undone);
});

test("an edit that changes nothing is not an undo step", () => {
  expect(applyEdit(edited, second)).toEqual(edited);
});

test("undo with no step does nothing", () => {
  expect(undoEdit(createHistory(first))).toEqual(createHistory(first));
});
