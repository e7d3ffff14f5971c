import type { Vec3 } from "@/core/geometry/vector";
import { addVectors2 } from "@/core/geometry/vector2";
import { convertPatientToScreen, type Viewport } from "@/core/geometry/viewport";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import type { NervePoint } from "@/core/study/records/nerve-trace";

const HANDLE_RADIUS_PT = 3.8;
const SELECTED_HANDLE_RADIUS_PT = 6;
const NERVE_POINT_RADIUS_PT = 2;
const NERVE_LABEL_OFFSET_PT = 30;
const NERVE_LABEL_FONT_SIZE_PT = 10;

export function buildArchHandles(
  pointsMm: readonly Vec3[],
  selectedMm: Vec3 | null,
  viewport: Viewport,
): OverlayShape[] {
  return pointsMm.map((pointMm) => ({
    kind: "circle",
    centerPt: convertPatientToScreen(viewport, pointMm),
    strokeWidthPt: 1.5,
    ...(pointMm === selectedMm
      ? {
          radiusPt: SELECTED_HANDLE_RADIUS_PT,
          fillColor: OVERLAY_COLORS.arch,
          strokeColor: OVERLAY_COLORS.text,
        }
      : {
          radiusPt: HANDLE_RADIUS_PT,
          fillColor: OVERLAY_COLORS.labelBackground,
          strokeColor: OVERLAY_COLORS.arch,
        }),
  }));
}

export function buildNerveHandles(
  points: readonly NervePoint[],
  viewport: Viewport,
): OverlayShape[] {
  return points.flatMap(({ positionMm, isConfirmed }) => {
    const centerPt = convertPatientToScreen(viewport, positionMm);
    const dot: OverlayShape = {
      kind: "circle",
      centerPt,
      radiusPt: NERVE_POINT_RADIUS_PT,
      fillColor: OVERLAY_COLORS.nerve,
    };
    const fitsBelow = centerPt[1] < viewport.size.heightPt / 2 + NERVE_LABEL_OFFSET_PT;
    const label: OverlayShape = {
      kind: "label",
      centerPt: addVectors2(centerPt, [
        0,
        fitsBelow ? NERVE_LABEL_OFFSET_PT : -NERVE_LABEL_OFFSET_PT,
      ]),
      lines: ["Tap the canal"],
      color: OVERLAY_COLORS.invalidMeasurement,
      fontSizePt: NERVE_LABEL_FONT_SIZE_PT,
    };
    return isConfirmed ? [dot] : [dot, label];
  });
}
