import { countVoxels } from "@/core/geometry/voxel-grid";
import { ServiceError, type FileService } from "@/core/services";
import { processInOrder } from "@/core/tasks/process-in-order";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { readRecord, RecordError, writeRecord } from "../records/record-file";
import { studySchema, type Study } from "../records/study";
import {
  DRAFT_DIRECTORY_NAME,
  getStudyDirectory,
  STATES_DIRECTORY_NAME,
  STUDIES_DIRECTORY_NAME,
} from "../study-paths";

export interface UnreadableStudy {
  readonly id: string;
  readonly reason: RecordError["reason"];
}

export interface StudyListing {
  /** The most recently imported first. */
  readonly studies: readonly Study[];
  readonly unreadableStudies: readonly UnreadableStudy[];
}

const RECORD_FILE_NAME = "study.json";
const CONCURRENT_RECORD_COUNT = 16;

function getRecordPath(files: FileService, studyId: string): string {
  return `${getStudyDirectory(files, studyId)}/${RECORD_FILE_NAME}`;
}

export function getThumbnailPath(files: FileService, studyId: string): string {
  return `${getStudyDirectory(files, studyId)}/thumbnail.png`;
}

/** Rejects with `RecordError` for a damaged or newer record. */
export async function readStudy(files: FileService, studyId: string): Promise<Study> {
  const study = await readRecord(files, getRecordPath(files, studyId), studySchema);
  if (study.id !== studyId)
    throw new RecordError("damaged", `id is ${study.id}; expected ${studyId}`);
  return study;
}

export function saveStudy(files: FileService, study: Study): Promise<void> {
  return writeRecord(files, getRecordPath(files, study.id), study);
}

/** Deletes the app's copy and its states. The source is never touched. */
export function removeStudy(files: FileService, studyId: string): Promise<void> {
  return files.remove(getStudyDirectory(files, studyId));
}

/** True when the volume file exists and has the size that the record implies. */
export async function hasIntactVolume(files: FileService, study: Study): Promise<boolean> {
  const info = await files.getInfo(`${files.dataDirectory}/${study.volumePath}`);
  return info?.byteLength === (countVoxels(study) * study.bitsAllocated) / 8;
}

/** Returns the little-endian pixels of one slice of the volume file. */
export async function readVolumeSlice(
  files: FileService,
  study: Study,
  sliceIndex: number,
): Promise<Uint8Array> {
  const byteLength = (study.dims[0] * study.dims[1] * study.bitsAllocated) / 8;
  const reader = await files.openReader(`${files.dataDirectory}/${study.volumePath}`);
  try {
    return new Uint8Array(await reader.read(sliceIndex * byteLength, byteLength));
  } finally {
    await reader.close();
  }
}

async function listStudyIds(files: FileService): Promise<string[]> {
  const directory = `${files.dataDirectory}/${STUDIES_DIRECTORY_NAME}`;
  if (!(await files.getInfo(directory))) return [];
  const entries = await files.listDirectory(directory);
  return entries.filter((entry) => entry.isDirectory).map((entry) => entry.name);
}

/** An import writes its record last, and states and the draft come later still. */
async function isImportIncomplete(files: FileService, studyId: string): Promise<boolean> {
  const directory = getStudyDirectory(files, studyId);
  const entries = await Promise.all(
    [RECORD_FILE_NAME, STATES_DIRECTORY_NAME, DRAFT_DIRECTORY_NAME].map((name) =>
      files.getInfo(`${directory}/${name}`),
    ),
  );
  return entries.every((entry) => entry === null);
}

/** Lists every study. A record that cannot be read is reported and hides no other. */
export async function listStudies(files: FileService): Promise<StudyListing> {
  const studies: Study[] = [];
  const unreadableStudies: UnreadableStudy[] = [];
  await processInOrder(await listStudyIds(files), {
    concurrency: CONCURRENT_RECORD_COUNT,
    async load(id) {
      try {
        studies.push(await readStudy(files, id));
      } catch (error) {
        const isRecordMissing = error instanceof ServiceError && error.code === "not-found";
        if (isRecordMissing && (await isImportIncomplete(files, id))) return;
        const reason = error instanceof RecordError ? error.reason : "damaged";
        unreadableStudies.push({ id, reason });
      }
    },
    consume: createTimeSlicer(),
  });
  studies.sort((a, b) => (a.importedAt + a.id < b.importedAt + b.id ? 1 : -1));
  return { studies, unreadableStudies };
}

/** Deletes the directories of imports that a crash interrupted. Call it while none is running. */
export async function removeIncompleteStudies(files: FileService): Promise<void> {
  for (const studyId of await listStudyIds(files)) {
    if (await isImportIncomplete(files, studyId)) await removeStudy(files, studyId);
  }
}
