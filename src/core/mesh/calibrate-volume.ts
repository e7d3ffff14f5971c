import { d, std, type TgpuRoot } from "typegpu";
import { computeMaskVolumeMm3, countMaskVoxels } from "@/core/mask/mask-statistics";
import { cachePerRoot } from "@/core/gpu/root-cache";
import type { JobOptions } from "@/core/tasks/job-options";
import { defineElementKernel } from "./mesh-layout";
import type { SurfacePlan } from "./plan-surface";
import { loadCornerMm, readTriangles, triangleLayout } from "./triangle-reader";

const TRIANGLES_PER_INVOCATION = 128;
const VOLUME_TOLERANCE = 0.005;
const MAX_ITERATION_COUNT = 8;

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

/** Exact faces need no calibration, intensities place a threshold, and a stride drops voxels. */
export function needsCalibration({ request, triangleCount }: SurfacePlan): boolean {
  return (
    request.style === "smooth" && !request.threshold && request.stride === 1 && triangleCount > 0
  );
}

/**
 * Returns `plan` with the offset at which it encloses its mask's volume. Smoothing alone keeps the
 * volume of most anatomy, so this usually ends after one measurement; tiny or ragged masks take more.
 */
export async function calibrateVolume(
  root: TgpuRoot,
  plan: SurfacePlan,
  options: JobOptions,
): Promise<SurfacePlan> {
  const { mask } = plan.request;
  // A surface has half as many vertices as triangles, and each vertex sweeps about one voxel face.
  const offsetPerError = countMaskVoxels(mask) / (plan.triangleCount / 2);
  let outwardOffset = 0;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const iterationOptions = iteration === 0 ? options : { signal: options.signal };
    const volumeMm3 = await measureVolumeMm3(root, { ...plan, outwardOffset }, iterationOptions);
    const relativeError = volumeMm3 / computeMaskVolumeMm3(mask) - 1;
    if (Math.abs(relativeError) <= VOLUME_TOLERANCE) break;
    outwardOffset -= relativeError * offsetPerError;
  }
  return { ...plan, outwardOffset };
}
