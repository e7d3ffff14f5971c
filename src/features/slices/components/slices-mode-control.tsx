import Contrast from "lucide-react-native/icons/contrast";
import Move from "lucide-react-native/icons/move";
import Ruler from "lucide-react-native/icons/ruler";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { SegmentedControl } from "@/components/segmented-control";
import { useSession, useStudyStore } from "@/workspace/session/session-context";

const MODES = [
  { value: "navigate", label: "Navigate", icon: Move },
  { value: "window", label: "Window", icon: Contrast },
  { value: "measure", label: "Measure", icon: Ruler },
  { value: "enhance", label: "Enhance", icon: Sparkles },
] as const;

export function SlicesModeControl(): ReactElement {
  const { updateView } = useSession();
  const mode = useStudyStore(({ view }) => view.mode);
  return (
    <SegmentedControl
      label="Mode"
      options={MODES}
      value={mode}
      onChange={(nextMode) => updateView({ mode: nextMode })}
    />
  );
}
