import type { d, TgpuBindGroup, TgpuRoot } from "typegpu";
import { getNearestSampler } from "@/core/gpu/samplers";
import { ServiceError, type FileReader, type FileService } from "@/core/services";
import type { Study } from "@/core/study/records/study";
import type { JobOptions } from "@/core/tasks/job-options";
import { processInOrder } from "@/core/tasks/process-in-order";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { countIntensities } from "./intensity-counts";
import { getPresetThreshold, type TissueLevels } from "./tissue-levels";
import {
  createSliceUploader,
  createVoxelTexture,
  getSliceByteLength,
  type VoxelFormat,
} from "./upload-voxels";
import { VolumeFormat, volumeLayout } from "./volume-sampling";
import { computeStatistics, type VolumeStatistics } from "./volume-statistics";

/** A study's voxels on the GPU. JavaScript keeps no copy of them. */
export interface GpuVolume extends VolumeStatistics {
  readonly root: TgpuRoot;
  readonly study: Study;
  /** Fills `volumeLayout`. */
  readonly bindGroup: TgpuBindGroup;
  destroy(): void;
}

export type UploadedVolume = Omit<GpuVolume, "study">;

/** A volume whose slices are still arriving. */
export interface VolumeUpload {
  /** Takes the next whole slices. The caller awaits each call before the next. */
  appendSlices(voxels: Uint8Array): Promise<void>;
  finish(): Promise<UploadedVolume>;
  destroy(): void;
}

interface LoadOptions extends JobOptions {
  /** Receives the file's bytes in order, while they upload. Its rejection fails the load. */
  readonly verifyBytes?: (bytes: Uint8Array) => Promise<void>;
}

/** Bounds the time for which one `writeTexture` blocks JavaScript. */
const SLAB_BYTE_LENGTH = 2 ** 20;
const READ_AHEAD_SLAB_COUNT = 4;
const SLABS_PER_PROGRESS_REPORT = 8;

/** Intensities are integers, so no voxel equals this. */
const NO_PADDING_INTENSITY = 0.5;

function createFormat(format: VoxelFormat): d.InferInput<typeof VolumeFormat> {
  return {
    dims: [...format.dims],
    texelSize: [1 / format.dims[0], 1 / format.dims[1], 1 / format.dims[2]],
    storedRange: [2 ** format.bitsStored, 2 ** -format.bitsStored],
    negativeShare: format.signed ? 0.5 : 0,
    polarity: format.hasInvertedPolarity ? -1 : 1,
    paddingIntensity: NO_PADDING_INTENSITY,
    paddingSubstitute: 0,
    airIntensity: 0,
  };
}

/** Returns the lowest and the highest intensity that `format` can hold. */
export function getIntensityRange(format: VoxelFormat): readonly [number, number] {
  const minStored = format.signed ? -(2 ** (format.bitsStored - 1)) : 0;
  const maxStored = minStored + 2 ** format.bitsStored - 1;
  return format.hasInvertedPolarity ? [-maxStored, -minStored] : [minStored, maxStored];
}

/** Padding in the range of soft tissue stays as it is, because real voxels share its intensity. */
function getPaddingSubstitute(paddingIntensity: number, levels: TissueLevels): number {
  const isInSoftTissueRange =
    paddingIntensity > levels.air && paddingIntensity < getPresetThreshold(levels, "bone");
  return isInSoftTissueRange ? paddingIntensity : levels.air;
}

export async function startVolumeUpload(
  root: TgpuRoot,
  voxelFormat: VoxelFormat,
): Promise<VolumeUpload> {
  const voxels = await createVoxelTexture(root, voxelFormat);
  const format = root.createUniform(VolumeFormat, createFormat(voxelFormat));
  const bindGroup = root.createBindGroup(volumeLayout, {
    voxels: voxels.createView(),
    nearestSampler: getNearestSampler(root),
    format,
  });

  function destroy(): void {
    voxels.destroy();
    format.buffer.destroy();
  }

  async function finish(): Promise<UploadedVolume> {
    const [minIntensity] = getIntensityRange(voxelFormat);
    const counts = await countIntensities(root, bindGroup, voxelFormat.dims, minIntensity);
    const statistics = await computeStatistics(counts, voxelFormat);
    const paddingIntensity = statistics.paddingIntensity ?? NO_PADDING_INTENSITY;
    format.patch({
      paddingIntensity,
      paddingSubstitute: getPaddingSubstitute(paddingIntensity, statistics.levels),
      airIntensity: statistics.levels.air,
    });
    return { root, bindGroup, destroy, ...statistics };
  }

  return { appendSlices: createSliceUploader(root, voxels, voxelFormat), finish, destroy };
}

async function uploadFile(
  upload: VolumeUpload,
  reader: Omit<FileReader, "close">,
  study: Study,
  { signal, onProgress, verifyBytes }: LoadOptions,
): Promise<void> {
  const sliceByteLength = getSliceByteLength(study);
  const slabByteLength = Math.ceil(SLAB_BYTE_LENGTH / sliceByteLength) * sliceByteLength;
  const slabCount = Math.ceil(reader.byteLength / slabByteLength);
  const yieldIfDue = createTimeSlicer(signal);
  await processInOrder([...Array(slabCount).keys()], {
    concurrency: READ_AHEAD_SLAB_COUNT,
    load: (slabIndex) => reader.read(slabIndex * slabByteLength, slabByteLength),
    async consume(buffer, slabIndex) {
      const voxels = new Uint8Array(buffer);
      await Promise.all([verifyBytes?.(voxels), upload.appendSlices(voxels)]);
      if (slabIndex % SLABS_PER_PROGRESS_REPORT === 0) onProgress?.((slabIndex + 1) / slabCount);
      await yieldIfDue();
    },
  });
}

export async function createVolume(
  root: TgpuRoot,
  reader: Omit<FileReader, "close">,
  study: Study,
  options: LoadOptions = {},
): Promise<GpuVolume> {
  const expectedByteLength = getSliceByteLength(study) * study.dims[2];
  if (reader.byteLength !== expectedByteLength) {
    const message = `The volume's byteLength is ${reader.byteLength}; expected ${expectedByteLength}`;
    throw new ServiceError("invalid-data", message);
  }
  const upload = await startVolumeUpload(root, study);
  try {
    await uploadFile(upload, reader, study, options);
    return { ...(await upload.finish()), study };
  } catch (error) {
    upload.destroy();
    throw error;
  }
}

/** Rejects with a `ServiceError` when the study's volume file is missing or has the wrong size. */
export async function loadVolume(
  root: TgpuRoot,
  files: FileService,
  study: Study,
  options?: LoadOptions,
): Promise<GpuVolume> {
  const reader = await files.openReader(`${files.dataDirectory}/${study.volumePath}`);
  try {
    return await createVolume(root, reader, study, options);
  } finally {
    await reader.close();
  }
}
