import { countVoxels, type VoxelGrid } from "@/core/geometry/voxel-grid";
import type { FileWriter } from "@/core/services";
import type { Study } from "@/core/study/records/study";
import { getStudyDirectory, STUDIES_DIRECTORY_NAME } from "@/core/study/study-paths";
import { createBackgroundQueue } from "@/core/tasks/background-queue";
import { throwIfAborted } from "@/core/tasks/cancellation";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import type { VoxelFormat } from "@/core/volume/upload-voxels";
import { parseNumber } from "../parsing/data-set";
import type { FrameConversion } from "../pixels/convert-kernel";
import { downsampleGrid } from "../pixels/downsample";
import { computeCommonRescale, hasUniformRescale, REQUANTIZED_FORMAT } from "../pixels/requantize";
import { decodeStoredValue } from "../pixels/stored-values";
import { requireFreeSpace } from "../pixels/unpack-input";
import type { Frame, Rescale } from "../scanning/frame";
import { hasInvertedPolarity, isEncapsulated } from "../scanning/image-instance";
import type { ImportServices } from "../scanning/input-file";
import type { AcceptedSeries } from "../scanning/series";
import { createSeriesHash } from "./series-checksum";
import { streamVoxels, type ConvertedFrame } from "./voxel-stream";

type ValueFields = Pick<
  Study,
  | "bitsAllocated"
  | "bitsStored"
  | "signed"
  | "hasInvertedPolarity"
  | "rescaleSlope"
  | "rescaleIntercept"
  | "paddingValue"
>;

type Checksums = Pick<Study, "checksum" | "volumeCrc32">;

/** The fields of a `Study` that describe its volume file. */
type VolumeFields = VoxelGrid &
  ValueFields &
  Checksums &
  Pick<Study, "volumePath" | "downsampleFactor">;

/** Receives the volume file's slices as they are written. No method may reject. */
export interface VoxelSink {
  open(format: VoxelFormat): Promise<void>;
  appendSlice(voxels: Uint8Array): Promise<void>;
  finish(): Promise<void>;
}

export interface VolumeRequest {
  readonly series: AcceptedSeries;
  /** 1 for full resolution. */
  readonly downsampleFactor: number;
  readonly voxelSink?: VoxelSink;
}

const MAX_PENDING_WRITE_COUNT = 2;
/** So much is hashed after the last write, while storage flushes the file. */
const DEFERRED_HASH_BYTE_LENGTH = 40 * 2 ** 20;

function describeValues({ instance, rescale }: Frame, commonRescale: Rescale | null): ValueFields {
  const format = commonRescale ? REQUANTIZED_FORMAT : instance.format;
  const { slope, intercept } = commonRescale ?? rescale;
  const paddingWord = commonRescale ? null : parseNumber(instance.dataSet.PixelPaddingValue);
  return {
    bitsAllocated: format.bitsAllocated === 8 ? 8 : 16,
    bitsStored: format.bitsStored,
    signed: format.signed,
    hasInvertedPolarity: hasInvertedPolarity(instance, slope),
    rescaleSlope: slope,
    rescaleIntercept: intercept,
    paddingValue: paddingWord === null ? null : decodeStoredValue(paddingWord, format),
  };
}

/** Reading, converting, hashing and writing overlap. Commits `writer`. */
async function copyVoxels(
  services: ImportServices,
  { series, voxelSink, downsampleFactor, commonRescale }: VolumeRequest & FrameConversion,
  writer: FileWriter,
  options: JobOptions,
): Promise<Checksums> {
  const { frames, grid } = series;
  // A kernel's buffers take the memory that deferred frames would.
  const runsKernel =
    downsampleFactor > 1 || commonRescale !== null || isEncapsulated(frames[0].instance);
  const hash = createSeriesHash(services.codecs, runsKernel ? 0 : DEFERRED_HASH_BYTE_LENGTH);
  const writes = createBackgroundQueue(MAX_PENDING_WRITE_COUNT);
  let volumeCrc32 = 0;

  async function writeSlice(voxels: Uint8Array): Promise<void> {
    [, volumeCrc32] = await Promise.all([
      writer.append(voxels),
      services.codecs.computeCrc32(voxels, volumeCrc32),
    ]);
  }

  async function copyFrame({ pixels, voxels }: ConvertedFrame): Promise<void> {
    if (voxels) {
      await writes.addStep(() => writeSlice(voxels));
      await voxelSink?.appendSlice(voxels);
    }
    await hash.addFrame(pixels);
  }

  const source = { frames, downsampleFactor, commonRescale };
  await streamVoxels(services, source, copyFrame, options).finally(writes.drain);
  throwIfAborted(options.signal);
  const remainingWork = Promise.all([hash.digest(grid), voxelSink?.finish()]);
  await writer.commit().finally(() => remainingWork);
  const [checksum] = await remainingWork;
  return { checksum, volumeCrc32 };
}

/** Streams a series into the volume file of a study, or leaves that file as it was. */
export async function writeVolume(
  services: ImportServices,
  studyId: string,
  request: VolumeRequest,
  options: JobOptions,
): Promise<VolumeFields> {
  const { files } = services;
  const { series, downsampleFactor, voxelSink } = request;
  const commonRescale = hasUniformRescale(series.frames)
    ? null
    : await computeCommonRescale(services, series.frames, createStageOptions(options, 0, 0.3));
  const copyOptions = createStageOptions(options, commonRescale ? 0.3 : 0, 1);
  const format = {
    ...downsampleGrid(series.grid, downsampleFactor),
    ...describeValues(series.frames[0], commonRescale),
  };
  const volumePath = `${STUDIES_DIRECTORY_NAME}/${studyId}/volume-${downsampleFactor}.raw`;
  await requireFreeSpace(files, (countVoxels(format) * format.bitsAllocated) / 8);
  await files.createDirectory(getStudyDirectory(files, studyId));
  await voxelSink?.open(format);

  const writer = await files.openWriter(`${files.dataDirectory}/${volumePath}`);
  try {
    const copyRequest = { ...request, commonRescale };
    const checksums = await copyVoxels(services, copyRequest, writer, copyOptions);
    return { ...format, ...checksums, volumePath, downsampleFactor };
  } catch (error) {
    await writer.discard();
    throw error;
  }
}
