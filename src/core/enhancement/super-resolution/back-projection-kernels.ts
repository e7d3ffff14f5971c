/**
 * Iterative back-projection: the estimate, at twice the resolution, is corrected until blurring and
 * halving it gives back the observed image.
 */
import { d, std, tgpu } from "typegpu";
import { defineGridKernel } from "@/core/gpu/passes";
import { getPixelIndex } from "@/core/gpu/pixel-index";
import { computeCatmullRomWeights } from "@/core/rendering/image/cubic-filter";
import { INTENSITY_OUTPUT, loadImageIntensity } from "@/core/rendering/image/intensity-image";

export const UPSCALE_FACTOR = 2;

export const BackProjection = d.struct({
  /** Of the observed image. */
  size: d.vec2i,
  gain: d.f32,
  /** Residuals under about this intensity are noise, and are not amplified. */
  noiseIntensity: d.f32,
});

export const backProjectionLayout = tgpu.bindGroupLayout({
  parameters: { uniform: BackProjection },
  /** The lowest and highest estimate allowed at each observed pixel. */
  limits: { storage: d.arrayOf(d.vec2f), access: "mutable" },
  updates: { storage: d.arrayOf(d.f32), access: "mutable" },
  estimates: { storage: d.arrayOf(d.f32), access: "mutable" },
  output: INTENSITY_OUTPUT,
});
const layout = backProjectionLayout;

/** A Gaussian with a sigma of 0.8 estimate pixel, convolved with the mean of two pixels. */
const BLUR_WEIGHTS = tgpu.const(
  d.arrayOf(d.f32, 6),
  [0.0112, 0.1252, 0.3636, 0.3636, 0.1252, 0.0112],
);
const NEIGHBOR_DIRECTIONS = tgpu.const(d.arrayOf(d.vec2i, 4), [
  d.vec2i(1, 0),
  d.vec2i(0, 1),
  d.vec2i(1, 1),
  d.vec2i(1, -1),
]);

const loadObserved = tgpu.fn(
  [d.vec2i],
  d.f32,
)((pixel) => {
  "use gpu";
  return loadImageIntensity(std.clamp(pixel, d.vec2i(), layout.$.parameters.size.sub(1)));
});

/**
 * Limits the estimate to the range of the neighboring pixels, so that an edge cannot ring into a
 * dark halo. Only a valley or a ridge that is already in the image may deepen, by its own depth.
 */
export const initializeEstimate = defineGridKernel(({ id }) => {
  "use gpu";
  const size = layout.$.parameters.size;
  const pixel = d.vec2i(id.xy);
  if (std.any(std.ge(pixel, size))) {
    return;
  }
  const center = loadObserved(pixel);
  let range = d.vec2f(center);
  let margins = d.vec2f();
  for (const direction of NEIGHBOR_DIRECTIONS.$) {
    const ahead = loadObserved(pixel.add(direction));
    const behind = loadObserved(pixel.sub(direction));
    const lower = std.min(ahead, behind);
    const higher = std.max(ahead, behind);
    range = d.vec2f(std.min(range.x, lower), std.max(range.y, higher));
    margins = d.vec2f(std.min(margins.x, center - lower), std.max(margins.y, center - higher));
  }
  layout.$.limits[getPixelIndex(pixel, size)] = range.add(margins);
  layout.$.updates[getPixelIndex(pixel, size)] = center;
});

export const computeUpdates = defineGridKernel(({ id }) => {
  "use gpu";
  const parameters = layout.$.parameters;
  const pixel = d.vec2i(id.xy);
  if (std.any(std.ge(pixel, parameters.size))) {
    return;
  }
  const start = pixel.mul(UPSCALE_FACTOR).sub(2);
  const estimateSize = parameters.size.mul(UPSCALE_FACTOR);
  let residual = loadObserved(pixel);
  for (let y = 0; y < 6; y++) {
    for (let x = 0; x < 6; x++) {
      const estimate = layout.$.estimates[getPixelIndex(start.add(d.vec2i(x, y)), estimateSize)];
      residual -= estimate * BLUR_WEIGHTS.$[x] * BLUR_WEIGHTS.$[y];
    }
  }
  const signalShare = residual ** 2 / (residual ** 2 + parameters.noiseIntensity ** 2);
  layout.$.updates[getPixelIndex(pixel, parameters.size)] =
    parameters.gain * signalShare * residual;
});

/** Adds the bicubically magnified updates to the estimate. */
export const applyUpdates = defineGridKernel(({ id }) => {
  "use gpu";
  const size = layout.$.parameters.size;
  const pixel = d.vec2i(id.xy);
  if (std.any(std.ge(pixel, size.mul(UPSCALE_FACTOR)))) {
    return;
  }
  const position = d.vec2f(pixel).add(0.5).div(UPSCALE_FACTOR).sub(0.5);
  const weightsX = computeCatmullRomWeights(std.fract(position.x));
  const weightsY = computeCatmullRomWeights(std.fract(position.y));
  const estimateIndex = getPixelIndex(pixel, size.mul(UPSCALE_FACTOR));
  let estimate = layout.$.estimates[estimateIndex];
  let limits = d.vec2f();
  for (let y = 0; y < 4; y++) {
    for (let x = 0; x < 4; x++) {
      const source = d.vec2i(std.floor(position)).add(d.vec2i(x - 1, y - 1));
      const sourceIndex = getPixelIndex(source, size);
      const linearWeights = std.saturate(d.vec2f(1).sub(std.abs(position.sub(d.vec2f(source)))));
      estimate += layout.$.updates[sourceIndex] * weightsX[x] * weightsY[y];
      limits = limits.add(layout.$.limits[sourceIndex].mul(linearWeights.x * linearWeights.y));
    }
  }
  estimate = std.clamp(estimate, limits.x, limits.y);
  layout.$.estimates[estimateIndex] = estimate;
  std.textureStore(layout.$.output, pixel, d.vec4f(estimate));
});
