import type { FileService } from "@/core/services";
import { getDraftDirectory } from "../states/recovery-draft";
import { readStateDirectory } from "../states/state-directory";
import type { StateManifest } from "../states/state-files";
import { listStates } from "../states/state-repository";
import type { UnreadableStudy } from "./study-repository";

/** A state or draft of a study whose record is damaged. Its manifest identifies the series. */
interface OrphanedState {
  readonly studyId: string;
  readonly manifest: StateManifest;
}

async function listSavedManifests(
  files: FileService,
  studyId: string,
): Promise<readonly StateManifest[]> {
  return (await listStates(files, studyId)).states;
}

async function listDraftManifests(
  files: FileService,
  studyId: string,
): Promise<readonly StateManifest[]> {
  return [(await readStateDirectory(files, getDraftDirectory(files, studyId))).manifest];
}

export async function listOrphanedStates(
  files: FileService,
  unreadableStudies: readonly UnreadableStudy[],
): Promise<OrphanedState[]> {
  const damagedStudies = unreadableStudies.filter(({ reason }) => reason === "damaged");
  const listings = damagedStudies.flatMap(({ id: studyId }) =>
    [listSavedManifests, listDraftManifests].map(async (listManifests) =>
      (await listManifests(files, studyId)).map((manifest) => ({ studyId, manifest })),
    ),
  );
  // A missing draft, or a directory that cannot be read, must not block the import.
  const results = await Promise.allSettled(listings);
  return results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
}
