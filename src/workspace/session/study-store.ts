import { createStore, type StoreApi } from "zustand";
import type { Renderer } from "@/core/rendering/renderer";
import type { Scene } from "@/core/scene/scene";
import type { ViewState } from "@/core/study/records/view-state";
import type { ReviewDocument } from "@/core/study/review-document";
import {
  cancelEdit,
  commitEdit,
  createHistory,
  previewEdit,
  redoEdit,
  undoEdit,
  type DocumentHistory,
} from "./document-history";

type DocumentUpdate = (document: ReviewDocument) => ReviewDocument;
type ViewUpdate = Partial<ViewState> | ((scene: Scene) => Partial<ViewState>);

export interface StudyStoreState extends Scene, DocumentHistory {
  /** Replaced after the GPU device is lost. */
  readonly renderer: Renderer;
  readonly gpuStatus: "ready" | "recovering" | "failed";
  /** The document as last saved or restored. */
  readonly savedDocument: ReviewDocument;
}

export type StudyStore = StoreApi<StudyStoreState>;

export interface StudyActions {
  /** Makes one undo step. */
  readonly editDocument: (update: DocumentUpdate) => void;
  /** Extends the latest undo step, so that typing makes one step and not one a character. */
  readonly amendDocument: (update: DocumentUpdate) => void;
  /** Applies a part of a drag or stroke, which ends with `commitPreview` or `cancelPreview`. */
  readonly previewDocument: (update: DocumentUpdate) => void;
  readonly commitPreview: () => void;
  readonly cancelPreview: () => void;
  readonly undo: () => void;
  readonly redo: () => void;
  readonly updateView: (update: ViewUpdate) => void;
  /** Replaces the document and the view, and clears the undo history. */
  readonly restoreReview: (document: ReviewDocument, view: ViewState) => void;
  readonly markSaved: (document: ReviewDocument) => void;
}

export function createStudyStore(scene: Scene, renderer: Renderer): StudyStore {
  return createStore<StudyStoreState>(() => ({
    ...scene,
    ...createHistory(scene.document),
    savedDocument: scene.document,
    renderer,
    gpuStatus: "ready",
  }));
}

export function createStudyActions({ setState }: StudyStore): StudyActions {
  return {
    // A job can finish during a drag. Committing first keeps `cancelPreview` from reverting it.
    editDocument: (update) =>
      setState((state) => commitEdit(previewEdit(commitEdit(state), update(state.document)))),
    amendDocument: (update) => setState((state) => ({ document: update(state.document) })),
    previewDocument: (update) => setState((state) => previewEdit(state, update(state.document))),
    commitPreview: () => setState(commitEdit),
    cancelPreview: () => setState(cancelEdit),
    undo: () => setState(undoEdit),
    redo: () => setState(redoEdit),
    updateView: (update) =>
      setState((state) => ({
        view: { ...state.view, ...(typeof update === "function" ? update(state) : update) },
      })),
    restoreReview: (document, view) =>
      setState({
        ...createHistory(document),
        view,
        isShowingOriginal: false,
        selectedAnnotationId: null,
        draftAnnotation: null,
      }),
    markSaved: (savedDocument) => setState({ savedDocument }),
  };
}

export function hasUnsavedEdits({ document, savedDocument }: StudyStoreState): boolean {
  return document !== savedDocument;
}

/** Keeps its identity during a drag. */
export function getCommittedAnnotations(state: StudyStoreState): ReviewDocument["annotations"] {
  return (state.previewBase ?? state.document).annotations;
}
