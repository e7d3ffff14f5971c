import { tgpu, type TgpuRoot } from "typegpu";

export class GpuUnavailableError extends Error {
  constructor() {
    super("The platform has no WebGPU adapter");
    this.name = "GpuUnavailableError";
  }
}

/** Requests a device with WebGPU's default limits. Free it with `root.device.destroy()`. */
export async function createGpuRoot(gpu: GPU | null): Promise<TgpuRoot> {
  const adapter = await gpu?.requestAdapter({ powerPreference: "high-performance" });
  if (!adapter) throw new GpuUnavailableError();
  return tgpu.initFromDevice({ device: await adapter.requestDevice() });
}

/** Destroying the device also counts as losing it, so unsubscribe first. Returns unsubscribe. */
export function subscribeToDeviceLoss(root: TgpuRoot, listener: () => void): () => void {
  let isSubscribed = true;
  void root.device.lost.then(() => {
    if (isSubscribed) listener();
  });
  return () => {
    isSubscribed = false;
  };
}
