import { v4 as createUuid } from "uuid";
import { insertItem } from "@/core/geometry/insertion-index";
import type { Vec3 } from "@/core/geometry/vector";
import type { CanalTrace } from "@/core/study/records/endo";

/** Returns the lowest "Canal N" that none of `siblings` has. */
function getDefaultName(siblings: readonly CanalTrace[]): string {
  const names = siblings.map(({ name }) => name);
  let canalNumber = 1;
  while (names.includes(`Canal ${canalNumber}`)) canalNumber++;
  return `Canal ${canalNumber}`;
}

export function createTrace(
  toothId: string,
  siblings: readonly CanalTrace[],
  name = getDefaultName(siblings),
): CanalTrace {
  return { id: createUuid(), toothId, name, pointsMm: [], note: "" };
}

export function insertPoint(trace: CanalTrace, pointIndex: number, pointMm: Vec3): CanalTrace {
  return { ...trace, pointsMm: insertItem(trace.pointsMm, pointIndex, pointMm) };
}

export function removePoint(trace: CanalTrace, pointIndex: number): CanalTrace {
  return { ...trace, pointsMm: trace.pointsMm.filter((_, index) => index !== pointIndex) };
}

export function movePoint(trace: CanalTrace, pointIndex: number, pointMm: Vec3): CanalTrace {
  return insertPoint(removePoint(trace, pointIndex), pointIndex, pointMm);
}
