import type { FontHinting, SkFont, SkTypefaceFontProvider } from "@shopify/react-native-skia";
import { readBytes } from "@/core/files/file-io";
import type { Services, SkiaApi } from "@/core/services";
import { FONT_FAMILIES } from "@/theme/tokens";
import type { FontName } from "../../domain/page";

/** The size of every `SkFont`. A PDF measures glyphs in the same unit. */
export const UNITS_PER_EM = 1000;

// Importing Skia's enums as values would load its native module.
const SKIA_HINTING_NONE = 0 as FontHinting.None;

interface FontFace {
  readonly fileBytes: Uint8Array<ArrayBuffer>;
  readonly font: SkFont;
}

/** The app's fonts, loaded into Skia for as long as the app runs. */
export interface FontLibrary {
  readonly skia: SkiaApi;
  readonly faces: Readonly<Record<FontName, FontFace>>;
  readonly provider: SkTypefaceFontProvider;
}

const libraries = new WeakMap<SkiaApi, FontLibrary>();

async function createFontLibrary(services: Services, skia: SkiaApi): Promise<FontLibrary> {
  const provider = skia.TypefaceFontProvider.Make();
  const loadFace = async (fontName: FontName): Promise<FontFace> => {
    const family = FONT_FAMILIES[fontName];
    const fileBytes = await readBytes(
      services.files,
      await services.getAssetPath(`fonts/${family}.ttf`),
    );
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(fileBytes));
    if (!typeface) throw new Error(`Skia could not parse the font ${family}`);
    provider.registerFont(typeface, family);
    const font = skia.Font(typeface, UNITS_PER_EM);
    font.setHinting(SKIA_HINTING_NONE);
    font.setLinearMetrics(true);
    font.setSubpixel(true);
    return { fileBytes, font };
  };
  const faces = {
    displayMedium: await loadFace("displayMedium"),
    displaySemiBold: await loadFace("displaySemiBold"),
    body: await loadFace("body"),
  };
  return { skia, faces, provider };
}

export async function loadFontLibrary(services: Services): Promise<FontLibrary> {
  const skia = await services.loadSkia();
  const library = libraries.get(skia) ?? (await createFontLibrary(services, skia));
  libraries.set(skia, library);
  return library;
}
