import Contrast from "lucide-react-native/icons/contrast";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RulerSlider } from "@/components/ruler-slider";
import { SegmentedControl } from "@/components/segmented-control";
import { ToolButton } from "@/components/tool-button";
import type { DisplayWindow } from "@/core/rendering/view-spec";
import { getPresetWindow, type WindowPreset } from "@/core/volume/window-presets";
import { getWindowLimits } from "@/features/slices/domain/window-drag";
import { SPACING } from "@/theme/tokens";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { HistogramChart } from "@/workspace/histogram-chart";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import type { StudyStoreState } from "@/workspace/session/study-store";

const PRESETS: readonly { value: WindowPreset; label: string }[] = [
  { value: "auto", label: "Auto" },
  { value: "bone", label: "Bone" },
  { value: "teeth", label: "Teeth" },
  { value: "softTissue", label: "Soft tissue" },
];

function findCurrentPreset({ view, renderer }: StudyStoreState): WindowPreset | null {
  const preset = PRESETS.find(({ value }) => {
    const { center, width } = getPresetWindow(renderer.volume.levels, value);
    return center === view.window.center && width === view.window.width;
  });
  return preset?.value ?? null;
}

function useChangeWindow(): (change: Partial<DisplayWindow>) => void {
  const { updateView } = useSession();
  return (change) => updateView(({ view }) => ({ window: { ...view.window, ...change } }));
}

function WindowHistogram(): ReactElement {
  const histogram = useStudyStore(({ renderer }) => renderer.volume.histogram);
  const { center, width } = useStudyStore(({ view }) => view.window);
  return (
    <View style={styles.histogram}>
      <HistogramChart
        histogram={histogram}
        rangeStart={center - width / 2}
        rangeEnd={center + width / 2}
      />
    </View>
  );
}

interface WindowSliderProps {
  readonly label: string;
  readonly property: "center" | "width";
}

function WindowSlider({ label, property }: WindowSliderProps): ReactElement {
  const changeWindow = useChangeWindow();
  const histogram = useStudyStore(({ renderer }) => renderer.volume.histogram);
  const value = useStudyStore(({ view }) => view.window[property]);
  return (
    <RulerSlider
      label={label}
      value={value}
      valueText={`${Math.round(value)}`}
      {...getWindowLimits(histogram)[property]}
      step={histogram.binWidth}
      ptPerStep={3.5}
      onChange={(nextValue) => changeWindow({ [property]: nextValue })}
    />
  );
}

export function WindowControls(): ReactElement {
  const changeWindow = useChangeWindow();
  const { hasSidePanel } = useStudyLayout();
  const levels = useStudyStore(({ renderer }) => renderer.volume.levels);
  const currentPreset = useStudyStore(findCurrentPreset);
  const isInverted = useStudyStore(({ view }) => view.window.isInverted);
  const [areSlidersShown, setAreSlidersShown] = useState(hasSidePanel);
  return (
    <>
      {areSlidersShown && <WindowSlider label="Level" property="center" />}
      {areSlidersShown && <WindowSlider label="Width" property="width" />}
      <ToolRow>
        <WindowHistogram />
        <ToolButton
          icon={SlidersHorizontal}
          label="Adjust"
          isSelected={areSlidersShown}
          onPress={() => setAreSlidersShown(!areSlidersShown)}
        />
        <ToolButton
          icon={Contrast}
          label="Invert"
          isSelected={isInverted}
          onPress={() => changeWindow({ isInverted: !isInverted })}
        />
      </ToolRow>
      <SegmentedControl
        label="Window preset"
        options={PRESETS}
        value={currentPreset}
        onChange={(preset) => changeWindow({ ...getPresetWindow(levels, preset), isInverted })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  histogram: { flexGrow: 24, flexBasis: 0, marginRight: SPACING.xs },
});
