import type { JobOptions } from "@/core/tasks/job-options";
import type { Frame } from "../scanning/frame";
import { isEncapsulated, type ImageInstance } from "../scanning/image-instance";
import type { ImportServices } from "../scanning/input-file";
import { openInstanceReader, type InstanceReader } from "./instance-reader";
import { createKernelRunner } from "./kernel-runner";
import { createRleDispatch, getRlePipeline } from "./rle-kernel";

interface FrameReader {
  /** Returns little-endian pixels. Calls may overlap. */
  readPixels(frame: Frame): Promise<Uint8Array>;
  close(): Promise<void>;
}

interface OpenInstance {
  readonly reader: Promise<InstanceReader>;
  unreadFrameCount: number;
}

/**
 * Keeps a file open from its first frame to its last. `options.onProgress` reports the unpacking of
 * the first file.
 */
export function createFrameReader(services: ImportServices, options: JobOptions): FrameReader {
  const openInstances = new Map<ImageInstance, OpenInstance>();
  const rleRunner = createKernelRunner(services, getRlePipeline);
  let nextFileOptions = options;

  function openInstance(instance: ImageInstance): OpenInstance {
    const reader = openInstanceReader(services, instance, nextFileOptions);
    const entry = { reader, unreadFrameCount: instance.frameCount };
    nextFileOptions = { signal: options.signal };
    openInstances.set(instance, entry);
    return entry;
  }

  return {
    async readPixels({ instance, frameIndex }) {
      const entry = openInstances.get(instance) ?? openInstance(instance);
      const reader = await entry.reader;
      const bytes = await reader.readFrame(frameIndex);
      if (--entry.unreadFrameCount === 0) {
        openInstances.delete(instance);
        await reader.close();
      }
      if (!isEncapsulated(instance)) return bytes;
      return rleRunner.runKernel(() => createRleDispatch(bytes, instance.format));
    },
    async close() {
      rleRunner.close();
      await Promise.allSettled(
        [...openInstances.values()].map(async ({ reader }) => (await reader).close()),
      );
    },
  };
}
