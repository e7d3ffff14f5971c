import { v4 as createUuid } from "uuid";
import { computeDistance, type Vec3 } from "@/core/geometry/vector";
import type { CanalTrace } from "@/core/study/records/endo";

/** Names the trace with the lowest "Canal N" that none of `siblings` has. */
export function createTrace(toothId: string, siblings: readonly CanalTrace[]): CanalTrace {
  const names = siblings.map(({ name }) => name);
  let canalNumber = 1;
  while (names.includes(`Canal ${canalNumber}`)) canalNumber++;
  return { id: createUuid(), toothId, name: `Canal ${canalNumber}`, pointsMm: [], note: "" };
}

/** Returns the index at which `pointMm` lengthens the trace least: at an end, or between points. */
export function findInsertionIndex(pointsMm: readonly Vec3[], pointMm: Vec3): number {
  if (pointsMm.length === 0) return 0;
  const distancesMm = pointsMm.map((each) => computeDistance(each, pointMm));
  const detoursMm = pointsMm
    .slice(1)
    .map(
      (endMm, index) =>
        distancesMm[index] + distancesMm[index + 1] - computeDistance(pointsMm[index], endMm),
    );
  const addedLengthsMm = [distancesMm[0], ...detoursMm, distancesMm[distancesMm.length - 1]];
  return addedLengthsMm.lastIndexOf(Math.min(...addedLengthsMm));
}

export function insertPoint(trace: CanalTrace, pointIndex: number, pointMm: Vec3): CanalTrace {
  const { pointsMm } = trace;
  return {
    ...trace,
    pointsMm: [...pointsMm.slice(0, pointIndex), pointMm, ...pointsMm.slice(pointIndex)],
  };
}

export function removePoint(trace: CanalTrace, pointIndex: number): CanalTrace {
  return { ...trace, pointsMm: trace.pointsMm.filter((_, index) => index !== pointIndex) };
}

export function movePoint(trace: CanalTrace, pointIndex: number, pointMm: Vec3): CanalTrace {
  return insertPoint(removePoint(trace, pointIndex), pointIndex, pointMm);
}
