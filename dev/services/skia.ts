import type { SkiaApi } from "@/core/services";
import { addSystemFont } from "@test/services/system-font";

/** Despite its name, this file covers every script of Unicode's Basic Multilingual Plane. */
const SYSTEM_FONT_URL = new URL(
  "@fontsource/unifont/files/unifont-latin-400-normal.woff",
  import.meta.url,
);

let skia: Promise<SkiaApi> | undefined;

async function createSkia(): Promise<SkiaApi> {
  const { default: initializeCanvasKit } = await import("canvaskit-wasm/full");
  const { JsiSkApi } = await import("@shopify/react-native-skia/lib/module/skia/web");
  const canvasKit = await initializeCanvasKit({ locateFile: (name) => `/canvaskit/${name}` });
  const fontBytes = new Uint8Array(await (await fetch(SYSTEM_FONT_URL)).arrayBuffer());
  // The package declares the same API once for each of its builds.
  return addSystemFont(JsiSkApi(canvasKit) as unknown as SkiaApi, fontBytes);
}

export function loadSkia(): Promise<SkiaApi> {
  skia ??= createSkia();
  return skia;
}
