/** Skia's calls are synchronous, so pixels cross to and from a canvas a band of rows at a time. */
import type { SkCanvas } from "@shopify/react-native-skia";
import { createSkiaImage, getRgbaImageInfo } from "@/core/rendering/skia-image";
import type { PixelSize } from "@/core/rendering/view-renderer";
import type { SkiaApi } from "@/core/services";
import { createTimeSlicer } from "@/core/tasks/time-slicer";

const BAND_HEIGHT_PX = 64;
const BYTES_PER_PIXEL = 4;

export interface RgbaImage extends PixelSize {
  /** Tightly packed, opaque rows. */
  readonly pixels: Uint8Array<ArrayBuffer>;
}

interface Band {
  readonly topPx: number;
  readonly size: PixelSize;
  /** A view into the image. */
  readonly pixels: Uint8Array;
}

async function forEachBand(
  { widthPx, heightPx, pixels }: RgbaImage,
  visitBand: (band: Band) => void,
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  const rowByteLength = widthPx * BYTES_PER_PIXEL;
  for (let topPx = 0; topPx < heightPx; topPx += BAND_HEIGHT_PX) {
    const bottomPx = Math.min(topPx + BAND_HEIGHT_PX, heightPx);
    const size = { widthPx, heightPx: bottomPx - topPx };
    visitBand({
      topPx,
      size,
      pixels: pixels.subarray(topPx * rowByteLength, bottomPx * rowByteLength),
    });
    await yieldIfDue();
  }
}

/** Draws `image` at the canvas's origin. */
export function drawPixels(skia: SkiaApi, canvas: SkCanvas, image: RgbaImage): Promise<void> {
  return forEachBand(image, ({ topPx, size, pixels }) => {
    // Skia on the phone reads a view's whole buffer, so each band needs a buffer of its own.
    const bandImage = createSkiaImage(skia, pixels.slice(), size);
    canvas.drawImage(bandImage, 0, topPx);
    bandImage.dispose();
  });
}

export async function readCanvasPixels(
  canvas: SkCanvas,
  { widthPx, heightPx }: PixelSize,
): Promise<RgbaImage> {
  const image = { widthPx, heightPx, pixels: new Uint8Array(widthPx * heightPx * BYTES_PER_PIXEL) };
  await forEachBand(image, ({ topPx, size, pixels }) => {
    const bandPixels = canvas.readPixels(0, topPx, getRgbaImageInfo(size));
    if (!bandPixels) throw new Error(`Skia could not read ${size.heightPx} rows from row ${topPx}`);
    pixels.set(bandPixels);
  });
  return image;
}
