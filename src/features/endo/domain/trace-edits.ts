import { v4 as createUuid } from "uuid";
import { insertItem } from "@/core/geometry/insertion-index";
import type { Vec3 } from "@/core/geometry/vector";
import type { CanalTrace } from "@/core/study/records/endo";

/** Names the trace with the lowest "Canal N" that none of `siblings` has. */
export function createTrace(toothId: string, siblings: readonly CanalTrace[]): CanalTrace {
  const names = siblings.map(({ name }) => name);
  let canalNumber = 1;
  while (names.includes(`Canal ${canalNumber}`)) canalNumber++;
  return { id: createUuid(), toothId, name: `Canal ${canalNumber}`, pointsMm: [], note: "" };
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
