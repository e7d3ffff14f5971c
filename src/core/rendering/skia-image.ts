import type { AlphaType, ColorType, SkImage } from "@shopify/react-native-skia";
import type { SkiaApi } from "@/core/services";
import type { PixelSize } from "./view-renderer";

// Importing Skia's enums as values would load its native module into `core`.
const SKIA_ALPHA_TYPE_OPAQUE = 1 as AlphaType.Opaque;
const SKIA_COLOR_TYPE_RGBA_8888 = 4 as ColorType.RGBA_8888;

/** Takes tightly packed, opaque RGBA rows. The caller disposes of the image. */
export function createSkiaImage(
  skia: SkiaApi,
  rgbaPixels: Uint8Array,
  { widthPx, heightPx }: PixelSize,
): SkImage {
  const image = skia.Image.MakeImage(
    {
      width: widthPx,
      height: heightPx,
      alphaType: SKIA_ALPHA_TYPE_OPAQUE,
      colorType: SKIA_COLOR_TYPE_RGBA_8888,
    },
    skia.Data.fromBytes(rgbaPixels),
    rgbaPixels.length / heightPx,
  );
  if (!image) throw new Error(`Skia could not allocate ${widthPx} × ${heightPx} pixels`);
  return image;
}
