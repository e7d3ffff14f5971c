import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { ViewSize } from "@/core/geometry/viewport";
import type { Mask } from "@/core/mask/mask";
import type { MeshViewSpec, VolumeViewSpec } from "@/core/rendering/view-spec";
import type { Scene, ViewContent } from "@/core/scene/scene";
import type { SliceDefinition } from "@/core/scene/slice-content";
import {
  buildSurfaceContent,
  getSurfaceRegion,
  SURFACE_PANE_ID,
} from "@/core/scene/surface-content";
import { buildCropOutline, buildCropWireframe } from "@/features/surface/domain/crop-shapes";
import {
  createCleanedLayer,
  createCleanedMeshSpec,
} from "@/features/surface/domain/cleaned-surface";
import { isCropped } from "@/features/surface/domain/crop-faces";
import { startCropDrag } from "@/features/surface/store/crop-drag";
import { getSurfaceStore } from "@/features/surface/store/surface-store";
import { useColors } from "@/theme/color-scheme";
import { PaneGrid } from "@/workspace/frame/pane-grid";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { OrbitPane } from "@/workspace/panes/orbit-pane";
import { OrthogonalPane } from "@/workspace/panes/orthogonal-pane";
import { useSession, useStudyStore } from "@/workspace/session/session-context";

const SLICE_CELL_ID = "surface-slice";
const STACKED_ROWS = [[SURFACE_PANE_ID], [SLICE_CELL_ID]];
const SIDE_BY_SIDE_ROWS = [[SURFACE_PANE_ID, SLICE_CELL_ID]];
/** Leaves room around the scan for the crop box's handles. */
const CROP_FIELD_SCALE = 1.15;

interface SurfacePaneProps {
  /** The result without its small parts, which the panes then show in place of the threshold. */
  readonly cleanedMask: Mask | null;
}

function PreviewPane({ cleanedMask }: SurfacePaneProps): ReactElement {
  const isCropping = useStore(getSurfaceStore(useSession()), (state) => state.isCropping);
  const levels = useStudyStore(({ renderer }) => renderer.volume.levels);

  function buildContent(scene: Scene, size: ViewSize): ViewContent<VolumeViewSpec | MeshViewSpec> {
    const content = buildSurfaceContent(scene, levels, size);
    const { cropBox } = getSurfaceRegion(scene, levels);
    const cropShapes = isCropping
      ? buildCropWireframe(scene.study, cropBox, content.spec.viewport)
      : [];
    return {
      ...content,
      spec: cleanedMask ? createCleanedMeshSpec(scene, cleanedMask, size) : content.spec,
      shapes: [...cropShapes, ...content.shapes],
    };
  }

  return <OrbitPane paneId={SURFACE_PANE_ID} buildContent={buildContent} />;
}

function TintedSlicePane({ cleanedMask }: SurfacePaneProps): ReactElement {
  const session = useSession();
  const color = useColors().accent;
  const isCropping = useStore(getSurfaceStore(session), (state) => state.isCropping);
  const levels = useStudyStore(({ renderer }) => renderer.volume.levels);
  const plane = useStudyStore(({ view }) => view.surface.plane);

  function adaptSlice(slice: SliceDefinition, scene: Scene): SliceDefinition {
    const region = getSurfaceRegion(scene, levels);
    const hasOutline = isCropping || isCropped(scene.view.surface.cropRanges);
    const fieldScale = isCropping ? CROP_FIELD_SCALE : 1;
    return {
      ...slice,
      fieldMm: [slice.fieldMm[0] * fieldScale, slice.fieldMm[1] * fieldScale],
      slab: { ...slice.slab, thicknessMm: 0 },
      tint: cleanedMask ? undefined : { region, color },
      masks: cleanedMask ? [createCleanedLayer(cleanedMask, color)] : [],
      buildShapes: (viewport) =>
        hasOutline ? buildCropOutline(scene.study, region.cropBox, viewport, isCropping) : [],
    };
  }

  return (
    <OrthogonalPane
      kind={plane}
      adaptSlice={adaptSlice}
      tool={isCropping ? (pointer) => startCropDrag(session, pointer) : undefined}
    />
  );
}

export function SurfacePanes(props: SurfacePaneProps): ReactElement {
  const { hasSidePanel, isShort } = useStudyLayout();
  return (
    <PaneGrid
      rows={hasSidePanel || isShort ? SIDE_BY_SIDE_ROWS : STACKED_ROWS}
      rowFlexes={[1.25, 1]}
      renderPane={(cellId) =>
        cellId === SURFACE_PANE_ID ? <PreviewPane {...props} /> : <TintedSlicePane {...props} />
      }
    />
  );
}
