import type { Vec3 } from "@/core/geometry/vector";

/** Converts "#RRGGBB" to sRGB components from 0 to 1. */
export function parseColor(color: string): Vec3 {
  const parseComponent = (offset: number): number =>
    Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
  return [parseComponent(1), parseComponent(3), parseComponent(5)];
}
