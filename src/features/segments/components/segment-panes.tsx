import type { ReactElement } from "react";
import type { Vec3 } from "@/core/geometry/vector";
import { isMaskEmpty } from "@/core/mask/mask";
import { moveCrosshair } from "@/core/scene/crosshair";
import {
  buildSegmentSurfaces,
  getSegmentsSlice,
  listAnatomySegments,
  SEGMENT_SURFACES_PANE_ID,
} from "@/core/scene/segments-content";
import { buildVolumeContent } from "@/core/scene/volume-content";
import { PaneGrid } from "@/workspace/frame/pane-grid";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import type { PointerTool } from "@/workspace/gestures/pointer-tool";
import { EmptyMeshNotice } from "@/workspace/mesh/empty-mesh-notice";
import { MeshPane } from "@/workspace/mesh/mesh-pane";
import { OrbitPane } from "@/workspace/panes/orbit-pane";
import { OrthogonalPane } from "@/workspace/panes/orthogonal-pane";
import { useSession, useStudyStore } from "@/workspace/session/session-context";

const STACKED_ROWS = [["segments-3d"], ["segments-slice"]] as const;
const SIDE_BY_SIDE_ROWS = [["segments-3d", "segments-slice"]] as const;
/** The slice is the pane that is drawn on, so it gets more height. */
const STACKED_ROW_FLEXES = [4, 5];

interface SegmentPanesProps {
  /** Until there is a segment, the 3D pane shows the scan itself. */
  readonly hasSegments: boolean;
  readonly tool: PointerTool | undefined;
}

export function SegmentPanes({ hasSegments, tool }: SegmentPanesProps): ReactElement {
  const { updateView } = useSession();
  const { hasSidePanel, isShortPortrait } = useStudyLayout();
  const isStacked = !hasSidePanel && !isShortPortrait;
  const planeKind = useStudyStore(({ view }) => view.segmentsPlane);
  const isEmpty = useStudyStore(({ document }) =>
    listAnatomySegments(document).every(({ mask }) => isMaskEmpty(mask)),
  );
  const showPoint = (pointMm: Vec3): void => updateView((scene) => moveCrosshair(scene, pointMm));

  const slicePane = (
    <OrthogonalPane
      kind={planeKind}
      tool={tool}
      adaptSlice={(_slice, scene) => getSegmentsSlice(scene)}
    />
  );
  const orbitPane = hasSegments ? (
    <MeshPane
      paneId={SEGMENT_SURFACES_PANE_ID}
      buildContent={buildSegmentSurfaces}
      onPick={showPoint}
    >
      {isEmpty && <EmptyMeshNotice message="What you paint appears here." />}
    </MeshPane>
  ) : (
    <OrbitPane paneId="volume" buildContent={buildVolumeContent} onPick={showPoint} />
  );
  return (
    <PaneGrid
      rows={isStacked ? STACKED_ROWS : SIDE_BY_SIDE_ROWS}
      rowFlexes={isStacked ? STACKED_ROW_FLEXES : undefined}
      renderPane={(cellId) => (cellId === "segments-slice" ? slicePane : orbitPane)}
    />
  );
}
