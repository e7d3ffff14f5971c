import type { ReactElement } from "react";
import { getPlaneNormal } from "@/core/geometry/slice-plane";
import { translatePoint, type Vec3 } from "@/core/geometry/vector";
import type { ViewSize } from "@/core/geometry/viewport";
import { buildCrosshairMarker } from "@/core/overlay/crosshair-shapes";
import type { VolumeViewSpec } from "@/core/rendering/view-spec";
import { moveCrosshair } from "@/core/scene/crosshair";
import { getTiledFieldMm } from "@/core/scene/orthogonal-slice";
import { cropFieldToJaws } from "@/core/scene/pane-transform";
import type { Scene, ViewContent } from "@/core/scene/scene";
import type { SliceDefinition } from "@/core/scene/slice-content";
import { buildVolumeContent, getStudyFraming } from "@/core/scene/volume-content";
import type { ViewState } from "@/core/study/records/view-state";
import { PaneGrid } from "@/workspace/frame/pane-grid";
import { OrbitPane } from "@/workspace/panes/orbit-pane";
import { OrthogonalPane } from "@/workspace/panes/orthogonal-pane";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { updateEndoView } from "../store/endo-store";

const PANE_ROWS = [
  ["sagittal", "coronal"],
  ["axial", "volume"],
] as const;

/** A tap in 3D hits the surface; the target belongs inside the tooth. */
const PICK_DEPTH_MM = 1.5;

/** The crosshair is the target. */
function markTarget(slice: SliceDefinition, { view }: Scene): SliceDefinition {
  return {
    ...slice,
    minFieldMm: getTiledFieldMm(slice),
    buildShapes: (viewport) => [
      ...(slice.buildShapes?.(viewport) ?? []),
      ...buildCrosshairMarker(view, viewport),
    ],
  };
}

function buildJawsContent(scene: Scene, size: ViewSize): ViewContent<VolumeViewSpec> {
  const framing = getStudyFraming(scene.study, "volume");
  return buildVolumeContent(scene, size, { ...framing, fieldMm: cropFieldToJaws(framing.fieldMm) });
}

function moveTargetUnderSurface(scene: Scene, surfaceMm: Vec3): ViewState {
  const camera = buildVolumeContent(scene, { widthPt: 1, heightPt: 1 }).spec.viewport.plane;
  return moveCrosshair(scene, translatePoint(surfaceMm, getPlaneNormal(camera), PICK_DEPTH_MM));
}

/** The whole study, in which the user places the target. */
export function TargetPanes(): ReactElement {
  const session = useSession();
  const activePlane = useStudyStore(({ view }) => view.endo.activePlane);
  const renderPane = (paneId: ViewState["activePane"]): ReactElement =>
    paneId === "volume" ? (
      <OrbitPane
        paneId={paneId}
        buildContent={buildJawsContent}
        onPick={(pointMm) => session.updateView((scene) => moveTargetUnderSurface(scene, pointMm))}
      />
    ) : (
      <OrthogonalPane
        kind={paneId}
        adaptSlice={markTarget}
        // Any tool hides the rotation handles, which look like the target; this one only navigates.
        tool={() => null}
        isActive={paneId === activePlane}
        onActivate={() => updateEndoView(session, { activePlane: paneId })}
      />
    );
  return <PaneGrid rows={PANE_ROWS} renderPane={renderPane} />;
}
