import Axis3d from "lucide-react-native/icons/axis-3d";
import Layers2 from "lucide-react-native/icons/layers-2";
import Scissors from "lucide-react-native/icons/scissors";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SectionHeading } from "@/components/section-heading";
import { SegmentedControl } from "@/components/segmented-control";
import { ToolButton } from "@/components/tool-button";
import type { OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { OverlaysSheet } from "./overlays-sheet";
import { ViewButtons } from "./view-buttons";
import { ActivePaneSlider, RotationSlider, SlabSlider, ZoomSlider } from "./view-sliders";

const SLIDER_TOOLS = [
  { label: "Slab", icon: Layers2, Slider: SlabSlider },
  { label: "Rotate", icon: Axis3d, Slider: RotationSlider },
  { label: "Zoom", icon: ZoomIn, Slider: ZoomSlider },
] as const;

const SLAB_MODES = [
  { value: "average", label: "Average" },
  { value: "maximum", label: "Maximum" },
] as const;

const VOLUME_PRESETS = [
  { value: "bone", label: "Bone" },
  { value: "teeth", label: "Teeth" },
  { value: "xray", label: "X-ray" },
] as const;

interface ControlsProps {
  readonly viewButtons: ReactElement;
}

function SlabModeControl(): ReactElement {
  const { updateView } = useSession();
  const slabMode = useStudyStore(({ view }) => view.slab.mode);
  return (
    <SegmentedControl
      label="Slab projection"
      options={SLAB_MODES}
      value={slabMode}
      onChange={(mode) => updateView(({ view }) => ({ slab: { ...view.slab, mode } }))}
      style={styles.segments}
    />
  );
}

function VolumeTools(): ReactElement {
  const { updateView } = useSession();
  const preset = useStudyStore(({ view }) => view.volumePreset);
  const isCutAway = useStudyStore(({ view }) => view.isCutAway);
  return (
    <>
      <SegmentedControl
        label="3D preset"
        options={VOLUME_PRESETS}
        value={preset}
        onChange={(volumePreset) => updateView({ volumePreset })}
        style={styles.segments}
      />
      <ToolButton
        icon={Scissors}
        label="Cut"
        isSelected={isCutAway}
        onPress={() => updateView({ isCutAway: !isCutAway })}
      />
    </>
  );
}

/** One slider at a time: a tool button swaps the slice slider for its own. */
function CompactSliceControls({
  kind,
  viewButtons,
}: ControlsProps & { readonly kind: OrthogonalPlaneKind }): ReactElement {
  const [selectedTool, setSelectedTool] = useState<(typeof SLIDER_TOOLS)[number] | null>(null);
  return (
    <>
      {selectedTool ? <selectedTool.Slider kind={kind} /> : <ActivePaneSlider />}
      <ToolRow>
        {SLIDER_TOOLS.map((tool) => (
          <ToolButton
            key={tool.label}
            icon={tool.icon}
            label={tool.label}
            isSelected={tool === selectedTool}
            onPress={() => setSelectedTool(tool === selectedTool ? null : tool)}
          />
        ))}
        {selectedTool?.label === "Slab" ? <SlabModeControl /> : viewButtons}
      </ToolRow>
    </>
  );
}

/** Everything at once, for the side panel. */
function FullControls({
  kind,
  viewButtons,
}: ControlsProps & { readonly kind: OrthogonalPlaneKind | null }): ReactElement {
  return (
    <>
      <ActivePaneSlider />
      {kind && <RotationSlider kind={kind} />}
      {kind && <ZoomSlider kind={kind} />}
      <ToolRow>{viewButtons}</ToolRow>
      <SectionHeading title="Slab" />
      <SlabSlider />
      <ToolRow>
        <SlabModeControl />
      </ToolRow>
      <SectionHeading title="3D" />
      <ToolRow>
        <VolumeTools />
      </ToolRow>
    </>
  );
}

function CompactVolumeControls({ viewButtons }: ControlsProps): ReactElement {
  return (
    <>
      <ActivePaneSlider />
      <ToolRow>
        <VolumeTools />
        {viewButtons}
      </ToolRow>
    </>
  );
}

function LayoutControls(props: ControlsProps): ReactElement {
  const { hasSidePanel } = useStudyLayout();
  const kind = useStudyStore(({ view }) => (view.activePane === "volume" ? null : view.activePane));
  if (hasSidePanel) return <FullControls kind={kind} {...props} />;
  return kind ? (
    <CompactSliceControls kind={kind} {...props} />
  ) : (
    <CompactVolumeControls {...props} />
  );
}

/** The Overlays sheet is outside the layout, so that it stays open when the device turns. */
export function NavigateControls(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <LayoutControls viewButtons={<ViewButtons onOpenOverlays={() => setIsSheetOpen(true)} />} />
      {isSheetOpen && <OverlaysSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { flexGrow: 1, flexShrink: 1 },
});
