/**
 * The lifecycle of an `ExportJob`. Its record is in the data directory, and its file is in a cache
 * directory of its own, so that removing that directory removes every temporary file too.
 */
import { v4 as createUuid } from "uuid";
import type { FileService, SharedFile } from "@/core/services";
import { CanceledError } from "@/core/tasks/cancellation";
import { exportJobSchema, type ExportJob } from "../records/export-job";
import { readRecord, RecordError, writeRecord } from "../records/record-file";
import { getStudyDirectory } from "../study-paths";
import { createFileName, getMimeType } from "./file-name";

const EXPORTS_DIRECTORY_NAME = "exports";
/** The app that a file was shared with may read it much later. */
const RETENTION_MS = 24 * 60 * 60 * 1000;
/** These can hold patient details, so no clean-up keeps them. */
const UNRETAINED_TYPES: readonly ExportJob["type"][] = ["dicomSC", "dicomEnhanced"];

interface ExportRequest
  extends Pick<ExportJob, "studyId" | "type">, Partial<Pick<ExportJob, "views" | "overlays">> {
  /** See `createFileName`. */
  readonly nameParts: readonly string[];
  readonly extension: string;
}

function getRecordDirectory(files: FileService): string {
  return `${files.dataDirectory}/${EXPORTS_DIRECTORY_NAME}`;
}

function getOutputRoot(files: FileService): string {
  return `${files.cacheDirectory}/${EXPORTS_DIRECTORY_NAME}`;
}

async function saveStatus(
  files: FileService,
  job: ExportJob,
  status: ExportJob["status"],
): Promise<ExportJob> {
  const updatedJob = { ...job, status };
  await files.createDirectory(getRecordDirectory(files));
  await writeRecord(files, `${getRecordDirectory(files)}/${job.id}.json`, updatedJob);
  return updatedJob;
}

/** Returns a draft. Nothing is stored until it runs. */
export function createExportJob({ nameParts, extension, ...fields }: ExportRequest): ExportJob {
  const id = createUuid();
  const outPath = `${EXPORTS_DIRECTORY_NAME}/${id}/${createFileName(nameParts, extension)}`;
  return {
    id,
    views: [],
    overlays: [],
    ...fields,
    status: "draft",
    outPath,
    createdAt: new Date().toISOString(),
  };
}

export function getExportFile(files: FileService, { outPath }: ExportJob): SharedFile {
  return { path: `${files.cacheDirectory}/${outPath}`, mimeType: getMimeType(outPath) };
}

/**
 * Calls `writeOutput` and returns the ready job. On a rejection, which this passes on, no file
 * remains, and the job is recorded as failed, or as a draft when canceled. It can then run again.
 */
export async function runExportJob(
  files: FileService,
  job: ExportJob,
  writeOutput: (outputPath: string) => Promise<unknown>,
): Promise<ExportJob> {
  const outputDirectory = `${getOutputRoot(files)}/${job.id}`;
  await saveStatus(files, job, "rendering");
  try {
    await files.createDirectory(outputDirectory);
    await writeOutput(getExportFile(files, job).path);
    return await saveStatus(files, job, "ready");
  } catch (error) {
    // A failure here must not hide `error`. `cleanUpExports` repeats both steps at the next launch.
    await files
      .remove(outputDirectory)
      .then(() => saveStatus(files, job, error instanceof CanceledError ? "draft" : "failed"))
      .catch(() => undefined);
    throw error;
  }
}

async function listNames(files: FileService, directory: string): Promise<string[]> {
  await files.createDirectory(directory);
  return (await files.listDirectory(directory)).map(({ name }) => name);
}

/** Returns the job at `path` if it is still current, and removes a damaged or expired record. */
async function pruneRecord(
  files: FileService,
  path: string,
  nowMs: number,
): Promise<ExportJob | null> {
  try {
    const job = await readRecord(files, path, exportJobSchema);
    const hasStudy = (await files.getInfo(getStudyDirectory(files, job.studyId))) !== null;
    const isRecent = nowMs - Date.parse(job.createdAt) < RETENTION_MS;
    if (hasStudy && isRecent && !UNRETAINED_TYPES.includes(job.type)) return job;
  } catch (error) {
    if (!(error instanceof RecordError)) throw error;
    if (error.reason === "newer-version") return null;
  }
  await files.remove(path);
  return null;
}

/**
 * Marks the jobs that a kill interrupted as failed, and removes every file but those of recent, ready
 * jobs whose study still exists. Call it only while no job runs.
 */
export async function cleanUpExports(files: FileService, nowMs = Date.now()): Promise<void> {
  const readyJobIds = new Set<string>();
  for (const name of await listNames(files, getRecordDirectory(files))) {
    const job = await pruneRecord(files, `${getRecordDirectory(files)}/${name}`, nowMs);
    if (job?.status === "rendering") await saveStatus(files, job, "failed");
    if (job?.status === "ready") readyJobIds.add(job.id);
  }
  for (const name of await listNames(files, getOutputRoot(files))) {
    if (!readyJobIds.has(name)) await files.remove(`${getOutputRoot(files)}/${name}`);
  }
}
