import { computeCentroid, computeDot, subtractVectors } from "@/core/geometry/vector";
import { arePlanesParallel } from "@/core/measurement/annotation-plane";
import { resetPanes } from "@/core/scene/pane-transform";
import { PLANE_KINDS } from "@/core/scene/plane-axes";
import type { Scene } from "@/core/scene/scene";
import type { Annotation } from "@/core/study/records/annotation";
import {
  endoViewSchema,
  MAX_TOOTH_ROTATION_DEG,
  type EndoView,
} from "@/core/study/records/endo-view";
import type { ToothFrame } from "@/core/study/records/endo";
import type { ViewState } from "@/core/study/records/view-state";
import type { SlicePlane } from "@/core/geometry/slice-plane";
import { convertToDegrees } from "@/core/geometry/scalar";
import { TOOTH_PANE_IDS } from "./tooth-content";
import { createAlignedPlane } from "./tooth-planes";

/** Returns the default views of a tooth; with a null `toothId`, the choice of a new target. */
export function openTooth(view: ViewState, toothId: string | null): ViewState {
  return {
    ...resetPanes(view, Object.values(TOOTH_PANE_IDS)),
    maximizedPaneId: null,
    endo: { ...endoViewSchema.parse({}), toothId },
  };
}

/** Returns the pane and the smallest rotation that show `plane` the way round that it was seen. */
function findAlignedView(frame: ToothFrame, plane: SlicePlane): Partial<EndoView> | undefined {
  return PLANE_KINDS.map((activePlane) => {
    const [cosine, sine] = [0, 90].map((angleDeg) =>
      computeDot(plane.rightAxis, createAlignedPlane(frame, activePlane, angleDeg).rightAxis),
    );
    return { activePlane, rotationDeg: Math.round(convertToDegrees(Math.atan2(sine, cosine))) };
  })
    .sort((a, b) => Math.abs(a.rotationDeg) - Math.abs(b.rotationDeg))
    .find(
      ({ activePlane, rotationDeg }) =>
        Math.abs(rotationDeg) <= MAX_TOOTH_ROTATION_DEG &&
        arePlanesParallel(plane, createAlignedPlane(frame, activePlane, rotationDeg)),
    );
}

/** Returns the view of the tooth plane on which `annotation` was made. */
export function revealOnTooth({ view, document }: Scene, annotation: Annotation): ViewState {
  const tooth = document.teeth.find(({ id }) => id === annotation.toothId);
  if (!tooth?.frame) return view;
  const openedView = openTooth(view, tooth.id);
  const endo: EndoView = {
    ...openedView.endo,
    ...findAlignedView(tooth.frame, annotation.slicePlane),
    mode: "measure",
    focusOffsetMm: subtractVectors(computeCentroid(annotation.pointsMm), tooth.frame.centerMm),
  };
  return { ...openedView, screen: "Endo", endo };
}
