import { formatCount } from "@/core/format/quantities";
import type { ViewSize } from "@/core/geometry/viewport";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import type { NerveTrace } from "@/core/study/records/nerve-trace";
import { projectOnPanorama, type PanoramaProjection } from "./panorama-projection";

const BAND_COLOR = `${OVERLAY_COLORS.nerve}38`;
const LINE_STYLE = { strokeColor: OVERLAY_COLORS.nerve, strokeWidthPt: 1.3 };
const POINT_RADIUS_PT = 3;
const NOTICE_INSET_PT = 15;
const NOTICE_FONT_SIZE_PT = 10;
/** In a narrower view, the whole notice would run under the title. */
const MIN_FULL_NOTICE_WIDTH_PT = 360;

export function countUnconfirmedPoints(traces: readonly NerveTrace[]): number {
  return traces.flatMap(({ points }) => points).filter(({ isConfirmed }) => !isConfirmed).length;
}

/** An unconfirmed point is hollow, and the line to it is dashed. */
function buildTraceShapes(
  { points, diameterMm }: NerveTrace,
  projection: PanoramaProjection,
): OverlayShape[] {
  const pointsPt = points.map(({ positionMm }) => projectOnPanorama(projection, positionMm));
  return [
    {
      kind: "path",
      pointsPt,
      strokeColor: BAND_COLOR,
      strokeWidthPt: diameterMm / projection.viewport.mmPerPt,
    },
    ...points.slice(1).map((point, index): OverlayShape => ({
      kind: "path",
      pointsPt: pointsPt.slice(index, index + 2),
      isDashed: !(point.isConfirmed && points[index].isConfirmed),
      ...LINE_STYLE,
    })),
    ...points.map(({ isConfirmed }, index): OverlayShape => ({
      kind: "circle",
      centerPt: pointsPt[index],
      radiusPt: POINT_RADIUS_PT,
      fillColor: isConfirmed ? OVERLAY_COLORS.nerve : OVERLAY_COLORS.labelBackground,
      ...LINE_STYLE,
    })),
  ];
}

/** A label at the top of the view, unless every point is confirmed. */
export function buildUnconfirmedNotice(
  traces: readonly NerveTrace[],
  size: ViewSize,
): OverlayShape[] {
  const unconfirmedCount = countUnconfirmedPoints(traces);
  if (unconfirmedCount === 0) return [];
  return [
    {
      kind: "label",
      centerPt: [size.widthPt / 2, NOTICE_INSET_PT],
      lines: [
        size.widthPt < MIN_FULL_NOTICE_WIDTH_PT
          ? `${unconfirmedCount} unconfirmed`
          : formatCount(unconfirmedCount, "unconfirmed point"),
      ],
      color: OVERLAY_COLORS.invalidMeasurement,
      fontSizePt: NOTICE_FONT_SIZE_PT,
    },
  ];
}

export function buildPanoramaNerves(
  traces: readonly NerveTrace[],
  projection: PanoramaProjection,
): OverlayShape[] {
  return [
    ...traces.flatMap((trace) => buildTraceShapes(trace, projection)),
    ...buildUnconfirmedNotice(traces, projection.viewport.size),
  ];
}
