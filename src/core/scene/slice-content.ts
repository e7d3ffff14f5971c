import type { Viewport, ViewSize } from "@/core/geometry/viewport";
import { buildAnnotationShapes } from "@/core/overlay/annotation-shapes";
import { buildNerveRings } from "@/core/overlay/nerve-rings";
import {
  buildEdgeLabels,
  getOrientationLabels,
  type EdgeLabels,
} from "@/core/overlay/orientation-labels";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import { buildScaleBar } from "@/core/overlay/scale-bar";
import type { MaskLayer, Slab, SliceViewSpec } from "@/core/rendering/view-spec";
import type { AnnotationSource } from "@/core/study/records/annotation";
import { getImageAppearance } from "./appearance";
import { createViewport, type Framing } from "./pane-transform";
import { isOverlayVisible, type Scene, type ViewContent } from "./scene";

/** A flat cut through the study: an orthogonal or oblique slice, a section or a tooth view. */
export interface SliceDefinition extends Framing {
  readonly slab: Slab;
  readonly title: string;
  readonly color: string;
  /** Copied to each annotation that is made on the slice. */
  readonly source: AnnotationSource;
  /** Replaces the patient directions. */
  readonly edgeLabels?: EdgeLabels;
  /** For a view whose neighbor shows their common scale. */
  readonly isScaleBarHidden?: boolean;
  /** Replaces the accepted masks. */
  readonly masks?: readonly MaskLayer[];
  readonly tint?: SliceViewSpec["tint"];
  /** Drawn under the annotations. */
  readonly buildShapes?: (viewport: Viewport) => readonly OverlayShape[];
}

export interface SliceContent extends ViewContent<SliceViewSpec> {
  readonly slice: SliceDefinition;
}

function buildSliceOverlay(
  scene: Scene,
  slice: SliceDefinition,
  viewport: Viewport,
): OverlayShape[] {
  const { view, document } = scene;
  const edgeLabels = slice.edgeLabels ?? getOrientationLabels(slice.plane);
  const isLabeled = isOverlayVisible(view, "scaleAndOrientation");
  return [
    ...(slice.buildShapes?.(viewport) ?? []),
    ...(isOverlayVisible(view, "traces") ? buildNerveRings(document.nerveTraces, viewport) : []),
    ...(isLabeled && !slice.isScaleBarHidden ? buildScaleBar(viewport) : []),
    ...buildAnnotationShapes(scene, viewport),
    // Drawn last, because a hidden "R" or "L" invites a swapped side.
    ...(isLabeled ? buildEdgeLabels(edgeLabels, viewport.size) : []),
  ];
}

export function buildSliceContent(
  scene: Scene,
  slice: SliceDefinition,
  size: ViewSize,
): SliceContent {
  const { slab, tint, masks, title, color } = slice;
  const viewport = createViewport(scene.view, slice, size);
  return {
    spec: { kind: "slice", viewport, slab, tint, ...getImageAppearance(scene, masks) },
    shapes: buildSliceOverlay(scene, slice, viewport),
    title,
    color,
    slice,
  };
}
