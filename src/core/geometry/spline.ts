import type { Vec2 } from "./vector";
import { computeDistance2, interpolatePoints2 } from "./vector2";

const SUBDIVISION_COUNT = 16;

/** Points at equal distances along a curve. */
export interface UniformPolyline {
  readonly points: readonly Vec2[];
  readonly stepLength: number;
}

/** Returns the unit vector from `start` to `end`, or the x axis when they coincide. */
function computeDirection(start: Vec2, end: Vec2): Vec2 {
  const distance = computeDistance2(start, end);
  return distance === 0 ? [1, 0] : [(end[0] - start[0]) / distance, (end[1] - start[1]) / distance];
}

/** Returns the derivative by chord length at each knot. The two ends have no curvature. */
function computeKnotSlopes(knots: readonly Vec2[], chordLengths: readonly number[]): Vec2[] {
  const directions = chordLengths.map((_, index) =>
    computeDirection(knots[index], knots[index + 1]),
  );
  const innerSlopes = directions.slice(1).map((direction, index) => {
    const lengthSum = chordLengths[index] + chordLengths[index + 1];
    return interpolatePoints2(
      directions[index],
      direction,
      lengthSum === 0 ? 0 : chordLengths[index] / lengthSum,
    );
  });
  const computeEndSlope = (direction: Vec2, neighborSlope = direction): Vec2 =>
    interpolatePoints2(neighborSlope, direction, 1.5);
  return [
    computeEndSlope(directions[0], innerSlopes.at(0)),
    ...innerSlopes,
    computeEndSlope(directions[directions.length - 1], innerSlopes.at(-1)),
  ];
}

/** Returns a polyline along the chordal Catmull-Rom spline through two or more `knots`. */
export function sampleSpline(knots: readonly Vec2[]): Vec2[] {
  const chordLengths = knots.slice(1).map((knot, index) => computeDistance2(knots[index], knot));
  const slopes = computeKnotSlopes(knots, chordLengths);
  const points = [knots[0]];
  chordLengths.forEach((chordLength, index) => {
    const [start, end] = knots.slice(index);
    const [startSlope, endSlope] = slopes.slice(index);
    for (let step = 1; step <= SUBDIVISION_COUNT; step++) {
      // The cubic Hermite basis.
      const t = step / SUBDIVISION_COUNT;
      const endWeight = t * t * (3 - 2 * t);
      const startSlopeWeight = chordLength * t * (1 - t) * (1 - t);
      const endSlopeWeight = chordLength * t * t * (t - 1);
      points.push([
        start[0] +
          endWeight * (end[0] - start[0]) +
          startSlopeWeight * startSlope[0] +
          endSlopeWeight * endSlope[0],
        start[1] +
          endWeight * (end[1] - start[1]) +
          startSlopeWeight * startSlope[1] +
          endSlopeWeight * endSlope[1],
      ]);
    }
  });
  return points;
}

/** The result starts and ends where `polyline` does. */
export function resamplePolyline(polyline: readonly Vec2[], pointCount: number): UniformPolyline {
  const arcLengths = [0];
  for (let index = 1; index < polyline.length; index++) {
    arcLengths.push(arcLengths[index - 1] + computeDistance2(polyline[index - 1], polyline[index]));
  }
  const stepLength = arcLengths[polyline.length - 1] / (pointCount - 1);
  const points: Vec2[] = [];
  for (let segment = 0; points.length < pointCount;) {
    const arcLength = points.length * stepLength;
    while (segment < polyline.length - 2 && arcLengths[segment + 1] < arcLength) segment++;
    const segmentLength = arcLengths[segment + 1] - arcLengths[segment];
    const fraction = segmentLength === 0 ? 0 : (arcLength - arcLengths[segment]) / segmentLength;
    points.push(interpolatePoints2(polyline[segment], polyline[segment + 1], fraction));
  }
  return { points, stepLength };
}

/** Returns the unit tangent at each point, by central differences. */
export function computeTangents(points: readonly Vec2[]): Vec2[] {
  const lastIndex = points.length - 1;
  return points.map((_, index) =>
    computeDirection(points[Math.max(index - 1, 0)], points[Math.min(index + 1, lastIndex)]),
  );
}
