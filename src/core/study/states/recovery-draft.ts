/** The recovery draft is a state that holds all unsaved work, unaccepted segments included. */
import type { FileService, Services } from "@/core/services";
import type { Study } from "@/core/study/records/study";
import { DRAFT_DIRECTORY_NAME, getStudyDirectory } from "@/core/study/study-paths";
import { decodeState, type DecodedState } from "./decode-state";
import { encodeState } from "./encode-state";
import {
  hasManifest,
  readStateDirectory,
  removeStateDirectory,
  writeStateDirectory,
} from "./state-directory";
import type { Review } from "./state-files";
import { enqueueStateOperation } from "./state-queue";

export function getDraftDirectory(files: FileService, studyId: string): string {
  return `${getStudyDirectory(files, studyId)}/${DRAFT_DIRECTORY_NAME}`;
}

export function hasDraft(files: FileService, study: Study): Promise<boolean> {
  return enqueueStateOperation(() => hasManifest(files, getDraftDirectory(files, study.id)));
}

export function saveDraft(services: Services, study: Study, review: Review): Promise<void> {
  const { files } = services;
  return enqueueStateOperation(async () => {
    const stateFiles = await encodeState(services, study, { id: study.id, name: "" }, review);
    await writeStateDirectory(files, getDraftDirectory(files, study.id), stateFiles);
  });
}

export function loadDraft({ files, codecs }: Services, study: Study): Promise<DecodedState> {
  return enqueueStateOperation(async () =>
    decodeState(codecs, study, await readStateDirectory(files, getDraftDirectory(files, study.id))),
  );
}

export function removeDraft(files: FileService, study: Study): Promise<void> {
  return enqueueStateOperation(() =>
    removeStateDirectory(files, getDraftDirectory(files, study.id)),
  );
}
