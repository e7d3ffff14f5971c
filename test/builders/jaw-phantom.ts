/** Two analytic jaws that bite at z = 0. The lower follows a circular arc and then its two tangents. */
import { randomUUID } from "node:crypto";
import type { Vec3 } from "@/core/geometry/vector";
import type { Arch } from "@/core/study/records/arch";

export const JAW_PHANTOM_SHAPE = { dims: [100, 88, 56], spacingMm: [1.25, 1.25, 1.25] } as const;
/** From the lower jaw's center line outward to the upper one's. */
export const OVERJET_MM = 2;

// Jest's sandbox makes each access to the Math global slow, and a phantom has half a million voxels.
const { abs, atan2, cos, hypot, min, sign, sin } = Math;

const RADIUS_MM = 22;
const CENTER_Y_MM = -18;
const MAX_ANGLE_RAD = 1.25;
const LAST_TOOTH_MM = 54;

/** `arcPosMm` is negative on the patient's right. */
export function getJawPointMm(arcPosMm: number, buccalMm = 0, z = 0): Vec3 {
  const angleRad = min(abs(arcPosMm) / RADIUS_MM, MAX_ANGLE_RAD);
  const straightMm = abs(arcPosMm) - angleRad * RADIUS_MM;
  const [sine, cosine] = [sin(angleRad), cos(angleRad)];
  const x = (RADIUS_MM + buccalMm) * sine + straightMm * cosine;
  return [
    arcPosMm < 0 ? -x : x,
    CENTER_Y_MM - (RADIUS_MM + buccalMm) * cosine + straightMm * sine,
    z,
  ];
}

/** The inverse of `getJawPointMm`. */
export function locateOnJaw([x, y]: Vec3): { arcPosMm: number; buccalMm: number } {
  const [lateralMm, anteriorMm] = [abs(x), CENTER_Y_MM - y];
  const angleRad = min(atan2(lateralMm, anteriorMm), MAX_ANGLE_RAD);
  const [sine, cosine] = [sin(angleRad), cos(angleRad)];
  return {
    arcPosMm: sign(x) * (angleRad * RADIUS_MM + lateralMm * cosine - anteriorMm * sine),
    buccalMm: lateralMm * sine + anteriorMm * cosine - RADIUS_MM,
  };
}

/** Teeth 9 mm apart with crowns 8 mm tall, rooted in bone, with a ramus behind each lower row. */
export function sampleJawPhantom(pointMm: Vec3): number {
  const [x, y, z] = pointMm;
  const position = locateOnJaw(pointMm);
  const arcMm = abs(position.arcPosMm);
  const offsetMm = abs(position.buccalMm - (z > 0 && arcMm < LAST_TOOTH_MM ? OVERJET_MM : 0));
  const noise = 30 * sin(12.9 * x + 78.2 * y + 37.7 * z);
  const isCrown = abs(z) > 0.8 && abs(z) < 8 && hypot((arcMm % 9) - 4.5, offsetMm) < 4.4;
  if (isCrown && arcMm < LAST_TOOTH_MM) return 2400 + noise;
  const isRoot = abs(z) >= 8 && abs(z) < 19 && hypot((arcMm % 9) - 4.5, offsetMm) < 3;
  if (isRoot && arcMm < LAST_TOOTH_MM) return 1600 + noise;
  const isMaxilla = z >= 10 && z < 22 && arcMm < LAST_TOOTH_MM;
  const isMandible = z > -28 && z <= (arcMm > 64 ? 20 : -10) && arcMm < 88;
  if (offsetMm < 4.5 && (isMaxilla || isMandible)) return 1200 + noise;
  return (position.buccalMm < 16 ? 0 : -1000) + noise;
}

/** An accepted arch on the phantom's lower jaw, 9 mm below the bite. */
export function createJawArch(overrides: Partial<Arch> = {}): Arch {
  return {
    id: randomUUID(),
    jaw: "lower",
    source: "manual",
    pointsMm: [-80, -54, -40, -27, -18, -9, 0, 9, 18, 27, 40, 54, 80].map((arcPosMm) =>
      getJawPointMm(arcPosMm, 0, -9),
    ),
    thicknessMm: 15,
    ...overrides,
  };
}
