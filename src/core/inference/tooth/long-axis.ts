import { computePrincipalAxis } from "@/core/geometry/principal-axis";
import {
  computeCentroid,
  computeDot,
  scaleVector,
  subtractVectors,
  translatePoint,
  type Vec3,
} from "@/core/geometry/vector";
import { convertVoxelToPatient } from "@/core/geometry/voxel-grid";
import type { Mask } from "@/core/mask/mask";
import { createRunReader } from "@/core/mask/mask-runs";
import type { ToothFrame } from "@/core/study/records/endo";
import type { Jaw } from "@/core/study/records/primitives";
import { createTimeSlicer } from "@/core/tasks/time-slicer";

const SAMPLE_STRIDE = 3;
/** About the share of a tooth that is enamel. */
const DENSEST_FRACTION = 0.12;

export interface ToothSample {
  readonly pointMm: Vec3;
  readonly value: number;
}

export interface LongAxis extends Omit<ToothFrame, "archAxis"> {
  /** Absent when the tooth lies flat, or shape and density disagree on which end is the crown. */
  readonly jaw?: Jaw;
}

/** Returns a regular subset of the voxels of `mask`. `values` is on the mask's grid. */
export async function sampleTooth(
  mask: Mask,
  values: Float32Array,
  signal: AbortSignal,
): Promise<ToothSample[]> {
  const [width, height, depth] = mask.grid.dims;
  const readRuns = createRunReader(mask);
  const yieldIfDue = createTimeSlicer(signal);
  const samples: ToothSample[] = [];
  for (let z = 0; z < depth; z += SAMPLE_STRIDE) {
    await yieldIfDue();
    for (let y = 0; y < height; y += SAMPLE_STRIDE) {
      const runBounds = readRuns(y, z);
      for (let index = 0; index < runBounds.length; index += 2) {
        const firstX = Math.ceil(runBounds[index] / SAMPLE_STRIDE) * SAMPLE_STRIDE;
        for (let x = firstX; x < runBounds[index + 1]; x += SAMPLE_STRIDE) {
          const pointMm = convertVoxelToPatient(mask.grid, [x, y, z]);
          samples.push({ pointMm, value: values[x + width * (y + height * z)] });
        }
      }
    }
  }
  return samples;
}

/** Roots taper, so the apex is the end farther from the centroid; enamel should be at the other. */
export function estimateLongAxis(samples: readonly ToothSample[]): LongAxis {
  const pointsMm = [...samples].sort((a, b) => b.value - a.value).map(({ pointMm }) => pointMm);
  const centroidMm = computeCentroid(pointsMm);
  const superiorAxis = computePrincipalAxis(pointsMm, [0, 0, 1]);
  const getHeightMm = (pointMm: Vec3): number =>
    computeDot(subtractVectors(pointMm, centroidMm), superiorAxis);
  const heightsMm = pointsMm.map(getHeightMm);
  const [bottomMm, topMm] = [Math.min(...heightsMm), Math.max(...heightsMm)];
  const densestPointsMm = pointsMm.slice(0, Math.ceil(pointsMm.length * DENSEST_FRACTION));

  const isApexAbove = topMm > -bottomMm;
  const isEnamelBelow = getHeightMm(computeCentroid(densestPointsMm)) < 0;
  const jaw = isApexAbove ? "upper" : "lower";
  return {
    centerMm: translatePoint(centroidMm, superiorAxis, (bottomMm + topMm) / 2),
    apicalAxis: scaleVector(superiorAxis, isApexAbove ? 1 : -1),
    lengthMm: topMm - bottomMm,
    jaw: isApexAbove === isEnamelBelow && superiorAxis[2] > Math.SQRT1_2 ? jaw : undefined,
  };
}
