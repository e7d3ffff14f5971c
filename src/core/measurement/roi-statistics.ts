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
export type RoiStatisticsMap = ReadonlyMap<Annotation["pointsMm"], RoiStatistics | null | "failed">;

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

/** Returns the ROIs that have an area but no statistics, failed ones included. */
function listPendingRois(
  annotations: readonly Annotation[],
  statistics: RoiStatisticsMap,
): Annotation[] {
  return annotations.filter((annotation) => {
    const result = statistics.get(annotation.pointsMm);
    const isPending = result === undefined || result === "failed";
    return isPending && measureAnnotation(annotation).kind === "area";
  });
}

export function markPendingRoisFailed(
  annotations: readonly Annotation[],
  knownStatistics: RoiStatisticsMap,
): RoiStatisticsMap {
  const statistics = new Map(knownStatistics);
  for (const { pointsMm } of listPendingRois(annotations, knownStatistics)) {
    statistics.set(pointsMm, "failed");
  }
  return statistics;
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
  const pendingRois = listPendingRois(annotations, statistics);
  const measureRoi = async (index: number): Promise<void> => {
    const roi = pendingRois[index];
    statistics.set(roi.pointsMm, await computeRoiStatistics(volume, roi));
  };
  const batching = { itemCount: pendingRois.length, batchSize: 1 };
  await submitInBatches(volume.root, batching, measureRoi, jobOptions);
  return statistics;
}
