import type { Vec2 } from "./vector";
import { computeCross2, subtractVectors2 } from "./vector2";

type Edge = readonly [Vec2, Vec2];

/** Includes the edge from the last vertex back to the first. */
export function getPolygonEdges(vertices: readonly Vec2[]): Edge[] {
  return vertices.map((vertex, index) => [vertex, vertices[(index + 1) % vertices.length]]);
}

/** The shoelace formula, which holds only for a polygon that does not cross itself. */
export function computePolygonArea(vertices: readonly Vec2[]): number {
  const edges = getPolygonEdges(vertices);
  return Math.abs(edges.reduce((sum, [start, end]) => sum + computeCross2(start, end), 0)) / 2;
}

/** True when `edge` crosses or ends on the infinite line through `line`. */
function reachesLine(edge: Edge, line: Edge): boolean {
  const direction = subtractVectors2(line[1], line[0]);
  const getSide = (point: Vec2): number =>
    Math.sign(computeCross2(direction, subtractVectors2(point, line[0])));
  return getSide(edge[0]) !== getSide(edge[1]);
}

export function isSelfIntersecting(vertices: readonly Vec2[]): boolean {
  const edges = getPolygonEdges(vertices);
  return edges.some((edge, index) => {
    const laterNonAdjacentEdges = edges.slice(index + 2, index === 0 ? -1 : undefined);
    return laterNonAdjacentEdges.some(
      (otherEdge) => reachesLine(edge, otherEdge) && reachesLine(otherEdge, edge),
    );
  });
}
