export type Vec2 = readonly [number, number];
export type Vec3 = readonly [number, number, number];

export function addVectors(a: Vec3, b: Vec3): Vec3 {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors(a: Vec3, b: Vec3): Vec3 {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector(vector: Vec3, factor: number): Vec3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** Returns `point + direction * distance`. */
export function translatePoint(point: Vec3, direction: Vec3, distance: number): Vec3 {
  return addVectors(point, scaleVector(direction, distance));
}

export function computeDot(a: Vec3, b: Vec3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function computeCross(a: Vec3, b: Vec3): Vec3 {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function computeLength(vector: Vec3): number {
  return Math.sqrt(computeDot(vector, vector));
}

export function computeDistance(a: Vec3, b: Vec3): number {
  return computeLength(subtractVectors(a, b));
}

export function normalizeVector(vector: Vec3): Vec3 {
  return scaleVector(vector, 1 / computeLength(vector));
}

export function interpolatePoints(start: Vec3, end: Vec3, fraction: number): Vec3 {
  return translatePoint(start, subtractVectors(end, start), fraction);
}

/** Rotates `vector` about the unit vector `axis` by the right-hand rule (Rodrigues' formula). */
export function rotateVector(vector: Vec3, axis: Vec3, angleRad: number): Vec3 {
  const cosine = Math.cos(angleRad);
  const inPlane = translatePoint(
    scaleVector(vector, cosine),
    computeCross(axis, vector),
    Math.sin(angleRad),
  );
  return translatePoint(inPlane, axis, computeDot(axis, vector) * (1 - cosine));
}

/** `points` is not empty. */
export function computeCentroid(points: readonly Vec3[]): Vec3 {
  return scaleVector(points.reduce(addVectors), 1 / points.length);
}
