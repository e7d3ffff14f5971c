import { computeDistanceToMetal, simulateMetal, type MetalPart } from "./metal-simulation";

export const JAW_SIZE = 64;
export const JAW_PIXEL_MM = 0.6;

const FILLINGS: MetalPart[] = [17, 47].map((x) => ({
  x,
  y: 24,
  radius: 3.5,
  innerRadius: 0,
  attenuationPerMm: 0.7,
}));
/** The first is unrestored, and lies in the streak between the other two. */
const TOOTH_CENTERS = [{ x: 32, y: 21 }, ...FILLINGS, { x: 20, y: 42 }, { x: 44, y: 42 }];
const TOOTH_RADIUS = 6;

export function isInUnrestoredTooth(x: number, y: number): boolean {
  return Math.hypot(x - TOOTH_CENTERS[0].x, y - TOOTH_CENTERS[0].y) < TOOTH_RADIUS;
}

export function computeDistanceToFillingMm(x: number, y: number): number {
  return computeDistanceToMetal(FILLINGS, x, y) * JAW_PIXEL_MM;
}

/** An axial slice of five teeth in slightly uneven soft tissue, surrounded by air. */
export function createJawSlice(): Float32Array {
  return Float32Array.from({ length: JAW_SIZE ** 2 }, (_, index) => {
    const [x, y] = [index % JAW_SIZE, Math.floor(index / JAW_SIZE)];
    const computeCoverage = (center: { x: number; y: number }, radius: number): number =>
      Math.min(Math.max(radius + 0.5 - Math.hypot(x - center.x, y - center.y), 0), 1);
    const toothCoverage = Math.max(
      ...TOOTH_CENTERS.map((center) => computeCoverage(center, TOOTH_RADIUS)),
    );
    const tissue = 1000 + 20 * Math.sin(index ** 2) + 1400 * toothCoverage;
    return Math.round(tissue * computeCoverage({ x: 32, y: 32 }, 29)) - 1000;
  });
}

/** The same slice with two fillings and their streaks. */
export function createStreakedJawSlice(): Float32Array {
  const image = {
    values: createJawSlice(),
    width: JAW_SIZE,
    height: JAW_SIZE,
    pixelMm: JAW_PIXEL_MM,
  };
  return simulateMetal(image, FILLINGS);
}
