import type { FileService, Services } from "@/core/services";
import { RecordError } from "@/core/study/records/record-file";
import type { Study } from "@/core/study/records/study";
import { getStudyDirectory, STATES_DIRECTORY_NAME } from "@/core/study/study-paths";
import { decodeState, type DecodedState } from "./decode-state";
import { encodeState, type StateIdentity } from "./encode-state";
import {
  hasManifest,
  readStateDirectory,
  removeStateDirectory,
  writeStateDirectory,
} from "./state-directory";
import type { Review, StateManifest } from "./state-files";
import { enqueueStateOperation } from "./state-queue";

export interface UnreadableState {
  readonly id: string;
  readonly reason: RecordError["reason"];
}

export interface StateListing {
  /** The most recently saved first. */
  readonly states: readonly StateManifest[];
  readonly unreadableStates: readonly UnreadableState[];
}

function getStatesDirectory(files: FileService, studyId: string): string {
  return `${getStudyDirectory(files, studyId)}/${STATES_DIRECTORY_NAME}`;
}

export function getStateDirectory(files: FileService, studyId: string, stateId: string): string {
  return `${getStatesDirectory(files, studyId)}/${stateId}`;
}

/** Creates the state `identity.id`, or replaces it atomically. */
export function saveState(
  services: Services,
  study: Study,
  identity: StateIdentity,
  review: Review,
): Promise<StateManifest> {
  const directory = getStateDirectory(services.files, study.id, identity.id);
  return enqueueStateOperation(async () => {
    const stateFiles = await encodeState(services, study, identity, review);
    await writeStateDirectory(services.files, directory, stateFiles);
    return stateFiles.manifest;
  });
}

export function loadState(
  { files, codecs }: Services,
  study: Study,
  stateId: string,
): Promise<DecodedState> {
  const directory = getStateDirectory(files, study.id, stateId);
  return enqueueStateOperation(async () =>
    decodeState(codecs, study, await readStateDirectory(files, directory)),
  );
}

export async function listStates(files: FileService, studyId: string): Promise<StateListing> {
  const statesDirectory = getStatesDirectory(files, studyId);
  const entries = (await files.getInfo(statesDirectory))
    ? await files.listDirectory(statesDirectory)
    : [];
  const states: StateManifest[] = [];
  const unreadableStates: UnreadableState[] = [];
  for (const { name: id, isDirectory } of entries) {
    const directory = getStateDirectory(files, studyId, id);
    if (!isDirectory || !(await hasManifest(files, directory))) continue;
    try {
      states.push((await readStateDirectory(files, directory)).manifest);
    } catch (error) {
      if (!(error instanceof RecordError)) throw error;
      unreadableStates.push({ id, reason: error.reason });
    }
  }
  states.sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt));
  return { states, unreadableStates };
}

export function renameState(
  files: FileService,
  studyId: string,
  { id, name }: StateIdentity,
): Promise<void> {
  const directory = getStateDirectory(files, studyId, id);
  return enqueueStateOperation(async () => {
    const { manifest, readEntityFile } = await readStateDirectory(files, directory);
    await writeStateDirectory(files, directory, {
      manifest: { ...manifest, name },
      readEntityFile,
    });
  });
}

export function removeState(files: FileService, studyId: string, stateId: string): Promise<void> {
  const directory = getStateDirectory(files, studyId, stateId);
  return enqueueStateOperation(() => removeStateDirectory(files, directory));
}
