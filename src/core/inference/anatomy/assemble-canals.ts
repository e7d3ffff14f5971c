import { computeCentroid } from "@/core/geometry/vector";
import { createTubeMask } from "@/core/mask/brush-stroke";
import { splitComponents } from "@/core/mask/connected-components";
import { createEmptyMask, type Mask } from "@/core/mask/mask";
import { subtractMasks, uniteMasks } from "@/core/mask/mask-operations";
import type { CanalBridge, CanalSide } from "@/core/study/records/segment";
import type { AnatomyProposal } from "./anatomy-proposal";
import { describeFragment, type CanalFragment } from "./canal-fragment";
import { findCanalPath } from "./canal-path";
import { listRunMidpointsMm } from "./mask-points";

const FRAGMENT_FILTER = { minVolumeMm3: 3, maxComponentCount: 16 };
const BRIDGE_RADIUS_MM = 1.2;
const CHIN_DEPTH_MM = 8;
const JAW_POINT_SPACING_MM = 1.5;

interface Canals extends Omit<AnatomyProposal, "masks"> {
  readonly mask: Mask;
}

/**
 * Returns the x coordinate of the front of the jaw. That is the midline of a whole jaw, and it is
 * still medial to the canal when the scan holds one side only.
 */
async function findChinXMm(lowerJaw: Mask, signal?: AbortSignal): Promise<number> {
  const pointsMm = await listRunMidpointsMm(lowerJaw, JAW_POINT_SPACING_MM, signal);
  const frontYMm = pointsMm.reduce((minimum, [, y]) => Math.min(minimum, y), Infinity);
  return computeCentroid(pointsMm.filter(([, y]) => y <= frontYMm + CHIN_DEPTH_MM))[0];
}

async function listFragmentsBySide(
  canalVoxels: Mask,
  lowerJaw: Mask,
  signal?: AbortSignal,
): Promise<Record<CanalSide, CanalFragment[]>> {
  const fragments: Record<CanalSide, CanalFragment[]> = { right: [], left: [] };
  const components = await splitComponents(canalVoxels, FRAGMENT_FILTER, { signal });
  if (components.length === 0) return fragments;
  const chinXMm = await findChinXMm(lowerJaw, signal);
  for (const component of components) {
    const fragment = await describeFragment(component, signal);
    // In patient coordinates, x increases toward the patient's left.
    if (fragment) fragments[fragment.centroidMm[0] > chinXMm ? "left" : "right"].push(fragment);
  }
  return fragments;
}

/** Reduces the network's `canalVoxels` to at most one continuous canal on each side of the jaw. */
export async function assembleCanals(
  canalVoxels: Mask,
  lowerJaw: Mask,
  signal?: AbortSignal,
): Promise<Canals> {
  const fragments = await listFragmentsBySide(canalVoxels, lowerJaw, signal);
  const canalSides: CanalSide[] = [];
  const bridges: CanalBridge[] = [];
  let foundMask = createEmptyMask(canalVoxels.grid);
  for (const side of ["right", "left"] as const) {
    const path = findCanalPath(fragments[side]);
    if (!path) continue;
    canalSides.push(side);
    bridges.push(...path.gaps.map((gap) => ({ side, ...gap })));
    for (const fragment of path.fragments) foundMask = await uniteMasks(foundMask, fragment.mask);
  }

  let mask = foundMask;
  for (const { startMm, endMm } of bridges) {
    const tube = await createTubeMask(mask.grid, [startMm, endMm], BRIDGE_RADIUS_MM);
    mask = await uniteMasks(mask, tube);
  }
  return { mask, canalSides, bridges, bridgedMask: await subtractMasks(mask, foundMask) };
}
