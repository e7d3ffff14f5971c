import type { TgpuRoot } from "typegpu";

export class GpuMemoryError extends Error {
  constructor(message: string) {
    super(message);
    this.name = "GpuMemoryError";
  }
}

/** WebGPU reports a failed allocation asynchronously; this rejects with `GpuMemoryError`. */
export async function allocateChecked<Resource extends { destroy(): void }>(
  { device }: TgpuRoot,
  allocate: () => Resource,
): Promise<Resource> {
  device.pushErrorScope("out-of-memory");
  const resource = allocate();
  const error = await device.popErrorScope();
  if (error) {
    resource.destroy();
    throw new GpuMemoryError(error.message);
  }
  return resource;
}
