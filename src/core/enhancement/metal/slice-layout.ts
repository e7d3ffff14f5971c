/** The buffers through which the kernels that correct one slice pass their results. */
import { d, tgpu } from "typegpu";
import { getPixelIndex } from "@/core/gpu/pixel-index";
import { BoxFilter } from "@/core/volume/box-filter";
import { MetalCriteria } from "./metal-criteria";

/** With half as many angles, the correction adds moiré far from the metal. */
export const ANGLE_COUNT = 360;
export const HARDENING_CANDIDATE_COUNT = 32;
/** Atomics hold only integers, so sums of contrasts are kept in these units. */
export const FIXED_POINT_SCALE = 256;

export const SliceParameters = d.struct({
  boxFilter: BoxFilter,
  criteria: MetalCriteria,
  size: d.vec2i,
  binCount: d.i32,
  sliceIndex: d.u32,
  pixelMm: d.f32,
  wordsPerRow: d.i32,
});

/** In contrasts, apart from `isCore`. */
export const Pixel = d.struct({
  /** The back-projection of `Ray.filtered`. */
  artifacts: d.vec2f,
  original: d.f32,
  isCore: d.u32,
  /** What `projectTrace` integrates. */
  projected: d.f32,
  /** The image with the metal trace interpolated: free of streaks, but blurred near metal. */
  inpainted: d.f32,
  /** The original less the fitted beam hardening. */
  softened: d.f32,
  /** 1 for hard tissue and air, which the prior copies; 0 for soft tissue, which it flattens. */
  priorWeight: d.f32,
  /** What to add to the original. */
  correction: d.f32,
});

/** One bin of the sinogram. The metal trace is the set of rays that touch metal. */
export const Ray = d.struct({
  filtered: d.vec2f,
  integral: d.f32,
});

/** For a ray of the trace: its integral above the interpolated one, and its beam hardening. */
export const TraceEntry = d.struct({ errors: d.vec2f, bin: d.i32 });

export const sliceLayout = tgpu.bindGroupLayout({
  parameters: { uniform: SliceParameters },
  pixels: { storage: d.arrayOf(Pixel), access: "mutable" },
  rays: { storage: d.arrayOf(Ray), access: "mutable" },
  metalPaths: { storage: d.arrayOf(d.atomic(d.u32)), access: "mutable" },
  maxMetalPath: { storage: d.atomic(d.u32), access: "mutable" },
  /** For each angle, its entries and then one whose `bin` is negative. */
  trace: { storage: d.arrayOf(TraceEntry), access: "mutable" },
  hardeningCosts: { storage: d.arrayOf(d.atomic(d.u32)), access: "mutable" },
  /** The result, as pairs of half floats. */
  words: { storage: d.arrayOf(d.u32), access: "mutable" },
});

export const getSlicePixelIndex = tgpu.fn(
  [d.vec2i],
  d.i32,
)((pixel) => {
  "use gpu";
  return getPixelIndex(pixel, sliceLayout.$.parameters.size);
});

export const isOutsideSlice = tgpu.fn(
  [d.vec2i],
  d.bool,
)((pixel) => {
  "use gpu";
  return pixel.x >= sliceLayout.$.parameters.size.x || pixel.y >= sliceLayout.$.parameters.size.y;
});
