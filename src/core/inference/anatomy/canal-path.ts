import { convertToRadians } from "@/core/geometry/scalar";
import {
  computeDistance,
  computeDot,
  normalizeVector,
  subtractVectors,
  type Vec3,
} from "@/core/geometry/vector";
import type { CanalFragment, FragmentEnd } from "./canal-fragment";

/** A chord this long leaves a canal that curves with a radius of 30 mm by under 1 mm. */
const MAX_GAP_MM = 15;
const MIN_ALIGNMENT = Math.cos(convertToRadians(50));
/** A path with less evidence than this is reported as not found. */
const MIN_FOUND_LENGTH_MM = 15;
const MAX_GAP_TO_FOUND_RATIO = 0.5;

interface Gap {
  readonly startMm: Vec3;
  readonly endMm: Vec3;
}

/** One continuous canal: fragments, and the gaps between them. */
export interface CanalPath {
  readonly fragments: readonly CanalFragment[];
  readonly gaps: readonly Gap[];
  /** Its two outer ends, in no order. */
  readonly ends: readonly FragmentEnd[];
}

interface Link extends Gap {
  readonly fragment: CanalFragment;
  readonly farEnd: FragmentEnd;
}

function measureGapMm({ startMm, endMm }: Gap): number {
  return computeDistance(startMm, endMm);
}

function areEndsFacing(first: FragmentEnd, second: FragmentEnd): boolean {
  const direction = normalizeVector(subtractVectors(second.pointMm, first.pointMm));
  return (
    computeDot(direction, first.direction) >= MIN_ALIGNMENT &&
    -computeDot(direction, second.direction) >= MIN_ALIGNMENT
  );
}

/** Follows the canal from `end`, always to the nearest fragment that continues its course. */
function followLinks(end: FragmentEnd, candidates: readonly CanalFragment[]): Link[] {
  const link = candidates
    .flatMap((fragment) =>
      fragment.ends.flatMap((nearEnd, endIndex): Link[] => {
        if (!areEndsFacing(end, nearEnd)) return [];
        const farEnd = fragment.ends[1 - endIndex];
        return [{ fragment, farEnd, startMm: end.pointMm, endMm: nearEnd.pointMm }];
      }),
    )
    .sort((first, second) => measureGapMm(first) - measureGapMm(second))
    .at(0);
  if (!link || measureGapMm(link) > MAX_GAP_MM) return [];
  const remaining = candidates.filter((fragment) => fragment !== link.fragment);
  return [link, ...followLinks(link.farEnd, remaining)];
}

/** Joins the fragments of one side, outward from the longest. Returns null when uncertain. */
export function findCanalPath(candidates: readonly CanalFragment[]): CanalPath | null {
  if (candidates.length === 0) return null;
  const [longest] = [...candidates].sort((first, second) => second.lengthMm - first.lengthMm);
  const fragments = [longest];
  const gaps: Gap[] = [];
  const ends: FragmentEnd[] = [];
  for (const end of longest.ends) {
    const unused = candidates.filter((fragment) => !fragments.includes(fragment));
    const links = followLinks(end, unused);
    ends.push(links.at(-1)?.farEnd ?? end);
    for (const { fragment, startMm, endMm } of links) {
      fragments.push(fragment);
      gaps.push({ startMm, endMm });
    }
  }
  const foundLengthMm = fragments.reduce((sum, { lengthMm }) => sum + lengthMm, 0);
  const gapLengthMm = gaps.reduce((sum, gap) => sum + measureGapMm(gap), 0);
  const isCertain =
    foundLengthMm >= MIN_FOUND_LENGTH_MM && gapLengthMm <= MAX_GAP_TO_FOUND_RATIO * foundLengthMm;
  return isCertain ? { fragments, gaps, ends } : null;
}
