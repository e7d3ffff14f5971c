import type { TgpuRoot } from "typegpu";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import type { Services } from "@/core/services";
import { createVolumeVerifier } from "@/core/study/library/volume-integrity";
import type { Study } from "@/core/study/records/study";
import { throwIfAborted } from "@/core/tasks/cancellation";
import type { JobOptions } from "@/core/tasks/job-options";
import { loadVolume } from "@/core/volume/gpu-volume";
import { getCountingPipeline } from "@/core/volume/intensity-counts";
import { compileSlicePipelines } from "./image/slice-renderer";
import { createRenderer, type Renderer } from "./renderer";

interface LoadOptions extends JobOptions {
  /** Of the target that the first slice is drawn on. */
  readonly format: GPUTextureFormat;
}

/** Compiles what the histogram and the first slice need, so that neither is a long task. */
export async function compileOpeningPipelines(
  root: TgpuRoot,
  format: GPUTextureFormat,
): Promise<void> {
  await compilePipelines([getCountingPipeline(root)]);
  await compileSlicePipelines(root, format);
}

/**
 * Uploads and verifies the study's copy while shaders compile. Rejects with a `ServiceError` when
 * the copy is missing or damaged.
 */
export async function loadRenderer(
  root: TgpuRoot,
  { files, codecs }: Pick<Services, "files" | "codecs">,
  study: Study,
  { format, ...jobOptions }: LoadOptions,
): Promise<Renderer> {
  const verifyBytes = createVolumeVerifier(codecs, study);
  const [volume] = await Promise.all([
    loadVolume(root, files, study, { ...jobOptions, verifyBytes }),
    compileOpeningPipelines(root, format),
  ]);
  throwIfAborted(jobOptions.signal);
  return createRenderer(volume);
}
