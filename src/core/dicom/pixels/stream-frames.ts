import { clampValue } from "@/core/geometry/scalar";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import { processInOrder } from "@/core/tasks/process-in-order";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import type { Frame } from "../scanning/frame";
import { getFrameByteLength } from "../scanning/image-instance";
import type { ImportServices } from "../scanning/input-file";
import { createFrameReader } from "./frame-reader";
import { needsUnpacking } from "./instance-reader";

/** `sliceIndex` is the frame's index in `frames`. */
interface FrameStages<Result> {
  /** Receives little-endian pixels. It runs ahead of `consume`, for several frames at once. */
  readonly transform: (pixels: Uint8Array, sliceIndex: number) => Promise<Result> | Result;
  readonly consume: (result: Result, sliceIndex: number) => Promise<void> | void;
}

/** The frames in flight share one wait for the GPU, which takes a display refresh on a phone. */
const READ_AHEAD_BYTE_LENGTH = 12 * 1024 * 1024;
const MAX_READ_AHEAD_FRAME_COUNT = 16;
const UNPACK_PROGRESS_SHARE = 0.6;

/** Decodes `frames` in order, reading ahead while `consume` works. */
export async function streamFrames<Result>(
  services: ImportServices,
  frames: readonly Frame[],
  { transform, consume }: FrameStages<Result>,
  options: JobOptions,
): Promise<void> {
  const firstInstance = frames[0].instance;
  const isUnpackedFirst = firstInstance.frameCount > 1 && needsUnpacking(firstInstance);
  const unpackShare = isUnpackedFirst ? UNPACK_PROGRESS_SHARE : 0;
  const { signal, onProgress } = createStageOptions(options, unpackShare, 1);
  const reader = createFrameReader(services, createStageOptions(options, 0, unpackShare));
  const readAheadCount = READ_AHEAD_BYTE_LENGTH / getFrameByteLength(firstInstance.format);
  const yieldIfDue = createTimeSlicer(signal);
  try {
    await processInOrder([...frames.keys()], {
      concurrency: clampValue(Math.floor(readAheadCount), 1, MAX_READ_AHEAD_FRAME_COUNT),
      load: (index) => reader.readPixels(frames[index]).then((pixels) => transform(pixels, index)),
      async consume(result, index) {
        await yieldIfDue();
        await consume(result, index);
        onProgress?.((index + 1) / frames.length);
      },
    });
  } finally {
    await reader.close();
  }
}
