/** The last steps of a slice's correction, which keep it from doing harm. */
import { d, std, tgpu } from "typegpu";
import { defineGridKernel } from "@/core/gpu/passes";
import { neighborDirections } from "@/core/gpu/pixel-index";
import { getSlicePixelIndex, isOutsideSlice, sliceLayout as layout } from "./slice-layout";

/** How far soft tissue may move past its prior, so that its noise keeps its texture. */
const PRIOR_TOLERANCE = 0.06;
/** A valley is darker than the pixels at this distance on both sides of it. */
const VALLEY_RADIUS = 2;

/** The remaining streaks are subtracted only toward the prior, and metal stays as it is. */
export const subtractStreaks = defineGridKernel(({ id }) => {
  "use gpu";
  if (isOutsideSlice(d.vec2i(id.xy))) {
    return;
  }
  const criteria = layout.$.parameters.criteria;
  const pixel = layout.$.pixels[getSlicePixelIndex(d.vec2i(id.xy))];
  const tolerance = PRIOR_TOLERANCE * (1 - pixel.priorWeight);
  const streak = std.clamp(
    pixel.artifacts.x,
    std.min(pixel.projected, 0) - tolerance,
    std.max(pixel.projected, 0) + tolerance,
  );
  const metalWeight = std.smoothstep(criteria.edgeContrast, criteria.coreContrast, pixel.original);
  pixel.correction = (pixel.softened - streak - pixel.original) * (1 - metalWeight);
});

/** Returns a pixel's original contrast in `x` and its corrected one in `y`. */
const loadContrasts = tgpu.fn(
  [d.vec2i],
  d.vec2f,
)((position) => {
  "use gpu";
  const pixel = layout.$.pixels[getSlicePixelIndex(position)];
  return d.vec2f(pixel.original, pixel.original + pixel.correction);
});

/** Fills a valley to the scan's own depth, because a dark line reads as a gap or a fracture. */
const limitCorrection = tgpu.fn(
  [d.vec2i],
  d.f32,
)((position) => {
  "use gpu";
  const center = loadContrasts(position);
  let depths = d.vec2f();
  for (const direction of neighborDirections.$) {
    const ahead = loadContrasts(position.add(direction.mul(VALLEY_RADIUS)));
    const behind = loadContrasts(position.sub(direction.mul(VALLEY_RADIUS)));
    depths = std.max(depths, std.min(ahead, behind).sub(center));
  }
  const pixel = layout.$.pixels[getSlicePixelIndex(position)];
  const isMetal = pixel.original >= layout.$.parameters.criteria.coreContrast;
  return std.select(pixel.correction + std.max(depths.y - depths.x, 0), 0, isMetal);
});

/** One thread for two pixels. */
export const packCorrections = defineGridKernel(({ id }) => {
  "use gpu";
  const position = d.vec2i(id.xy).mul(d.vec2i(2, 1));
  if (isOutsideSlice(position)) {
    return;
  }
  const pair = d.vec2f(limitCorrection(position), limitCorrection(position.add(d.vec2i(1, 0))));
  layout.$.words[d.i32(id.x) + layout.$.parameters.wordsPerRow * position.y] =
    std.pack2x16float(pair);
});
