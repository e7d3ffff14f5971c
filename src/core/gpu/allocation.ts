import type { TgpuRoot } from "typegpu";
import type { Vec3 } from "@/core/geometry/vector";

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

/** Returns a texture that copies fill and shaders sample. */
export function createTexture3d(
  { device }: TgpuRoot,
  dims: Vec3,
  format: GPUTextureFormat,
): GPUTexture {
  const { TEXTURE_BINDING, COPY_DST, RENDER_ATTACHMENT } = GPUTextureUsage;
  // Dawn zeroes a texture that is not renderable through one buffer, which it fills on this thread.
  const usage = TEXTURE_BINDING | COPY_DST | RENDER_ATTACHMENT;
  return device.createTexture({ dimension: "3d", size: [...dims], format, usage });
}
