import type { TgpuRoot } from "typegpu";

const ROW_ALIGNMENT_BYTES = 256;
const RGBA_BYTES_PER_PIXEL = 4;

/** Returns the row pitch that WebGPU requires of a copy between a buffer and a texture. */
export function alignRowByteLength(byteLength: number): number {
  return Math.ceil(byteLength / ROW_ALIGNMENT_BYTES) * ROW_ALIGNMENT_BYTES;
}

async function readCopy(
  { device }: TgpuRoot,
  byteLength: number,
  encodeCopy: (encoder: GPUCommandEncoder, stagingBuffer: GPUBuffer) => void,
): Promise<ArrayBuffer> {
  const stagingBuffer = device.createBuffer({
    size: byteLength,
    usage: GPUBufferUsage.MAP_READ | GPUBufferUsage.COPY_DST,
  });
  try {
    const encoder = device.createCommandEncoder();
    encodeCopy(encoder, stagingBuffer);
    device.queue.submit([encoder.finish()]);
    await stagingBuffer.mapAsync(GPUMapMode.READ);
    return stagingBuffer.getMappedRange().slice(0);
  } finally {
    stagingBuffer.destroy();
  }
}

/** Returns the first `byteLength` bytes of `buffer`, undecoded. `byteLength` is a multiple of 4. */
export function readBuffer(
  root: TgpuRoot,
  buffer: GPUBuffer,
  byteLength: number,
): Promise<ArrayBuffer> {
  return readCopy(root, byteLength, (encoder, stagingBuffer) =>
    encoder.copyBufferToBuffer(buffer, 0, stagingBuffer, 0, byteLength),
  );
}

/** Returns the tightly packed rows of an `rgba8unorm` texture. */
export async function readPixels(
  root: TgpuRoot,
  texture: GPUTexture,
  widthPx: number,
  heightPx: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const packedRowBytes = widthPx * RGBA_BYTES_PER_PIXEL;
  const bytesPerRow = alignRowByteLength(packedRowBytes);
  const pixels = new Uint8Array(
    await readCopy(root, bytesPerRow * heightPx, (encoder, buffer) =>
      encoder.copyTextureToBuffer({ texture }, { buffer, bytesPerRow }, [widthPx, heightPx]),
    ),
  );
  for (let row = 1; row < heightPx; row++) {
    pixels.copyWithin(row * packedRowBytes, row * bytesPerRow, row * bytesPerRow + packedRowBytes);
  }
  return pixels.slice(0, packedRowBytes * heightPx);
}
