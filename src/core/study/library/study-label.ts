import type { Study } from "../records/study";

/** Returns "Study N", numbered after every study in the library. It never names the patient. */
export function createStudyLabel(studies: readonly Study[]): string {
  const usedNumbers = studies.map(({ label }) => Number(/^Study (\d{1,9})$/.exec(label)?.[1] ?? 0));
  const scanCount = studies.filter((study) => !study.isSynthetic).length;
  return `Study ${Math.max(scanCount, ...usedNumbers) + 1}`;
}
