/**
 * A capsule is convex, so it covers one span of each voxel row. Each end of the span lies on the start
 * sphere, the end sphere or the cylinder between them. Lengths here are in columns.
 */
import type { Vec3 } from "@/core/geometry/vector";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";

/** Receives voxels `startX` to `endX` (exclusive) of row (`y`, `z`). */
export type SpanVisitor = (y: number, z: number, startX: number, endX: number) => void;

interface Capsule {
  /** Voxel indices. */
  readonly start: Vec3;
  readonly end: Vec3;
  readonly radiusMm: number;
  /** Lets spans leave out voxels of the start sphere. */
  readonly skipsStartSphere: boolean;
}

type SliceRasterizer = (z: number, firstY: number, lastY: number, visitSpan: SpanVisitor) => void;

/** Stands in for a zero divisor, and keeps a voxel on the surface inside despite rounding. */
const EPSILON = 1e-6;

/** Returns where a row leaves the cylinder ahead (`side` 1) or behind (-1), or NaN if it does not. */
function createCylinderIntersector(
  pathX: number,
  projectedLengthSquared: number,
): (startChordSquared: number, projection: number, side: number) => number {
  const lengthSquared = projectedLengthSquared + pathX ** 2;
  const obliquity = Math.sqrt(lengthSquared / projectedLengthSquared);
  const { sqrt } = Math;
  return (startChordSquared, projection, side) => {
    const fraction = projection / projectedLengthSquared;
    const x = fraction * pathX + side * obliquity * sqrt(startChordSquared + fraction * projection);
    const axialProduct = x * pathX + projection;
    return axialProduct >= -EPSILON && axialProduct <= lengthSquared + EPSILON ? x : NaN;
  };
}

/** Spans can reach beyond the grid's columns. */
export function createCapsuleRasterizer(
  { spacingMm }: VoxelGrid,
  { start, end, radiusMm, skipsStartSphere }: Capsule,
): SliceRasterizer {
  const scales = spacingMm.map((mm) => mm / spacingMm[0]);
  const path = scales.map((scale, axis) => (end[axis] - start[axis]) * scale);
  const radiusSquared = (radiusMm / spacingMm[0] + EPSILON) ** 2;
  // Along a row, distances are measured from `start` in the direction in which the path advances.
  const isRightward = path[0] >= 0;
  const pathX = Math.max(Math.abs(path[0]), EPSILON);
  const projectedLengthSquared = Math.max(path[1] ** 2 + path[2] ** 2, EPSILON ** 2);
  const intersectCylinder = createCylinderIntersector(pathX, projectedLengthSquared);
  const [, scaleY] = scales;
  const [, pathY] = path;
  const originX = start[0] + 1;
  const [, originY] = start;

  return (z, firstY, lastY, visitSpan) => {
    const { sqrt } = Math;
    const offsetZ = (z - start[2]) * scales[2];
    const sliceRadiusSquared = radiusSquared - offsetZ ** 2;
    const sliceProjection = offsetZ * path[2];
    for (let y = firstY; y <= lastY; y++) {
      const offsetY = (y - originY) * scaleY;
      const startChordSquared = sliceRadiusSquared - offsetY * offsetY;
      const projection = sliceProjection + offsetY * pathY;
      const remainder = projectedLengthSquared - projection;
      // Half chords. Each is NaN where the row misses its sphere, which fails every comparison.
      const startChord = sqrt(startChordSquared);
      const endChord = sqrt(startChordSquared + projection - remainder);
      let ahead;
      if (endChord * pathX >= remainder) ahead = pathX + endChord;
      else if (startChord * pathX <= -projection) ahead = skipsStartSphere ? NaN : startChord;
      else ahead = intersectCylinder(startChordSquared, projection, 1);
      let behind;
      if (startChord * pathX >= projection) behind = skipsStartSphere ? startChord : -startChord;
      else if (endChord * pathX <= -remainder) behind = pathX - endChord;
      else behind = intersectCylinder(startChordSquared, projection, -1);
      if (!(behind < ahead)) continue;
      if (isRightward) visitSpan(y, z, (originX + behind) | 0, (originX + ahead) | 0);
      else visitSpan(y, z, (originX - ahead) | 0, (originX - behind) | 0);
    }
  };
}
