import type { Segment } from "@/core/study/records/segment";

export const SEGMENT_COLOR_PRESET_NAMES = ["natural", "vivid", "colorBlindSafe"] as const;

export type SegmentColorPresetName = (typeof SEGMENT_COLOR_PRESET_NAMES)[number];

interface SegmentColorPreset {
  readonly title: string;
  readonly colors: Readonly<Record<Segment["label"], string>>;
}

export const SEGMENT_COLOR_PRESETS: Readonly<Record<SegmentColorPresetName, SegmentColorPreset>> = {
  natural: {
    title: "Natural",
    colors: {
      lowerJaw: "#D9C7A3",
      upperJaw: "#B9C6D6",
      upperTeeth: "#FFF8E7",
      lowerTeeth: "#BFEAF2",
      canal: "#FF5D5D",
      tooth: "#FFF8E7",
      pulp: "#FF6FA5",
      custom: "#C4B5FD",
    },
  },
  vivid: {
    title: "Vivid",
    colors: {
      lowerJaw: "#F59E0B",
      upperJaw: "#818CF8",
      upperTeeth: "#A3E635",
      lowerTeeth: "#2DD4BF",
      canal: "#F43F5E",
      tooth: "#A3E635",
      pulp: "#F43F5E",
      custom: "#E879F9",
    },
  },
  // Okabe and Ito's palette, which stays distinct under the common color vision deficiencies.
  colorBlindSafe: {
    title: "Color-blind safe",
    colors: {
      lowerJaw: "#009E73",
      upperJaw: "#0072B2",
      upperTeeth: "#F0E442",
      lowerTeeth: "#56B4E9",
      canal: "#D55E00",
      tooth: "#56B4E9",
      pulp: "#E69F00",
      custom: "#CC79A7",
    },
  },
};
