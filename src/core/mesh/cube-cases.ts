/**
 * Derives the marching cubes table from one rule: where a face has two diagonal inside corners, they
 * are connected. Two cells therefore always agree on their shared face, so the surface is closed.
 *
 * A corner is `x + 2 * y + 4 * z`. An edge is `lowerCorner + 8 * axis`. A case has one bit a corner.
 */

const CASE_COUNT = 256;
const CORNER_COUNT = 8;
/** A case's triangle count, then up to five triangles, each of them three edges of one byte. */
export const WORDS_PER_CASE = 6;

/** The corners of each face, counterclockwise as seen from outside the cell. */
const FACES = [
  [1, 3, 7, 5],
  [0, 4, 6, 2],
  [2, 6, 7, 3],
  [0, 1, 5, 4],
  [4, 5, 7, 6],
  [0, 2, 3, 1],
].map((corners) =>
  corners.map((corner, index) => {
    const nextCorner = corners[(index + 1) % corners.length];
    const edge = (corner & nextCorner) + CORNER_COUNT * Math.log2(corner ^ nextCorner);
    return { corner, nextCorner, edge };
  }),
);

const FACE_EDGES = FACES.map((face) => face.map(({ edge }) => edge));

/** Maps each edge that the surface crosses to the next one, counterclockwise about the normal. */
function linkCrossedEdges(caseIndex: number): Map<number, number> {
  const isInside = (corner: number): boolean => ((caseIndex >> corner) & 1) === 1;
  const nextEdges = new Map<number, number>();
  for (const face of FACES) {
    const crossed = face.filter(
      ({ corner, nextCorner }) => isInside(corner) !== isInside(nextCorner),
    );
    crossed.forEach(({ corner, edge }, index) => {
      if (isInside(corner)) nextEdges.set(crossed[(index + 1) % crossed.length].edge, edge);
    });
  }
  return nextEdges;
}

function tracePolygons(nextEdges: ReadonlyMap<number, number>): number[][] {
  const polygons: number[][] = [];
  for (const firstEdge of nextEdges.keys()) {
    if (polygons.some((polygon) => polygon.includes(firstEdge))) continue;
    const polygon = [firstEdge];
    let edge = nextEdges.get(firstEdge);
    while (edge !== undefined && edge !== firstEdge) {
      polygon.push(edge);
      edge = nextEdges.get(edge);
    }
    polygons.push(polygon);
  }
  return polygons;
}

/** A diagonal that lies in a face could coincide with the next cell's, which is not manifold. */
function hasDiagonalInFace([apex, ...others]: readonly number[]): boolean {
  return others
    .slice(1, -1)
    .some((edge) => FACE_EDGES.some((edges) => edges.includes(apex) && edges.includes(edge)));
}

/** Returns a fan of packed triangles. Every polygon has an apex with no diagonal in a face. */
function triangulatePolygon(polygon: readonly number[]): number[] {
  const [apex, ...others] = polygon;
  if (hasDiagonalInFace(polygon)) return triangulatePolygon([...others, apex]);
  return others.slice(1).map((edge, index) => apex | (others[index] << 8) | (edge << 16));
}

export function createCaseTable(): Uint32Array<ArrayBuffer> {
  const table = new Uint32Array(CASE_COUNT * WORDS_PER_CASE);
  for (let caseIndex = 0; caseIndex < CASE_COUNT; caseIndex++) {
    const triangles = tracePolygons(linkCrossedEdges(caseIndex)).flatMap(triangulatePolygon);
    table.set([triangles.length, ...triangles], caseIndex * WORDS_PER_CASE);
  }
  return table;
}
