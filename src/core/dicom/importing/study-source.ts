import { computeDistance } from "@/core/geometry/vector";
import type { Services } from "@/core/services";
import { locateStudySources } from "@/core/study/library/sample-source";
import type { Study } from "@/core/study/records/study";
import type { JobOptions } from "@/core/tasks/job-options";
import { DicomError } from "../dicom-error";
import { decodeText } from "../parsing/text-decoding";
import type { ImportServices } from "../scanning/input-file";
import type { PatientDetails } from "../scanning/patient-details";
import { scanSources } from "../scanning/scan-sources";
import type { Series } from "../scanning/series";

export interface SourceImageReference {
  readonly sopClassUid: string;
  readonly sopInstanceUid: string;
  /** One-based; null for a single-frame instance. */
  readonly frameNumber: number | null;
}

/** What the app does not store about a study. Keep it in memory only. */
export interface StudySourceDetails {
  readonly patient: PatientDetails;
  /** The General Study attributes that a derived instance repeats; empty where absent. */
  readonly studyAttributes: Readonly<
    Record<"StudyDate" | "StudyTime" | "StudyID" | "AccessionNumber", string>
  >;
  /** The source of each slice of the study's volume. */
  readonly sliceReferences: readonly SourceImageReference[];
}

const ORIGIN_TOLERANCE_MM = 0.001;

export function hasSameUids(
  series: Series,
  record: Pick<Study, "studyInstanceUid" | "seriesInstanceUid">,
): boolean {
  return (
    series.studyInstanceUid === record.studyInstanceUid &&
    series.seriesInstanceUid === record.seriesInstanceUid
  );
}

/** Compares headers only. Two series that pass can still differ in checksum. */
export function isSourceOfStudy(series: Series, study: Study): boolean {
  return (
    series.outcome === "accept" &&
    hasSameUids(series, study) &&
    series.grid.dims.every(
      (count, axis) => Math.ceil(count / study.downsampleFactor) === study.dims[axis],
    ) &&
    computeDistance(series.grid.originMm, study.originMm) < ORIGIN_TOLERANCE_MM
  );
}

/** Rereads the headers of a study's source. Rejects when the source no longer holds the series. */
export async function readStudySource(
  services: ImportServices & Pick<Services, "getAssetPath">,
  study: Study,
  options: JobOptions = {},
): Promise<StudySourceDetails> {
  const sources = await locateStudySources(services, study);
  const scan = await scanSources(services, sources, { ...options, ignoresDamagedFiles: true });
  const matches = scan.series.filter((candidate) => isSourceOfStudy(candidate, study));
  const patientCount = new Set(matches.map(({ patient }) => JSON.stringify(patient))).size;
  if (patientCount !== 1) {
    throw new DicomError("unreadable-source", `${patientCount} patients match study ${study.id}`);
  }
  const [{ patient, frames }] = matches;
  const { dataSet } = frames[0].instance;
  return {
    patient,
    studyAttributes: {
      StudyDate: dataSet.StudyDate ?? "",
      StudyTime: dataSet.StudyTime ?? "",
      StudyID: decodeText(dataSet.StudyID ?? "", dataSet.SpecificCharacterSet),
      AccessionNumber: decodeText(dataSet.AccessionNumber ?? "", dataSet.SpecificCharacterSet),
    },
    sliceReferences: frames
      .filter((_, sliceIndex) => sliceIndex % study.downsampleFactor === 0)
      .map(({ instance, frameIndex }) => ({
        sopClassUid: instance.dataSet.SOPClassUID ?? "",
        sopInstanceUid: instance.dataSet.SOPInstanceUID ?? "",
        frameNumber: instance.frameCount > 1 ? frameIndex + 1 : null,
      })),
  };
}
