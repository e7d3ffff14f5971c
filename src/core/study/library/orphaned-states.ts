import type { FileService } from "@/core/services";
import type { StateManifest } from "../states/state-files";
import { listStates } from "../states/state-repository";
import type { UnreadableStudy } from "./study-repository";

/** A state of a study whose record is damaged. Its manifest still identifies the series. */
interface OrphanedState {
  readonly studyId: string;
  readonly manifest: StateManifest;
}

export async function listOrphanedStates(
  files: FileService,
  unreadableStudies: readonly UnreadableStudy[],
): Promise<OrphanedState[]> {
  const damagedStudies = unreadableStudies.filter(({ reason }) => reason === "damaged");
  // A directory that cannot be listed must not block the import of other scans.
  const results = await Promise.allSettled(
    damagedStudies.map(async ({ id: studyId }) => {
      const { states } = await listStates(files, studyId);
      return states.map((manifest) => ({ studyId, manifest }));
    }),
  );
  return results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
}
