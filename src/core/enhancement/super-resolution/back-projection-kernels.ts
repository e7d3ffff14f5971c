/**
 * Iterative back-projection: the estimate, at twice the resolution, is corrected until blurring and
 * halving it gives back the observed image. Every kernel has one thread for each observed pixel.
 */
import { d, std, tgpu } from "typegpu";
import { defineGridKernel } from "@/core/gpu/passes";
import { getPixelIndex, neighborDirections } from "@/core/gpu/pixel-index";
import { INTENSITY_FORMAT, loadImageIntensity } from "@/core/rendering/image/intensity-image";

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
  output: { storageTexture: d.textureStorage2d(INTENSITY_FORMAT, "write-only") },
});
const layout = backProjectionLayout;

/** A Gaussian with a sigma of 0.8 estimate pixel, convolved with the mean of two pixels. */
const BLUR_WEIGHTS = [0.0112, 0.1252, 0.3636, 0.3636, 0.1252, 0.0112];
const blurWeights = tgpu.const(d.arrayOf(d.f32), BLUR_WEIGHTS);
/** The Catmull-Rom weights of five observed pixels for the two halves of the middle one. */
const cubicWeights = tgpu.const(
  d.arrayOf(d.vec2f),
  [
    [-3, 0],
    [29, -9],
    [111, 111],
    [-9, 29],
    [0, -3],
  ].map(([first, second]) => d.vec2f(first, second).div(128)),
);

const loadObserved = tgpu.fn(
  [d.vec2i],
  d.f32,
)((pixel) => {
  "use gpu";
  return loadImageIntensity(std.clamp(pixel, d.vec2i(), layout.$.parameters.size.sub(1)));
});

const loadLimits = tgpu.fn(
  [d.i32, d.i32],
  d.vec2f,
)((x, y) => {
  "use gpu";
  return d.vec2f(layout.$.limits[getPixelIndex(d.vec2i(x, y), layout.$.parameters.size)]);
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
  for (const direction of neighborDirections.$) {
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
  for (let y = 0; y < BLUR_WEIGHTS.length; y++) {
    const rowStart = getPixelIndex(d.vec2i(0, start.y + y), estimateSize);
    let rowSum = d.f32(0);
    for (const x of tgpu.unroll(std.range(BLUR_WEIGHTS.length))) {
      rowSum +=
        layout.$.estimates[rowStart + std.clamp(start.x + x, 0, estimateSize.x - 1)] *
        BLUR_WEIGHTS[x];
    }
    residual -= rowSum * blurWeights.$[y];
  }
  const signalShare = residual ** 2 / (residual ** 2 + parameters.noiseIntensity ** 2);
  layout.$.updates[getPixelIndex(pixel, parameters.size)] =
    parameters.gain * signalShare * residual;
});

/** Returns the bicubic updates of a pixel's four quarters, in row-major order. */
const magnifyUpdates = tgpu.fn(
  [d.vec2i, d.vec2i],
  d.vec4f,
)((pixel, size) => {
  "use gpu";
  let quarters = d.vec4f();
  for (let y = 0; y < 5; y++) {
    const rowStart = getPixelIndex(d.vec2i(0, pixel.y + y - 2), size);
    let halves = d.vec2f();
    for (const x of tgpu.unroll(std.range(5))) {
      const update = layout.$.updates[rowStart + std.clamp(pixel.x + x - 2, 0, size.x - 1)];
      halves = halves.add(cubicWeights.$[x].mul(update));
    }
    quarters = quarters.add(halves.xyxy.mul(cubicWeights.$[y].xxyy));
  }
  return quarters;
});

/** Adds the magnified updates to the estimate, within bilinearly interpolated limits. */
export const applyUpdates = defineGridKernel(({ id }) => {
  "use gpu";
  const size = d.vec2i(layout.$.parameters.size);
  const pixel = d.vec2i(id.xy);
  if (std.any(std.ge(pixel, size))) {
    return;
  }
  const updates = magnifyUpdates(pixel, size);
  for (let quarter = 0; quarter < 4; quarter++) {
    const offset = d.vec2i(quarter & 1, quarter >> 1);
    const neighbor = pixel.add(offset.mul(2)).sub(1);
    const ownRow = std.mix(loadLimits(pixel.x, pixel.y), loadLimits(neighbor.x, pixel.y), 0.25);
    const otherRow = std.mix(
      loadLimits(pixel.x, neighbor.y),
      loadLimits(neighbor.x, neighbor.y),
      0.25,
    );
    const limits = std.mix(ownRow, otherRow, 0.25);
    const estimatePixel = pixel.mul(UPSCALE_FACTOR).add(offset);
    const index = getPixelIndex(estimatePixel, size.mul(UPSCALE_FACTOR));
    const estimate = std.clamp(layout.$.estimates[index] + updates[quarter], limits.x, limits.y);
    layout.$.estimates[index] = estimate;
    std.textureStore(layout.$.output, estimatePixel, d.vec4f(estimate));
  }
});
