import { computeCentroid } from "@/core/geometry/vector";
import type { Mask } from "@/core/mask/mask";
import type { CanalSide } from "@/core/study/records/segment";
import type { CanalFragment } from "./canal-fragment";
import { listRunMidpointsMm } from "./mask-points";

const FRONT_DEPTH_MM = 8;
const JAW_POINT_SPACING_MM = 1.5;
/** Half of a mental foramen's distance from the midline. */
const MIN_LATERAL_OFFSET_MM = 10;
/** A canal within about 11° of the sagittal plane could be on either side. */
const MIN_COURSE_SLOPE = 0.2;

/** Returns the x coordinate of the front of the jaw, which is the midline when the scan has it. */
async function findFrontXMm(lowerJaw: Mask, signal?: AbortSignal): Promise<number> {
  const pointsMm = await listRunMidpointsMm(lowerJaw, JAW_POINT_SPACING_MM, signal);
  const frontYMm = pointsMm.reduce((minimum, [, y]) => Math.min(minimum, y), Infinity);
  return computeCentroid(pointsMm.filter(([, y]) => y <= frontYMm + FRONT_DEPTH_MM))[0];
}

/**
 * A canal runs outward as it runs backward. In patient coordinates, x is left and y is posterior.
 * Returns null when the course is too close to sagittal.
 */
function getSideOfCourse({ ends }: CanalFragment): CanalSide | null {
  const [[firstX, firstY], [secondX, secondY]] = ends.map(({ pointMm }) => pointMm);
  const [deltaXMm, deltaYMm] = [secondX - firstX, secondY - firstY];
  if (Math.abs(deltaXMm) < MIN_COURSE_SLOPE * Math.abs(deltaYMm)) return null;
  return deltaXMm * deltaYMm > 0 ? "left" : "right";
}

/** `fragments` are ordered from the largest to the smallest. */
export async function groupFragmentsBySide(
  fragments: readonly CanalFragment[],
  lowerJaw: Mask,
  signal?: AbortSignal,
): Promise<Record<CanalSide, CanalFragment[]>> {
  const groups: Record<CanalSide, CanalFragment[]> = { right: [], left: [] };
  if (fragments.length === 0) return groups;
  const frontXMm = await findFrontXMm(lowerJaw, signal);

  function getSide({ centroidMm }: CanalFragment): CanalSide {
    const offsetMm = centroidMm[0] - frontXMm;
    const sideOfOffset = offsetMm > 0 ? "left" : "right";
    if (Math.abs(offsetMm) >= MIN_LATERAL_OFFSET_MM) return sideOfOffset;
    // In a small field around a ramus, the front of the jaw can be on either side of the canal.
    return getSideOfCourse(fragments[0]) ?? sideOfOffset;
  }

  for (const fragment of fragments) groups[getSide(fragment)].push(fragment);
  return groups;
}
