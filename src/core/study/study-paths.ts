import type { FileService } from "@/core/services";

export const STUDIES_DIRECTORY_NAME = "studies";
export const STATES_DIRECTORY_NAME = "states";
export const DRAFT_DIRECTORY_NAME = "draft";

/** Holds all of a study's files, so that removing it removes the study and its states. */
export function getStudyDirectory(files: FileService, studyId: string): string {
  return `${files.dataDirectory}/${STUDIES_DIRECTORY_NAME}/${studyId}`;
}
