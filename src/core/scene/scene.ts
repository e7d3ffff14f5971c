import { getGridCenterMm } from "@/core/geometry/voxel-grid";
import type { RoiStatisticsMap } from "@/core/measurement/roi-statistics";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import type { DisplayWindow, ViewSpec } from "@/core/rendering/view-spec";
import type { Annotation } from "@/core/study/records/annotation";
import type { Study } from "@/core/study/records/study";
import { viewStateSchema, type OverlayName, type ViewState } from "@/core/study/records/view-state";
import { EMPTY_DOCUMENT, type ReviewDocument } from "@/core/study/review-document";

/** Everything from which the images and overlays of panes and exports derive. */
export interface Scene {
  readonly study: Study;
  readonly document: ReviewDocument;
  readonly view: ViewState;
  /** The number of decimals in a length or an area. */
  readonly decimalCount: number;
  /** Suspends `view.enhancement`. */
  readonly isShowingOriginal: boolean;
  /** Counts the updates of the metal correction, so that panes draw each. */
  readonly correctionRevision: number;
  readonly roiStatistics: RoiStatisticsMap;
  readonly selectedAnnotationId: string | null;
  /** The annotation being placed, which enters the document with its last point. */
  readonly draftAnnotation: Annotation | null;
}

/** One view, complete: what a pane shows and what an export draws. */
export interface ViewContent<Spec extends ViewSpec = ViewSpec> {
  readonly spec: Spec;
  readonly shapes: readonly OverlayShape[];
  readonly title: string;
  readonly color: string;
}

export function createScene(study: Study, window: DisplayWindow, decimalCount: number): Scene {
  return {
    study,
    document: EMPTY_DOCUMENT,
    view: viewStateSchema.parse({ crosshairMm: getGridCenterMm(study), window }),
    decimalCount,
    isShowingOriginal: false,
    correctionRevision: 0,
    roiStatistics: new Map(),
    selectedAnnotationId: null,
    draftAnnotation: null,
  };
}

export function isOverlayVisible(view: ViewState, overlayName: OverlayName): boolean {
  return !view.areOverlaysHidden && view.overlays[overlayName];
}
