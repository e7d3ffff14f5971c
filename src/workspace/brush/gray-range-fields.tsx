import type { ReactElement } from "react";
import { View } from "react-native";
import { RulerSlider } from "@/components/ruler-slider";
import { SegmentedControl } from "@/components/segmented-control";
import { formatGrayValue } from "@/core/format/gray-value";
import { clampValue } from "@/core/geometry/scalar";
import { getIntensityRange, type GpuVolume } from "@/core/volume/gpu-volume";
import { getMaxIntensity } from "@/core/volume/histogram";
import { getPresetThreshold, type ThresholdPreset } from "@/core/volume/tissue-levels";
import { HistogramChart } from "@/workspace/histogram-chart";
import { TISSUE_OPTIONS } from "@/workspace/tissue-options";
import type { IntensityRange } from "./brush-store";

/** Soft tissue is everything darker than bone; bone and teeth include everything denser. */
export function getPresetRange(
  { study, levels }: GpuVolume,
  preset: ThresholdPreset,
): IntensityRange {
  const [minIntensity, maxIntensity] = getIntensityRange(study);
  return preset === "softTissue"
    ? { minIntensity, maxIntensity: Math.round(getPresetThreshold(levels, "bone")) }
    : { minIntensity: Math.round(getPresetThreshold(levels, preset)), maxIntensity };
}

interface GrayRangeFieldsProps {
  readonly volume: GpuVolume;
  readonly range: IntensityRange;
  readonly onChange: (range: IntensityRange) => void;
}

export function GrayRangeFields({ volume, range, onChange }: GrayRangeFieldsProps): ReactElement {
  const { study, histogram } = volume;
  const { minIntensity, maxIntensity } = range;
  const [lowestIntensity, highestIntensity] = getIntensityRange(study);
  const scale = {
    minimum: histogram.minIntensity,
    maximum: getMaxIntensity(histogram),
    step: histogram.binWidth,
  };
  const currentPreset = TISSUE_OPTIONS.find(({ value }) => {
    const presetRange = getPresetRange(volume, value);
    return presetRange.minIntensity === minIntensity && presetRange.maxIntensity === maxIntensity;
  });
  // The histogram's end bins hold the outliers, so a slider at its end includes them too.
  const changeMin = (value: number): void =>
    onChange({
      minIntensity: value > scale.minimum ? value : lowestIntensity,
      maxIntensity: Math.max(maxIntensity, value),
    });
  const changeMax = (value: number): void =>
    onChange({
      minIntensity: Math.min(minIntensity, value),
      maxIntensity: value < scale.maximum ? value : highestIntensity,
    });
  return (
    <>
      <SegmentedControl
        label="Suggested range"
        options={TISSUE_OPTIONS}
        value={currentPreset?.value ?? null}
        onChange={(preset) => onChange(getPresetRange(volume, preset))}
      />
      <HistogramChart histogram={histogram} rangeStart={minIntensity} rangeEnd={maxIntensity} />
      <View>
        <RulerSlider
          {...scale}
          label="Darkest"
          value={clampValue(minIntensity, scale.minimum, scale.maximum)}
          valueText={
            minIntensity === lowestIntensity ? "No limit" : formatGrayValue(study, minIntensity)
          }
          onChange={changeMin}
        />
        <RulerSlider
          {...scale}
          label="Brightest"
          value={clampValue(maxIntensity, scale.minimum, scale.maximum)}
          valueText={
            maxIntensity === highestIntensity ? "No limit" : formatGrayValue(study, maxIntensity)
          }
          onChange={changeMax}
        />
      </View>
    </>
  );
}
