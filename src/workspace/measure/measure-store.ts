import type { Annotation, AnnotationKind } from "@/core/study/records/annotation";
import { upsertRecord } from "@/core/study/review-document";
import { defineSessionStore, type StudySession } from "@/workspace/session/study-session";

interface MeasureState {
  /** What the next touch places. */
  readonly toolKind: AnnotationKind;
  /** The annotation whose name or note is being typed. A new note is not in the document yet. */
  readonly promptedAnnotation: Annotation | null;
}

export const getMeasureStore = defineSessionStore<MeasureState>(() => ({
  toolKind: "distance",
  promptedAnnotation: null,
}));

export function setDraft({ store }: StudySession, draftAnnotation: Annotation | null): void {
  store.setState({ draftAnnotation });
}

export function selectAnnotation({ store }: StudySession, annotationId: string | null): void {
  store.setState({ selectedAnnotationId: annotationId });
}

export function promptForText(session: StudySession, annotation: Annotation | null): void {
  getMeasureStore(session).setState({ promptedAnnotation: annotation });
}

export function saveAnnotation(session: StudySession, annotation: Annotation): void {
  session.editDocument((document) => upsertRecord(document, "annotations", annotation));
  setDraft(session, null);
}
