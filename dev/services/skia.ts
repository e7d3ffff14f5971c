import type { SkiaApi } from "@/core/services";

let skia: Promise<SkiaApi> | undefined;

async function createSkia(): Promise<SkiaApi> {
  const { default: initializeCanvasKit } = await import("canvaskit-wasm/full");
  const { JsiSkApi } = await import("@shopify/react-native-skia/lib/module/skia/web");
  const canvasKit = await initializeCanvasKit({ locateFile: (name) => `/canvaskit/${name}` });
  // The package declares the same API once for each of its builds.
  return JsiSkApi(canvasKit) as unknown as SkiaApi;
}

export function loadSkia(): Promise<SkiaApi> {
  skia ??= createSkia();
  return skia;
}
