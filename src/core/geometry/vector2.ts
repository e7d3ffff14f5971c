import { clampValue } from "./scalar";
import type { Vec2 } from "./vector";

export function addVectors2(a: Vec2, b: Vec2): Vec2 {
  return [a[0] + b[0], a[1] + b[1]];
}

export function subtractVectors2(a: Vec2, b: Vec2): Vec2 {
  "worklet";
  return [a[0] - b[0], a[1] - b[1]];
}

/** Returns `point + direction * distance`. */
export function translatePoint2(point: Vec2, direction: Vec2, distance: number): Vec2 {
  "worklet";
  return [point[0] + direction[0] * distance, point[1] + direction[1] * distance];
}

export function interpolatePoints2(start: Vec2, end: Vec2, fraction: number): Vec2 {
  "worklet";
  return translatePoint2(start, subtractVectors2(end, start), fraction);
}

export function computeDistance2(a: Vec2, b: Vec2): number {
  "worklet";
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}

export function computeDot2(a: Vec2, b: Vec2): number {
  return a[0] * b[0] + a[1] * b[1];
}

/** Positive when `b` is clockwise from `a` on a screen, whose y axis points down. */
export function computeCross2(a: Vec2, b: Vec2): number {
  return a[0] * b[1] - a[1] * b[0];
}

/** Returns the rotation from `a` to `b`, from -π to π, with the sign of `computeCross2`. */
export function computeSignedAngleRad(a: Vec2, b: Vec2): number {
  return Math.atan2(computeCross2(a, b), computeDot2(a, b));
}

function projectOnSegment2(point: Vec2, start: Vec2, end: Vec2): Vec2 {
  const direction = subtractVectors2(end, start);
  const squaredLength = computeDot2(direction, direction);
  if (squaredLength === 0) return start;
  const fraction = computeDot2(subtractVectors2(point, start), direction) / squaredLength;
  return interpolatePoints2(start, end, clampValue(fraction, 0, 1));
}

export function computeSegmentDistance2(point: Vec2, start: Vec2, end: Vec2): number {
  return computeDistance2(point, projectOnSegment2(point, start, end));
}

/** Returns the index of the point nearest to `target`, or -1 when none is within `maxDistance`. */
export function findNearestPointIndex(
  points: readonly Vec2[],
  target: Vec2,
  maxDistance: number,
): number {
  const distances = points.map((point) => computeDistance2(point, target));
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? distances.indexOf(minDistance) : -1;
}

/** Returns the point of `polyline`, which has at least one vertex, that is nearest to `point`. */
export function projectOnPolyline2(point: Vec2, polyline: readonly Vec2[]): Vec2 {
  const projections = polyline.map((start, index) =>
    projectOnSegment2(point, start, polyline.at(index + 1) ?? start),
  );
  return projections[findNearestPointIndex(projections, point, Infinity)];
}
