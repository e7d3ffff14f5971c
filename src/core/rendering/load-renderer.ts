import type { TgpuRoot } from "typegpu";
import type { FileService } from "@/core/services";
import type { Study } from "@/core/study/records/study";
import { throwIfAborted } from "@/core/tasks/cancellation";
import type { JobOptions } from "@/core/tasks/job-options";
import { loadVolume } from "@/core/volume/gpu-volume";
import { compileSlicePipelines } from "./image/slice-renderer";
import { createRenderer, type Renderer } from "./renderer";

interface LoadOptions extends JobOptions {
  /** Of the target that the first slice is drawn on. */
  readonly format: GPUTextureFormat;
}

/** Compiles the first slice's shaders while the volume uploads, so that drawing it is a short task. */
export async function loadRenderer(
  root: TgpuRoot,
  files: FileService,
  study: Study,
  { format, ...jobOptions }: LoadOptions,
): Promise<Renderer> {
  const [volume] = await Promise.all([
    loadVolume(root, files, study, jobOptions),
    compileSlicePipelines(root, format),
  ]);
  throwIfAborted(jobOptions.signal);
  return createRenderer(volume);
}
