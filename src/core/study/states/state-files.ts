import { z } from "zod";
import { idSchema } from "@/core/study/records/primitives";
import { viewStateSchema, type ViewState } from "@/core/study/records/view-state";
import type { ReviewDocument } from "@/core/study/review-document";

export const MANIFEST_FILE_NAME = "state.json";

/** An entity file is named by the SHA-256 of its content, so it never changes once written. */
export const entityFileNameSchema = z.string().regex(/^[0-9a-f]{64}\.(json|mask)$/);

const fileNamesSchema = z
  .array(entityFileNameSchema)
  .refine((fileNames) => new Set(fileNames).size === fileNames.length, "A file name is repeated")
  .readonly();

/** Far above what the name field accepts. The Library lays out every state's name at launch. */
const MAX_STORED_NAME_LENGTH = 1000;

export const stateManifestSchema = z.object({
  id: idSchema,
  name: z.string().max(MAX_STORED_NAME_LENGTH),
  savedAt: z.iso.datetime(),
  appVersion: z.string(),
  studyInstanceUid: z.string(),
  seriesInstanceUid: z.string(),
  checksum: z.string(),
  view: viewStateSchema,
  reportComments: z.string().default(""),
  files: z.object({
    annotations: fileNamesSchema,
    arches: fileNamesSchema,
    nerveTraces: fileNamesSchema,
    segments: fileNamesSchema,
    teeth: fileNamesSchema,
    canalTraces: fileNamesSchema,
    masks: fileNamesSchema,
  }),
});

export type StateManifest = Readonly<z.infer<typeof stateManifestSchema>>;

/** What a state restores. */
export interface Review {
  readonly document: ReviewDocument;
  readonly view: ViewState;
}

/** A state in its stored form, whether it is in memory, in a directory or in a state file. */
export interface StateFiles {
  readonly manifest: StateManifest;
  readEntityFile(fileName: string): Promise<Uint8Array<ArrayBuffer>>;
}

export function listEntityFileNames(manifest: StateManifest): Set<string> {
  return new Set(Object.values(manifest.files).flat());
}
