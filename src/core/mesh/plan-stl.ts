import type { TgpuRoot } from "typegpu";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import { calibrateVolume, measureVolumeError, needsCalibration } from "./calibrate-volume";
import { planSurface, type SurfacePlan } from "./plan-surface";
import type { SurfaceRequest } from "./surface-source";

const MAX_VOLUME_ERROR = 0.02;

/**
 * Like `planSurface`, but a surface that is too thin to keep its volume at `request.stride` gets full
 * detail, which the result's `request.stride` shows.
 */
export async function planStlSurface(
  root: TgpuRoot,
  request: SurfaceRequest,
  options: JobOptions = {},
): Promise<SurfacePlan> {
  if (request.stride === 1) return planSurface(root, request, options);
  let plan = await planSurface(root, request, createStageOptions(options, 0, 0.3));
  if (needsCalibration(plan)) {
    plan = await calibrateVolume(root, plan, createStageOptions(options, 0.3, 0.6));
  }
  const error = await measureVolumeError(root, plan, createStageOptions(options, 0.6, 0.8));
  if (Math.abs(error) <= MAX_VOLUME_ERROR) return plan;
  return planSurface(root, { ...request, stride: 1 }, createStageOptions(options, 0.8, 1));
}
