import { parseDate, type DataSet } from "../parsing/data-set";
import { decodeText } from "../parsing/text-decoding";

/** For display and for exports that the user asks to identify. Never store or log it. */
export interface PatientDetails {
  /** In DICOM's form, "Family^Given". Like `id` and `sex`, it is empty when the source has none. */
  readonly name: string;
  readonly id: string;
  readonly sex: string;
  /** "YYYY-MM-DD" */
  readonly birthDate: string | null;
}

export function parsePatientDetails(dataSet: DataSet): PatientDetails {
  return {
    name: decodeText(dataSet.PatientName ?? "", dataSet.SpecificCharacterSet),
    id: decodeText(dataSet.PatientID ?? "", dataSet.SpecificCharacterSet),
    sex: dataSet.PatientSex ?? "",
    birthDate: parseDate(dataSet.PatientBirthDate),
  };
}

/** Converts "Family^Given^Middle" to "Family, Given Middle", for each script of the name. */
export function formatPatientName(name: string): string {
  return name
    .split("=")
    .map((componentGroup) => {
      const [familyName, ...otherNames] = componentGroup.split("^").map((part) => part.trim());
      return [familyName, otherNames.filter(Boolean).join(" ")].filter(Boolean).join(", ");
    })
    .filter(Boolean)
    .join(" · ");
}

export function hasPatientIdentity({ name, id, birthDate }: PatientDetails): boolean {
  return formatPatientName(name) !== "" || id !== "" || birthDate !== null;
}
