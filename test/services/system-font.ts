import type { SkTypefaceFontProvider } from "@shopify/react-native-skia";
import type { SkiaApi } from "@/core/services";

const FAMILY = "System font";

/**
 * On a phone, Skia's paragraphs fall back to the system's fonts. CanvasKit has none, so this makes
 * them fall back to the font in `fontBytes`.
 */
export function addSystemFont(skia: SkiaApi, fontBytes: Uint8Array): SkiaApi {
  const extendedProviders = new WeakSet<SkTypefaceFontProvider>();
  const registerFont = (provider: SkTypefaceFontProvider): void => {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(fontBytes));
    if (!typeface) throw new Error("CanvasKit could not parse fontBytes");
    provider.registerFont(typeface, FAMILY);
    extendedProviders.add(provider);
  };
  return {
    ...skia,
    ParagraphBuilder: {
      Make(style, provider) {
        if (provider && !extendedProviders.has(provider)) registerFont(provider);
        const fontFamilies = [...(style?.textStyle?.fontFamilies ?? []), FAMILY];
        return skia.ParagraphBuilder.Make(
          { ...style, textStyle: { ...style?.textStyle, fontFamilies } },
          provider,
        );
      },
    },
  };
}
