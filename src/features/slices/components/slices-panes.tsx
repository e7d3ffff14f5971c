import type { ReactElement } from "react";
import type { ViewSize } from "@/core/geometry/viewport";
import type { VolumeViewSpec } from "@/core/rendering/view-spec";
import { moveCrosshair } from "@/core/scene/crosshair";
import { getTiledFieldMm } from "@/core/scene/orthogonal-slice";
import { cropFieldToJaws } from "@/core/scene/pane-transform";
import type { Scene, ViewContent } from "@/core/scene/scene";
import type { SliceDefinition } from "@/core/scene/slice-content";
import { buildVolumeContent, getStudyFraming } from "@/core/scene/volume-content";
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

/** A tiled pane is filled with the jaws, and a maximized one shows the whole scan. */
function adaptSlice(slice: SliceDefinition, { view }: Scene): SliceDefinition {
  if (view.maximizedPaneId === null) return { ...slice, minFieldMm: getTiledFieldMm(slice) };
  // While measuring in a maximized pane, the crosshair links nothing and covers anatomy.
  return view.mode === "measure" ? { ...slice, buildShapes: undefined } : slice;
}

function buildVolumePaneContent(scene: Scene, size: ViewSize): ViewContent<VolumeViewSpec> {
  const framing = getStudyFraming(scene.study, "volume");
  const isTiled = scene.view.maximizedPaneId === null;
  const minFieldMm = isTiled ? cropFieldToJaws(framing.fieldMm) : undefined;
  return buildVolumeContent(scene, size, { ...framing, minFieldMm });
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
      return <OrthogonalPane kind={paneId} tool={tool} adaptSlice={adaptSlice} {...activation} />;
    return (
      <OrbitPane
        paneId={paneId}
        buildContent={buildVolumePaneContent}
        onPick={(pointMm) => updateView((scene) => moveCrosshair(scene, pointMm))}
        {...activation}
      />
    );
  };
  return <PaneGrid rows={PANE_ROWS} renderPane={renderPane} />;
}
