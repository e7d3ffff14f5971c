import type { ReactElement } from "react";
import type { Vec3 } from "@/core/geometry/vector";
import type { ViewSize } from "@/core/geometry/viewport";
import { isMaskEmpty } from "@/core/mask/mask";
import type { MeshViewSpec } from "@/core/rendering/view-spec";
import { moveCrosshair } from "@/core/scene/crosshair";
import type { Scene, ViewContent } from "@/core/scene/scene";
import {
  buildSegmentSurfaces,
  getSegmentsSlice,
  listAnatomySegments,
  SEGMENT_SURFACES_PANE_ID,
} from "@/core/scene/segments-content";
import type { SliceDefinition } from "@/core/scene/slice-content";
import { buildVolumeContent } from "@/core/scene/volume-content";
import { PaneGrid } from "@/workspace/frame/pane-grid";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import type { PointerTool } from "@/workspace/gestures/pointer-tool";
import { EmptyMeshNotice } from "@/workspace/mesh/empty-mesh-notice";
import { MeshPane } from "@/workspace/mesh/mesh-pane";
import { OrbitPane } from "@/workspace/panes/orbit-pane";
import { OrthogonalPane } from "@/workspace/panes/orthogonal-pane";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { buildWarningRings } from "../domain/canal-warnings";

export const SLICE_CELL_ID = "segments-slice";
const STACKED_ROWS = [["segments-3d"], [SLICE_CELL_ID]] as const;
const SIDE_BY_SIDE_ROWS = [["segments-3d", SLICE_CELL_ID]] as const;
const REVIEW_ROW_FLEXES = [4, 5];
/** The brush's slider takes its height from the 3D pane. */
const BRUSH_ROW_FLEXES = [3, 5];
const MAX_WARNING_DISTANCE_MM = 1.5;

interface SegmentPanesProps {
  /** Until there is a segment, the 3D pane shows the scan itself. */
  readonly hasSegments: boolean;
  readonly tool: PointerTool | undefined;
}

function getSliceWithWarnings(scene: Scene): SliceDefinition {
  return {
    ...getSegmentsSlice(scene),
    buildShapes: (viewport) => buildWarningRings(scene, viewport, MAX_WARNING_DISTANCE_MM),
  };
}

function buildSurfacesWithWarnings(scene: Scene, size: ViewSize): ViewContent<MeshViewSpec> {
  const content = buildSegmentSurfaces(scene, size);
  const rings = buildWarningRings(scene, content.spec.viewport);
  return { ...content, shapes: [...rings, ...content.shapes] };
}

export function SegmentPanes({ hasSegments, tool }: SegmentPanesProps): ReactElement {
  const { updateView } = useSession();
  const { isShort } = useStudyLayout();
  const planeKind = useStudyStore(({ view }) => view.segmentsPlane);
  const isEmpty = useStudyStore(({ document }) =>
    listAnatomySegments(document).every(({ mask }) => isMaskEmpty(mask)),
  );
  const showPoint = (pointMm: Vec3): void => updateView((scene) => moveCrosshair(scene, pointMm));

  const slicePane = (
    <OrthogonalPane
      kind={planeKind}
      tool={tool}
      adaptSlice={(_slice, scene) => getSliceWithWarnings(scene)}
    />
  );
  const orbitPane = hasSegments ? (
    <MeshPane
      paneId={SEGMENT_SURFACES_PANE_ID}
      buildContent={buildSurfacesWithWarnings}
      onPick={showPoint}
    >
      {isEmpty && <EmptyMeshNotice message="What you paint appears here." />}
    </MeshPane>
  ) : (
    <OrbitPane paneId="volume" buildContent={buildVolumeContent} onPick={showPoint} />
  );
  return (
    <PaneGrid
      rows={isShort ? SIDE_BY_SIDE_ROWS : STACKED_ROWS}
      rowFlexes={tool ? BRUSH_ROW_FLEXES : REVIEW_ROW_FLEXES}
      renderPane={(cellId) => (cellId === SLICE_CELL_ID ? slicePane : orbitPane)}
    />
  );
}
