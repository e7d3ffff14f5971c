import type { GpuSurface } from "@/components/services-context";

/** The layout of `ImageData`. */
export const READ_BACK_FORMAT = "rgba8unorm";
const BYTES_PER_PIXEL = 4;
/** WebGPU aligns the rows of a texture-to-buffer copy to 256 bytes. */
const ROW_ALIGNMENT_PX = 64;

interface RenderTarget {
  readonly device: GPUDevice;
  readonly texture: GPUTexture;
}

/** The image is wider than the texture by the row padding. */
async function readImage({ device, texture }: RenderTarget): Promise<ImageData> {
  const { width, height } = texture;
  const paddedWidthPx = Math.ceil(width / ROW_ALIGNMENT_PX) * ROW_ALIGNMENT_PX;
  const bytesPerRow = paddedWidthPx * BYTES_PER_PIXEL;
  const buffer = device.createBuffer({
    size: bytesPerRow * height,
    usage: GPUBufferUsage.MAP_READ | GPUBufferUsage.COPY_DST,
  });
  try {
    const encoder = device.createCommandEncoder();
    encoder.copyTextureToBuffer({ texture }, { buffer, bytesPerRow }, [width, height]);
    device.queue.submit([encoder.finish()]);
    await buffer.mapAsync(GPUMapMode.READ);
    return new ImageData(new Uint8ClampedArray(buffer.getMappedRange()), paddedWidthPx);
  } finally {
    buffer.destroy();
  }
}

/** Renders to a texture in the dev server and shows each frame on a 2D canvas. */
export function createReadBackSurface(canvas: HTMLCanvasElement): GpuSurface {
  // With `alpha: false`, Chromium composites a cleared frame as a hole in the page.
  const context = canvas.getContext("2d") as CanvasRenderingContext2D;
  let currentTarget: RenderTarget | undefined;

  function getTarget(): RenderTarget {
    if (!currentTarget) throw new Error("The surface was used before configure");
    return currentTarget;
  }

  return {
    configure(device, widthPx, heightPx) {
      currentTarget?.texture.destroy();
      const texture = device.createTexture({
        size: [widthPx, heightPx],
        format: READ_BACK_FORMAT,
        usage: GPUTextureUsage.RENDER_ATTACHMENT | GPUTextureUsage.COPY_SRC,
      });
      currentTarget = { device, texture };
    },
    getCurrentTexture: () => getTarget().texture,
    async present() {
      const target = getTarget();
      // Reading fails on a lost device, which the app learns of from `device.lost`.
      const image = await readImage(target).catch(() => null);
      if (!image) return;
      // Resizing clears a canvas, so it waits until there is a frame to show.
      const { width, height } = target.texture;
      if (canvas.width !== width || canvas.height !== height)
        Object.assign(canvas, { width, height });
      context.putImageData(image, 0, 0);
    },
  };
}
