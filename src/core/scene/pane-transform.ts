import { clampValue } from "@/core/geometry/scalar";
import { convertPlaneToPatient, type SlicePlane } from "@/core/geometry/slice-plane";
import type { Vec2 } from "@/core/geometry/vector";
import { subtractVectors2, translatePoint2 } from "@/core/geometry/vector2";
import type { Viewport, ViewSize } from "@/core/geometry/viewport";
import type { PaneTransform, ViewState } from "@/core/study/records/view-state";

export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 20;

/** Spans both rami of an adult mandible. */
const MIN_CROPPED_WIDTH_MM = 96;
const MIN_CROPPED_WIDTH_FRACTION = 0.72;

const IDENTITY_TRANSFORM: PaneTransform = { zoom: 1, panMm: [0, 0] };

/** What a pane shows before the user zooms or pans it. */
export interface Framing {
  /** The key of the pane's zoom and pan in the view state. Panes that share it move together. */
  readonly paneId: string;
  /** Its origin is at the center of the field. */
  readonly plane: SlicePlane;
  /** The width and height that fit in the pane. */
  readonly fieldMm: Vec2;
  /** When set, the field is enlarged to fill the pane, as long as this central part of it fits. */
  readonly minFieldMm?: Vec2;
}

/** A two-finger gesture, relative to where it began. */
export interface Pinch {
  readonly startFocalPt: Vec2;
  readonly focalPt: Vec2;
  readonly scale: number;
}

export function getPaneTransform(view: ViewState, paneId: string): PaneTransform {
  return view.paneTransforms[paneId] ?? IDENTITY_TRANSFORM;
}

export function setPaneTransform(
  view: ViewState,
  paneId: string,
  change: Partial<PaneTransform>,
): ViewState {
  const { zoom, panMm } = { ...getPaneTransform(view, paneId), ...change };
  const transform = { zoom: clampValue(zoom, MIN_ZOOM, MAX_ZOOM), panMm };
  return { ...view, paneTransforms: { ...view.paneTransforms, [paneId]: transform } };
}

/** Restores the default zoom, pan and camera of each pane. */
export function resetPanes(view: ViewState, paneIds: readonly string[]): ViewState {
  const omitPanes = <Value>(values: Record<string, Value>): Record<string, Value> =>
    Object.fromEntries(Object.entries(values).filter(([paneId]) => !paneIds.includes(paneId)));
  return {
    ...view,
    paneTransforms: omitPanes(view.paneTransforms),
    cameras: omitPanes(view.cameras),
  };
}

/** Returns the `minFieldMm` of a field whose width runs from the patient's right to the left. */
export function cropFieldToJaws([widthMm, heightMm]: Vec2): Vec2 {
  const croppedWidthMm = Math.max(widthMm * MIN_CROPPED_WIDTH_FRACTION, MIN_CROPPED_WIDTH_MM);
  return [Math.min(widthMm, croppedWidthMm), heightMm];
}

export function createViewport(
  view: ViewState,
  { paneId, plane, fieldMm, minFieldMm = fieldMm }: Framing,
  size: ViewSize,
): Viewport {
  const { zoom, panMm } = getPaneTransform(view, paneId);
  const { widthPt, heightPt } = size;
  const fillingMmPerPt = Math.min(fieldMm[0] / widthPt, fieldMm[1] / heightPt);
  const fittedMmPerPt = Math.max(fillingMmPerPt, minFieldMm[0] / widthPt, minFieldMm[1] / heightPt);
  return {
    plane: { ...plane, originMm: convertPlaneToPatient(plane, panMm) },
    size,
    mmPerPt: fittedMmPerPt / zoom,
  };
}

/** Keeps the anatomy that was between the fingers between them. */
export function applyPinch(
  startTransform: PaneTransform,
  { size, mmPerPt: startMmPerPt }: Viewport,
  { startFocalPt, focalPt, scale }: Pinch,
): PaneTransform {
  const centerPt: Vec2 = [size.widthPt / 2, size.heightPt / 2];
  const zoom = clampValue(startTransform.zoom * scale, MIN_ZOOM, MAX_ZOOM);
  const mmPerPt = (startMmPerPt * startTransform.zoom) / zoom;
  const startOffsetPt = subtractVectors2(startFocalPt, centerPt);
  const focalMm = translatePoint2(startTransform.panMm, startOffsetPt, startMmPerPt);
  return { zoom, panMm: translatePoint2(focalMm, subtractVectors2(focalPt, centerPt), -mmPerPt) };
}
