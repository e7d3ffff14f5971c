import type { SegmentedOption } from "@/components/segmented-control";
import type { ThresholdPreset } from "@/core/volume/tissue-levels";

export const TISSUE_OPTIONS: readonly SegmentedOption<ThresholdPreset>[] = [
  { value: "softTissue", label: "Soft tissue" },
  { value: "bone", label: "Bone" },
  { value: "teeth", label: "Teeth" },
];
