/** The options of each pane. They replace the controls, so that the image stays in view. */
import Layers2 from "lucide-react-native/icons/layers-2";
import MoveHorizontal from "lucide-react-native/icons/move-horizontal";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Tally4 from "lucide-react-native/icons/tally-4";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { SegmentedControl } from "@/components/segmented-control";
import { ToolButton } from "@/components/tool-button";
import type { Arch } from "@/core/study/records/arch";
import type { ArchSettingName } from "@/core/study/records/arch-view";
import { SPACING } from "@/theme/tokens";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useSession } from "@/workspace/session/session-context";
import { raiseArch } from "../domain/arch-edits";
import { useArchView, useIsSeriesShown } from "../hooks/use-arch";
import { editArch, updateArchView } from "../store/arch-actions";
import { getArchStore, type OptionsPanel } from "../store/arch-store";
import { AxialHeightSlider, PanoramaThicknessSlider } from "./arch-sliders";
import { SETTINGS, SettingSlider } from "./setting-slider";
import { FullWidthRow } from "./full-width-row";

const PANORAMA_MODES = [
  { value: "average", label: "Average" },
  { value: "maximum", label: "Maximum" },
] as const;

const SECTION_LAYOUTS = [
  { value: "single", label: "Single" },
  { value: "series", label: "Series of 5" },
] as const;

const SECTION_SETTINGS = [
  { name: "intervalMm", icon: Tally4 },
  { name: "sectionWidthMm", icon: MoveHorizontal },
  { name: "sectionThicknessMm", icon: Layers2 },
  { name: "sectionTiltDeg", icon: RotateCw },
] as const;

interface OptionsProps {
  readonly arch: Arch;
}

function DoneRow({ children }: { readonly children: ReactNode }): ReactElement {
  const archStore = getArchStore(useSession());
  return (
    <ToolRow>
      <View style={styles.beforeDone}>{children}</View>
      <Button
        label="Done"
        variant="secondary"
        size="medium"
        isCompact
        onPress={() => archStore.setState({ openPanel: null })}
      />
    </ToolRow>
  );
}

function PanoramaOptions({ arch }: OptionsProps): ReactElement {
  const session = useSession();
  const mode = useArchView("panoramaMode");
  return (
    <>
      <PanoramaThicknessSlider arch={arch} />
      <FullWidthRow>
        <SettingSlider name="buccalOffsetMm" />
      </FullWidthRow>
      <DoneRow>
        <SegmentedControl
          label="Panorama projection"
          options={PANORAMA_MODES}
          value={mode}
          onChange={(panoramaMode) => updateArchView(session, { panoramaMode })}
        />
      </DoneRow>
    </>
  );
}

function AxialOptions({ arch }: OptionsProps): ReactElement {
  const session = useSession();
  const offsetMm = useArchView("axialOffsetMm");
  const returnToArch = (): void => updateArchView(session, { axialOffsetMm: 0 });
  const moveArch = (): void => {
    editArch(session, raiseArch(arch, offsetMm));
    returnToArch();
  };
  const buttonProps = {
    variant: "secondary",
    size: "medium",
    isCompact: true,
    isDisabled: offsetMm === 0,
  } as const;
  return (
    <>
      <AxialHeightSlider />
      <ToolRow>
        <Button
          label="Back to arch"
          onPress={returnToArch}
          {...buttonProps}
          style={[styles.button, styles.firstButton]}
        />
        <Button label="Move arch here" onPress={moveArch} {...buttonProps} style={styles.button} />
      </ToolRow>
      <DoneRow>
        <AppText variant="caption" color="textSecondary" isCompact numberOfLines={2}>
          Height moves the axial slice above or below the arch.
        </AppText>
      </DoneRow>
    </>
  );
}

function SectionOptions(): ReactElement {
  const session = useSession();
  const isSeriesShown = useIsSeriesShown();
  const [selectedName, setSelectedName] = useState<ArchSettingName>("intervalMm");
  return (
    <>
      <SettingSlider name={selectedName} />
      <ToolRow>
        {SECTION_SETTINGS.map(({ name, icon }) => (
          <ToolButton
            key={name}
            icon={icon}
            label={SETTINGS[name].label}
            isSelected={name === selectedName}
            onPress={() => setSelectedName(name)}
          />
        ))}
      </ToolRow>
      <DoneRow>
        <SegmentedControl
          label="Sections shown"
          options={SECTION_LAYOUTS}
          value={isSeriesShown ? "series" : "single"}
          onChange={(layout) => updateArchView(session, { isSeriesShown: layout === "series" })}
        />
      </DoneRow>
    </>
  );
}

const PANELS = { panorama: PanoramaOptions, axial: AxialOptions, section: SectionOptions };

export function PaneOptions({
  panel,
  arch,
}: OptionsProps & { readonly panel: OptionsPanel }): ReactElement {
  const Panel = PANELS[panel];
  return <Panel arch={arch} />;
}

const styles = StyleSheet.create({
  beforeDone: { flex: 1, marginRight: SPACING.sm },
  firstButton: { marginRight: SPACING.xs },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
