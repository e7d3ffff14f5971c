import type { DisplayWindow } from "@/core/rendering/view-spec";
import { convertContrastToIntensity, type TissueLevels } from "./tissue-levels";

export type WindowPreset = "auto" | "bone" | "teeth" | "softTissue";

/** Returns the intensities that are drawn black and white. */
function getWindowRange(levels: TissueLevels, preset: WindowPreset): [number, number] {
  const { air, softTissue, enamel } = levels;
  const enamelContrast = enamel - softTissue;
  switch (preset) {
    case "auto":
      return [
        Math.max(air, convertContrastToIntensity(levels, -0.6)),
        enamel + 0.25 * enamelContrast,
      ];
    case "bone":
      return [convertContrastToIntensity(levels, -0.2), enamel - 0.05 * enamelContrast];
    case "teeth":
      return [convertContrastToIntensity(levels, 0.2), enamel + 0.55 * enamelContrast];
    case "softTissue":
      return [
        Math.max(air, convertContrastToIntensity(levels, -0.45)),
        convertContrastToIntensity(levels, 0.5),
      ];
  }
}

export function getPresetWindow(levels: TissueLevels, preset: WindowPreset): DisplayWindow {
  const [black, white] = getWindowRange(levels, preset);
  return { center: (black + white) / 2, width: white - black, isInverted: false };
}
