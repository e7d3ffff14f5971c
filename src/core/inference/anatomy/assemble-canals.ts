import { createTubeMask } from "@/core/mask/brush-stroke";
import { splitComponents } from "@/core/mask/connected-components";
import { createEmptyMask, type Mask } from "@/core/mask/mask";
import { subtractMasks, uniteMasks } from "@/core/mask/mask-operations";
import type { CanalBridge, CanalSide, OpenCanalEnd } from "@/core/study/records/segment";
import type { AnatomyProposal } from "./anatomy-proposal";
import { findOpenEnds } from "./canal-ends";
import { describeFragment, type CanalFragment } from "./canal-fragment";
import { findCanalPath } from "./canal-path";
import { groupFragmentsBySide } from "./canal-sides";

const FRAGMENT_FILTER = { minVolumeMm3: 3, maxComponentCount: 16 };
const BRIDGE_RADIUS_MM = 1.2;

interface Canals extends Omit<AnatomyProposal, "masks"> {
  readonly mask: Mask;
}

async function listFragments(canalVoxels: Mask, signal?: AbortSignal): Promise<CanalFragment[]> {
  const fragments: CanalFragment[] = [];
  for (const component of await splitComponents(canalVoxels, FRAGMENT_FILTER, { signal })) {
    const fragment = await describeFragment(component, signal);
    if (fragment) fragments.push(fragment);
  }
  return fragments;
}

/**
 * Reduces the network's `canalVoxels` to at most one continuous canal on each side of `lowerJaw`,
 * which may be on another grid.
 */
export async function assembleCanals(
  canalVoxels: Mask,
  lowerJaw: Mask,
  signal?: AbortSignal,
): Promise<Canals> {
  const fragments = await groupFragmentsBySide(
    await listFragments(canalVoxels, signal),
    lowerJaw,
    signal,
  );
  const canalSides: CanalSide[] = [];
  const bridges: CanalBridge[] = [];
  const openEnds: OpenCanalEnd[] = [];
  let foundMask = createEmptyMask(canalVoxels.grid);
  for (const side of ["right", "left"] as const) {
    const path = findCanalPath(fragments[side]);
    if (!path) continue;
    canalSides.push(side);
    bridges.push(...path.gaps.map((gap) => ({ side, ...gap })));
    openEnds.push(...findOpenEnds(path, side, lowerJaw));
    for (const fragment of path.fragments) foundMask = await uniteMasks(foundMask, fragment.mask);
  }

  let mask = foundMask;
  for (const { startMm, endMm } of bridges) {
    const tube = await createTubeMask(mask.grid, [startMm, endMm], BRIDGE_RADIUS_MM);
    mask = await uniteMasks(mask, tube);
  }
  return { mask, canalSides, bridges, openEnds, bridgedMask: await subtractMasks(mask, foundMask) };
}
