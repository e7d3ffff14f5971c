import { DicomError } from "@/core/dicom/dicom-error";
import { importSeries } from "@/core/dicom/importing/import-series";
import {
  isSourceOfStudy,
  readStudySource,
  type StudySourceDetails,
} from "@/core/dicom/importing/study-source";
import { scanSources } from "@/core/dicom/scanning/scan-sources";
import { ServiceError, type Services, type Source } from "@/core/services";
import { releaseUnusedSources } from "@/core/study/library/source-grants";
import { readStudy } from "@/core/study/library/study-repository";
import type { Study } from "@/core/study/records/study";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";

/** The share of a reselection's progress that scanning takes. Comparing checksums takes the rest. */
const SCANNING_FRACTION = 0.3;

/** The rejection of an export that needs patient details from a source that cannot be read. */
export class SourceUnavailableError extends Error {
  constructor(studyId: string) {
    super(`The source of study ${studyId} cannot be read`);
    this.name = "SourceUnavailableError";
  }
}

/** Returns null when the source is gone. It is the stored one, which may be newer than an open study's. */
export async function findStudySource(
  services: Services,
  studyId: string,
  options: JobOptions,
): Promise<StudySourceDetails | null> {
  try {
    return await readStudySource(services, await readStudy(services.files, studyId), options);
  } catch (error) {
    if (error instanceof ServiceError || error instanceof DicomError) return null;
    throw error;
  }
}

/** Makes `sources` the source of `study`. Rejects with `DicomError` unless UIDs and checksum match. */
export async function reselectSource(
  services: Services,
  study: Study,
  sources: readonly Source[],
  options: JobOptions = {},
): Promise<void> {
  try {
    const scan = await scanSources(services, sources, {
      ...createStageOptions(options, 0, SCANNING_FRACTION),
      ignoresDamagedFiles: true,
    });
    const series = scan.series
      .filter((candidate) => candidate.outcome === "accept")
      .find((candidate) => isSourceOfStudy(candidate, study));
    if (!series) throw new DicomError("different-study", `No series matches study ${study.id}`);
    const request = {
      series,
      sources,
      downsampleFactor: study.downsampleFactor,
      reselectedStudyId: study.id,
    };
    await importSeries(services, request, createStageOptions(options, SCANNING_FRACTION, 1));
  } finally {
    await releaseUnusedSources(services, sources);
  }
}
