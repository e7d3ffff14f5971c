import type { TgpuRoot } from "typegpu";
import { createGpuRoot } from "@/core/gpu/gpu-root";
import type { JobOptions } from "@/core/tasks/job-options";
import { createTimeSlicer, yieldToEventLoop } from "@/core/tasks/time-slicer";
import type { Frame } from "../scanning/frame";
import { isEncapsulated, type ImageInstance } from "../scanning/image-instance";
import type { ImportServices } from "../scanning/input-file";
import { openInstanceReader, type InstanceReader } from "./instance-reader";
import { decodeRleFrame, getRlePipeline } from "./rle-kernel";

interface FrameReader {
  /** Returns little-endian pixels. Calls may overlap. */
  readPixels(frame: Frame): Promise<Uint8Array>;
  close(): Promise<void>;
}

async function createRleRoot(gpu: GPU | null): Promise<TgpuRoot> {
  const root = await createGpuRoot(gpu);
  await yieldToEventLoop();
  await getRlePipeline(root).initAsync();
  return root;
}

/** `options.onProgress` reports the unpacking of the first multi-frame file. */
export function createFrameReader(services: ImportServices, options: JobOptions): FrameReader {
  const { signal } = options;
  const multiFrameReaders = new Map<ImageInstance, Promise<InstanceReader>>();
  let rleRoot: Promise<TgpuRoot> | undefined;
  const yieldIfDue = createTimeSlicer();
  let decodeQueue = Promise.resolve();

  async function readFrame({ instance, frameIndex }: Frame): Promise<Uint8Array> {
    if (instance.frameCount === 1) {
      const reader = await openInstanceReader(services, instance, { signal });
      return reader.readFrame(0).finally(() => reader.close());
    }
    const reader =
      multiFrameReaders.get(instance) ??
      openInstanceReader(services, instance, multiFrameReaders.size === 0 ? options : { signal });
    multiFrameReaders.set(instance, reader);
    return (await reader).readFrame(frameIndex);
  }

  return {
    async readPixels(frame) {
      const bytes = await readFrame(frame);
      if (!isEncapsulated(frame.instance)) return bytes;
      rleRoot ??= createRleRoot(services.gpu);
      const root = await rleRoot;
      // Frames that waited for the device would otherwise all be decoded in one task.
      decodeQueue = decodeQueue.then(yieldIfDue);
      await decodeQueue;
      return decodeRleFrame(root, bytes, frame.instance.format);
    },
    async close() {
      await Promise.allSettled([
        rleRoot?.then((root) => root.device.destroy()),
        ...[...multiFrameReaders.values()].map(async (reader) => (await reader).close()),
      ]);
    },
  };
}
