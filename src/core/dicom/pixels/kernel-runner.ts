import type { TgpuComputePipeline, TgpuRoot } from "typegpu";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { leaseSharedDevice } from "@/core/gpu/shared-device";
import { waitUntilResumed } from "@/core/gpu/submissions";
import type { Services } from "@/core/services";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { dispatchFrameKernel, type FrameDispatch } from "./frame-kernel";

interface KernelRunner {
  /** Calls may overlap, and then share their waits for the GPU. */
  runKernel(createDispatch: () => FrameDispatch): Promise<Uint8Array>;
  close(): void;
}

/** Runs one frame kernel on the shared device, which is not requested before the first frame. */
export function createKernelRunner(
  services: Pick<Services, "gpu">,
  getPipeline: (root: TgpuRoot) => TgpuComputePipeline,
): KernelRunner {
  const lease = leaseSharedDevice(services);
  const compileKernel = cachePerRoot((root) => compilePipelines([getPipeline(root)]));
  const yieldIfDue = createTimeSlicer();
  let previousDispatch = Promise.resolve();
  return {
    async runKernel(createDispatch) {
      const root = await lease.getRoot();
      await compileKernel(root);
      // Frames that waited for the device would otherwise all be dispatched in one task.
      previousDispatch = previousDispatch.then(yieldIfDue).then(() => waitUntilResumed(root));
      await previousDispatch;
      return dispatchFrameKernel(root, getPipeline(root), createDispatch());
    },
    close: () => lease.release(),
  };
}
