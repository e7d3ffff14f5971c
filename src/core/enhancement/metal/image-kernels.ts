/** The steps of a slice's correction that work on pixels. docs/enhancement.md gives the method. */
import { d, std, tgpu } from "typegpu";
import { defineGridKernel } from "@/core/gpu/passes";
import { averageOutputVoxel } from "@/core/volume/box-filter";
import { transformPoint } from "@/core/volume/voxel-transform";
import { convertToContrast, isMetalCore } from "./metal-criteria";
import {
  FIXED_POINT_SCALE,
  getSlicePixelIndex,
  HARDENING_CANDIDATE_COUNT,
  isOutsideSlice,
  sliceLayout as layout,
} from "./slice-layout";

const MAX_HARDENING_WEIGHT = 6;
/** Differences over several pixels respond to streaks more than to noise. */
const DIFFERENCE_DISTANCE = 3;
/** Scanners clip dark streaks at the value of air, so within this of it a pixel tells nothing. */
const CLIPPED_AIR_MARGIN = 0.05;
/** Under this, the model's own error is as large as the beam hardening that it predicts. */
const NEGLIGIBLE_HARDENING = 0.04;
/** How far the beam hardening model may go beyond what inpainting confirms. */
const HARDENING_TOLERANCE = 0.25;
/** A streak deepens with the square of the metal path, and at this path (contrast × mm) reaches 1. */
const UNIT_STREAK_PATH = 35;

export const loadSlice = defineGridKernel(({ id }) => {
  "use gpu";
  const parameters = layout.$.parameters;
  const criteria = parameters.criteria;
  if (isOutsideSlice(d.vec2i(id.xy))) {
    return;
  }
  const gridIndex = d.vec3u(id.xy, parameters.sliceIndex);
  const voxelIndex = transformPoint(parameters.boxFilter.outputToVoxel, d.vec3f(gridIndex));
  const pixel = layout.$.pixels[getSlicePixelIndex(d.vec2i(id.xy))];
  pixel.original = convertToContrast(criteria, averageOutputVoxel(parameters.boxFilter, gridIndex));
  pixel.isCore = d.u32(isMetalCore(criteria, voxelIndex));
  pixel.projected = std.min(pixel.original, criteria.edgeContrast) - criteria.airContrast;
});

const getHardeningWeight = tgpu.fn(
  [d.u32],
  d.f32,
)((candidate) => {
  "use gpu";
  const fraction = d.f32(candidate) / (HARDENING_CANDIDATE_COUNT - 1);
  return (MAX_HARDENING_WEIGHT * fraction * fraction) / layout.$.parameters.pixelMm;
});

/** One thread a candidate weight and row. The best weight leaves the least total variation. */
export const scoreHardeningWeights = defineGridKernel(({ id }) => {
  "use gpu";
  const criteria = layout.$.parameters.criteria;
  const weight = getHardeningWeight(id.x);
  let cost = d.f32(0);
  for (let x = 0; !isOutsideSlice(d.vec2i(x, d.i32(id.y))); x++) {
    const position = d.vec2i(x, d.i32(id.y));
    const offset = d.vec2i(x & 1, 1 - (x & 1)).mul(DIFFERENCE_DISTANCE);
    const a = layout.$.pixels[getSlicePixelIndex(position)];
    const b = layout.$.pixels[getSlicePixelIndex(position.add(offset))];
    const isAir = std.min(a.original, b.original) < criteria.airContrast + CLIPPED_AIR_MARGIN;
    if (!isAir && std.max(a.original, b.original) < criteria.edgeContrast) {
      cost += std.abs(a.original - b.original - weight * (a.artifacts.y - b.artifacts.y));
    }
  }
  std.atomicAdd(layout.$.hardeningCosts[id.x], d.u32(cost * FIXED_POINT_SCALE));
});

const findBestHardeningWeight = tgpu.fn(
  [],
  d.f32,
)(() => {
  "use gpu";
  let best = d.u32(0);
  for (let candidate = d.u32(1); candidate < HARDENING_CANDIDATE_COUNT; candidate++) {
    const bestCost = std.atomicLoad(layout.$.hardeningCosts[best]);
    if (std.atomicLoad(layout.$.hardeningCosts[candidate]) < bestCost) {
      best = candidate;
    }
  }
  return getHardeningWeight(best);
});

const getBlurWeight = tgpu.fn(
  [d.i32, d.i32],
  d.f32,
)((x, y) => {
  "use gpu";
  return d.f32((2 - x * x) * (2 - y * y)) / 16;
});

/** Subtracts the fitted beam hardening, as far as inpainting, which is independent of it, agrees. */
export const subtractHardening = defineGridKernel(({ id }) => {
  "use gpu";
  const airContrast = layout.$.parameters.criteria.airContrast;
  const position = d.vec2i(id.xy);
  if (isOutsideSlice(position)) {
    return;
  }
  let blurred = airContrast;
  let inpaintingChange = d.f32(0);
  let coreCount = d.u32(0);
  for (let y = -1; y <= 1; y++) {
    for (let x = -1; x <= 1; x++) {
      const neighbor = layout.$.pixels[getSlicePixelIndex(position.add(d.vec2i(x, y)))];
      blurred += neighbor.projected * getBlurWeight(x, y);
      inpaintingChange -= neighbor.artifacts.x * getBlurWeight(x, y);
      coreCount += neighbor.isCore;
    }
  }
  const pixel = layout.$.pixels[getSlicePixelIndex(position)];
  const hardening = findBestHardeningWeight() * pixel.artifacts.y;
  const upperTolerance = std.clamp(pixel.original - airContrast, 0, HARDENING_TOLERANCE);
  const change = std.clamp(
    -hardening * std.smoothstep(NEGLIGIBLE_HARDENING, 2 * NEGLIGIBLE_HARDENING, std.abs(hardening)),
    // Darkening a pixel that touches metal would draw a rim.
    std.select(std.min(inpaintingChange, 0) - HARDENING_TOLERANCE, 0, coreCount > 0),
    std.max(inpaintingChange, 0) + upperTolerance,
  );
  pixel.inpainted = blurred + inpaintingChange;
  pixel.softened = pixel.original + change;
});

/**
 * A pixel is hard tissue or air only where the inpainted image confirms it, so that a bright streak
 * does not become bone nor a dark one air. What differs from the prior is projected next.
 */
export const subtractPrior = defineGridKernel(({ id }) => {
  "use gpu";
  const position = d.vec2i(id.xy);
  if (isOutsideSlice(position)) {
    return;
  }
  let blurred = d.f32(0);
  let maximum = d.f32(0);
  for (let y = -1; y <= 1; y++) {
    for (let x = -1; x <= 1; x++) {
      const softened = layout.$.pixels[getSlicePixelIndex(position.add(d.vec2i(x, y)))].softened;
      blurred += softened * getBlurWeight(x, y);
      maximum = std.max(maximum, softened);
    }
  }
  const pixel = layout.$.pixels[getSlicePixelIndex(position)];
  const airContrast = std.min(layout.$.parameters.criteria.airContrast, -0.3);
  // Inpainting smears teeth into air, so air needs no confirmation where no streak can be as dark.
  const maxPath = d.f32(std.atomicLoad(layout.$.maxMetalPath)) / FIXED_POINT_SCALE;
  const unstreaked = std.clamp(
    pixel.inpainted,
    blurred,
    blurred + (maxPath / UNIT_STREAK_PATH) ** 2,
  );
  const airWeight = std.smoothstep(0.25, 0.6, unstreaked / airContrast);
  const boneWeight = std.smoothstep(0.2, 0.5, std.min(blurred, pixel.inpainted + 0.1));
  // Inpainting hollows the teeth beside metal, so the densest tissue needs no confirmation.
  const toothWeight = std.smoothstep(0.55, 0.9, maximum);
  pixel.priorWeight = std.max(airWeight, boneWeight, toothWeight);
  pixel.projected = pixel.softened * (1 - pixel.priorWeight);
});
