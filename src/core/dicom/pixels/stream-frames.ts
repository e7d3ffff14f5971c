import { clampValue } from "@/core/geometry/scalar";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import { processInOrder } from "@/core/tasks/process-in-order";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import type { Frame } from "../scanning/frame";
import { getFrameByteLength, isEncapsulated, type ImageInstance } from "../scanning/image-instance";
import type { ImportServices } from "../scanning/input-file";
import { needsUnpacking, openInstanceReader, type InstanceReader } from "./instance-reader";
import { decodeRleFrame } from "./rle";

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
  const multiFrameReaders = new Map<ImageInstance, Promise<InstanceReader>>();
  const yieldIfDue = createTimeSlicer(signal);

  async function readFrame({ instance, frameIndex }: Frame): Promise<Uint8Array> {
    if (instance.frameCount === 1) {
      const reader = await openInstanceReader(services, instance, { signal });
      return reader.readFrame(0).finally(() => reader.close());
    }
    const unpackOptions =
      instance === firstInstance ? createStageOptions(options, 0, unpackShare) : { signal };
    const reader =
      multiFrameReaders.get(instance) ?? openInstanceReader(services, instance, unpackOptions);
    multiFrameReaders.set(instance, reader);
    return (await reader).readFrame(frameIndex);
  }

  const readAheadCount = READ_AHEAD_BYTE_LENGTH / getFrameByteLength(firstInstance.format);
  try {
    await processInOrder(frames, {
      concurrency: clampValue(Math.floor(readAheadCount), 1, MAX_READ_AHEAD_FRAME_COUNT),
      load: readFrame,
      async consume(bytes, index) {
        await yieldIfDue();
        const { instance } = frames[index];
        const pixels = isEncapsulated(instance) ? decodeRleFrame(bytes, instance.format) : bytes;
        await consumeFrame(pixels, index);
        onProgress?.((index + 1) / frames.length);
      },
    });
  } finally {
    const readers = [...multiFrameReaders.values()];
    await Promise.allSettled(readers.map(async (reader) => (await reader).close()));
  }
}
