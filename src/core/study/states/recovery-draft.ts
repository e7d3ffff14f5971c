/** The recovery draft is a state that holds all unsaved work, unaccepted segments included. */
import type { FileService, Services } from "@/core/services";
import type { Study } from "@/core/study/records/study";
import { getStudyDirectory } from "@/core/study/study-paths";
import { decodeState, type DecodedState } from "./decode-state";
import { encodeState } from "./encode-state";
import {
  hasManifest,
  readStateDirectory,
  removeStateDirectory,
  writeStateDirectory,
} from "./state-directory";
import type { Review } from "./state-files";

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs draft operations in call order, also when a study closes and reopens during a write. */
function enqueueOperation<Result>(
  files: FileService,
  study: Study,
  runOperation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const operation = lastOperation.then(() =>
    runOperation(`${getStudyDirectory(files, study.id)}/draft`),
  );
  lastOperation = Promise.allSettled([operation]);
  return operation;
}

export function hasDraft(files: FileService, study: Study): Promise<boolean> {
  return enqueueOperation(files, study, (directory) => hasManifest(files, directory));
}

export function saveDraft(services: Services, study: Study, review: Review): Promise<void> {
  return enqueueOperation(services.files, study, async (directory) => {
    const stateFiles = await encodeState(services, study, { id: study.id, name: "" }, review);
    await writeStateDirectory(services.files, directory, stateFiles);
  });
}

export function loadDraft({ files, codecs }: Services, study: Study): Promise<DecodedState> {
  return enqueueOperation(files, study, async (directory) =>
    decodeState(codecs, study, await readStateDirectory(files, directory)),
  );
}

export function removeDraft(files: FileService, study: Study): Promise<void> {
  return enqueueOperation(files, study, (directory) => removeStateDirectory(files, directory));
}
