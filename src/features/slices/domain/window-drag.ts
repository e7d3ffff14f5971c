import { clampValue } from "@/core/geometry/scalar";
import type { Vec2 } from "@/core/geometry/vector";
import type { DisplayWindow } from "@/core/rendering/view-spec";
import { getMaxIntensity, type Histogram } from "@/core/volume/histogram";

const WIDTH_DOUBLING_DISTANCE_PT = 120;
/** A vertical drag of this length moves the center by one window width. */
const CENTER_SHIFT_DISTANCE_PT = 300;
/** A preset can be wider than the histogram, whose range leaves out metal. */
const MAX_WIDTH_FACTOR = 2;

interface WindowLimits {
  readonly center: { readonly minimum: number; readonly maximum: number };
  readonly width: { readonly minimum: number; readonly maximum: number };
}

export function getWindowLimits(histogram: Histogram): WindowLimits {
  const { minIntensity, binWidth } = histogram;
  const maxIntensity = getMaxIntensity(histogram);
  return {
    center: { minimum: minIntensity, maximum: maxIntensity },
    width: { minimum: binWidth, maximum: MAX_WIDTH_FACTOR * (maxIntensity - minIntensity) },
  };
}

/** Dragging right widens the window (less contrast), and dragging up brightens the image. */
export function dragWindow(
  window: DisplayWindow,
  [rightPt, downPt]: Vec2,
  limits: WindowLimits,
): DisplayWindow {
  const center = window.center + (window.width * downPt) / CENTER_SHIFT_DISTANCE_PT;
  const width = window.width * 2 ** (rightPt / WIDTH_DOUBLING_DISTANCE_PT);
  return {
    ...window,
    center: clampValue(center, limits.center.minimum, limits.center.maximum),
    width: clampValue(width, limits.width.minimum, limits.width.maximum),
  };
}
