import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Funnel from "lucide-react-native/icons/funnel";
import { useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { IconButton } from "@/components/icon-button";
import { RulerSlider } from "@/components/ruler-slider";
import { formatLengthMm } from "@/core/format/quantities";
import { SliderRow } from "@/workspace/segments/slider-row";
import { BrushOptionsSheet } from "./brush-options-sheet";
import { MAX_BRUSH_RADIUS_MM, type BrushStore } from "./brush-store";

const RADIUS_STEP_MM = 0.1;

interface BrushSliderProps {
  readonly brushStore: BrushStore;
  readonly isDisabled?: boolean;
}

/** The brush's radius, and the button that opens its other options. */
export function BrushSlider({ brushStore, isDisabled }: BrushSliderProps): ReactElement {
  const { radiusMm, shape, limit } = useStore(brushStore);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const optionsButton = (
    <IconButton
      icon={limit ? Funnel : SlidersHorizontal}
      label={limit ? "Brush options, limited to a gray range" : "Brush options"}
      color={limit ? "accent" : "text"}
      isDisabled={isDisabled}
      onPress={() => setIsSheetOpen(true)}
    />
  );
  return (
    <SliderRow button={optionsButton}>
      <RulerSlider
        label={shape === "sphere" ? "3D brush" : "Brush"}
        value={radiusMm}
        valueText={formatLengthMm(radiusMm, 1)}
        minimum={RADIUS_STEP_MM}
        maximum={MAX_BRUSH_RADIUS_MM}
        step={RADIUS_STEP_MM}
        isDisabled={isDisabled}
        onChange={(value) => brushStore.setState({ radiusMm: value })}
      />
      {isSheetOpen && (
        <BrushOptionsSheet brushStore={brushStore} onClose={() => setIsSheetOpen(false)} />
      )}
    </SliderRow>
  );
}
