import Contrast from "lucide-react-native/icons/contrast";
import Move from "lucide-react-native/icons/move";
import Ruler from "lucide-react-native/icons/ruler";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { SegmentedControl } from "@/components/segmented-control";
import { EnhanceControls } from "@/workspace/enhance/enhance-controls";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { MeasureControls } from "@/workspace/measure/measure-controls";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { NavigateControls } from "./navigate-controls";
import { RecentAnnotations } from "./recent-annotations";
import { ActivePaneSlider } from "./view-sliders";
import { WindowControls } from "./window-controls";

const MODES = [
  { value: "navigate", label: "Navigate", icon: Move },
  { value: "window", label: "Window", icon: Contrast },
  { value: "measure", label: "Measure", icon: Ruler },
  { value: "enhance", label: "Enhance", icon: Sparkles },
] as const;

export function SlicesControls(): ReactElement {
  const { updateView } = useSession();
  const { hasSidePanel } = useStudyLayout();
  const mode = useStudyStore(({ view }) => view.mode);
  // It sits at the fixed end of its panel, so that it stays put when the controls change height.
  const modeControl = (
    <SegmentedControl
      label="Mode"
      options={MODES}
      value={mode}
      onChange={(nextMode) => updateView({ mode: nextMode })}
    />
  );
  return (
    <>
      {hasSidePanel && modeControl}
      {mode === "navigate" ? <NavigateControls /> : <ActivePaneSlider />}
      {mode === "window" && <WindowControls />}
      {mode === "measure" && <MeasureControls />}
      {mode === "measure" && hasSidePanel && <RecentAnnotations />}
      {mode === "enhance" && <EnhanceControls />}
      {!hasSidePanel && modeControl}
    </>
  );
}
