import { writeFile } from "@/core/files/file-io";
import { countVoxels, type VoxelGrid } from "@/core/geometry/voxel-grid";
import type { Study } from "@/core/study/records/study";
import { getStudyDirectory, STUDIES_DIRECTORY_NAME } from "@/core/study/study-paths";
import { throwIfAborted } from "@/core/tasks/cancellation";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import { parseNumber } from "../parsing/data-set";
import { downsampleFrame, downsampleGrid } from "../pixels/downsample";
import {
  computeCommonRescale,
  hasUniformRescale,
  REQUANTIZED_FORMAT,
  requantizeFrame,
} from "../pixels/requantize";
import { decodeStoredValue } from "../pixels/stored-values";
import type { FrameConsumer } from "../pixels/stream-frames";
import { requireFreeSpace } from "../pixels/unpack-input";
import type { Frame, Rescale } from "../scanning/frame";
import { hasInvertedPolarity } from "../scanning/image-instance";
import type { ImportServices } from "../scanning/input-file";
import type { AcceptedSeries } from "../scanning/series";
import { computeSeriesChecksum } from "./series-checksum";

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

/** The fields of a `Study` that describe its volume file. */
export type VolumeFields = VoxelGrid &
  ValueFields &
  Pick<Study, "checksum" | "volumePath" | "downsampleFactor">;

interface VolumeRequest {
  readonly studyId: string;
  readonly series: AcceptedSeries;
  readonly downsampleFactor: number;
}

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

/** Streams a series into a volume file. Reading, hashing and writing overlap. */
export async function writeVolume(
  services: ImportServices,
  { studyId, series, downsampleFactor }: VolumeRequest,
  options: JobOptions,
): Promise<VolumeFields> {
  const { files } = services;
  const { frames } = series;
  const commonRescale = hasUniformRescale(frames)
    ? null
    : await computeCommonRescale(services, frames, createStageOptions(options, 0, 0.5));
  const copyOptions = createStageOptions(options, commonRescale ? 0.5 : 0, 1);
  const grid = downsampleGrid(series.grid, downsampleFactor);
  const valueFields = describeValues(frames[0], commonRescale);
  const volumePath = `${STUDIES_DIRECTORY_NAME}/${studyId}/volume-${downsampleFactor}.raw`;
  await requireFreeSpace(files, (countVoxels(grid) * valueFields.bitsAllocated) / 8);
  await files.createDirectory(getStudyDirectory(files, studyId));

  const checksum = await writeFile(
    files,
    `${files.dataDirectory}/${volumePath}`,
    async (writer) => {
      let pendingWrite = Promise.resolve();
      const writeFrame: FrameConsumer = async (pixels, sliceIndex) => {
        if (sliceIndex % downsampleFactor !== 0) return;
        const frame = frames[sliceIndex];
        const reduced = downsampleFrame(pixels, frame.instance.format, downsampleFactor);
        const voxels = commonRescale
          ? await requantizeFrame(reduced, frame, commonRescale)
          : reduced;
        await pendingWrite;
        pendingWrite = writer.append(voxels);
        // The next `await pendingWrite` reports a failure; until then it must not count as unhandled.
        pendingWrite.catch(() => undefined);
      };
      try {
        return await computeSeriesChecksum(services, series, copyOptions, writeFrame);
      } finally {
        await pendingWrite;
        throwIfAborted(options.signal);
      }
    },
  );
  return { ...grid, ...valueFields, checksum, volumePath, downsampleFactor };
}
