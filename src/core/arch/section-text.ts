import { formatLengthMm } from "@/core/format/quantities";
import type { EdgeLabels } from "@/core/overlay/orientation-labels";
import type { SectionLocation } from "@/core/study/records/arch";
import type { Section } from "@/core/study/records/arch-view";
import type { Side } from "@/core/study/records/nerve-trace";
import type { ArchCurve } from "./arch-curve";

export const JAW_NAMES = { upper: "Upper", lower: "Lower" } as const;

const ARC_ORIGIN_NAMES = {
  midline: "midline",
  mesialEnd: "mesial end",
  firstPoint: "arch start",
} as const;

/** Returns null where the arch does not tell the side. */
export function getSide({ arcPosMm, arcOrigin }: Omit<SectionLocation, "jaw">): Side | null {
  if (arcOrigin === "firstPoint" || arcPosMm === 0) return null;
  return arcPosMm < 0 ? "right" : "left";
}

function isAtMidline({ arcPosMm, arcOrigin = "midline" }: SectionLocation): boolean {
  return arcOrigin === "midline" && arcPosMm === 0;
}

function formatDistance({ arcPosMm }: SectionLocation): string {
  const distanceMm = Math.round(Math.abs(arcPosMm) * 10) / 10;
  return formatLengthMm(distanceMm, Number.isInteger(distanceMm) ? 0 : 1);
}

/** "R 38 mm" */
export function formatSectionPosition(location: SectionLocation): string {
  if (isAtMidline(location)) return "Midline";
  const side = getSide(location);
  return side ? `${side[0].toUpperCase()} ${formatDistance(location)}` : formatDistance(location);
}

function formatJawAndDistance(location: SectionLocation): string {
  const jawName = JAW_NAMES[location.jaw];
  if (isAtMidline(location)) return `${jawName} midline`;
  const side = getSide(location);
  return `${side ? `${jawName} ${side}` : jawName} · ${formatDistance(location)}`;
}

/** "Lower right · 38 mm from midline" */
export function formatSectionLocation(location: SectionLocation): string {
  const text = formatJawAndDistance(location);
  return isAtMidline(location)
    ? text
    : `${text} from ${ARC_ORIGIN_NAMES[location.arcOrigin ?? "midline"]}`;
}

/** "Lower right · 38 mm". It names any origin but the midline. */
export function formatSectionTitle(location: SectionLocation): string {
  const { arcOrigin = "midline" } = location;
  return arcOrigin === "midline" ? formatJawAndDistance(location) : formatSectionLocation(location);
}

/** Names the patient directions at the edges of a view whose right is the axial `direction`. */
function getDirectionLabels(direction: readonly number[]): EdgeLabels {
  const axis = Math.abs(direction[0]) >= Math.abs(direction[1]) ? 0 : 1;
  const [negative, positive] = axis === 0 ? ["Right", "Left"] : ["Ant", "Post"];
  return direction[axis] > 0
    ? { left: negative, right: positive }
    : { left: positive, right: negative };
}

/** Buccal cannot be told from lingual on an arch whose side is unknown. */
export function getSectionEdgeLabels({ plane, location }: Section): EdgeLabels {
  if (location.arcOrigin === "firstPoint") return getDirectionLabels(plane.rightAxis);
  return { left: "Buc", right: location.jaw === "upper" ? "Pal" : "Lin" };
}

export function getPanoramaEdgeLabels({ arcOrigin, tangents }: ArchCurve): EdgeLabels {
  return arcOrigin === "firstPoint"
    ? getDirectionLabels(tangents[tangents.length / 2])
    : { left: "R", right: "L" };
}
