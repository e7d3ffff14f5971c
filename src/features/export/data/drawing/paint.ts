import type { SkPaint } from "@shopify/react-native-skia";
import type { SkiaApi } from "@/core/services";

/** Calls `draw` with an antialiased fill of `color`, which is valid only during the call. */
export function drawWithPaint(skia: SkiaApi, color: string, draw: (paint: SkPaint) => void): void {
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(skia.Color(color));
  draw(paint);
  paint.dispose();
}
