import { d, std, type TgpuRoot } from "typegpu";
import { computeMaskVolumeMm3, countMaskVoxels } from "@/core/mask/mask-statistics";
import { cachePerRoot } from "@/core/gpu/root-cache";
import type { JobOptions } from "@/core/tasks/job-options";
import { defineElementKernel } from "./mesh-layout";
import type { SurfacePlan } from "./plan-surface";
import { loadCornerMm, readTriangles, triangleLayout } from "./triangle-reader";

const TRIANGLES_PER_INVOCATION = 128;
const MASK_TOLERANCE = 0.005;
/** Intensities place a threshold's vertices, so they move only to keep the volume within 2%. */
const THRESHOLD_TOLERANCE = 0.018;
const MAX_ITERATION_COUNT = 8;
/** Bounds the secant method's steps where vertices are held at the ends of their edges. */
const MIN_SLOPE_SHARE = 0.3;

/** By the divergence theorem, the volume is the flux of the field (x, 0, 0) through the surface. */
const sumFlux = defineElementKernel(({ id }) => {
  "use gpu";
  if (id.x >= triangleLayout.$.output.length) {
    return;
  }
  const startOffset = 3 * TRIANGLES_PER_INVOCATION * id.x;
  const endOffset = std.min(
    startOffset + 3 * TRIANGLES_PER_INVOCATION,
    triangleLayout.$.indices.length,
  );
  let flux = d.f32(0);
  for (let indexOffset = startOffset; indexOffset < endOffset; indexOffset += 3) {
    const a = loadCornerMm(indexOffset);
    const b = loadCornerMm(indexOffset + 1);
    const c = loadCornerMm(indexOffset + 2);
    flux += ((a.x + b.x + c.x) * std.cross(b.sub(a), c.sub(a)).x) / 6;
  }
  triangleLayout.$.output[id.x] = std.bitcast(d.f32, d.u32)(flux);
});

const getPipeline = cachePerRoot((root) => root.createComputePipeline({ compute: sumFlux }));

async function measureVolumeMm3(
  root: TgpuRoot,
  plan: SurfacePlan,
  options: JobOptions,
): Promise<number> {
  let volumeMm3 = 0;
  const consumeOutput = (output: ArrayBuffer): void => {
    for (const flux of new Float32Array(output)) volumeMm3 += flux;
  };
  const sizes = { trianglesPerInvocation: TRIANGLES_PER_INVOCATION, wordsPerInvocation: 1 };
  await readTriangles(
    root,
    plan,
    { pipeline: getPipeline(root), ...sizes, consumeOutput },
    options,
  );
  return volumeMm3;
}

/** Returns the volume that `plan` encloses over that of its mask, minus 1. */
export async function measureVolumeError(
  root: TgpuRoot,
  plan: SurfacePlan,
  options: JobOptions,
): Promise<number> {
  return (
    (await measureVolumeMm3(root, plan, options)) / computeMaskVolumeMm3(plan.request.mask) - 1
  );
}

export function needsCalibration({ request, triangleCount }: SurfacePlan): boolean {
  return request.style === "smooth" && triangleCount > 0;
}

/**
 * Returns `plan` with the offset at which it encloses its mask's volume. Most anatomy needs no offset,
 * so this usually ends after one measurement; thin, ragged or reduced surfaces take more.
 */
export async function calibrateVolume(
  root: TgpuRoot,
  plan: SurfacePlan,
  options: JobOptions,
): Promise<SurfacePlan> {
  const { mask, stride, threshold } = plan.request;
  const tolerance = threshold ? THRESHOLD_TOLERANCE : MASK_TOLERANCE;
  // A surface has half as many vertices as triangles, and each vertex sweeps about one cell's face.
  const nominalSlope = ((plan.triangleCount / 2) * stride ** 2) / countMaskVoxels(mask);

  let { outwardOffset } = plan;
  let slope = nominalSlope;
  let error = await measureVolumeError(root, plan, options);
  for (let count = 0; count < MAX_ITERATION_COUNT && Math.abs(error) > tolerance; count++) {
    const step = -error / slope;
    outwardOffset += step;
    const nextError = await measureVolumeError(
      root,
      { ...plan, outwardOffset },
      { signal: options.signal },
    );
    slope = Math.max((nextError - error) / step, MIN_SLOPE_SHARE * nominalSlope);
    error = nextError;
  }
  return { ...plan, outwardOffset };
}
