import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Funnel from "lucide-react-native/icons/funnel";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "@/components/icon-button";
import { RulerSlider } from "@/components/ruler-slider";
import { formatLengthMm } from "@/core/format/quantities";
import { useColors } from "@/theme/color-scheme";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useSession } from "@/workspace/session/session-context";
import { BrushOptionsSheet } from "./brush-options-sheet";
import { getBrushStore, MAX_BRUSH_RADIUS_MM } from "./brush-store";

const RADIUS_STEP_MM = 0.1;

/** The brush's radius, and the button that opens its other options. */
export function BrushSlider({ isDisabled }: { readonly isDisabled?: boolean }): ReactElement {
  const colors = useColors();
  const brushStore = getBrushStore(useSession());
  const { radiusMm, shape, limit } = useStore(brushStore);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ToolRow>
      <View style={styles.slider}>
        <RulerSlider
          label={shape === "sphere" ? "3D brush" : "Brush"}
          value={radiusMm}
          valueText={formatLengthMm(radiusMm, 1)}
          minimum={RADIUS_STEP_MM}
          maximum={MAX_BRUSH_RADIUS_MM}
          step={RADIUS_STEP_MM}
          markerColor={colors.text}
          isDisabled={isDisabled}
          onChange={(value) => brushStore.setState({ radiusMm: value })}
        />
      </View>
      <IconButton
        icon={limit ? Funnel : SlidersHorizontal}
        label={limit ? "Brush options, limited to a gray range" : "Brush options"}
        color={limit ? "accent" : "text"}
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <BrushOptionsSheet onClose={() => setIsSheetOpen(false)} />}
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
});
