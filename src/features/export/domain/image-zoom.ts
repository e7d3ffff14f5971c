/** The zoom and pan of an image that is fitted and centered in a view. These functions are worklets. */
import type { ViewSize } from "@/core/geometry/viewport";

const MAX_SCALE = 4;

export interface ImageZoom {
  readonly scale: number;
  /** Of the image's center from the view's. */
  readonly offsetXPt: number;
  readonly offsetYPt: number;
}

export const FITTED_ZOOM: ImageZoom = { scale: 1, offsetXPt: 0, offsetYPt: 0 };

/** Scales by `factor` about a focal point, which is measured from the view's center. */
export function scaleZoom(
  zoom: ImageZoom,
  factor: number,
  focalXPt: number,
  focalYPt: number,
): ImageZoom {
  "worklet";
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  return {
    scale,
    offsetXPt: focalXPt + (zoom.offsetXPt - focalXPt) * appliedFactor,
    offsetYPt: focalYPt + (zoom.offsetYPt - focalYPt) * appliedFactor,
  };
}

function limitOffsetPt(offsetPt: number, imageSidePt: number, viewSidePt: number): number {
  "worklet";
  const limitPt = Math.max(imageSidePt - viewSidePt, 0) / 2;
  return Math.min(Math.max(offsetPt, -limitPt), limitPt);
}

/** Moves the image as far as it can go without pulling an edge into the view. */
export function panZoom(
  { scale, offsetXPt, offsetYPt }: ImageZoom,
  change: { readonly changeX: number; readonly changeY: number },
  view: ViewSize,
  aspectRatio: number,
): ImageZoom {
  "worklet";
  const imageWidthPt = scale * Math.min(view.widthPt, view.heightPt * aspectRatio);
  return {
    scale,
    offsetXPt: limitOffsetPt(offsetXPt + change.changeX, imageWidthPt, view.widthPt),
    offsetYPt: limitOffsetPt(offsetYPt + change.changeY, imageWidthPt / aspectRatio, view.heightPt),
  };
}
