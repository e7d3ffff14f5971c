import type { StoreApi } from "zustand";
import type { Mask } from "@/core/mask/mask";
import { defineSessionStore, type StudySession } from "@/workspace/session/study-session";

export const DEFAULT_BRUSH_RADIUS_MM = 1.5;
export const MAX_BRUSH_RADIUS_MM = 5;

export type BrushMode = "navigate" | "paint" | "erase";

/** Both limits are inclusive. */
export interface IntensityRange {
  readonly minIntensity: number;
  readonly maxIntensity: number;
}

interface BrushSettings {
  readonly mode: BrushMode;
  readonly radiusMm: number;
  readonly shape: "disc" | "sphere";
  /** When set, a stroke changes only the voxels of `mask`, which are those in `range`. */
  readonly limit: { readonly range: IntensityRange; readonly mask: Mask } | null;
}

export type BrushStore = StoreApi<BrushSettings>;

/** Each screen has its own brush, because a radius or a gray range for a jaw is wrong for a pulp. */
export function defineBrushStore(
  mode: BrushMode,
  radiusMm = DEFAULT_BRUSH_RADIUS_MM,
): (session: StudySession) => BrushStore {
  return defineSessionStore<BrushSettings>(() => ({ mode, radiusMm, shape: "disc", limit: null }));
}
