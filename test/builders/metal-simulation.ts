/**
 * Adds metal and its streaks to a slice, as a scanner with a polychromatic beam would record them.
 * It shares no code with the app: paths are exact chords of circles, and the filter is Ram-Lak's.
 */

/** In pixels. A crown is a ring; a filling or an implant has an `innerRadius` of 0. */
export interface MetalPart {
  readonly x: number;
  readonly y: number;
  readonly radius: number;
  readonly innerRadius: number;
  readonly attenuationPerMm: number;
}

/** Air is -1000 and water 0. */
interface SliceImage {
  readonly values: Float32Array;
  readonly width: number;
  readonly height: number;
  readonly pixelMm: number;
}

const AIR_VALUE = -1000;
const WATER_ATTENUATION_PER_MM = 0.02;
/** Three energies: their shares of the beam, and metal's attenuation relative to its mean. */
const SPECTRUM = [
  { share: 0.3, attenuation: 2.2 },
  { share: 0.45, attenuation: 0.7 },
  { share: 0.25, attenuation: 0.3 },
];
const SCATTER_SHARE = 0.01;
const ANGLE_COUNT = 500;
/** A detector cell integrates over its width, and a focal spot blurs it further. */
const SUBRAY_OFFSETS = [-0.6, -0.2, 0.2, 0.6];

function computeChord(radius: number, distance: number): number {
  return 2 * Math.sqrt(Math.max(0, radius ** 2 - distance ** 2));
}

function measureRay(
  parts: readonly MetalPart[],
  pixelMm: number,
  angleRad: number,
  position: number,
): number {
  let transmission = SCATTER_SHARE;
  for (const offset of SUBRAY_OFFSETS) {
    const path = parts.reduce((sum, { x, y, radius, innerRadius, attenuationPerMm }) => {
      const distance = position + offset - x * Math.cos(angleRad) - y * Math.sin(angleRad);
      const length = computeChord(radius, distance) - computeChord(innerRadius, distance);
      return sum + length * pixelMm * attenuationPerMm;
    }, 0);
    for (const { share, attenuation } of SPECTRUM) {
      transmission += (share * Math.exp(-attenuation * path)) / SUBRAY_OFFSETS.length;
    }
  }
  return -Math.log(transmission / (1 + SCATTER_SHARE));
}

function applyRampFilter(projection: Float64Array): Float64Array {
  const filtered = projection.map((value) => value / 4);
  projection.forEach((value, source) => {
    if (value < 1e-9) return;
    for (let bin = (source + 1) % 2; bin < filtered.length; bin += 2) {
      filtered[bin] -= value / (Math.PI * (bin - source)) ** 2;
    }
  });
  return filtered;
}

/** Like a scanner, it rounds the result and clips it at the value of air. */
export function simulateMetal(image: SliceImage, parts: readonly MetalPart[]): Float32Array {
  const { width, height, pixelMm } = image;
  const reach = Math.ceil(Math.hypot(width, height));
  const scale = (-AIR_VALUE * Math.PI) / (ANGLE_COUNT * pixelMm * WATER_ATTENUATION_PER_MM);
  const result = image.values.slice();
  for (let angleIndex = 0; angleIndex < ANGLE_COUNT; angleIndex++) {
    const angleRad = ((angleIndex + 0.5) * Math.PI) / ANGLE_COUNT;
    const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
    const filtered = applyRampFilter(
      Float64Array.from({ length: 2 * reach }, (_, bin) =>
        measureRay(parts, pixelMm, angleRad, bin - reach),
      ),
    );
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        const position = x * cosine + y * sine + reach;
        const bin = position | 0;
        result[y * width + x] +=
          scale * (filtered[bin] + (position - bin) * (filtered[bin + 1] - filtered[bin]));
      }
    }
  }
  return result.map((value) => Math.min(Math.max(Math.round(value), AIR_VALUE), 32767));
}

/** In pixels; not positive inside metal. */
export function computeDistanceToMetal(parts: readonly MetalPart[], x: number, y: number): number {
  return Math.min(
    ...parts.map((part) => {
      const distance = Math.hypot(x - part.x, y - part.y);
      return Math.max(distance - part.radius, part.innerRadius - distance);
    }),
  );
}
