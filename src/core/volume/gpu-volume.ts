import type { d, TgpuBindGroup, TgpuRoot } from "typegpu";
import type { FileReader, FileService } from "@/core/services";
import type { Study } from "@/core/study/records/study";
import type { JobOptions } from "@/core/tasks/job-options";
import { yieldToEventLoop } from "@/core/tasks/time-slicer";
import { detectClippingIntensity } from "./clipping";
import { createHistogram, type Histogram } from "./histogram";
import { countIntensities, getCountingPipeline } from "./intensity-counts";
import { detectPaddingIntensity } from "./padding";
import { estimateTissueLevels, getPresetThreshold, type TissueLevels } from "./tissue-levels";
import { uploadVoxels } from "./upload-voxels";
import { VolumeFormat, volumeLayout } from "./volume-sampling";

interface VolumeStatistics {
  readonly histogram: Histogram;
  readonly paddingIntensity: number | null;
  /** The intensity at which the scanner cut off denser material, if it did. */
  readonly clippingIntensity: number | null;
  readonly levels: TissueLevels;
}

/** A study's voxels on the GPU. JavaScript keeps no copy of them. */
export interface GpuVolume extends VolumeStatistics {
  readonly root: TgpuRoot;
  readonly study: Study;
  /** Fills `volumeLayout`. */
  readonly bindGroup: TgpuBindGroup;
  destroy(): void;
}

/** Intensities are integers, so no voxel equals this. */
const NO_PADDING_INTENSITY = 0.5;

function createFormat(study: Study): d.InferInput<typeof VolumeFormat> {
  return {
    dims: [...study.dims],
    storedBitMask: 2 ** study.bitsStored - 1,
    signBit: study.signed ? 2 ** (study.bitsStored - 1) : 0,
    polarity: study.hasInvertedPolarity ? -1 : 1,
    paddingIntensity: NO_PADDING_INTENSITY,
    paddingSubstitute: 0,
    airIntensity: 0,
  };
}

/** Returns the lowest and the highest intensity that the study's format can hold. */
export function getIntensityRange(study: Study): readonly [number, number] {
  const minStored = study.signed ? -(2 ** (study.bitsStored - 1)) : 0;
  const maxStored = minStored + 2 ** study.bitsStored - 1;
  return study.hasInvertedPolarity ? [-maxStored, -minStored] : [minStored, maxStored];
}

async function computeStatistics(
  root: TgpuRoot,
  bindGroup: TgpuBindGroup,
  study: Study,
): Promise<VolumeStatistics> {
  const { dims, paddingValue, hasInvertedPolarity } = study;
  const counts = await countIntensities(root, bindGroup, dims, getIntensityRange(study)[0]);
  await yieldToEventLoop();
  const paddingIntensity = detectPaddingIntensity(
    counts,
    hasInvertedPolarity && paddingValue !== null ? -paddingValue : paddingValue,
  );
  const tissueCounts = counts.filter(({ intensity }) => intensity !== paddingIntensity);
  const levels = estimateTissueLevels(tissueCounts, paddingIntensity);
  await yieldToEventLoop();
  return {
    histogram: createHistogram(tissueCounts, levels),
    paddingIntensity,
    clippingIntensity: detectClippingIntensity(tissueCounts),
    levels,
  };
}

/** Padding in the range of soft tissue stays as it is, because real voxels share its intensity. */
function getPaddingSubstitute(paddingIntensity: number, levels: TissueLevels): number {
  const isInSoftTissueRange =
    paddingIntensity > levels.air && paddingIntensity < getPresetThreshold(levels, "bone");
  return isInSoftTissueRange ? paddingIntensity : levels.air;
}

export async function createVolume(
  root: TgpuRoot,
  reader: Omit<FileReader, "close">,
  study: Study,
  options: JobOptions = {},
): Promise<GpuVolume> {
  const [voxels] = await Promise.all([
    uploadVoxels(root, reader, study, options),
    getCountingPipeline(root).initAsync(),
  ]);
  const format = root.createUniform(VolumeFormat, createFormat(study));
  const bindGroup = root.createBindGroup(volumeLayout, { voxels: voxels.createView(), format });
  const destroy = (): void => {
    voxels.destroy();
    format.buffer.destroy();
  };
  try {
    const statistics = await computeStatistics(root, bindGroup, study);
    const paddingIntensity = statistics.paddingIntensity ?? NO_PADDING_INTENSITY;
    format.patch({
      paddingIntensity,
      paddingSubstitute: getPaddingSubstitute(paddingIntensity, statistics.levels),
      airIntensity: statistics.levels.air,
    });
    return { root, study, bindGroup, destroy, ...statistics };
  } catch (error) {
    destroy();
    throw error;
  }
}

/** Rejects with a `ServiceError` when the study's volume file is missing or has the wrong size. */
export async function loadVolume(
  root: TgpuRoot,
  files: FileService,
  study: Study,
  options?: JobOptions,
): Promise<GpuVolume> {
  const reader = await files.openReader(`${files.dataDirectory}/${study.volumePath}`);
  try {
    return await createVolume(root, reader, study, options);
  } finally {
    await reader.close();
  }
}
