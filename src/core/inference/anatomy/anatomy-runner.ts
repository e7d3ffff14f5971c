/** The anatomy pipeline: locate the jaws, outline jaws and teeth, then trace the canals. */
import { computeDistance } from "@/core/geometry/vector";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { encloseGrid, encloseMasks, intersectBounds } from "@/core/inference/model-grid";
import { createModelRunner, type ModelRunner } from "@/core/inference/model-runner";
import type { InferenceServices } from "@/core/inference/model-session";
import type { ProbabilityMap } from "@/core/inference/probability-map";
import type { Mask } from "@/core/mask/mask";
import { uniteMasks } from "@/core/mask/mask-operations";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import type { AnatomyProposal } from "./anatomy-proposal";
import { createCascade, type Cascade } from "./cascade";
import { createEmptyProposal, createProposal } from "./create-proposal";
import { findStructureParts } from "./structure-parts";

export type AnatomyRunner = ModelRunner<GpuVolume, AnatomyProposal>;

/** The progress at which each stage after the first starts. */
export const STAGE_START_FRACTIONS = { jaws: 0.1, canal: 0.55, masks: 0.8 };

/** The diagonal of a cube of about 40 cm, well beyond any dental field of view. */
const MAX_STUDY_DIAGONAL_MM = 700;
/** Around a located structure, for the locator's coarse voxels and its errors. */
const STRUCTURE_MARGIN_MM = 4.5;
/** Around the located lower jaw: one voxel of the locator. */
const CANAL_MARGIN_MM = 1.5;
/** How far from the teeth and the lower jaw the upper jaw is followed into the skull. */
const SKULL_MARGIN_MM = 42;

export class FieldOfViewError extends Error {
  constructor(diagonalMm: number) {
    super(`The study's diagonalMm is ${diagonalMm}; expected at most ${MAX_STUDY_DIAGONAL_MM}`);
    this.name = "FieldOfViewError";
  }
}

/** Returns coarse masks of the lower jaw, the upper jaw, the upper teeth and the lower teeth. */
async function locateStructures(
  cascade: Cascade,
  study: VoxelGrid,
  options: JobOptions,
): Promise<readonly Mask[]> {
  const bounds = encloseGrid(study);
  const diagonalMm = computeDistance(bounds.min, bounds.max);
  if (diagonalMm > MAX_STUDY_DIAGONAL_MM) throw new FieldOfViewError(diagonalMm);
  const map = await cascade.predict({ networkName: "locator", bounds }, options);
  return (await findStructureParts(map, options.signal)).structures;
}

/** Returns null when no structure was located. */
async function predictJaws(
  cascade: Cascade,
  study: VoxelGrid,
  coarseMasks: readonly Mask[],
  options: JobOptions,
): Promise<ProbabilityMap | null> {
  const foundBounds = encloseMasks(coarseMasks, STRUCTURE_MARGIN_MM);
  if (!foundBounds) return null;
  const [lowerJaw, upperJaw, upperTeeth, lowerTeeth] = coarseMasks;
  const oralMask = await uniteMasks(lowerJaw, await uniteMasks(upperTeeth, lowerTeeth));
  const oralBounds = encloseMasks([oralMask], SKULL_MARGIN_MM);
  const bounds = intersectBounds(encloseGrid(study), foundBounds, oralBounds ?? foundBounds);
  const region = { mask: await uniteMasks(oralMask, upperJaw), marginMm: STRUCTURE_MARGIN_MM };
  return cascade.predict({ networkName: "jaws", bounds, region }, options);
}

/** Returns null when no lower jaw was located. */
async function predictCanals(
  cascade: Cascade,
  study: VoxelGrid,
  [lowerJaw]: readonly Mask[],
  options: JobOptions,
): Promise<ProbabilityMap | null> {
  const jawBounds = encloseMasks([lowerJaw], 0);
  if (!jawBounds) return null;
  const bounds = intersectBounds(encloseGrid(study), jawBounds);
  const region = { mask: lowerJaw, marginMm: CANAL_MARGIN_MM };
  return cascade.predict({ networkName: "canal", bounds, region }, options);
}

async function proposeAnatomy(
  cascade: Cascade,
  study: VoxelGrid,
  options: JobOptions,
): Promise<AnatomyProposal> {
  const { signal } = options;
  const starts = STAGE_START_FRACTIONS;
  const coarseMasks = await locateStructures(
    cascade,
    study,
    createStageOptions(options, 0, starts.jaws),
  );
  const jawOptions = createStageOptions(options, starts.jaws, starts.canal);
  const jawMap = await predictJaws(cascade, study, coarseMasks, jawOptions);
  if (!jawMap) return createEmptyProposal(study);

  // JavaScript filters while the canal network runs. Both read `jawMap`, so both must settle.
  const canalOptions = createStageOptions(options, starts.canal, starts.masks);
  const tasks = [
    findStructureParts(jawMap, signal),
    predictCanals(cascade, study, coarseMasks, canalOptions),
  ] as const;
  await Promise.allSettled(tasks);
  const [parts, canalMap] = await Promise.all(tasks);
  return createProposal(
    study,
    { jawMap, canalMap, ...parts },
    createStageOptions(options, starts.masks, 1),
  );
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
