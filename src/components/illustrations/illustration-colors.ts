import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import { SEGMENT_COLOR_PRESETS } from "@/core/settings/segment-colors";
import { COLORS } from "@/theme/tokens";

/** Illustrations look like panes, so they are dark in both color schemes. */
export const PALETTE = {
  ...OVERLAY_COLORS,
  ...SEGMENT_COLOR_PRESETS.natural.colors,
  ...COLORS.dark,
  enamel: "#EEF5F7",
  dentin: "#B8CAD1",
  cortex: "#7F9AA6",
  marrow: "#27424E",
} as const;
