import { submitInBatches } from "@/core/gpu/submissions";
import type { Annotation } from "@/core/study/records/annotation";
import type { JobOptions } from "@/core/tasks/job-options";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { measureAnnotation } from "./annotation-value";
import { computeRoiSpans } from "./roi-spans";
import { sumRoiVoxels, VALUE_BIAS } from "./roi-sums";

/** Of stored values, without rescale slope and intercept. Padding counts like any other voxel. */
interface RoiStatistics {
  readonly voxelCount: number;
  readonly mean: number;
  /** The population standard deviation. */
  readonly standardDeviation: number;
}

/** Keyed by the identity of an ROI's points, so that an edited ROI never shows its old values. */
export type RoiStatisticsMap = ReadonlyMap<Annotation["pointsMm"], RoiStatistics | null>;

/** Returns null when `roi` contains no voxel. */
export async function computeRoiStatistics(
  volume: GpuVolume,
  roi: Annotation,
): Promise<RoiStatistics | null> {
  const roiSpans = computeRoiSpans(volume.study, roi);
  if (roiSpans.spans.length === 0) return null;
  const sums = await sumRoiVoxels(volume, roiSpans);
  const voxelCount = Number(sums.voxelCount);
  if (voxelCount === 0) return null;
  const scaledVariance = sums.voxelCount * sums.sumOfSquares - sums.sum * sums.sum;
  return {
    voxelCount,
    mean: (Number(sums.sum) - voxelCount * VALUE_BIAS) / voxelCount,
    standardDeviation: Math.sqrt(Number(scaledVariance)) / voxelCount,
  };
}

/** Returns the statistics of every ROI in `annotations`, reusing those in `knownStatistics`. */
export async function updateRoiStatistics(
  volume: GpuVolume,
  annotations: readonly Annotation[],
  knownStatistics: RoiStatisticsMap,
  jobOptions?: JobOptions,
): Promise<RoiStatisticsMap> {
  const currentPoints = new Set(annotations.map(({ pointsMm }) => pointsMm));
  const statistics = new Map([...knownStatistics].filter(([key]) => currentPoints.has(key)));
  const pendingRois = annotations.filter(
    ({ kind, pointsMm }) => (kind === "ellipse" || kind === "polygon") && !statistics.has(pointsMm),
  );
  const measureRoi = async (index: number): Promise<void> => {
    const roi = pendingRois[index];
    if (measureAnnotation(roi).kind !== "area") return;
    statistics.set(roi.pointsMm, await computeRoiStatistics(volume, roi));
  };
  const batching = { itemCount: pendingRois.length, batchSize: 1 };
  await submitInBatches(volume.root, batching, measureRoi, jobOptions);
  return statistics;
}
