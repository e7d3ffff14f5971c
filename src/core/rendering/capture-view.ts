import type { SkImage } from "@shopify/react-native-skia";
import { readPixels } from "@/core/gpu/read-back";
import { waitUntilResumed } from "@/core/gpu/submissions";
import type { SkiaApi } from "@/core/services";
import type { Renderer } from "./renderer";
import { createSkiaImage } from "./skia-image";
import type { PixelSize } from "./view-renderer";
import type { ViewSpec } from "./view-spec";

const CAPTURE_FORMAT = "rgba8unorm";

/** Draws the complete view offscreen and returns its tightly packed RGBA rows. */
export async function renderToPixels(
  renderer: Renderer,
  spec: ViewSpec,
  { widthPx, heightPx }: PixelSize,
): Promise<Uint8Array<ArrayBuffer>> {
  const { root } = renderer.volume;
  await renderer.prepareView(spec);
  await waitUntilResumed(root);
  const texture = root.device.createTexture({
    size: [widthPx, heightPx],
    format: CAPTURE_FORMAT,
    usage: GPUTextureUsage.RENDER_ATTACHMENT | GPUTextureUsage.COPY_SRC,
  });
  try {
    const target = {
      view: texture.createView(),
      format: CAPTURE_FORMAT,
      widthPx,
      heightPx,
    } as const;
    renderer.renderView(spec, target);
    return await readPixels(root, texture, widthPx, heightPx);
  } finally {
    texture.destroy();
  }
}

/** The caller disposes of the image. */
async function renderToImage(
  renderer: Renderer,
  spec: ViewSpec,
  size: PixelSize,
  skia: SkiaApi,
): Promise<SkImage> {
  return createSkiaImage(skia, await renderToPixels(renderer, spec, size), size);
}

export async function renderToPng(
  renderer: Renderer,
  spec: ViewSpec,
  size: PixelSize,
  skia: SkiaApi,
): Promise<Uint8Array> {
  const image = await renderToImage(renderer, spec, size, skia);
  try {
    return image.encodeToBytes();
  } finally {
    image.dispose();
  }
}
