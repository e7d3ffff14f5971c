import { readPixels } from "@/core/gpu/read-back";
import { waitUntilResumed } from "@/core/gpu/submissions";
import type { SkiaApi } from "@/core/services";
import type { Renderer } from "./renderer";
import { createSkiaImage } from "./skia-image";
import { OFFSCREEN_FORMAT, type PixelSize } from "./view-renderer";
import type { ViewSpec } from "./view-spec";

/** Draws the complete view offscreen and returns its tightly packed RGBA rows. */
export async function renderToPixels(
  renderer: Renderer,
  spec: ViewSpec,
  { widthPx, heightPx }: PixelSize,
): Promise<Uint8Array<ArrayBuffer>> {
  const { root } = renderer.volume;
  if ("enhancement" in spec && spec.enhancement?.metalReductionStrength) {
    await renderer.metalReducer.correctSlices();
  }
  await renderer.prepareView(spec, OFFSCREEN_FORMAT);
  await waitUntilResumed(root);
  const texture = root.device.createTexture({
    size: [widthPx, heightPx],
    format: OFFSCREEN_FORMAT,
    usage: GPUTextureUsage.RENDER_ATTACHMENT | GPUTextureUsage.COPY_SRC,
  });
  try {
    const target = {
      view: texture.createView(),
      format: OFFSCREEN_FORMAT,
      widthPx,
      heightPx,
    } as const;
    renderer.renderView(spec, target);
    return await readPixels(root, texture, widthPx, heightPx);
  } finally {
    texture.destroy();
  }
}

export async function renderToPng(
  renderer: Renderer,
  spec: ViewSpec,
  size: PixelSize,
  skia: SkiaApi,
): Promise<Uint8Array> {
  const image = createSkiaImage(skia, await renderToPixels(renderer, spec, size), size);
  try {
    return image.encodeToBytes();
  } finally {
    image.dispose();
  }
}
