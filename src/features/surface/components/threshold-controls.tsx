import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { SegmentedControl } from "@/components/segmented-control";
import { formatGrayValue } from "@/core/format/gray-value";
import { clampValue } from "@/core/geometry/scalar";
import { getSuggestedThreshold } from "@/core/scene/surface-content";
import { getMaxIntensity } from "@/core/volume/histogram";
import {
  adjustSurface,
  finishAdjustment,
  getThresholdIntensity,
  updateSurface,
} from "@/features/surface/store/surface-store";
import { SPACING } from "@/theme/tokens";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { TISSUE_OPTIONS } from "@/workspace/tissue-options";
import { HistogramSlider } from "./histogram-slider";

const PHONE_HISTOGRAM_HEIGHT_PT = 52;
const TABLET_HISTOGRAM_HEIGHT_PT = 112;

export function ThresholdControls(): ReactElement {
  const session = useSession();
  const { isTablet } = useStudyLayout();
  const { histogram, levels } = useStudyStore(({ renderer }) => renderer.volume);
  const intensity = useStudyStore(getThresholdIntensity);
  const valueText = formatGrayValue(session.study, intensity);
  const currentOption = TISSUE_OPTIONS.find(
    ({ value }) => getSuggestedThreshold(levels, value) === intensity,
  );

  // The power of ten nearest to a bin's width gives round values on any gray scale.
  const step = 10 ** Math.round(Math.log10(histogram.binWidth));
  const snapIntensity = (value: number): number =>
    clampValue(Math.round(value / step) * step, histogram.minIntensity, getMaxIntensity(histogram));
  const stepThreshold = (direction: 1 | -1): void =>
    updateSurface(session, { intensity: snapIntensity(intensity + direction * step) });

  return (
    <>
      <View style={styles.caption}>
        <AppText variant="caption" color="textSecondary" isCompact style={styles.label}>
          Threshold · gray value (not HU)
        </AppText>
        <AppText variant="value" color="accent" isCompact>
          {valueText}
        </AppText>
      </View>
      <View style={styles.sliderRow}>
        <IconButton
          icon={Minus}
          label="Lower the threshold"
          isRepeatable
          onPress={() => stepThreshold(-1)}
        />
        <HistogramSlider
          histogram={histogram}
          intensity={intensity}
          valueText={valueText}
          heightPt={isTablet ? TABLET_HISTOGRAM_HEIGHT_PT : PHONE_HISTOGRAM_HEIGHT_PT}
          onChange={(value) => adjustSurface(session, { intensity: snapIntensity(value) })}
          onSettle={() => finishAdjustment(session)}
          onStep={stepThreshold}
        />
        <IconButton
          icon={Plus}
          label="Raise the threshold"
          isRepeatable
          onPress={() => stepThreshold(1)}
        />
      </View>
      <SegmentedControl
        label="Suggested threshold"
        options={TISSUE_OPTIONS}
        value={currentOption?.value ?? null}
        onChange={(preset) =>
          updateSurface(session, { intensity: getSuggestedThreshold(levels, preset) })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1 },
  sliderRow: { flexDirection: "row", alignItems: "center", marginBottom: SPACING.xs },
});
