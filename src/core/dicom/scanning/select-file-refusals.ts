import type { Refusal, RefusalReason } from "../dicom-error";
import { isVolume, type Series } from "./series";

/** A file with one of these faults may be the first or last slice of a series that opens. */
const DAMAGE_REASONS: readonly RefusalReason[] = [
  "truncated-file",
  "malformed-file",
  "damaged-archive",
  "unreadable-source",
  "exceeds-limits",
];

function indicatesDamage({ reason }: Refusal): boolean {
  return DAMAGE_REASONS.includes(reason);
}

/** Selects the distinct refusals worth showing: a disc's viewer and index are not problems. */
export function selectFileRefusals(
  refusals: readonly Refusal[],
  series: readonly Series[],
): Refusal[] {
  const refusalsByKey = new Map(
    refusals
      .filter(({ reason }) => reason !== "not-an-image")
      .map((refusal) => [`${refusal.reason} ${refusal.formatName}`, refusal]),
  );
  const problems = [...refusalsByKey.values()];
  if (series.some(isVolume)) return problems.filter(indicatesDamage);
  if (series.length > 0 || problems.length > 0) return problems;
  return [
    refusals.find(({ variant }) => variant === "dicomdir-only") ?? { reason: "not-an-image" },
  ];
}
