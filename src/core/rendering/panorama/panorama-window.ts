import { convertContrastToIntensity, type TissueLevels } from "@/core/volume/tissue-levels";
import type { DisplayWindow, Slab } from "../view-spec";

/** The buccolingual width of a molar's crown. A thicker slab averages it with soft tissue. */
const CROWN_WIDTH_MM = 9;
/** As contrasts: 0 is soft tissue and 1 is bone. */
const BLACK_CONTRASTS = { average: -0.16, maximum: 0.1 } as const;
/** Not tied to `levels.enamel`, which restorations raise. */
const WHITE_CONTRASTS = { average: 1.9, maximum: 2.9 } as const;

/** Depends on the slab but not on the arch, so that brightness holds still while the arch is dragged. */
export function computePanoramaWindow(
  levels: TissueLevels,
  { thicknessMm, mode }: Slab,
  isInverted: boolean,
): DisplayWindow {
  const dilution = mode === "average" ? Math.sqrt(Math.min(1, CROWN_WIDTH_MM / thicknessMm)) : 1;
  const black = convertContrastToIntensity(levels, BLACK_CONTRASTS[mode]);
  const white = convertContrastToIntensity(levels, WHITE_CONTRASTS[mode] * dilution);
  return { center: (black + white) / 2, width: white - black, isInverted };
}
