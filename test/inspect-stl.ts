/** Reads and measures binary STL without any of the app's meshing code. */
import { computeCross, computeDot, subtractVectors, type Vec3 } from "@/core/geometry/vector";

export interface StlTriangle {
  readonly normal: Vec3;
  readonly corners: readonly [Vec3, Vec3, Vec3];
}

export function parseStl(bytes: Uint8Array): StlTriangle[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const triangleCount = view.getUint32(80, true);
  if (bytes.byteLength !== 84 + 50 * triangleCount) {
    throw new Error(`byteLength ${bytes.byteLength} does not match ${triangleCount} triangles`);
  }
  const readVector = (byteOffset: number): Vec3 => [
    view.getFloat32(byteOffset, true),
    view.getFloat32(byteOffset + 4, true),
    view.getFloat32(byteOffset + 8, true),
  ];
  return Array.from({ length: triangleCount }, (_, index) => {
    const [normal, a, b, c] = [0, 12, 24, 36].map((offset) => readVector(84 + 50 * index + offset));
    return { normal, corners: [a, b, c] };
  });
}

/** Its length is twice the triangle's area. */
export function computeAreaVector({ corners: [a, b, c] }: StlTriangle): Vec3 {
  return computeCross(subtractVectors(b, a), subtractVectors(c, a));
}

/** Positive when the triangles are wound outward. */
export function computeEnclosedVolumeMm3(triangles: readonly StlTriangle[]): number {
  return triangles.reduce(
    (sum, { corners: [a, b, c] }) => sum + computeDot(a, computeCross(b, c)) / 6,
    0,
  );
}

/** Vertices are compared exactly. An unmatched edge means a hole or inconsistent winding. */
export function countFaultyEdges(triangles: readonly StlTriangle[]): {
  unmatched: number;
  nonManifold: number;
} {
  const useCounts = new Map<string, number>();
  for (const { corners } of triangles) {
    const [a, b, c] = corners.map(String);
    for (const edge of [`${a} ${b}`, `${b} ${c}`, `${c} ${a}`]) {
      useCounts.set(edge, (useCounts.get(edge) ?? 0) + 1);
    }
  }
  const entries = [...useCounts];
  const reverseEdge = (edge: string): string => edge.split(" ").reverse().join(" ");
  return {
    unmatched: entries.filter(([edge, count]) => useCounts.get(reverseEdge(edge)) !== count).length,
    nonManifold: entries.filter(([, count]) => count > 1).length,
  };
}

export function computeBoundsMm(triangles: readonly StlTriangle[]): {
  min: number[];
  max: number[];
} {
  const corners = triangles.flatMap((triangle) => triangle.corners);
  const reduceAxes = (select: (a: number, b: number) => number): number[] =>
    [0, 1, 2].map((axis) =>
      corners.reduce((value, corner) => select(value, corner[axis]), corners[0][axis]),
    );
  return { min: reduceAxes(Math.min), max: reduceAxes(Math.max) };
}
