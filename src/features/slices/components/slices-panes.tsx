import type { ReactElement } from "react";
import { moveCrosshair } from "@/core/scene/crosshair";
import type { Scene } from "@/core/scene/scene";
import type { SliceDefinition } from "@/core/scene/slice-content";
import { buildVolumeContent } from "@/core/scene/volume-content";
import type { ViewState } from "@/core/study/records/view-state";
import { useModeTool } from "@/features/slices/hooks/use-mode-tool";
import { PaneGrid } from "@/workspace/frame/pane-grid";
import { OrbitPane } from "@/workspace/panes/orbit-pane";
import { OrthogonalPane } from "@/workspace/panes/orthogonal-pane";
import { useSession, useStudyStore } from "@/workspace/session/session-context";

const PANE_ROWS = [
  ["axial", "coronal"],
  ["sagittal", "volume"],
] as const;

/** While measuring in a maximized pane, the crosshair links nothing and covers anatomy. */
function hideUnusedCrosshair(slice: SliceDefinition, { view }: Scene): SliceDefinition {
  const isUnused = view.mode === "measure" && view.maximizedPaneId !== null;
  return isUnused ? { ...slice, buildShapes: undefined } : slice;
}

export function SlicesPanes(): ReactElement {
  const { updateView } = useSession();
  const activePane = useStudyStore(({ view }) => view.activePane);
  const tool = useModeTool();

  const renderPane = (paneId: ViewState["activePane"]): ReactElement => {
    const activation = {
      isActive: paneId === activePane,
      onActivate: () => updateView({ activePane: paneId }),
    };
    if (paneId !== "volume")
      return (
        <OrthogonalPane
          kind={paneId}
          tool={tool}
          adaptSlice={hideUnusedCrosshair}
          {...activation}
        />
      );
    return (
      <OrbitPane
        paneId={paneId}
        buildContent={buildVolumeContent}
        onPick={(pointMm) => updateView((scene) => moveCrosshair(scene, pointMm))}
        {...activation}
      />
    );
  };
  return <PaneGrid rows={PANE_ROWS} renderPane={renderPane} />;
}
