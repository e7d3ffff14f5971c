/** Parallel-beam projection and filtered back-projection, restricted to the metal trace. */
import { d, std, tgpu } from "typegpu";
import { defineGridKernel } from "@/core/gpu/passes";
import {
  ANGLE_COUNT,
  FIXED_POINT_SCALE,
  getSlicePixelIndex,
  isOutsideSlice,
  sliceLayout as layout,
  TraceEntry,
} from "./slice-layout";

/** Beam hardening grows quadratically up to about this path (contrast × mm), then linearly. */
const HARDENING_KNEE = 120;

const getDetectorAxis = tgpu.fn(
  [d.i32],
  d.vec2f,
)((angleIndex) => {
  "use gpu";
  const angleRad = (d.f32(angleIndex) * Math.PI) / ANGLE_COUNT;
  return d.vec2f(std.cos(angleRad), std.sin(angleRad));
});

/** Returns the center of the image in `xy` and that of the detector in `z`. */
const getCenters = tgpu.fn(
  [],
  d.vec3f,
)(() => {
  "use gpu";
  return d.vec3f(d.vec3i(layout.$.parameters.size, layout.$.parameters.binCount)).sub(1).div(2);
});

const isNearCore = tgpu.fn(
  [d.vec2i],
  d.bool,
)((pixel) => {
  "use gpu";
  const reach = d.i32(
    std.round(layout.$.parameters.criteria.reachMm / layout.$.parameters.pixelMm),
  );
  for (let y = -reach; y <= reach; y++) {
    for (let x = -reach; x <= reach; x++) {
      if (layout.$.pixels[getSlicePixelIndex(pixel.add(d.vec2i(x, y)))].isCore === 1) {
        return true;
      }
    }
  }
  return false;
});

/** One thread a pixel. Each metal pixel adds itself to the rays that cross it. */
export const projectMetal = defineGridKernel(({ id }) => {
  "use gpu";
  const parameters = layout.$.parameters;
  const pixel = d.vec2i(id.xy);
  const excess =
    layout.$.pixels[getSlicePixelIndex(pixel)].original - parameters.criteria.edgeContrast;
  if (isOutsideSlice(pixel) || excess <= 0 || !isNearCore(pixel)) {
    return;
  }
  const path = std.max(excess, parameters.criteria.minExcessContrast) * parameters.pixelMm;
  const centers = getCenters();
  for (let angleIndex = 0; angleIndex < ANGLE_COUNT; angleIndex++) {
    const axis = getDetectorAxis(angleIndex);
    const position = std.dot(d.vec2f(pixel).sub(centers.xy), axis) + centers.z;
    const footprint = std.max(std.abs(axis.x), std.abs(axis.y));
    const distances = d.vec2f(std.fract(position), 1 - std.fract(position));
    const weights = std.saturate(d.vec2f(1).sub(distances.div(footprint))).div(footprint);
    const amounts = d.vec2u(std.round(weights.mul(path * FIXED_POINT_SCALE)));
    const rayIndex = angleIndex * parameters.binCount + d.i32(position);
    std.atomicAdd(layout.$.metalPaths[rayIndex], amounts.x);
    std.atomicAdd(layout.$.metalPaths[rayIndex + 1], amounts.y);
  }
});

/** The detector has spare bins at both ends, so a ray's neighbors share its angle. */
const isNearMetalRay = tgpu.fn(
  [d.i32, d.i32],
  d.bool,
)((rayIndex, radius) => {
  "use gpu";
  const lastIndex = std.min(rayIndex + radius, ANGLE_COUNT * layout.$.parameters.binCount - 1);
  let path = d.u32(0);
  for (let index = std.max(rayIndex - radius, 0); index <= lastIndex; index++) {
    path += std.atomicLoad(layout.$.metalPaths[index]);
  }
  return path > 0;
});

/** One thread a ray. Integrates `Pixel.projected` in and beside the trace, by Joseph's method. */
export const projectTrace = defineGridKernel(({ id }) => {
  "use gpu";
  const size = layout.$.parameters.size;
  const rayIndex = d.i32(id.y) * layout.$.parameters.binCount + d.i32(id.x);
  if (d.i32(id.x) >= layout.$.parameters.binCount || !isNearMetalRay(rayIndex, 2)) {
    return;
  }
  // The ray is stepped along image axis y and interpolated along x, swapped where it runs along x.
  const detectorAxis = getDetectorAxis(d.i32(id.y));
  const isSwapped = std.abs(detectorAxis.y) > std.abs(detectorAxis.x);
  const axis = std.select(detectorAxis, detectorAxis.yx, isSwapped);
  const lengths = std.select(size, size.yx, isSwapped);
  const strides = std.select(d.vec2i(1, size.x), d.vec2i(size.x, 1), isSwapped);
  const offset = d.f32(id.x) - getCenters().z + std.dot(getCenters().xy, detectorAxis);
  let sum = d.f32(0);
  for (let y = 0; y < lengths.y; y++) {
    const x = (offset - d.f32(y) * axis.y) / axis.x;
    if (x >= 0 && x < d.f32(lengths.x - 1)) {
      const index = d.i32(x) * strides.x + y * strides.y;
      const next = layout.$.pixels[index + strides.x].projected;
      sum += std.mix(layout.$.pixels[index].projected, next, std.fract(x));
    }
  }
  layout.$.rays[rayIndex].integral = sum / std.abs(axis.x);
});

/** One thread an angle. Lists the trace's rays, each against a line between the rays beside it. */
export const listTraceErrors = defineGridKernel(({ id }) => {
  "use gpu";
  if (id.y > 0) {
    return;
  }
  const rowStart = d.i32(id.x) * layout.$.parameters.binCount;
  let entryIndex = rowStart;
  let before = rowStart;
  for (let after = rowStart + 1; after < rowStart + layout.$.parameters.binCount; after++) {
    if (isNearMetalRay(after, 1)) {
      continue;
    }
    for (let rayIndex = before + 1; rayIndex < after; rayIndex++) {
      const fraction = d.f32(rayIndex - before) / d.f32(after - before);
      const interpolated = std.mix(
        layout.$.rays[before].integral,
        layout.$.rays[after].integral,
        fraction,
      );
      const fixedPointPath = std.atomicLoad(layout.$.metalPaths[rayIndex]);
      std.atomicMax(layout.$.maxMetalPath, fixedPointPath);
      const path = d.f32(fixedPointPath) / FIXED_POINT_SCALE;
      const hardening = -(path * path) / (path + HARDENING_KNEE);
      const errors = d.vec2f(layout.$.rays[rayIndex].integral - interpolated, hardening);
      layout.$.trace[entryIndex] = TraceEntry({ errors, bin: rayIndex - rowStart });
      entryIndex++;
    }
    before = after;
  }
  layout.$.trace[entryIndex].bin = -1;
});

/**
 * One thread a ray. Convolves the trace's errors with the Shepp-Logan filter. Beam hardening is
 * smoothed too, because the metal's pixelated outline would otherwise add moiré.
 */
export const filterTraceErrors = defineGridKernel(({ id }) => {
  "use gpu";
  const bin = d.i32(id.x);
  const rowStart = d.i32(id.y) * layout.$.parameters.binCount;
  if (bin >= layout.$.parameters.binCount) {
    return;
  }
  let sum = d.vec2f();
  for (let index = rowStart; layout.$.trace[index].bin >= 0; index++) {
    const distances = d.vec3f(-1, 0, 1).add(d.f32(bin - layout.$.trace[index].bin));
    const taps = d.vec3f(1).div(d.vec3f(1).sub(distances.mul(distances).mul(4)));
    const weights = d.vec2f(taps.y, std.dot(taps, d.vec3f(0.25, 0.5, 0.25)));
    sum = sum.add(layout.$.trace[index].errors.mul(weights));
  }
  layout.$.rays[rowStart + bin].filtered = sum.mul(2 / (Math.PI * ANGLE_COUNT));
});

/** One thread a pixel. */
export const backProjectErrors = defineGridKernel(({ id }) => {
  "use gpu";
  const pixel = d.vec2i(id.xy);
  if (isOutsideSlice(pixel)) {
    return;
  }
  const binCount = layout.$.parameters.binCount;
  const centers = getCenters();
  const step = getDetectorAxis(1);
  // Turning the pixel by one angle at a time avoids a sine and a cosine for each.
  let turned = d.vec2f(pixel).sub(centers.xy);
  let sum = d.vec2f();
  for (let angleIndex = 0; angleIndex < ANGLE_COUNT; angleIndex++) {
    const position = turned.x + centers.z;
    const rayIndex = angleIndex * binCount + d.i32(position);
    const next = layout.$.rays[rayIndex + 1].filtered;
    sum = sum.add(std.mix(layout.$.rays[rayIndex].filtered, next, std.fract(position)));
    turned = d.vec2f(std.dot(turned, step), turned.y * step.x - turned.x * step.y);
  }
  layout.$.pixels[getSlicePixelIndex(pixel)].artifacts = d.vec2f(sum);
});
