import { formatDate } from "@/core/format/dates";
import type { Study } from "@/core/study/records/study";

export function formatScanDate({ acquisitionDate }: Study): string {
  return acquisitionDate ? formatDate(acquisitionDate) : "No scan date";
}

function normalizeText(text: string): string {
  const combiningMarks = /[\u0300-\u036f]/g;
  return text.normalize("NFD").replace(combiningMarks, "").toLowerCase();
}

/** Returns the studies whose label or scan date contains `query`, ignoring case and accents. */
export function searchStudies(studies: readonly Study[], query: string): readonly Study[] {
  const term = normalizeText(query.trim());
  if (term === "") return studies;
  return studies.filter((study) =>
    normalizeText(`${study.label}\n${formatScanDate(study)}`).includes(term),
  );
}
