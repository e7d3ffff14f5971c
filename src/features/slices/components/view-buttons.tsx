import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { ToolButton } from "@/components/tool-button";
import { resetPanes } from "@/core/scene/pane-transform";
import { PLANE_KINDS } from "@/core/scene/plane-axes";
import type { Scene } from "@/core/scene/scene";
import type { ViewState } from "@/core/study/records/view-state";
import { useSession, useStudyStore } from "@/workspace/session/session-context";

/** Keeps the crosshair and the window, so that the reader stays on the same anatomy. */
function resetView({ view }: Scene): ViewState {
  return {
    ...resetPanes(view, [...PLANE_KINDS, "volume"]),
    obliqueAxes: null,
    slab: { ...view.slab, thicknessMm: 0 },
    isCutAway: false,
  };
}

/** The tool buttons that act on all four panes. */
export function ViewButtons({
  onOpenOverlays,
}: {
  readonly onOpenOverlays: () => void;
}): ReactElement {
  const { updateView } = useSession();
  const areOverlaysHidden = useStudyStore(({ view }) => view.areOverlaysHidden);
  return (
    <>
      <ToolButton
        icon={areOverlaysHidden ? EyeOff : Eye}
        label="Overlays"
        onPress={onOpenOverlays}
      />
      <ToolButton icon={RotateCcw} label="Reset" onPress={() => updateView(resetView)} />
    </>
  );
}
