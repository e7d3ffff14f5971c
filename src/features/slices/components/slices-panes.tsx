import type { ReactElement } from "react";
import { moveCrosshair } from "@/core/scene/crosshair";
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

export function SlicesPanes(): ReactElement {
  const { updateView } = useSession();
  const activePane = useStudyStore(({ view }) => view.activePane);
  const tool = useModeTool();

  const renderPane = (paneId: ViewState["activePane"]): ReactElement => {
    const activation = {
      isActive: paneId === activePane,
      onActivate: () => updateView({ activePane: paneId }),
    };
    if (paneId !== "volume") return <OrthogonalPane kind={paneId} tool={tool} {...activation} />;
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
