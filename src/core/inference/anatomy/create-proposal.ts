/** Turns the networks' probabilities into masks on the study's grid. */
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { encloseMasks, type Bounds } from "@/core/inference/model-grid";
import type { ProbabilityMap } from "@/core/inference/probability-map";
import { createEmptyMask, type Mask } from "@/core/mask/mask";
import { subtractMasks } from "@/core/mask/mask-operations";
import type { JobOptions } from "@/core/tasks/job-options";
import type { AnatomyProposal } from "./anatomy-proposal";
import { assembleCanals } from "./assemble-canals";
import { clearVoxels } from "./clear-voxels";
import { extractMask } from "./extract-mask";
import type { StructureParts } from "./structure-parts";

/** The parts are those of `jawMap`. */
interface AnatomyPrediction extends StructureParts {
  readonly jawMap: ProbabilityMap;
  readonly canalMap: ProbabilityMap | null;
}

/** Returns a mask on the study's grid for each channel. A channel with null bounds is empty. */
async function extractMasks(
  map: ProbabilityMap,
  grid: VoxelGrid,
  channelBounds: readonly (Bounds | null)[],
  { signal, onProgress }: JobOptions,
): Promise<Mask[]> {
  const masks: Mask[] = [];
  for (const [channelIndex, bounds] of channelBounds.entries()) {
    const mask = bounds && (await extractMask(map, { channelIndex, grid, bounds }, { signal }));
    masks.push(mask ?? createEmptyMask(grid));
    onProgress?.(masks.length / channelBounds.length);
  }
  return masks;
}

export function createEmptyProposal(study: VoxelGrid): AnatomyProposal {
  const mask = createEmptyMask(study);
  return {
    masks: { canal: mask, lowerJaw: mask, lowerTeeth: mask, upperJaw: mask, upperTeeth: mask },
    canalSides: [],
    openEnds: [],
    bridges: [],
    bridgedMask: mask,
  };
}

/** Clears `smallParts` from `jawMap` in place. */
export async function createProposal(
  study: VoxelGrid,
  { jawMap, canalMap, structures, smallParts }: AnatomyPrediction,
  options: JobOptions,
): Promise<AnatomyProposal> {
  const { signal } = options;
  const [canalVoxels] = canalMap
    ? await extractMasks(canalMap, study, [encloseMasks([structures[0]], 0)], { signal })
    : [createEmptyMask(study)];
  const { mask: canal, ...canalDetails } = await assembleCanals(canalVoxels, structures[0], signal);

  await clearVoxels(jawMap, smallParts);
  const [solidJaw, upperJaw, upperTeeth, lowerTeeth] = await extractMasks(
    jawMap,
    study,
    structures.map((mask) => encloseMasks([mask], jawMap.grid.spacingMm[0])),
    options,
  );
  const lowerJaw = await subtractMasks(solidJaw, canal);
  return { masks: { canal, lowerJaw, lowerTeeth, upperJaw, upperTeeth }, ...canalDetails };
}
