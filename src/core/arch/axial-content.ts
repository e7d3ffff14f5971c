import {
  convertPatientToPlane,
  convertPlaneToPatient,
  getPlaneNormal,
  type SlicePlane,
} from "@/core/geometry/slice-plane";
import { translatePoint, type Vec2, type Vec3 } from "@/core/geometry/vector";
import { translatePoint2 } from "@/core/geometry/vector2";
import { convertPatientToScreen, type Viewport } from "@/core/geometry/viewport";
import { computeGridExtentMm, getGridCenterMm } from "@/core/geometry/voxel-grid";
import { getOrientationLabels } from "@/core/overlay/orientation-labels";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import { PLANE_TITLES } from "@/core/scene/plane-axes";
import { isOverlayVisible, type Scene } from "@/core/scene/scene";
import type { SliceDefinition } from "@/core/scene/slice-content";
import type { Arch } from "@/core/study/records/arch";
import type { ArchView } from "@/core/study/records/arch-view";
import { getArchCurve, getArchPlane, getBuccalDirection } from "./arch-curve";
import { getTroughOffsetMm } from "./focal-trough";
import { getPanoramaThicknessMm } from "./panorama-content";
import { getCurrentSection, getSectionPivotMm } from "./section";

export const ARCH_AXIAL_PANE_ID = "archAxial";

const FRAME_MARGIN_MM = 14;
const SLAB_COLOR = `${OVERLAY_COLORS.arch}2B`;

/** Returns the whole study's slice that is `view.arch.axialOffsetMm` above `basePlane`. */
export function getOffsetAxialSlice(
  { study, view }: Scene,
  basePlane: SlicePlane,
): SliceDefinition {
  const centerMm = convertPlaneToPatient(
    basePlane,
    convertPatientToPlane(basePlane, getGridCenterMm(study)),
  );
  return {
    paneId: ARCH_AXIAL_PANE_ID,
    plane: {
      ...basePlane,
      originMm: translatePoint(centerMm, getPlaneNormal(basePlane), view.arch.axialOffsetMm),
    },
    fieldMm: [computeGridExtentMm(study, [1, 0, 0]), computeGridExtentMm(study, [0, 1, 0])],
    slab: { thicknessMm: 0, mode: "average" },
    title: PLANE_TITLES.axial,
    color: OVERLAY_COLORS.axial,
    source: { plane: "axial" },
  };
}

function framePoints(
  plane: SlicePlane,
  pointsMm: readonly Vec3[],
): { plane: SlicePlane; fieldMm: Vec2 } {
  const planePointsMm = pointsMm.map((pointMm) => convertPatientToPlane(plane, pointMm));
  const [x, y] = [0, 1].map((axis) => {
    const valuesMm = planePointsMm.map((pointMm) => pointMm[axis]);
    const [minMm, maxMm] = [Math.min(...valuesMm), Math.max(...valuesMm)];
    return { centerMm: (minMm + maxMm) / 2, sizeMm: maxMm - minMm + 2 * FRAME_MARGIN_MM };
  });
  const originMm = convertPlaneToPatient(plane, [x.centerMm, y.centerMm]);
  return { plane: { ...plane, originMm }, fieldMm: [x.sizeMm, y.sizeMm] };
}

/** Draws the arch's curve over the band that its panorama shows. `viewport` is parallel to the arch. */
export function buildCurveShapes(
  archView: ArchView,
  arch: Arch,
  viewport: Viewport,
): OverlayShape[] {
  const { plane, pointsMm, tangents, startMm, stepMm } = getArchCurve(arch);
  const { mmPerPt } = viewport;
  const originPt = convertPatientToScreen(viewport, plane.originMm);
  const pointsPt = pointsMm.map((pointMm) => translatePoint2(originPt, pointMm, 1 / mmPerPt));
  const slabPointsPt = pointsPt.map((pointPt, index) => {
    const troughMm = getTroughOffsetMm(
      arch.trough,
      startMm + index * stepMm,
      archView.axialOffsetMm,
    );
    return translatePoint2(
      pointPt,
      getBuccalDirection(tangents[index]),
      (troughMm + archView.buccalOffsetMm) / mmPerPt,
    );
  });
  return [
    {
      kind: "path",
      pointsPt: slabPointsPt,
      strokeColor: SLAB_COLOR,
      strokeWidthPt: getPanoramaThicknessMm(archView, arch) / mmPerPt,
    },
    { kind: "path", pointsPt, strokeColor: OVERLAY_COLORS.arch, strokeWidthPt: 1.3 },
  ];
}

function buildSectionLine(archView: ArchView, arch: Arch, viewport: Viewport): OverlayShape[] {
  const { plane } = getCurrentSection(archView, arch);
  const pivotMm = getSectionPivotMm(getArchCurve(arch), plane);
  const pointsPt = [-0.5, 0.5].map((fraction) =>
    convertPatientToScreen(
      viewport,
      translatePoint(pivotMm, plane.rightAxis, fraction * archView.sectionWidthMm),
    ),
  );
  return [
    { kind: "path", pointsPt, strokeColor: OVERLAY_COLORS.outline, strokeWidthPt: 3 },
    { kind: "path", pointsPt, strokeColor: OVERLAY_COLORS.arch, strokeWidthPt: 1.5 },
  ];
}

export function getArchAxialSlice(scene: Scene, arch: Arch): SliceDefinition {
  const { view } = scene;
  const slice = getOffsetAxialSlice(scene, getArchPlane(arch));
  // Framing the arch itself would move the image under the finger that drags it.
  const proposal = view.arch.proposals?.find(({ id }) => id === arch.id);
  return {
    ...slice,
    ...(proposal && framePoints(slice.plane, proposal.pointsMm)),
    // The anterior label would cover the incisors.
    edgeLabels: { ...getOrientationLabels(slice.plane), top: undefined },
    buildShapes: (viewport) => [
      ...buildCurveShapes(view.arch, arch, viewport),
      ...(isOverlayVisible(view, "crosshair") ? buildSectionLine(view.arch, arch, viewport) : []),
    ],
  };
}
