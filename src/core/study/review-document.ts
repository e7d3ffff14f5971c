import type { Annotation } from "./records/annotation";
import type { Arch } from "./records/arch";
import type { CanalTrace, EndoTooth } from "./records/endo";
import type { NerveTrace } from "./records/nerve-trace";
import type { Segment } from "./records/segment";

/** Everything that the user made in an open study. Undo, saving and recovery work on this value. */
export interface ReviewDocument {
  readonly annotations: readonly Annotation[];
  readonly arches: readonly Arch[];
  readonly nerveTraces: readonly NerveTrace[];
  readonly segments: readonly Segment[];
  readonly teeth: readonly EndoTooth[];
  readonly canalTraces: readonly CanalTrace[];
  readonly reportComments: string;
}

export type CollectionName = Exclude<keyof ReviewDocument, "reportComments">;

export const EMPTY_DOCUMENT: ReviewDocument = {
  annotations: [],
  arches: [],
  nerveTraces: [],
  segments: [],
  teeth: [],
  canalTraces: [],
  reportComments: "",
};

/** Replaces the record that has the same id in `collectionName`, or appends `record`. */
export function upsertRecord<Name extends CollectionName>(
  document: ReviewDocument,
  collectionName: Name,
  record: ReviewDocument[Name][number],
): ReviewDocument {
  const records: readonly { readonly id: string }[] = document[collectionName];
  const updatedRecords = records.some(({ id }) => id === record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
  return { ...document, [collectionName]: updatedRecords };
}

export function removeRecord(
  document: ReviewDocument,
  collectionName: CollectionName,
  recordId: string,
): ReviewDocument {
  return {
    ...document,
    [collectionName]: document[collectionName].filter(({ id }) => id !== recordId),
  };
}
