import { v4 as createUuid } from "uuid";
import type { Source } from "@/core/services";
import { listOrphanedStates } from "@/core/study/library/orphaned-states";
import { releaseUnusedSources } from "@/core/study/library/source-grants";
import { createStudyLabel } from "@/core/study/library/study-label";
import {
  hasIntactVolume,
  listStudies,
  removeStudy,
  saveStudy,
} from "@/core/study/library/study-repository";
import { hasVerifiedVolume } from "@/core/study/library/volume-integrity";
import type { Study } from "@/core/study/records/study";
import { throwIfAborted } from "@/core/tasks/cancellation";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import { DicomError } from "../dicom-error";
import type { ImportServices } from "../scanning/input-file";
import { computeSeriesChecksum } from "./series-checksum";
import { hasSameUids, isSourceOfStudy } from "./study-source";
import { writeVolume, type VolumeRequest } from "./write-volume";

export interface ImportRequest extends VolumeRequest {
  readonly sources: readonly Source[];
  /** When set, the import fails with "different-study" unless `series` is that study's. */
  readonly reselectedStudyId?: string;
}

/** Writes the volume, then the record. */
async function writeStudy(
  services: ImportServices,
  { studyId, ...request }: ImportRequest & { readonly studyId: string },
  existingStudies: readonly Study[],
  options: JobOptions,
): Promise<Study> {
  const { series, sources } = request;
  const { dataSet } = series.frames[0].instance;
  const isSynthetic = dataSet.SyntheticData === "YES";
  const study: Study = {
    ...(await writeVolume(services, studyId, request, options)),
    id: studyId,
    studyInstanceUid: series.studyInstanceUid,
    seriesInstanceUid: series.seriesInstanceUid,
    frameOfReferenceUid: dataSet.FrameOfReferenceUID ?? null,
    label: isSynthetic ? "Sample study" : createStudyLabel(existingStudies),
    importedAt: new Date().toISOString(),
    acquisitionDate: series.acquisitionDate,
    sources,
    isDerived: series.isDerived,
    isSynthetic,
  };
  await saveStudy(services.files, study);
  return study;
}

async function createStudy(
  services: ImportServices,
  request: ImportRequest,
  existingStudies: readonly Study[],
  options: JobOptions,
): Promise<Study> {
  const studyId = createUuid();
  try {
    const study = await writeStudy(services, { ...request, studyId }, existingStudies, options);
    throwIfAborted(options.signal);
    return study;
  } catch (error) {
    await removeStudy(services.files, studyId);
    throw error;
  }
}

/** Relinks `study` to its source, and rewrites a copy that is damaged or has another resolution. */
async function refreshStudy(
  services: ImportServices,
  request: ImportRequest,
  study: Study,
  options: JobOptions,
): Promise<Study> {
  const { files } = services;
  // Importing again gives a copy its missing CRC-32. Reselecting must not need room for a second copy.
  const checksSizeOnly = study.volumeCrc32 === undefined && request.reselectedStudyId !== undefined;
  const isCopyCurrent =
    study.downsampleFactor === request.downsampleFactor &&
    (await (checksSizeOnly
      ? hasIntactVolume(files, study)
      : hasVerifiedVolume(services, study, options)));
  const volumeFields = isCopyCurrent
    ? null
    : await writeVolume(services, study.id, request, options);
  const refreshedStudy = { ...study, ...volumeFields, sources: request.sources };
  let unusedVolumePath = refreshedStudy.volumePath;
  try {
    throwIfAborted(options.signal);
    await saveStudy(files, refreshedStudy);
    unusedVolumePath = study.volumePath;
  } finally {
    if (refreshedStudy.volumePath !== study.volumePath) {
      await files.remove(`${files.dataDirectory}/${unusedVolumePath}`);
    }
  }
  await releaseUnusedSources(services, study.sources);
  return refreshedStudy;
}

/**
 * Copies a series into the library. A series with the UIDs and checksum of an existing study gives
 * that study, with its states, even when its record is damaged. A failed or canceled import leaves
 * the library as it was.
 */
export async function importSeries(
  services: ImportServices,
  request: ImportRequest,
  options: JobOptions = {},
): Promise<Study> {
  const { series, reselectedStudyId } = request;
  const { studies, unreadableStudies } = await listStudies(services.files);
  const candidates = studies.filter(
    (study) => isSourceOfStudy(series, study) && study.id === (reselectedStudyId ?? study.id),
  );
  const orphanedStates = (await listOrphanedStates(services.files, unreadableStudies)).filter(
    ({ manifest }) => hasSameUids(series, manifest),
  );
  const needsChecksum = candidates.length > 0 || orphanedStates.length > 0;
  const compareShare = needsChecksum ? 0.5 : 0;
  const copyOptions = createStageOptions(options, compareShare, 1);
  if (needsChecksum) {
    const compareOptions = createStageOptions(options, 0, compareShare);
    const checksum = await computeSeriesChecksum(services, series, compareOptions);
    const existingStudy = candidates.find((study) => study.checksum === checksum);
    if (existingStudy) return refreshStudy(services, request, existingStudy, copyOptions);
    const studyId = orphanedStates.find(({ manifest }) => manifest.checksum === checksum)?.studyId;
    if (studyId !== undefined && reselectedStudyId === undefined) {
      return writeStudy(services, { ...request, studyId }, studies, copyOptions);
    }
  }
  if (reselectedStudyId !== undefined) {
    throw new DicomError("different-study", `UIDs or checksum differ from ${reselectedStudyId}`);
  }
  return createStudy(services, request, studies, copyOptions);
}
