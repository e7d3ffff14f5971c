import type { Page } from "@playwright/test";
import type { GpuResourceCounts } from "@test/services/gpu-tracker";

/** Defined by dev/services/gpu.tsx. */
declare function countGpuResources(): GpuResourceCounts;

export interface MemoryUsage extends Omit<GpuResourceCounts, "byteCount"> {
  readonly heapMb: number;
  /** The contents of `ArrayBuffer`s, which are outside the heap. */
  readonly arrayBufferMb: number;
  readonly gpuMb: number;
}

interface MemoryProbe {
  readUsage(): Promise<MemoryUsage>;
  collectGarbage(): Promise<void>;
}

const convertToMb = (byteCount: number): number => Math.round(byteCount / 1e5) / 10;

export async function createMemoryProbe(page: Page): Promise<MemoryProbe> {
  const session = await page.context().newCDPSession(page);
  return {
    async readUsage() {
      const { usedSize, backingStorageSize } = await session.send("Runtime.getHeapUsage");
      const { byteCount, ...counts } = await page.evaluate(() => countGpuResources());
      return {
        heapMb: convertToMb(usedSize),
        arrayBufferMb: convertToMb(backingStorageSize),
        gpuMb: convertToMb(byteCount),
        ...counts,
      };
    },
    async collectGarbage() {
      // The second pass collects what the finalizers of the first released.
      await session.send("HeapProfiler.collectGarbage");
      await session.send("HeapProfiler.collectGarbage");
    },
  };
}
