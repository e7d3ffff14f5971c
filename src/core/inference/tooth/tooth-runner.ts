/** The tooth pipeline: find the tooth at the target, center the crop on it, then outline it. */
import { computePrincipalAxis } from "@/core/geometry/principal-axis";
import { convertToRadians } from "@/core/geometry/scalar";
import {
  computeCentroid,
  computeCross,
  computeDistance,
  normalizeVector,
  type Vec3,
} from "@/core/geometry/vector";
import { encloseGrid, encloseMasks, type Bounds } from "@/core/inference/model-grid";
import { createModelRunner, type ModelRunner } from "@/core/inference/model-runner";
import {
  runNetwork,
  runWithSession,
  type InferenceServices,
  type Prediction,
} from "@/core/inference/model-session";
import { filterComponents } from "@/core/mask/connected-components";
import { isMaskEmpty, type Mask } from "@/core/mask/mask";
import { intersectMasks } from "@/core/mask/mask-operations";
import type { InferenceSession } from "@/core/services";
import type { EndoTooth, ToothFrame } from "@/core/study/records/endo";
import type { JobOptions } from "@/core/tasks/job-options";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { ARCH_SLICE_SIZE, estimateArchDirection } from "./arch-direction";
import { estimateLongAxis, sampleTooth, type ToothSample } from "./long-axis";
import { thresholdPrediction } from "./threshold-prediction";
import { createRotatedOrientation, readCrop, type CropPose, type CropSize } from "./tooth-crop";

export interface ToothTarget {
  readonly volume: GpuVolume;
  readonly pointMm: Vec3;
}

export interface ToothPosition extends Pick<EndoTooth, "jaw" | "side"> {
  readonly frame: ToothFrame;
}

export interface ToothProposal {
  /** On the study's grid. The tooth includes its pulp. */
  readonly masks: { readonly tooth: Mask; readonly pulp: Mask };
  readonly position: ToothPosition;
}

/** Resolves with null when there is no tooth at the target. */
export type ToothRunner = ModelRunner<ToothTarget, ToothProposal | null>;

/** The progress at which each stage starts. */
export const STAGE_START_FRACTIONS = { locate: 0.1, outline: 0.45, align: 0.8 };

/** Keep in step with training/tooth/network.py and train.py. */
const MODEL_CROP_SIZE: CropSize = { dims: [64, 80, 112], spacingMm: 0.3 };
/** Less than half of a lower incisor. */
const MIN_TOOTH_VOLUME_MM3 = 80;
/** A tap on a prosthetic crown can be this far from the tooth under it. */
const MAX_TARGET_DISTANCE_MM = 3;
const MIN_PULP_PART_VOLUME_MM3 = 0.2;
/** A tooth that leans more than this from the vertical may not fit in an upright crop. */
const MAX_UPRIGHT_TILT_RAD = convertToRadians(45);

interface Detection {
  readonly prediction: Prediction;
  readonly bounds: Bounds;
  readonly samples: readonly ToothSample[];
}

async function detectTooth(
  session: InferenceSession,
  volume: GpuVolume,
  pose: CropPose,
  signal: AbortSignal,
): Promise<Detection | null> {
  const { grid, values } = await readCrop(volume, pose, MODEL_CROP_SIZE, signal);
  const prediction = await runNetwork(session, { grid, values }, signal);
  const request = { labels: ["tooth"], grid, bounds: encloseGrid(grid) } as const;
  const [candidates] = await thresholdPrediction(volume.root, prediction, request, signal);
  const filter = { maxComponentCount: 1, minVolumeMm3: MIN_TOOTH_VOLUME_MM3 };
  const mask = await filterComponents(candidates, filter, { signal });
  const bounds = encloseMasks([mask], MODEL_CROP_SIZE.spacingMm);
  const samples = await sampleTooth(mask, values, signal);
  const isAtTarget = samples.some(
    ({ pointMm }) => computeDistance(pointMm, pose.centerMm) < MAX_TARGET_DISTANCE_MM,
  );
  return bounds && isAtTarget ? { prediction, bounds, samples } : null;
}

/** A crop around a tap on the crown cuts off the apices, and so does one across a lying tooth. */
function fitCropPose({ samples }: Detection): CropPose {
  const pointsMm = samples.map(({ pointMm }) => pointMm);
  const centerMm = computeCentroid(pointsMm);
  const longAxis = computePrincipalAxis(pointsMm, [0, 0, 1]);
  const isUpright = longAxis[2] > Math.cos(MAX_UPRIGHT_TILT_RAD);
  return isUpright ? { centerMm } : { centerMm, orientation: createRotatedOrientation(longAxis) };
}

async function createStudyMasks(
  { root, study }: GpuVolume,
  { prediction, bounds }: Detection,
  signal: AbortSignal,
): Promise<ToothProposal["masks"]> {
  const request = { labels: ["tooth", "pulp"], grid: study, bounds } as const;
  const [toothVoxels, pulpVoxels] = await thresholdPrediction(root, prediction, request, signal);
  const tooth = await filterComponents(toothVoxels, { maxComponentCount: 1 }, { signal });
  const innerPulp = await intersectMasks(pulpVoxels, tooth);
  const pulp = await filterComponents(
    innerPulp,
    { minVolumeMm3: MIN_PULP_PART_VOLUME_MM3 },
    { signal },
  );
  return { tooth, pulp };
}

async function estimatePosition(
  volume: GpuVolume,
  { samples }: Detection,
  signal: AbortSignal,
): Promise<ToothPosition> {
  const { jaw, centerMm, apicalAxis, lengthMm } = estimateLongAxis(samples);
  const { tangent, side } = estimateArchDirection(
    await readCrop(volume, { centerMm }, ARCH_SLICE_SIZE, signal),
  );
  const archAxis = normalizeVector(computeCross(computeCross(apicalAxis, tangent), apicalAxis));
  return { frame: { centerMm, apicalAxis, archAxis, lengthMm }, jaw, side };
}

async function proposeTooth(
  session: InferenceSession,
  { volume, pointMm }: ToothTarget,
  { signal, onProgress }: Required<JobOptions>,
): Promise<ToothProposal | null> {
  onProgress(STAGE_START_FRACTIONS.locate);
  const located = await detectTooth(session, volume, { centerMm: pointMm }, signal);
  if (!located) return null;
  onProgress(STAGE_START_FRACTIONS.outline);
  const centered = await detectTooth(session, volume, fitCropPose(located), signal);
  if (!centered) return null;
  onProgress(STAGE_START_FRACTIONS.align);
  const position = await estimatePosition(volume, centered, signal);
  const masks = await createStudyMasks(volume, centered, signal);
  onProgress(1);
  return isMaskEmpty(masks.tooth) ? null : { masks, position };
}

export function createToothRunner(services: InferenceServices): ToothRunner {
  return createModelRunner((target, options) =>
    runWithSession(services, "tooth", (session) => proposeTooth(session, target, options)),
  );
}
