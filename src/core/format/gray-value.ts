import type { Study } from "@/core/study/records/study";

/** Users see stored gray values, as a region of interest reports them, and not intensities. */
export function formatGrayValue({ hasInvertedPolarity }: Study, intensity: number): string {
  return `${Math.round(hasInvertedPolarity ? -intensity : intensity)}`;
}
