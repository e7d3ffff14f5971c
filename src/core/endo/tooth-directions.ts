import type { SlicePlane } from "@/core/geometry/slice-plane";
import { computeCross, computeDot, scaleVector, type Vec3 } from "@/core/geometry/vector";
import { getOrientationLabels, type EdgeLabels } from "@/core/overlay/orientation-labels";
import type { EndoTooth, ToothFrame } from "@/core/study/records/endo";

/** Divides the directions around the tooth into eight equal sectors. */
const MIN_NAMED_COMPONENT = Math.sin(Math.PI / 8);

function orientAxis(axis: Vec3, toward: Vec3): Vec3 {
  return scaleVector(axis, computeDot(axis, toward) < 0 ? -1 : 1);
}

function nameComponent(component: number, positiveName: string, negativeName: string): string[] {
  if (Math.abs(component) < MIN_NAMED_COMPONENT) return [];
  return [component > 0 ? positiveName : negativeName];
}

/** Mesial and buccal depend on the tooth's side. Without it, the labels are patient directions. */
export function getToothEdgeLabels(
  { jaw, side }: EndoTooth,
  frame: ToothFrame,
  plane: SlicePlane,
): EdgeLabels {
  if (!side) {
    // On a long plane, a top or bottom label would cover the crown or an apex.
    const { left, right, bottom } = getOrientationLabels(plane);
    const isAcrossRoot =
      Math.abs(computeDot(plane.downAxis, frame.apicalAxis)) < MIN_NAMED_COMPONENT;
    return { left, right, bottom: isAcrossRoot ? bottom : undefined };
  }
  const lateralX = side === "left" ? 1 : -1;
  // From incisors to molars, each direction turns by 45° to either side of these diagonals.
  const mesialAxis = orientAxis(frame.archAxis, [-lateralX, -1, 0]);
  const buccalAxis = orientAxis(computeCross(frame.archAxis, frame.apicalAxis), [lateralX, -1, 0]);
  const nameDirection = (direction: Vec3): string | undefined => {
    const names = [
      ...nameComponent(computeDot(direction, mesialAxis), "Mes", "Dis"),
      ...nameComponent(computeDot(direction, buccalAxis), "Buc", jaw === "upper" ? "Pal" : "Lin"),
    ];
    return names.length > 0 ? names.join("-") : undefined;
  };
  return {
    left: nameDirection(scaleVector(plane.rightAxis, -1)),
    right: nameDirection(plane.rightAxis),
    bottom: nameDirection(plane.downAxis),
  };
}
