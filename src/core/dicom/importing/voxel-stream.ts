import type { JobOptions } from "@/core/tasks/job-options";
import {
  createConversionDispatch,
  getConversionPipeline,
  type FrameConversion,
} from "../pixels/convert-kernel";
import { createKernelRunner } from "../pixels/kernel-runner";
import { streamFrames } from "../pixels/stream-frames";
import type { Frame } from "../scanning/frame";
import type { ImportServices } from "../scanning/input-file";

export interface ConvertedFrame {
  /** As the source has them, little-endian. */
  readonly pixels: Uint8Array;
  /** As the volume file has them; null for a frame that a reduced resolution leaves out. */
  readonly voxels: Uint8Array | null;
}

/** Decodes `frames` in order, and converts them on the GPU where the volume file differs. */
export function streamVoxels(
  services: ImportServices,
  { frames, ...conversion }: FrameConversion & { readonly frames: readonly Frame[] },
  consume: (frame: ConvertedFrame) => Promise<void>,
  options: JobOptions,
): Promise<void> {
  const { downsampleFactor, commonRescale } = conversion;
  const runner = createKernelRunner(services, getConversionPipeline);

  async function transform(pixels: Uint8Array, sliceIndex: number): Promise<ConvertedFrame> {
    if (sliceIndex % downsampleFactor !== 0) return { pixels, voxels: null };
    if (downsampleFactor === 1 && !commonRescale) return { pixels, voxels: pixels };
    const voxels = await runner.runKernel(() =>
      createConversionDispatch(pixels, frames[sliceIndex], conversion),
    );
    return { pixels, voxels };
  }

  return streamFrames(services, frames, { transform, consume }, options).finally(runner.close);
}
