import { findDownsampleFactor } from "@/core/dicom/importing/memory-estimate";
import { hasPatientIdentity, type PatientDetails } from "@/core/dicom/scanning/patient-details";
import type { SourceScan } from "@/core/dicom/scanning/scan-sources";
import { isVolume, type AcceptedSeries, type Series } from "@/core/dicom/scanning/series";
import { formatCount } from "@/core/format/quantities";
import { getAcquisitionPlaneKind } from "@/core/geometry/acquisition-plane";
import { PLANE_TITLES } from "@/core/scene/plane-axes";

export interface PatientSection {
  readonly patient: PatientDetails;
  /** In rank order, so refusals come last. */
  readonly data: Series[];
}

export function groupSeriesByPatient(rankedSeries: readonly Series[]): PatientSection[] {
  const sections = new Map<string, PatientSection>();
  for (const series of rankedSeries) {
    const { patient } = series;
    const key = JSON.stringify([patient.name, patient.id, patient.birthDate]);
    const section = sections.get(key) ?? { patient, data: [] };
    section.data.push(series);
    sections.set(key, section);
  }
  return [...sections.values()];
}

export function getSeriesTitle(series: Series): string {
  if (series.outcome === "reject") {
    return series.description || `Series of ${formatCount(series.frames.length, "image")}`;
  }
  const planeTitle = PLANE_TITLES[getAcquisitionPlaneKind(series.grid)];
  if (!isVolume(series)) return `${planeTitle} slice`;
  return series.isDerived ? `${planeTitle} reformat` : "3D volume";
}

/** With several patients there is no default, so that one tap cannot open the wrong one. */
export function findDefaultSeries(scan: SourceScan): AcceptedSeries | null {
  const bestSeries = scan.series.at(0);
  const hasOnePatient = groupSeriesByPatient(scan.series).length === 1;
  return hasOnePatient && bestSeries?.outcome === "accept" ? bestSeries : null;
}

/** Returns the series to open at once, when the user has nothing to choose, check or accept. */
export function findAutoOpenSeries(
  scan: SourceScan,
  memoryBudgetBytes: number,
): AcceptedSeries | null {
  const series = findDefaultSeries(scan);
  if (!series || scan.series.length > 1 || scan.fileRefusals.length > 0) return null;
  const fitsInMemory = findDownsampleFactor(series.grid, memoryBudgetBytes) === 1;
  return isVolume(series) && fitsInMemory && !hasPatientIdentity(series.patient) ? series : null;
}
