import { countUnconfirmedPoints } from "@/core/arch/panorama-nerves";
import {
  formatSectionLocation,
  formatSectionPosition,
  formatSectionTitle,
  JAW_NAMES,
} from "@/core/arch/section-text";
import { formatCount, formatLengthMm } from "@/core/format/quantities";
import { estimateWidthEm } from "@/core/overlay/label-metrics";
import type { Annotation } from "@/core/study/records/annotation";
import type { SectionLocation } from "@/core/study/records/arch";
import type { NerveTrace } from "@/core/study/records/nerve-trace";

export const SIDE_NAMES = { right: "Right", left: "Left" } as const;

const MIN_TWO_LINE_TITLE_WIDTH_EM = 6;

/** "15 mm" or "2.5 mm" */
export function formatSettingMm(lengthMm: number): string {
  return formatLengthMm(lengthMm, Number.isInteger(lengthMm) ? 0 : 1);
}

/** Returns the longest name of the section that fits lines of `widthEm`, or else the shortest. */
export function fitSectionTitle(location: SectionLocation, widthEm: number): string {
  const { arcOrigin = "midline" } = location;
  // Without its origin, the distance would be read as one from the midline.
  if (arcOrigin !== "midline" && widthEm >= MIN_TWO_LINE_TITLE_WIDTH_EM) {
    return formatSectionTitle(location).replace(" · ", "\n");
  }
  const position = formatSectionPosition(location);
  const titles = [
    formatSectionLocation(location),
    formatSectionTitle(location),
    `${JAW_NAMES[location.jaw]} ${position}`,
  ];
  return titles.find((title) => estimateWidthEm(title) <= widthEm) ?? position;
}

/** "1 distance" or "3 drawings" */
export function formatDrawingCount(annotations: readonly Annotation[]): string {
  const [{ kind }] = annotations;
  const isOneKind = annotations.every((annotation) => annotation.kind === kind);
  return formatCount(annotations.length, isOneKind ? kind : "drawing");
}

/** "Right 5 · Left 3" */
export function formatPointCounts(traces: readonly NerveTrace[]): string {
  const [first] = traces;
  if (traces.length === 1)
    return `${SIDE_NAMES[first.side]}: ${formatCount(first.points.length, "point")}`;
  return traces.map(({ side, points }) => `${SIDE_NAMES[side]} ${points.length}`).join(" · ");
}

export function formatConfirmation(traces: readonly NerveTrace[]): string {
  const unconfirmedCount = countUnconfirmedPoints(traces);
  return unconfirmedCount === 0 ? "All confirmed" : `${unconfirmedCount} unconfirmed`;
}
