import { clampValue } from "@/core/geometry/scalar";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import { processInOrder } from "@/core/tasks/process-in-order";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import type { Frame } from "../scanning/frame";
import { getFrameByteLength } from "../scanning/image-instance";
import type { ImportServices } from "../scanning/input-file";
import { createFrameReader } from "./frame-reader";
import { needsUnpacking } from "./instance-reader";

/** Receives one frame's little-endian pixels and its index in `frames`. */
export type FrameConsumer = (pixels: Uint8Array, sliceIndex: number) => Promise<void> | void;

const READ_AHEAD_BYTE_LENGTH = 6 * 1024 * 1024;
const MAX_READ_AHEAD_FRAME_COUNT = 12;
const UNPACK_PROGRESS_SHARE = 0.6;

/** Decodes `frames` in order, reading ahead while `consumeFrame` works. */
export async function streamFrames(
  services: ImportServices,
  frames: readonly Frame[],
  consumeFrame: FrameConsumer,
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
    await processInOrder(frames, {
      concurrency: clampValue(Math.floor(readAheadCount), 1, MAX_READ_AHEAD_FRAME_COUNT),
      load: (frame) => reader.readPixels(frame),
      async consume(pixels, index) {
        await yieldIfDue();
        await consumeFrame(pixels, index);
        onProgress?.((index + 1) / frames.length);
      },
    });
  } finally {
    await reader.close();
  }
}
