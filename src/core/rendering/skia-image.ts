import type { AlphaType, ColorType, ImageInfo, SkImage } from "@shopify/react-native-skia";
import type { SkiaApi } from "@/core/services";
import type { PixelSize } from "./view-renderer";

// Importing Skia's enums as values would load its native module into `core`.
const SKIA_ALPHA_TYPE_OPAQUE = 1 as AlphaType.Opaque;
const SKIA_COLOR_TYPE_RGBA_8888 = 4 as ColorType.RGBA_8888;

/** Describes tightly packed, opaque RGBA rows. */
export function getRgbaImageInfo({ widthPx, heightPx }: PixelSize): ImageInfo {
  return {
    width: widthPx,
    height: heightPx,
    alphaType: SKIA_ALPHA_TYPE_OPAQUE,
    colorType: SKIA_COLOR_TYPE_RGBA_8888,
  };
}

/** `rgbaPixels` must cover its whole buffer. The caller disposes of the image. */
export function createSkiaImage(skia: SkiaApi, rgbaPixels: Uint8Array, size: PixelSize): SkImage {
  const data = skia.Data.fromBytes(rgbaPixels);
  const image = skia.Image.MakeImage(
    getRgbaImageInfo(size),
    data,
    rgbaPixels.length / size.heightPx,
  );
  data.dispose();
  if (!image) throw new Error(`Skia could not allocate ${size.widthPx} × ${size.heightPx} pixels`);
  return image;
}
