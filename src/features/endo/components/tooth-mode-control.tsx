import MessageSquare from "lucide-react-native/icons/message-square";
import Move from "lucide-react-native/icons/move";
import Paintbrush from "lucide-react-native/icons/paintbrush";
import Route from "lucide-react-native/icons/route";
import Ruler from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { SegmentedControl } from "@/components/segmented-control";
import type { EndoView } from "@/core/study/records/endo-view";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { updateEndoView } from "../store/endo-store";

const MODES = [
  { value: "navigate", label: "Navigate", icon: Move },
  { value: "brush", label: "Brush", icon: Paintbrush },
  { value: "trace", label: "Trace", icon: Route },
  { value: "measure", label: "Measure", icon: Ruler },
  { value: "notes", label: "Notes", icon: MessageSquare },
] as const;

export function ToothModeControl(): ReactElement {
  const session = useSession();
  const mode = useStudyStore(({ view }) => view.endo.mode);
  // Hidden masks cannot be painted, so choosing the brush shows them.
  const changeMode = (nextMode: EndoView["mode"]): void =>
    updateEndoView(session, {
      mode: nextMode,
      ...(nextMode === "brush" && { areMasksVisible: true }),
    });
  return <SegmentedControl label="Mode" options={MODES} value={mode} onChange={changeMode} />;
}
