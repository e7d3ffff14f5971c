import type { Mask } from "@/core/mask/mask";
import { defineSessionStore } from "@/workspace/session/study-session";

export const DEFAULT_BRUSH_RADIUS_MM = 1.5;
export const MAX_BRUSH_RADIUS_MM = 5;

export type BrushMode = "navigate" | "paint" | "erase";

/** Both limits are inclusive. */
export interface IntensityRange {
  readonly minIntensity: number;
  readonly maxIntensity: number;
}

interface BrushSettings {
  readonly radiusMm: number;
  readonly shape: "disc" | "sphere";
  /** When set, a stroke changes only the voxels of `mask`, which are those in `range`. */
  readonly limit: { readonly range: IntensityRange; readonly mask: Mask } | null;
}

export const getBrushStore = defineSessionStore((): BrushSettings => ({
  radiusMm: DEFAULT_BRUSH_RADIUS_MM,
  shape: "disc",
  limit: null,
}));
