import dayjs from "dayjs";
import type { Study } from "@/core/study/records/study";
import type { StudySourceDetails } from "../importing/study-source";
import type { Attributes } from "./encode-data-set";
import { createDicomUid } from "./encode-dicom-file";

/** Whom a derived series names. A study's ID and accession number identify the patient too. */
type PatientIdentity = Pick<StudySourceDetails, "patient" | "studyAttributes">;

function formatDicomDate(isoDate: string | null | undefined): string {
  return isoDate?.replaceAll("-", "") ?? "";
}

/** Starts a new series in `study`: returns the attributes that all its instances share. */
export function createDerivedSeriesAttributes(
  study: Study,
  identity: PatientIdentity | null,
  appVersion: string,
): Attributes {
  const now = dayjs();
  return {
    PatientName: identity?.patient.name ?? "",
    PatientID: identity?.patient.id ?? "",
    PatientBirthDate: formatDicomDate(identity?.patient.birthDate),
    PatientSex: identity?.patient.sex ?? "",
    StudyInstanceUID: study.studyInstanceUid || createDicomUid(),
    StudyDate: formatDicomDate(study.acquisitionDate),
    StudyTime: "",
    StudyID: "",
    AccessionNumber: "",
    ...identity?.studyAttributes,
    ReferringPhysicianName: "",
    Modality: "CT",
    BodyPartExamined: "JAW",
    SeriesInstanceUID: createDicomUid(),
    Manufacturer: "Lamina",
    SoftwareVersions: appVersion,
    ContentDate: now.format("YYYYMMDD"),
    ContentTime: now.format("HHmmss"),
    SyntheticData: study.isSynthetic ? "YES" : undefined,
  };
}
