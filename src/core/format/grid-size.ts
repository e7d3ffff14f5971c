import type { Vec3 } from "@/core/geometry/vector";

/** Returns "435 × 308 × 250". */
export function formatDimensions(dims: Vec3): string {
  return dims.join(" × ");
}

/** Returns "0.3 mm" for cubic voxels, and otherwise the range of their sides: "0.3–0.45 mm". */
export function formatVoxelSize(spacingMm: Vec3): string {
  const [minMm, maxMm] = [Math.min(...spacingMm), Math.max(...spacingMm)].map(roundSpacing);
  return minMm === maxMm ? `${minMm} mm` : `${minMm}–${maxMm} mm`;
}

function roundSpacing(spacingMm: number): number {
  return Number(spacingMm.toPrecision(3));
}
