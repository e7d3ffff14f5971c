import type { Arch } from "@/core/study/records/arch";
import type { JobOptions } from "@/core/tasks/job-options";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import {
  createTemplateGuide,
  DENTAL_REACH_MM,
  fitTemplate,
  transferFit,
  type TemplateFit,
} from "./arch-template";
import { findBitePlane } from "./bite-plane";
import { createProposedArch } from "./create-arch";
import { findDensePlanes } from "./dense-planes";
import { createDensitySampler } from "./density-sampler";
import { findJaw, type FoundJaw } from "./find-jaw";
import { listMidlineCandidates, selectMidlinesMm } from "./find-midline";
import { fitFocalTrough } from "./fit-trough";
import type { SearchContext } from "./search-context";

/** Of the first fit's score. A bite without teeth has too little to fit, and scores less. */
const MIN_REFIT_SCORE_RATIO = 0.8;

async function moveToBite(context: SearchContext, coarseFit: TemplateFit): Promise<TemplateFit> {
  const bitePlane = await findBitePlane(context, createTemplateGuide(coarseFit, DENTAL_REACH_MM));
  const refit = await fitTemplate(context, [bitePlane]);
  const fit =
    refit.score >= MIN_REFIT_SCORE_RATIO * coarseFit.score
      ? refit
      : transferFit(coarseFit, bitePlane);
  return transferFit(fit, await findBitePlane(context, createTemplateGuide(fit, DENTAL_REACH_MM)));
}

async function createArches(context: SearchContext, jaws: readonly FoundJaw[]): Promise<Arch[]> {
  const candidatesByJaw = [];
  for (const { band } of jaws) {
    await context.yieldIfDue();
    candidatesByJaw.push(listMidlineCandidates(band));
  }
  const midlinesMm = selectMidlinesMm(candidatesByJaw);
  const arches: Arch[] = [];
  for (const [index, { trace }] of jaws.entries()) {
    await context.yieldIfDue();
    const arch = createProposedArch(trace, midlinesMm[index]);
    arches.push({ ...arch, trough: await fitFocalTrough(context, arch) });
  }
  return arches;
}

/** Returns an arch for each jaw that the study shows enough of: two, one or none. */
export async function proposeArches(
  volume: GpuVolume,
  { signal, onProgress }: JobOptions = {},
): Promise<Arch[]> {
  const context = {
    study: volume.study,
    sampleDensity: await createDensitySampler(volume, signal),
    yieldIfDue: createTimeSlicer(signal),
  };
  const densePlanes = await findDensePlanes(context);
  if (densePlanes.length === 0) return [];
  onProgress?.(0.3);
  const coarseFit = await fitTemplate(context, densePlanes);
  onProgress?.(0.55);
  const fit = await moveToBite(context, coarseFit);
  onProgress?.(0.7);

  const jaws = [await findJaw(context, fit, "upper"), await findJaw(context, fit, "lower")].filter(
    (jaw) => jaw !== null,
  );
  if (!jaws.some(({ confidence }) => confidence === "certain")) return [];
  return createArches(context, jaws);
}
