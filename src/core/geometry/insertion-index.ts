import { computeDistance, type Vec3 } from "@/core/geometry/vector";

/** Keeps a line growing at one end, even where it curves back toward the other. */
const ACTIVE_END_WEIGHT = 0.5;

/** Returns the index at which `pointMm` lengthens the line least. `activeMm` is the point placed last. */
export function findInsertionIndex(
  pointsMm: readonly Vec3[],
  pointMm: Vec3,
  activeMm: Vec3 | null = null,
): number {
  if (pointsMm.length < 2) return pointsMm.length;
  const getEndCost = (endMm: Vec3): number =>
    computeDistance(endMm, pointMm) * (endMm === activeMm ? ACTIVE_END_WEIGHT : 1);
  const getDetourCost = (startMm: Vec3, endMm: Vec3): number =>
    computeDistance(startMm, pointMm) +
    computeDistance(pointMm, endMm) -
    computeDistance(startMm, endMm);
  const costs = [
    getEndCost(pointsMm[0]),
    ...pointsMm.slice(1).map((endMm, index) => getDetourCost(pointsMm[index], endMm)),
    getEndCost(pointsMm[pointsMm.length - 1]),
  ];
  return costs.indexOf(Math.min(...costs));
}

export function insertItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}
