/** The anatomy pipeline: locate the jaws, outline jaws and teeth, then trace the canals. */
import { computeDistance } from "@/core/geometry/vector";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { createModelRunner, type ModelRunner } from "@/core/inference/model-runner";
import type { InferenceServices } from "@/core/inference/model-session";
import { filterComponents } from "@/core/mask/connected-components";
import { createEmptyMask, type Mask } from "@/core/mask/mask";
import { subtractMasks } from "@/core/mask/mask-operations";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import { processInOrder } from "@/core/tasks/process-in-order";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import type { AnatomyProposal } from "./anatomy-proposal";
import { assembleCanals } from "./assemble-canals";
import { createCascade, type Cascade } from "./cascade";
import { extractMask } from "./extract-mask";
import {
  encloseGrid,
  encloseMasks,
  intersectBounds,
  type Bounds,
} from "@/core/inference/model-grid";
import type { ProbabilityMap } from "@/core/inference/probability-map";

export type AnatomyRunner = ModelRunner<GpuVolume, AnatomyProposal>;

/** The progress at which the second and third stages start. */
export const STAGE_START_FRACTIONS = { jaws: 0.1, canal: 0.65 };

/** The diagonal of a cube of about 40 cm, well beyond any dental field of view. */
const MAX_STUDY_DIAGONAL_MM = 700;
/** Around a located structure, for the locator's coarse voxels and its errors. */
const STRUCTURE_MARGIN_MM = 4.5;
/** How far from the teeth and the lower jaw the upper jaw is followed into the skull. */
const SKULL_MARGIN_MM = 42;
/** The smallest part that is kept, by channel: lower jaw, upper jaw, upper teeth, lower teeth. */
const MIN_PART_VOLUMES_MM3 = [600, 300, 30, 30];

export class FieldOfViewError extends Error {
  constructor(diagonalMm: number) {
    super(`The study's diagonalMm is ${diagonalMm}; expected at most ${MAX_STUDY_DIAGONAL_MM}`);
    this.name = "FieldOfViewError";
  }
}

/** Returns one mask a channel, less its small parts. A channel with null bounds is empty. */
async function extractStructures(
  map: ProbabilityMap,
  grid: VoxelGrid,
  channelBounds: readonly (Bounds | null)[],
  { signal, onProgress }: JobOptions,
): Promise<Mask[]> {
  const masks: Mask[] = [];
  // The GPU extracts the next channel while JavaScript filters the last.
  await processInOrder([...channelBounds.entries()], {
    concurrency: 1,
    load: async ([channelIndex, bounds]) =>
      bounds ? extractMask(map, { channelIndex, grid, bounds }, { signal }) : createEmptyMask(grid),
    async consume(mask, channelIndex) {
      const minVolumeMm3 = MIN_PART_VOLUMES_MM3[channelIndex];
      masks.push(await filterComponents(mask, { minVolumeMm3 }, { signal }));
      onProgress?.(masks.length / channelBounds.length);
    },
  });
  return masks;
}

async function locateStructures(
  cascade: Cascade,
  study: VoxelGrid,
  options: JobOptions,
): Promise<Mask[]> {
  const bounds = encloseGrid(study);
  const diagonalMm = computeDistance(bounds.min, bounds.max);
  if (diagonalMm > MAX_STUDY_DIAGONAL_MM) throw new FieldOfViewError(diagonalMm);
  const map = await cascade.predict("locator", bounds, createStageOptions(options, 0, 0.7));
  const channelBounds = MIN_PART_VOLUMES_MM3.map(() => bounds);
  return extractStructures(map, map.grid, channelBounds, createStageOptions(options, 0.7, 1));
}

async function outlineStructures(
  cascade: Cascade,
  study: VoxelGrid,
  coarseMasks: readonly Mask[],
  options: JobOptions,
): Promise<Mask[]> {
  const foundBounds = encloseMasks(coarseMasks, STRUCTURE_MARGIN_MM);
  if (!foundBounds) return coarseMasks.map(() => createEmptyMask(study));
  const [lowerJaw, , upperTeeth, lowerTeeth] = coarseMasks;
  const oralBounds = encloseMasks([lowerJaw, upperTeeth, lowerTeeth], SKULL_MARGIN_MM);
  const bounds = intersectBounds(encloseGrid(study), foundBounds, oralBounds ?? foundBounds);
  const map = await cascade.predict("jaws", bounds, createStageOptions(options, 0, 0.7));
  const channelBounds = coarseMasks.map((mask) => encloseMasks([mask], STRUCTURE_MARGIN_MM));
  return extractStructures(map, study, channelBounds, createStageOptions(options, 0.7, 1));
}

async function findCanalVoxels(
  cascade: Cascade,
  lowerJaw: Mask,
  options: JobOptions,
): Promise<Mask> {
  const { grid } = lowerJaw;
  const bounds = encloseMasks([lowerJaw], 0);
  if (!bounds) return createEmptyMask(grid);
  const map = await cascade.predict("canal", bounds, createStageOptions(options, 0, 0.9));
  return extractMask(map, { channelIndex: 0, grid, bounds }, createStageOptions(options, 0.9, 1));
}

async function proposeAnatomy(
  cascade: Cascade,
  study: VoxelGrid,
  options: JobOptions,
): Promise<AnatomyProposal> {
  const starts = STAGE_START_FRACTIONS;
  const coarseMasks = await locateStructures(
    cascade,
    study,
    createStageOptions(options, 0, starts.jaws),
  );
  const [solidJaw, upperJaw, upperTeeth, lowerTeeth] = await outlineStructures(
    cascade,
    study,
    coarseMasks,
    createStageOptions(options, starts.jaws, starts.canal),
  );
  const canalVoxels = await findCanalVoxels(
    cascade,
    solidJaw,
    createStageOptions(options, starts.canal, 1),
  );
  const { mask: canal, ...canalDetails } = await assembleCanals(
    canalVoxels,
    solidJaw,
    options.signal,
  );
  const lowerJaw = await subtractMasks(solidJaw, canal);
  return { masks: { canal, lowerJaw, lowerTeeth, upperJaw, upperTeeth }, ...canalDetails };
}

export function createAnatomyRunner(services: InferenceServices): AnatomyRunner {
  return createModelRunner(async (volume, options) => {
    const cascade = await createCascade(services, volume, options.signal);
    try {
      return await proposeAnatomy(cascade, volume.study, options);
    } finally {
      cascade.destroy();
    }
  });
}
