import {
  computeCentroid,
  computeDot,
  normalizeVector,
  subtractVectors,
  translatePoint,
  type Vec3,
} from "./vector";

const ITERATION_COUNT = 40;

/**
 * Returns the unit direction in which `points` spread most, by power iteration. Of its two senses
 * it returns the one nearer to `initialAxis`, and `initialAxis` itself when the points coincide.
 */
export function computePrincipalAxis(points: readonly Vec3[], initialAxis: Vec3): Vec3 {
  const centroid = computeCentroid(points);
  // Adding the identity leaves the eigenvectors unchanged and keeps the matrix invertible.
  let scatterRows: Vec3[] = [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ];
  for (const point of points) {
    const offset = subtractVectors(point, centroid);
    scatterRows = scatterRows.map((row, rowIndex) => translatePoint(row, offset, offset[rowIndex]));
  }
  const [rowX, rowY, rowZ] = scatterRows;
  let axis = initialAxis;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    axis = normalizeVector([
      computeDot(rowX, axis),
      computeDot(rowY, axis),
      computeDot(rowZ, axis),
    ]);
  }
  return axis;
}
